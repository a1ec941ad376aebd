import { range } from 'es-toolkit';
import { expect } from 'vitest';
import { createBlock, createTrack, getRow } from '../../../test/factories.ts';
import { test } from '../../../test/fixtures.ts';
import { listAllIds } from '../../../test/pages.ts';

test('counts concurrent duplicate likes once', async ({ createSignedInUser, database }) => {
  const { client } = await createSignedInUser();
  const params = { trackId: (await createTrack(database)).id };

  const tracks = await Promise.all(range(8).map(() => client.likeTrack({ params })));

  for (const track of tracks) expect(track).toMatchObject({ isLiked: true, likeCount: 1 });
});

test('counts concurrent duplicate unlikes once', async ({ createSignedInUser, database }) => {
  const { client } = await createSignedInUser();
  const params = { trackId: (await createTrack(database)).id };
  await client.likeTrack({ params });

  const tracks = await Promise.all(range(8).map(() => client.unlikeTrack({ params })));

  for (const track of tracks) expect(track).toMatchObject({ isLiked: false, likeCount: 0 });
});

test.for(['likeTrack', 'unlikeTrack'])(
  "%s returns 404 for another user's draft",
  async (operation, { createSignedInUser, database }) => {
    const { client } = await createSignedInUser();
    const draft = await createTrack(database, { state: 'draft' });

    await expect(client[operation]({ params: { trackId: draft.id } })).rejects.toMatchObject({ status: 404 });

    expect(await getRow(database, 'tracks', draft.id)).toMatchObject({ likeCount: 0 });
  },
);

test('removes the like of a track that has become hidden', async ({ database, viewer }) => {
  const track = await createTrack(database);
  const params = { trackId: track.id };
  await viewer.client.likeTrack({ params });
  await createBlock(database, { blockerId: track.artistId, blockedId: viewer.id });

  await expect(viewer.client.unlikeTrack({ params })).rejects.toMatchObject({ status: 404 });

  expect(await getRow(database, 'tracks', track.id)).toMatchObject({ likeCount: 0 });
});

test("pages another user's likes, newest first", async ({ clock, createSignedInUser, database, viewer }) => {
  const listener = await createSignedInUser();
  const tracks = await Promise.all(range(3).map(() => createTrack(database)));
  for (const track of tracks) {
    await listener.client.likeTrack({ params: { trackId: track.id } });
    clock.advanceTime({ seconds: 1 });
  }

  const trackIds = await listAllIds(viewer.client.listLikedTracks, { params: { userId: listener.id } });

  expect(trackIds).toEqual(tracks.map((track) => track.id).reverse());
});
