import { socketCloseCodes } from '@music-discovery/contract';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { connectUsers, openSocket, postMessage, requestConnection } from '../../../test/chat-fixtures.ts';
import { createPushToken, createTrack } from '../../../test/factories.ts';
import { generateImage } from '../../../test/media-generators.ts';
import { test } from '../../../test/publishing-fixtures.ts';
import { queueNames, queues } from '../../jobs/queues.ts';
import { blockUser } from '../blocks/blocks.ts';
import { createConnectionRequest } from '../connection-requests/create-request.ts';
import { dislikeTrack } from '../feed/dislikes.ts';
import { hideArtist } from '../feed/hidden-artists.ts';
import { followUser } from '../follows/follows.ts';
import { createReport } from '../reports/create-report.ts';
import { saveIdentity } from '../social-sign-in/identities.ts';
import { setTop8 } from '../top8/set-top8.ts';

/** Searches every column of every table, so that a table added later is covered too. */
async function listTablesContaining(database, text) {
  const { rows: tables } = await sql`
    SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public' ORDER BY tablename
  `.execute(database);
  const tableNames = [];
  for (const { name } of tables) {
    const { rows } = await sql`SELECT 1 FROM ${sql.id(name)} AS record WHERE record::text ~* ${text}`.execute(
      database,
    );
    if (rows.length > 0) tableNames.push(name);
  }
  return tableNames;
}

async function addListenerActivity({ client }, { trackId, userId }) {
  await client.followUser({ params: { userId } });
  await client.likeTrack({ params: { trackId } });
  await client.setTop8({ body: { trackIds: [trackId] } });
  await client.recordPlay({
    params: { playId: randomUUID() },
    body: { trackId, kind: 'burst', listenedMs: 6000, skipped: false },
  });
}

test('ends every session of the account', async ({ artist, database }) => {
  await createPushToken(database, artist.id);

  await artist.client.deleteAccount();

  expect(await database.selectFrom('sessions').selectAll().execute()).toEqual([]);
});

test('closes an open socket', async ({ artist, baseUrl }) => {
  const socket = await openSocket(baseUrl, artist);

  await artist.client.deleteAccount();

  expect(await socket.closeCode).toBe(socketCloseCodes.unauthenticated);
});

test('hides the profile', async ({ artist, otherUser }) => {
  await artist.client.deleteAccount();

  await expect(otherUser.client.getProfile({ params: { userId: artist.id } })).rejects.toMatchObject({
    code: 'not_found',
  });
});

test('deletes an account that has no profile', async ({ createSignedInUser, database }) => {
  const { client, email } = await createSignedInUser({ handle: null });

  await client.deleteAccount();

  expect(await listTablesContaining(database, email)).toEqual([]);
});

test('lets the address sign up again', async ({ anonymousClient, artist, mailer }) => {
  const { email } = artist;
  await artist.client.deleteAccount();

  await anonymousClient.requestEmailCode({ body: { email } });
  const { user } = await anonymousClient.createSession({
    body: { email, code: mailer.getLatestCode(email) },
  });

  expect(user).toMatchObject({ id: expect.not.stringContaining(artist.id), profile: null });
});

test("subtracts the account's activity from other users' counts once", async ({
  artist,
  createSignedInUser,
  database,
  otherUser,
}) => {
  const track = await createTrack(database, { artistId: otherUser.id });
  const params = { trackId: track.id, userId: otherUser.id };
  await addListenerActivity(await createSignedInUser(), params);
  await addListenerActivity(artist, params);
  await otherUser.client.followUser({ params: { userId: artist.id } });

  await Promise.allSettled([artist.client.deleteAccount(), artist.client.deleteAccount()]);

  expect(await otherUser.client.getTrack({ params })).toMatchObject({ likeCount: 1, top8Count: 1 });
  expect(await otherUser.client.getProfile({ params })).toMatchObject({
    followerCount: 1,
    followingCount: 0,
  });
});

test("removes the account's tracks from other users' Top 8s", async ({ artist, database, otherUser }) => {
  const deletedTrack = await createTrack(database, { artistId: artist.id });
  const remainingTrack = await createTrack(database);
  await otherUser.client.setTop8({ body: { trackIds: [deletedTrack.id, remainingTrack.id] } });

  await artist.client.deleteAccount();

  expect(await database.selectFrom('top8Entries').selectAll().execute()).toMatchObject([
    { trackId: remainingTrack.id, position: 1 },
  ]);
});

test.for([
  ['follow', followUser],
  ['block', blockUser],
  ['hidden artist', hideArtist],
  ['dislike', dislikeTrack],
  [
    'Top 8',
    (dependencies, { viewerId, trackId }) => setTop8(dependencies, { viewerId, trackIds: [trackId] }),
  ],
  [
    'connection request',
    (dependencies, { viewerId, userId }) => createConnectionRequest(dependencies, { viewerId, toId: userId }),
  ],
  [
    'report',
    (dependencies, { viewerId, userId }) => createReport(dependencies, { viewerId, userId, reason: 'spam' }),
  ],
])(
  'rejects a %s whose session was checked before the deletion',
  async ([, runWrite], { artist, database, dependencies, otherUser }) => {
    const track = await createTrack(database);
    await artist.client.deleteAccount();

    const write = runWrite(dependencies, { viewerId: artist.id, userId: otherUser.id, trackId: track.id });

    await expect(write).rejects.toMatchObject({ code: 'unauthenticated' });
  },
);

test('leaves no file and no personal data once the scheduled jobs have run', async ({
  artist,
  clock,
  createPublishedTrack,
  createSignedInUser,
  database,
  jobHandlers,
  mediaStore,
  otherUser,
  runJobs,
  uploadFile,
}) => {
  const marker = 'personaldata';
  const { client } = artist;
  const avatar = await uploadFile('avatar', await generateImage(), marker);
  const links = [{ kind: 'instagram', url: marker }];
  await client.setProfile({
    body: { handle: marker, displayName: marker, bio: marker, genres: [], links, avatarUploadId: avatar.id },
  });
  await client.requestEmailCode({ body: { email: artist.email } });
  await client.setPushToken({ body: { platform: 'android', token: marker } });
  await saveIdentity(database, {
    provider: 'google',
    subject: marker,
    userId: artist.id,
    refreshToken: null,
  });
  await createPushToken(database, otherUser.id);

  const ownTrack = await createPublishedTrack({ title: marker, fileName: marker });
  const otherTrack = await createTrack(database, { artistId: otherUser.id });
  await addListenerActivity(artist, { trackId: otherTrack.id, userId: otherUser.id });
  await addListenerActivity(otherUser, { trackId: ownTrack.id, userId: artist.id });
  await client.dislikeTrack({ params: { trackId: (await createTrack(database)).id } });
  await client.hideArtist({ params: { userId: otherUser.id } });
  await otherUser.client.hideArtist({ params: { userId: artist.id } });
  await client.blockUser({ params: { userId: (await createSignedInUser()).id } });
  await requestConnection(artist, await createSignedInUser(), { note: marker });
  await postMessage(artist, await connectUsers(artist, otherUser), { body: marker });
  await otherUser.client.createReport({ body: { reason: 'spam', userId: artist.id } });
  expect(mediaStore.files.size).toBeGreaterThan(0);

  await client.deleteAccount();
  clock.advanceTime({ hours: 1 });
  for (const queueName of queueNames.filter((name) => queues[name].cronSchedule)) {
    await jobHandlers[queueName]({});
  }
  await runJobs();

  expect([...mediaStore.files.keys()]).toEqual([]);
  expect(await listTablesContaining(database, `${marker}|${artist.email}`)).toEqual([]);
  // These rows have no content. They stay because other users' rows refer to them.
  expect(await listTablesContaining(database, artist.id)).toEqual([
    'members',
    'messages',
    'tracks',
    'uploads',
    'users',
  ]);
});
