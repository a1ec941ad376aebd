import { range } from 'es-toolkit';
import { describe, expect } from 'vitest';
import { createBlock, createTrack, getRow } from '../../../test/factories.ts';
import { test as baseTest } from '../../../test/fixtures.ts';

const test = baseTest.extend({
  track: async ({ database }, use) => use(await createTrack(database)),
});

const playId = crypto.randomUUID();

/** Reports a new Burst of 6 s by default. */
function reportPlay(listener, track, { playId = crypto.randomUUID(), ...overrides } = {}) {
  const body = { trackId: track.id, kind: 'burst', listenedMs: 6000, skipped: false, ...overrides };
  return listener.client.recordPlay({ params: { playId }, body });
}

async function getPlayCount(database, track) {
  return (await getRow(database, 'tracks', track.id)).playCount;
}

function getHistory(database) {
  return database.selectFrom('listeningHistory').selectAll().executeTakeFirstOrThrow();
}

describe('playCount', () => {
  test.for([
    { kind: 'burst', durationMs: 180_000, thresholdMs: 5000 },
    { kind: 'full', durationMs: 180_000, thresholdMs: 30_000 },
    { kind: 'full', durationMs: 30_000, thresholdMs: 29_500 },
  ])(
    'counts a $kind play of a $durationMs ms track from $thresholdMs ms',
    async ({ kind, durationMs, thresholdMs }, { database, listener }) => {
      const track = await createTrack(database, { durationMs, burstStartMs: 0 });

      await reportPlay(listener, track, { playId, kind, listenedMs: thresholdMs - 1 });
      expect(await getPlayCount(database, track)).toBe(0);

      await reportPlay(listener, track, { playId, kind, listenedMs: thresholdMs });
      expect(await getPlayCount(database, track)).toBe(1);
    },
  );

  test('counts concurrent plays of one listener once', async ({ database, listener, track }) => {
    await Promise.all(range(16).map(() => reportPlay(listener, track)));

    expect(await getPlayCount(database, track)).toBe(1);
  });

  test('counts concurrent repeats of one playId once', async ({ database, listener, track }) => {
    await Promise.all(range(16).map(() => reportPlay(listener, track, { playId })));

    expect(await getPlayCount(database, track)).toBe(1);
  });

  test('does not count a full play within 10 minutes of a Burst', async ({
    clock,
    database,
    listener,
    track,
  }) => {
    await reportPlay(listener, track);
    clock.advanceTime({ minutes: 9, seconds: 59 });

    await reportPlay(listener, track, { kind: 'full', listenedMs: 30_000 });

    expect(await getPlayCount(database, track)).toBe(1);
  });

  test('counts again 10 minutes after the last counted play', async ({
    clock,
    database,
    listener,
    track,
  }) => {
    await reportPlay(listener, track);
    clock.advanceTime({ minutes: 5 });
    await reportPlay(listener, track);
    clock.advanceTime({ minutes: 5 });

    await reportPlay(listener, track);

    expect(await getPlayCount(database, track)).toBe(2);
  });

  test('does not count a late repeat of a counted play', async ({ clock, database, listener, track }) => {
    await reportPlay(listener, track, { playId });
    clock.advanceTime({ hours: 1 });

    await reportPlay(listener, track, { playId, listenedMs: 15_000 });

    expect(await getPlayCount(database, track)).toBe(1);
  });

  test("does not count the artist's own play", async ({ database, listener }) => {
    const ownTrack = await createTrack(database, { artistId: listener.id });

    await reportPlay(listener, ownTrack);

    expect(await getPlayCount(database, ownTrack)).toBe(0);
  });
});

describe('a repeated playId', () => {
  test('does not lower listenedMs', async ({ database, listener, track }) => {
    await reportPlay(listener, track, { playId, listenedMs: 12_000 });

    await reportPlay(listener, track, { playId, listenedMs: 5000 });

    expect(await getRow(database, 'plays', playId)).toMatchObject({ listenedMs: 12_000 });
  });

  test('is ignored for another track', async ({ database, listener, track }) => {
    await reportPlay(listener, track, { playId, listenedMs: 1000 });

    await reportPlay(listener, await createTrack(database), { playId });

    expect(await getRow(database, 'plays', playId)).toMatchObject({ trackId: track.id, listenedMs: 1000 });
  });

  test("does not change another user's play", async ({ createSignedInUser, database, listener, track }) => {
    await reportPlay(listener, track, { playId, listenedMs: 1000 });

    await reportPlay(await createSignedInUser(), track, { playId });

    const plays = await database.selectFrom('plays').selectAll().where('userId', '=', listener.id).execute();
    expect(plays).toMatchObject([{ listenedMs: 1000 }]);
  });
});

describe('listening history', () => {
  test.for([
    { listenedMs: 4999, skipped: true, isLastBurstSkipped: true },
    { listenedMs: 5000, skipped: true, isLastBurstSkipped: false },
    { listenedMs: 4999, skipped: false, isLastBurstSkipped: false },
  ])(
    'stores $isLastBurstSkipped for skipped=$skipped at $listenedMs ms',
    async ({ isLastBurstSkipped, ...report }, { clock, database, listener, track }) => {
      await reportPlay(listener, track, report);

      expect(await getHistory(database)).toMatchObject({ lastBurstAt: clock.getNow(), isLastBurstSkipped });
    },
  );

  test('keeps the latest Burst when an older one is repeated', async ({
    clock,
    database,
    listener,
    track,
  }) => {
    const skipReport = { playId, listenedMs: 1000, skipped: true };
    await reportPlay(listener, track, skipReport);
    clock.advanceTime({ minutes: 1 });
    await reportPlay(listener, track);

    await reportPlay(listener, track, skipReport);

    expect(await getHistory(database)).toMatchObject({
      lastBurstAt: clock.getNow(),
      isLastBurstSkipped: false,
    });
  });

  test('does not record a full play as a Burst', async ({ database, listener, track }) => {
    await reportPlay(listener, track, { kind: 'full', listenedMs: 30_000 });

    expect(await getHistory(database)).toMatchObject({ lastBurstAt: null, hasFullPlay: true });
  });
});

test('counts one impression per listener, even for a skip', async ({ database, listener, track }) => {
  await reportPlay(listener, track, { listenedMs: 500, skipped: true });
  await reportPlay(listener, track, { listenedMs: 500, skipped: true });

  expect(await getRow(database, 'tracks', track.id)).toMatchObject({ impressionCount: 1 });
});

test('limits listenedMs to the duration of the audio', async ({ database, listener, track }) => {
  await reportPlay(listener, track, { playId, listenedMs: Number.MAX_SAFE_INTEGER });

  expect(await getRow(database, 'plays', playId)).toMatchObject({ listenedMs: 15_000 });
});

test("returns 404 for a blocked artist's track", async ({ database, listener, track }) => {
  await createBlock(database, { blockerId: listener.id, blockedId: track.artistId });

  await expect(reportPlay(listener, track)).rejects.toMatchObject({ status: 404 });
});
