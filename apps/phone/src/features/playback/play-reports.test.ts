import { buildTrack, startDiscoverHarness, startListHarness } from '../../../test/playback-harness.ts';

// No test advances these timers, as on a locked Android phone.
jest.useFakeTimers();

test('reports a Burst at 5 s and again at its end, under one id', async () => {
  const { playForSeconds, reports } = await startDiscoverHarness();

  await playForSeconds(15);

  const play = { playId: reports[0]?.playId, trackId: 'track-1', kind: 'burst', skipped: false };
  expect(reports).toEqual([
    { ...play, listenedMs: 5000 },
    { ...play, listenedMs: 15_000 },
  ]);
});

test('reports a swipe before 5 s as a skip', async () => {
  const { controller, playForSeconds, reports } = await startDiscoverHarness();
  await playForSeconds(4);

  controller.skipToNext();

  expect(reports).toMatchObject([{ listenedMs: 4000, skipped: true }]);
});

test('does not report a swipe after 5 s as a skip', async () => {
  const { controller, playForSeconds, reports } = await startDiscoverHarness();
  await playForSeconds(6);

  controller.skipToNext();

  expect(reports.at(-1)).toMatchObject({ listenedMs: 6000, skipped: false });
});

test('does not report a swipe back as a skip', async () => {
  const { controller, playForSeconds, reports } = await startDiscoverHarness();
  await playForSeconds(16);

  controller.skipToIndex(0);

  expect(reports.at(-1)).toMatchObject({ trackId: 'track-2', listenedMs: 1000, skipped: false });
});

test('records burst_play and burst_skip events', async () => {
  const { events, playForSeconds, skipCards } = await startDiscoverHarness();
  await playForSeconds(6);

  await skipCards(2);

  expect(events).toEqual(['burst_play track-1', 'burst_skip track-2']);
});

test('reports a full play at 30 s', async () => {
  const { playForSeconds, reports } = startListHarness();

  await playForSeconds(31);

  expect(reports).toMatchObject([{ kind: 'full', listenedMs: 30_000 }]);
});

test('excludes a seek in the app from the listened time', async () => {
  const { controller, playForSeconds, reports } = startListHarness();
  await playForSeconds(2);

  controller.seekTo(3000);
  await playForSeconds(2);
  controller.stop();

  expect(reports).toMatchObject([{ listenedMs: 4000 }]);
});

test('excludes a seek on the lock screen from the listened time', async () => {
  const { audioPlayer, controller, playForSeconds, reports } = startListHarness();
  await playForSeconds(2);

  audioPlayer.getPlaylist().seekTo(120_000);
  await playForSeconds(2);
  controller.stop();

  expect(reports[0]?.listenedMs).toBeLessThanOrEqual(4000);
});

test('reports the whole duration of a 30 s track that is heard to its end', async () => {
  const { audioPlayer, playForSeconds, reports } = startListHarness({
    tracks: [buildTrack(1, { durationMs: 30_000 })],
  });
  audioPlayer.fullTrackDurationMs = 30_000;

  await playForSeconds(30);

  expect(reports.at(-1)).toMatchObject({ listenedMs: 30_000, skipped: false });
});
