import { range } from 'es-toolkit';
import { expect } from 'vitest';
import { createTrack, createUser } from '../../../test/factories.ts';
import { test as baseTest } from '../../../test/fixtures.ts';
import { deleteAccount } from '../account-deletion/delete-account.ts';
import { likeTrack } from '../likes/likes.ts';
import { recordPlay } from '../plays/record-play.ts';
import { setTop8 } from '../top8/set-top8.ts';

const test = baseTest.extend({
  track: async ({ artist, database }, use) => use(await createTrack(database, { artistId: artist.id })),
  getInsights: ({ artist, track }, use) =>
    use(() => artist.client.getTrackInsights({ params: { trackId: track.id } })),
});

/** `burstsMs` and `fullPlaysMs` hold the `listenedMs` of each play, in order. */
async function simulateListener(
  dependencies,
  { viewerId, trackId },
  { burstsMs = [], fullPlaysMs = [], isLiked, isInTop8 },
) {
  const reportPlay = (kind, listenedMs) =>
    recordPlay(dependencies, {
      viewerId,
      trackId,
      playId: crypto.randomUUID(),
      kind,
      listenedMs,
      skipped: false,
    });
  for (const listenedMs of burstsMs) await reportPlay('burst', listenedMs);
  for (const listenedMs of fullPlaysMs) await reportPlay('full', listenedMs);
  if (isLiked) await likeTrack(dependencies, { viewerId, trackId });
  if (isInTop8) await setTop8(dependencies, { viewerId, trackIds: [trackId] });
}

/** Runs `activity` for each of `listenerCount` new users, and returns those users. */
async function addListeners(dependencies, track, listenerCount, activity) {
  const users = await Promise.all(range(listenerCount).map(() => createUser(dependencies.database)));
  for (const user of users) {
    await simulateListener(dependencies, { viewerId: user.id, trackId: track.id }, activity);
  }
  return users;
}

test('gives the exact curve and funnel for 200 plays', async ({ dependencies, getInsights, track }) => {
  await addListeners(dependencies, track, 10, { burstsMs: [999, 15_000] });
  await addListeners(dependencies, track, 15, { burstsMs: [3000] });
  await addListeners(dependencies, track, 30, { burstsMs: [9999], fullPlaysMs: [29_999] });
  await addListeners(dependencies, track, 20, { burstsMs: [15_000], isLiked: true });
  await addListeners(dependencies, track, 20, { burstsMs: [15_000, 1000], fullPlaysMs: [30_000] });
  await addListeners(dependencies, track, 5, {
    burstsMs: [14_000],
    fullPlaysMs: [180_000, 180_000],
    isLiked: true,
    isInTop8: true,
  });
  await addListeners(dependencies, track, 7, { fullPlaysMs: [60_000], isLiked: true, isInTop8: true });
  await addListeners(dependencies, track, 3, { fullPlaysMs: [2000] });

  expect(await dependencies.database.selectFrom('plays').select('id').execute()).toHaveLength(200);
  expect(await getInsights()).toEqual({
    listenerCount: 107,
    retentionListenerCount: 100,
    burstRetention: [0.9, 0.9, 0.9, 0.75, 0.75, 0.75, 0.75, 0.75, 0.75, 0.45, 0.45, 0.45, 0.45, 0.45, 0.4],
    biggestDropSecond: 10,
    funnel: { burstCount: 100, fullPlayCount: 25, likeCount: 25, top8Count: 5 },
  });
});

test('hides the curve until the tenth listener', async ({ dependencies, getInsights, track }) => {
  await addListeners(dependencies, track, 9, { burstsMs: [15_000] });
  expect(await getInsights()).toMatchObject({ burstRetention: null });

  await addListeners(dependencies, track, 1, { burstsMs: [15_000] });
  expect(await getInsights()).toMatchObject({ burstRetention: Array(15).fill(1), biggestDropSecond: null });
});

test('excludes the artist', async ({ artist, dependencies, getInsights, track }) => {
  const activity = { burstsMs: [15_000], fullPlaysMs: [30_000], isLiked: true, isInTop8: true };
  await addListeners(dependencies, track, 1, activity);

  await simulateListener(dependencies, { viewerId: artist.id, trackId: track.id }, activity);

  expect(await getInsights()).toMatchObject({
    listenerCount: 1,
    funnel: { burstCount: 1, fullPlayCount: 1, likeCount: 1, top8Count: 1 },
  });
});

test('starts a new curve and keeps the totals when the Burst moves', async ({
  database,
  dependencies,
  getInsights,
  track,
}) => {
  const [returningListener] = await addListeners(dependencies, track, 10, { burstsMs: [2000] });
  await database.updateTable('tracks').set({ burstStartMs: 90_000, servedBurstStartMs: 90_000 }).execute();

  const activity = { burstsMs: [15_000] };
  await addListeners(dependencies, track, 9, activity);
  await simulateListener(dependencies, { viewerId: returningListener.id, trackId: track.id }, activity);

  expect(await getInsights()).toMatchObject({
    listenerCount: 19,
    retentionListenerCount: 10,
    burstRetention: Array(15).fill(1),
  });
});

test('counts a like and a Top 8 entry that precede the first Burst', async ({
  dependencies,
  getInsights,
  track,
}) => {
  const [listener] = await addListeners(dependencies, track, 1, { isLiked: true, isInTop8: true });

  await simulateListener(
    dependencies,
    { viewerId: listener.id, trackId: track.id },
    { burstsMs: [1000, 15_000] },
  );

  expect(await getInsights()).toMatchObject({ funnel: { burstCount: 1, likeCount: 1, top8Count: 1 } });
});

test('excludes a deleted account', async ({ dependencies, getInsights, track }) => {
  await addListeners(dependencies, track, 10, { burstsMs: [15_000], isLiked: true });
  const expectedInsights = await getInsights();
  const activity = { burstsMs: [2000, 15_000], fullPlaysMs: [30_000], isLiked: true, isInTop8: true };
  const [listener] = await addListeners(dependencies, track, 1, activity);

  await deleteAccount(dependencies, listener.id);

  expect(await getInsights()).toEqual(expectedInsights);
});

test('resumes the earlier curve when the Burst moves back', async ({
  database,
  dependencies,
  getInsights,
  track,
}) => {
  const [listener] = await addListeners(dependencies, track, 10, { burstsMs: [2000] });
  const expectedInsights = await getInsights();

  for (const burstStartMs of [90_000, track.burstStartMs]) {
    await database.updateTable('tracks').set({ burstStartMs, servedBurstStartMs: burstStartMs }).execute();
    await simulateListener(
      dependencies,
      { viewerId: listener.id, trackId: track.id },
      { burstsMs: [15_000] },
    );
  }

  expect(await getInsights()).toEqual(expectedInsights);
});

test('rejects a user who is not the artist', async ({ createSignedInUser, track }) => {
  const { client } = await createSignedInUser();

  await expect(client.getTrackInsights({ params: { trackId: track.id } })).rejects.toMatchObject({
    status: 403,
  });
});

test('returns 404 for a deleted track', async ({ artist, getInsights, track }) => {
  await artist.client.deleteTrack({ params: { trackId: track.id } });

  await expect(getInsights()).rejects.toMatchObject({ status: 404 });
});
