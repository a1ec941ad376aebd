import { expect } from 'vitest';
import {
  createFollow,
  createLike,
  createTrack,
  createTrackIds,
  createUser,
} from '../../../test/factories.ts';
import { test as baseTest } from '../../../test/fixtures.ts';

const test = baseTest.extend({
  viewer: async ({ createSignedInUser }, use) => use(await createSignedInUser({ genres: ['folk'] })),
});

async function getReason(viewer, userId) {
  const { items } = await viewer.client.listSuggestedUsers();
  return items.find((suggestion) => suggestion.user.id === userId).reason;
}

test('counts Top 8 matches', async ({ createSignedInUser, database, viewer }) => {
  const user = await createSignedInUser();
  const trackIds = await createTrackIds(database, 4);
  await viewer.client.setTop8({ body: { trackIds: trackIds.slice(0, 3) } });
  await user.client.setTop8({ body: { trackIds: trackIds.slice(1) } });

  expect(await getReason(viewer, user.id)).toEqual({ kind: 'top8_matches', trackCount: 2 });
});

test('counts shared likes of visible tracks', async ({ database, viewer }) => {
  const user = await createUser(database);
  const removedTrack = await createTrack(database, { state: 'removed' });
  for (const trackId of [removedTrack.id, ...(await createTrackIds(database, 3))]) {
    await createLike(database, { userId: viewer.id, trackId });
    await createLike(database, { userId: user.id, trackId });
  }

  expect(await getReason(viewer, user.id)).toEqual({ kind: 'shared_likes', trackCount: 3 });
});

test('names the followee who follows a suggested user', async ({ database, viewer }) => {
  const followee = await createUser(database);
  const user = await createUser(database);
  await createFollow(database, { followerId: viewer.id, followeeId: followee.id });
  await createFollow(database, { followerId: followee.id, followeeId: user.id });

  expect(await getReason(viewer, user.id)).toMatchObject({
    kind: 'followed_by',
    follower: { id: followee.id },
  });
});

test('suggests artists, then listeners, of the genres of a user with no activity', async ({
  database,
  viewer,
}) => {
  const track = await createTrack(database, { genre: 'folk' });
  const folkListener = await createUser(database, { genres: ['jazz', 'folk'] });
  const metalListener = await createUser(database, { genres: ['metal'] });

  const { items } = await viewer.client.listSuggestedUsers();

  expect(items).toMatchObject([
    { user: { id: track.artistId }, reason: { kind: 'chart_artist', genre: 'folk' } },
    { user: { id: folkListener.id }, reason: { kind: 'same_genre', genre: 'folk' } },
    { user: { id: metalListener.id }, reason: { kind: 'new_user' } },
  ]);
});

test('uses every chart for a user with no favourite genre', async ({ createSignedInUser, database }) => {
  const viewer = await createSignedInUser({ genres: [] });
  const track = await createTrack(database, { genre: 'jazz' });

  expect(await getReason(viewer, track.artistId)).toEqual({ kind: 'chart_artist', genre: 'jazz' });
});

test('excludes the viewer', async ({ database, otherUser, viewer }) => {
  await createTrack(database, { artistId: viewer.id, genre: 'folk' });

  expect((await viewer.client.listSuggestedUsers()).items).toMatchObject([{ user: { id: otherUser.id } }]);
});

test('excludes a followee', async ({ database, otherUser, viewer }) => {
  const track = await createTrack(database, { genre: 'folk' });
  await createFollow(database, { followerId: viewer.id, followeeId: track.artistId });

  expect((await viewer.client.listSuggestedUsers()).items).toMatchObject([{ user: { id: otherUser.id } }]);
});

test('filters by role', async ({ database, viewer }) => {
  const engineer = await createUser(database, { roles: ['engineer'] });
  await createTrack(database, { genre: 'folk' });

  const { items } = await viewer.client.listSuggestedUsers({ query: { role: 'engineer' } });

  expect(items).toMatchObject([{ user: { id: engineer.id }, reason: { kind: 'role', role: 'engineer' } }]);
});
