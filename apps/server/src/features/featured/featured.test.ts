import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { createBlock, createPushToken, createTrack } from '../../../test/factories.ts';
import { test as baseTest } from '../../../test/fixtures.ts';

const test = baseTest.extend({
  track: async ({ database }, use) => use(await createTrack(database, { title: 'Night Bus' })),
  /** Returns the playlist's id. */
  createPlaylist: ({ clock, curator }, use) =>
    use(async ({ active, tracks = [] }) => {
      const { id } = await curator.client.createFeaturedPlaylist({ body: { title: 'Finalists', active } });
      for (const track of tracks) {
        clock.advanceTime({ seconds: 1 });
        await curator.client.addFeaturedTrack({ params: { playlistId: id, trackId: track.id } });
      }
      return id;
    }),
});

async function isFeatured({ client }, track) {
  return (await client.getTrack({ params: { trackId: track.id } })).isFeatured;
}

test.for([true, false])(
  'isFeatured is %s when the playlist has that value of active',
  async (active, { createPlaylist, listener, track }) => {
    await createPlaylist({ active, tracks: [track] });

    expect(await isFeatured(listener, track)).toBe(active);
  },
);

test('a removed entry is no longer featured', async ({ createPlaylist, curator, listener, track }) => {
  const playlistId = await createPlaylist({ active: true, tracks: [track] });

  await curator.client.removeFeaturedTrack({ params: { playlistId, trackId: track.id } });

  expect(await isFeatured(listener, track)).toBe(false);
});

test('keeps one playlist, with the later title, when its creation is repeated', async ({ curator }) => {
  const id = randomUUID();
  await curator.client.createFeaturedPlaylist({ body: { id, title: 'Finalist', active: false } });

  await curator.client.createFeaturedPlaylist({ body: { id, title: 'Finalists', active: false } });

  expect((await curator.client.listFeaturedPlaylists()).items).toMatchObject([{ id, title: 'Finalists' }]);
});

test('returns null when no playlist is active', async ({ createPlaylist, listener }) => {
  await createPlaylist({ active: false });

  expect(await listener.client.getActiveFeaturedPlaylist()).toEqual({ playlist: null });
});

test('lists the most recently added track first', async ({ createPlaylist, database, listener, track }) => {
  const laterTrack = await createTrack(database);
  const playlistId = await createPlaylist({ active: true, tracks: [track, laterTrack] });

  const { items } = await listener.client.listFeaturedTracks({ params: { playlistId } });

  expect(items.map(({ id }) => id)).toEqual([laterTrack.id, track.id]);
});

test("omits a blocked artist's track from the list, the count and the covers", async ({
  createPlaylist,
  database,
  listener,
  track,
}) => {
  const blockedTrack = await createTrack(database);
  const playlistId = await createPlaylist({ active: true, tracks: [track, blockedTrack] });
  await createBlock(database, { blockerId: listener.id, blockedId: blockedTrack.artistId });

  const { playlist } = await listener.client.getActiveFeaturedPlaylist();
  const { items } = await listener.client.listFeaturedTracks({ params: { playlistId } });

  expect(items).toMatchObject([{ id: track.id }]);
  expect(playlist).toMatchObject({ trackCount: 1, thumbnailUrls: [items[0].thumbnailUrl] });
});

test('shows an inactive playlist only to curators', async ({ createPlaylist, curator, listener, track }) => {
  const params = { playlistId: await createPlaylist({ active: false, tracks: [track] }) };

  expect((await curator.client.listFeaturedTracks({ params })).items).toHaveLength(1);
  await expect(listener.client.listFeaturedTracks({ params })).rejects.toMatchObject({ code: 'not_found' });
});

test('keeps one playlist active under concurrent activations', async ({ createPlaylist, curator }) => {
  await Promise.all([1, 2, 3, 4].map(() => createPlaylist({ active: true })));

  const { items } = await curator.client.listFeaturedPlaylists();

  expect(items.filter(({ active }) => active)).toHaveLength(1);
});

test('keeps the active playlist when the one to activate does not exist', async ({
  createPlaylist,
  curator,
}) => {
  const playlistId = await createPlaylist({ active: true });

  const update = curator.client.updateFeaturedPlaylist({
    params: { playlistId: randomUUID() },
    body: { active: true },
  });

  await expect(update).rejects.toMatchObject({ code: 'not_found' });
  expect((await curator.client.getActiveFeaturedPlaylist()).playlist.id).toBe(playlistId);
});

test('rejects a track that is not published', async ({ createPlaylist, database }) => {
  const draft = await createTrack(database, { state: 'draft' });

  await expect(createPlaylist({ active: true, tracks: [draft] })).rejects.toMatchObject({
    code: 'not_found',
  });
});

test('notifies the artist once when their track is added twice', async ({
  createPlaylist,
  database,
  pushSender,
  runJobs,
  track,
}) => {
  await createPushToken(database, track.artistId);

  await createPlaylist({ active: true, tracks: [track, track] });
  await runJobs();

  expect(pushSender.sentPushes).toMatchObject([
    { body: '“Night Bus” is in Finalists', payload: { type: 'track.featured', targetId: track.id } },
  ]);
});

test('notifies the artists of an inactive playlist only on its activation', async ({
  createPlaylist,
  curator,
  database,
  pushSender,
  runJobs,
  track,
}) => {
  await createPushToken(database, track.artistId);
  const playlistId = await createPlaylist({ active: false, tracks: [track] });
  await runJobs();
  expect(pushSender.sentPushes).toEqual([]);

  await curator.client.updateFeaturedPlaylist({ params: { playlistId }, body: { active: true } });
  await runJobs();

  expect(pushSender.sentPushes).toHaveLength(1);
});
