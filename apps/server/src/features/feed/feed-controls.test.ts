import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { createBlock, createFollow, createTrack, createUser } from '../../../test/factories.ts';
import { getFeedTrackIds, getIds, getTrackIds, reportBursts, scrollFeed } from '../../../test/feed-client.ts';
import { createNewTracks, createOldTracks, createUsers } from '../../../test/feed-factories.ts';
import { test } from '../../../test/fixtures.ts';

async function listHiddenArtistIds(viewer) {
  return getIds((await viewer.client.listHiddenArtists({ query: {} })).items);
}

test('never serves a hidden artist, whether followed, new or heard', async ({ database, viewer }) => {
  const { id: artistId } = await createUser(database);
  const eligibleTrack = await createTrack(database);
  const [heardTrack] = await createOldTracks(database, 2, { artistId });
  await createNewTracks(database, 2, { artistId });
  await createFollow(database, { followerId: viewer.id, followeeId: artistId });
  await reportBursts(viewer, [heardTrack]);

  await viewer.client.hideArtist({ params: { userId: artistId } });

  expect(getTrackIds(await scrollFeed(viewer, { cardCount: 3 }))).toEqual(Array(3).fill(eligibleTrack.id));
});

test.for([
  { endpoint: 'hideArtist', getParams: (track) => ({ userId: track.artistId }) },
  { endpoint: 'dislikeTrack', getParams: (track) => ({ trackId: track.id }) },
])(
  "does not change another listener's feed after $endpoint",
  async ({ endpoint, getParams }, { database, createSignedInUser, viewer }) => {
    const track = await createTrack(database);

    await viewer.client[endpoint]({ params: getParams(track) });

    expect(await getFeedTrackIds(await createSignedInUser())).toEqual([track.id]);
  },
);

test('serves an artist again after unhideArtist', async ({ database, viewer }) => {
  const track = await createTrack(database);
  await viewer.client.hideArtist({ params: { userId: track.artistId } });

  await viewer.client.unhideArtist({ params: { userId: track.artistId } });

  expect(await getFeedTrackIds(viewer)).toEqual([track.id]);
});

test('lists each hidden artist once, most recent first', async ({ clock, database, viewer }) => {
  const [firstArtist, secondArtist] = await createUsers(database, 2);

  for (const artist of [firstArtist, secondArtist, secondArtist]) {
    await viewer.client.hideArtist({ params: { userId: artist.id } });
    clock.advanceTime({ minutes: 1 });
  }

  expect(await listHiddenArtistIds(viewer)).toEqual([secondArtist.id, firstArtist.id]);
});

test('omits a hidden artist who blocked the viewer from the list', async ({ database, viewer }) => {
  const [visibleArtist, blockingArtist] = await createUsers(database, 2);
  await viewer.client.hideArtist({ params: { userId: visibleArtist.id } });
  await viewer.client.hideArtist({ params: { userId: blockingArtist.id } });

  await createBlock(database, { blockerId: blockingArtist.id, blockedId: viewer.id });

  expect(await listHiddenArtistIds(viewer)).toEqual([visibleArtist.id]);
});

test('returns 400 when the viewer hides themselves', async ({ createSignedInUser }) => {
  const { client, id } = await createSignedInUser();

  await expect(client.hideArtist({ params: { userId: id } })).rejects.toMatchObject({ status: 400 });
});

test('returns 404 when the artist to hide does not exist', async ({ createSignedInUser }) => {
  const { client } = await createSignedInUser();

  await expect(client.hideArtist({ params: { userId: randomUUID() } })).rejects.toMatchObject({
    status: 404,
  });
});

test('excludes a disliked track', async ({ database, viewer }) => {
  const [dislikedTrack, eligibleTrack] = await createOldTracks(database, 2);

  await viewer.client.dislikeTrack({ params: { trackId: dislikedTrack.id } });

  expect(await getFeedTrackIds(viewer)).toEqual([eligibleTrack.id]);
});

test("lowers the other tracks of a disliked track's artist", async ({ database, viewer }) => {
  const [dislikedTrack, otherTrack] = await createOldTracks(database, 2);
  const [sameArtistTrack] = await createOldTracks(database, 1, {
    artistId: dislikedTrack.artistId,
    score: 10,
  });

  await viewer.client.dislikeTrack({ params: { trackId: dislikedTrack.id } });

  expect(await getFeedTrackIds(viewer)).toEqual([otherTrack.id, sameArtistTrack.id]);
});

test('serves a track again after undoTrackDislike', async ({ database, viewer }) => {
  const { id: trackId } = await createTrack(database);
  await viewer.client.dislikeTrack({ params: { trackId } });

  await viewer.client.undoTrackDislike({ params: { trackId } });

  expect(await getFeedTrackIds(viewer)).toEqual([trackId]);
});

test("returns 404 for a dislike of another user's draft", async ({ database, createSignedInUser }) => {
  const { client } = await createSignedInUser();
  const { id: trackId } = await createTrack(database, { state: 'draft', publishedAt: null });

  await expect(client.dislikeTrack({ params: { trackId } })).rejects.toMatchObject({ status: 404 });
});

test.for(['dislikes', 'hiddenArtists'])(
  'deletes the %s of a deleted account',
  async (table, { database, createSignedInUser }) => {
    const { client } = await createSignedInUser();
    const track = await createTrack(database);
    await client.dislikeTrack({ params: { trackId: track.id } });
    await client.hideArtist({ params: { userId: track.artistId } });

    await client.deleteAccount();

    expect(await database.selectFrom(table).selectAll().execute()).toEqual([]);
  },
);
