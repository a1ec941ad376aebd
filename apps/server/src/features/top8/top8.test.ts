import { range, sum } from 'es-toolkit';
import * as fc from 'fast-check';
import { describe, expect } from 'vitest';
import { listCounterMismatches } from '../../../test/counters.ts';
import { createTrack, createTrackIds } from '../../../test/factories.ts';
import { test } from '../../../test/fixtures.ts';
import { listAllIds } from '../../../test/pages.ts';

function listTop8Ids(viewer, userId = viewer.id) {
  return listAllIds(viewer.client.listTop8Tracks, { params: { userId } });
}

test('shows a new order to another user', async ({ createSignedInUser, database }) => {
  const owner = await createSignedInUser();
  const viewer = await createSignedInUser();
  const trackIds = await createTrackIds(database, 8);
  await owner.client.setTop8({ body: { trackIds } });
  const reorderedIds = [trackIds[4], ...trackIds.toSpliced(4, 1)];

  await owner.client.setTop8({ body: { trackIds: reorderedIds } });

  expect(await listTop8Ids(viewer, owner.id)).toEqual(reorderedIds);
});

test('returns at most limit tracks', async ({ createSignedInUser, database }) => {
  const { id: userId, client } = await createSignedInUser();
  await client.setTop8({ body: { trackIds: await createTrackIds(database, 3) } });

  const { items } = await client.listTop8Tracks({ params: { userId }, query: { limit: 2 } });

  expect(items).toHaveLength(2);
});

test('returns 400 for a ninth track', async ({ createSignedInUser }) => {
  const { client } = await createSignedInUser();
  const trackIds = range(9).map(() => crypto.randomUUID());

  await expect(client.setTop8({ body: { trackIds } })).rejects.toMatchObject({ status: 400 });
});

test('returns 400 for a duplicate track', async ({ createSignedInUser }) => {
  const { client } = await createSignedInUser();
  const trackId = crypto.randomUUID();
  const trackIds = [trackId, trackId.toUpperCase()];

  await expect(client.setTop8({ body: { trackIds } })).rejects.toMatchObject({ status: 400 });
});

test('drops a track that was removed before the write arrived', async ({ createSignedInUser, database }) => {
  const { client } = await createSignedInUser();
  const removedTrack = await createTrack(database, { state: 'removed' });
  const track = await createTrack(database);

  const { items } = await client.setTop8({ body: { trackIds: [removedTrack.id, track.id] } });

  expect(items).toMatchObject([{ id: track.id, top8Count: 1 }]);
});

describe('with explicit tracks hidden', () => {
  test('omits an explicit entry from the list', async ({ createSignedInUser, database }) => {
    const owner = await createSignedInUser({ isExplicitHidden: true });
    const visibleTrack = await createTrack(database);
    const explicitTrack = await createTrack(database, { explicit: true });

    await owner.client.setTop8({ body: { trackIds: [explicitTrack.id, visibleTrack.id] } });

    expect(await listTop8Ids(owner)).toEqual([visibleTrack.id]);
  });

  test('keeps a hidden entry at its position', async ({ createSignedInUser, database }) => {
    const owner = await createSignedInUser({ isExplicitHidden: true });
    const [firstId, lastId] = await createTrackIds(database, 2);
    const explicitTrack = await createTrack(database, { explicit: true });
    await owner.client.setTop8({ body: { trackIds: [firstId, explicitTrack.id, lastId] } });

    await owner.client.setTop8({ body: { trackIds: [lastId, firstId] } });

    expect(await listTop8Ids(await createSignedInUser(), owner.id)).toEqual([
      lastId,
      explicitTrack.id,
      firstId,
    ]);
  });

  test('replaces a hidden entry when all 8 slots are requested', async ({ createSignedInUser, database }) => {
    const owner = await createSignedInUser({ isExplicitHidden: true });
    const trackIds = await createTrackIds(database, 8);
    const explicitTrack = await createTrack(database, { explicit: true });
    await owner.client.setTop8({ body: { trackIds: [explicitTrack.id] } });

    await owner.client.setTop8({ body: { trackIds } });

    expect(await listTop8Ids(await createSignedInUser(), owner.id)).toEqual(trackIds);
  });
});

test('keeps top8Count exact while 32 clients replace overlapping lists', async ({
  createSignedInUser,
  database,
}) => {
  const users = await Promise.all(range(32).map(() => createSignedInUser()));
  const top8Arbitrary = fc.shuffledSubarray(await createTrackIds(database, 12), {
    minLength: 8,
    maxLength: 8,
  });

  await Promise.all(
    users.map(async ({ client }, seed) => {
      for (const trackIds of await fc.sample(top8Arbitrary, { seed, numRuns: 3 })) {
        await client.setTop8({ body: { trackIds } });
      }
    }),
  );

  const tracks = await database.selectFrom('tracks').select('top8Count').execute();
  expect(sum(tracks.map((track) => track.top8Count))).toBe(32 * 8);
  expect(await listCounterMismatches(database)).toEqual([]);
});
