import { addDays } from 'date-fns/addDays';
import { expect } from 'vitest';
import { createBlock, createTrack } from '../../../test/factories.ts';
import { initialTime } from '../../../test/fake-clock.ts';
import { test as baseTest } from '../../../test/fixtures.ts';
import { listAllIds } from '../../../test/pages.ts';
import { createStoredUpload } from '../../../test/stored-tracks.ts';
import { listQueuedJobs } from '../../../test/test-jobs.ts';

const test = baseTest.extend({
  /** A valid body for `createTrack`, with 3 minutes of audio. */
  body: async ({ artist, dependencies }, use) => {
    const audio = await createStoredUpload(dependencies, { ownerId: artist.id, kind: 'audio' });
    const cover = await createStoredUpload(dependencies, { ownerId: artist.id, kind: 'cover' });
    await use({
      audioUploadId: audio.id,
      coverUploadId: cover.id,
      title: 'Tide',
      genre: 'pop',
      explicit: false,
    });
  },
});

const draftFields = { state: 'draft', publishedAt: null, servedBurstStartMs: null };
const curatorRemovalFields = { state: 'removed', removedAt: initialTime, removalReason: 'spam' };
const ownerOperations = ['publishTrack', 'updateTrack', 'deleteTrack', 'getTrackAudio', 'getTrackOriginal'];

function callTrackOperation(client, operation, trackId) {
  return client[operation]({
    params: { trackId },
    body: operation === 'updateTrack' ? { title: 'Changed' } : undefined,
  });
}

test('creates a draft whose Burst starts at 30%', async ({ artist, body }) => {
  expect(await artist.client.createTrack({ body })).toMatchObject({
    state: 'draft',
    burstStartMs: 54_000,
    burstUrl: null,
  });
});

test('returns one track to concurrent requests with the same audio upload', async ({ artist, body }) => {
  const tracks = await Promise.all([1, 2, 3].map(() => artist.client.createTrack({ body })));

  expect(new Set(tracks.map((track) => track.id)).size).toBe(1);
});

test('rejects a Burst that ends after the track', async ({ artist, body }) => {
  await expect(artist.client.createTrack({ body: { ...body, burstStartMs: 165_001 } })).rejects.toThrow(
    'burstStartMs must be between 0 and 165000, received 165001',
  );
});

test('accepts a title of 80 characters', async ({ artist, body }) => {
  const title = '🎵'.repeat(80);

  expect(await artist.client.createTrack({ body: { ...body, title } })).toMatchObject({ title });
});

test.for([0, 81])('rejects a title of %i characters', async (length, { artist, body }) => {
  await expect(
    artist.client.createTrack({ body: { ...body, title: 'a'.repeat(length) } }),
  ).rejects.toMatchObject({ code: 'invalid_input' });
});

test('rejects an upload that is still processing', async ({ artist, body, database }) => {
  await database.updateTable('uploads').set({ state: 'processing' }).where('kind', '=', 'cover').execute();

  await expect(artist.client.createTrack({ body })).rejects.toMatchObject({ code: 'upload_not_ready' });
});

test("rejects another user's uploads", async ({ body, createSignedInUser }) => {
  const { client } = await createSignedInUser();

  await expect(client.createTrack({ body })).rejects.toMatchObject({ code: 'not_found' });
});

test("rejects another user's cover in an edit", async ({ body, createSignedInUser, database }) => {
  const { client, id } = await createSignedInUser();
  const params = { trackId: (await createTrack(database, { artistId: id })).id };

  await expect(
    client.updateTrack({ params, body: { coverUploadId: body.coverUploadId } }),
  ).rejects.toMatchObject({ code: 'not_found' });
});

test('queues one job for concurrent publish requests', async ({ artist, body, database }) => {
  const params = { trackId: (await artist.client.createTrack({ body })).id };

  await Promise.all([1, 2, 3].map(() => artist.client.publishTrack({ params })));

  expect(await listQueuedJobs(database)).toHaveLength(1);
});

test('keeps counts and publishedAt in an edit', async ({ artist, database }) => {
  const track = await createTrack(database, { artistId: artist.id, likeCount: 3 });
  const changes = {
    title: 'Ebb',
    genre: 'jazz',
    explicit: true,
    lookingFor: 'vocalist',
    isShareVideoEnabled: false,
  };

  const updatedTrack = await artist.client.updateTrack({ params: { trackId: track.id }, body: changes });

  expect(updatedTrack).toMatchObject({ ...changes, likeCount: 3, publishedAt: initialTime.toISOString() });
});

test.for(ownerOperations)("forbids %s on another user's track", async (operation, { artist, database }) => {
  const track = await createTrack(database);

  await expect(callTrackOperation(artist.client, operation, track.id)).rejects.toMatchObject({ status: 403 });
});

test.for(['getTrack', 'updateTrack'])(
  "hides another user's draft from %s",
  async (operation, { artist, database }) => {
    const track = await createTrack(database, draftFields);

    await expect(callTrackOperation(artist.client, operation, track.id)).rejects.toMatchObject({
      status: 404,
    });
  },
);

test('hides the track of an artist who blocked the viewer', async ({ database, viewer }) => {
  const track = await createTrack(database);
  await createBlock(database, { blockerId: track.artistId, blockedId: viewer.id });

  await expect(viewer.client.getTrack({ params: { trackId: track.id } })).rejects.toMatchObject({
    status: 404,
  });
});

test('rejects to publish a track that a curator removed', async ({ artist, database }) => {
  const track = await createTrack(database, { artistId: artist.id, ...curatorRemovalFields });

  await expect(artist.client.publishTrack({ params: { trackId: track.id } })).rejects.toMatchObject({
    code: 'track_removed',
  });
});

test('lists unpublished tracks first, then the newest, across pages', async ({ artist, database }) => {
  const artistId = artist.id;
  const draft = await createTrack(database, { artistId, ...draftFields });
  const olderTrack = await createTrack(database, { artistId, createdAt: addDays(initialTime, 1) });
  const newerTrack = await createTrack(database, { artistId, createdAt: addDays(initialTime, 2) });

  const firstPage = await artist.client.listOwnTracks({ query: { limit: 1 } });
  const secondPage = await artist.client.listOwnTracks({ query: { cursor: firstPage.nextCursor } });

  const trackIds = [...firstPage.items, ...secondPage.items].map((track) => track.id);
  expect(trackIds).toEqual([draft.id, newerTrack.id, olderTrack.id]);
});

test('lists a track that a curator removed, and not one that the owner deleted', async ({
  artist,
  database,
}) => {
  const removedTrack = await createTrack(database, { artistId: artist.id, ...curatorRemovalFields });
  const deletedTrack = await createTrack(database, { artistId: artist.id });
  await artist.client.deleteTrack({ params: { trackId: deletedTrack.id } });

  expect((await artist.client.listOwnTracks()).items).toMatchObject([
    { id: removedTrack.id, removalReason: 'spam' },
  ]);
});

test("sums the counts of the owner's published tracks", async ({ artist, database }) => {
  const fields = { artistId: artist.id, playCount: 10, likeCount: 3, top8Count: 1 };
  await createTrack(database, fields);
  await createTrack(database, fields);
  await createTrack(database, { ...fields, ...curatorRemovalFields });

  expect(await artist.client.getOwnTrackTotals()).toEqual({ playCount: 20, likeCount: 6, top8Count: 2 });
});

test("lists an artist's published tracks, newest first", async ({ database, viewer }) => {
  const olderTrack = await createTrack(database);
  const { artistId } = olderTrack;
  const newerTrack = await createTrack(database, { artistId, publishedAt: addDays(initialTime, 1) });
  await createTrack(database, { artistId, state: 'draft' });
  await createTrack(database);

  const trackIds = await listAllIds(viewer.client.listUserTracks, { params: { userId: artistId } });

  expect(trackIds).toEqual([newerTrack.id, olderTrack.id]);
});
