import {
  buildTrack,
  flushPromises,
  startDiscoverHarness,
  startListHarness,
} from '../../../test/playback-harness.ts';

// No test advances these timers, as on a locked Android phone.
jest.useFakeTimers();

test('resumes at the same position with a renewed audioUrl', async () => {
  const { audioPlayer, failCurrentSource, playForSeconds } = startListHarness();
  await playForSeconds(12);

  await failCurrentSource();

  expect(audioPlayer.getPlayingSource()).toMatchObject({
    uri: `${buildTrack(1).audioUrl}?renewed`,
    positionMs: 12_000,
  });
});

test('releases a failed playlist only once its replacement plays', async () => {
  const { audioPlayer, failCurrentSource, playForSeconds } = startListHarness();
  const failedPlaylist = audioPlayer.getPlaylist();

  await failCurrentSource();
  expect(failedPlaylist.isReleased).toBe(false);
  await playForSeconds(1);

  expect(failedPlaylist.isReleased).toBe(true);
});

test('streams a Burst whose cached file fails', async () => {
  const { audioPlayer, failCurrentSource, skipCards } = await startDiscoverHarness();
  await skipCards(1);

  await failCurrentSource();

  expect(audioPlayer.getPlayingUri()).toBe(buildTrack(2).burstUrl);
});

test('advances when the track has been removed', async () => {
  const { audioPlayer, failCurrentSource, server } = startListHarness();
  server.removedTrackIds.add('track-1');

  await failCurrentSource();

  expect(audioPlayer.getPlayingUri()).toBe(buildTrack(2).audioUrl);
});

test('advances without reporting a skip when a track fails twice', async () => {
  const { audioPlayer, failCurrentSource, reports } = startListHarness();

  await failCurrentSource();
  await failCurrentSource();

  expect(audioPlayer.getPlayingUri()).toBe(buildTrack(2).audioUrl);
  expect(reports).toEqual([]);
});

test('fails after 4 consecutive errors', async () => {
  const { controller, failCurrentSource } = startListHarness();

  for (let errorCount = 0; errorCount < 4; errorCount++) await failCurrentSource();

  expect(controller.store.getState().status).toBe('failed');
});

test('resumes at the same position when retried after a network failure', async () => {
  const { audioPlayer, controller, failCurrentSource, playForSeconds, server } = startListHarness();
  await playForSeconds(12);
  server.isReachable = false;
  await failCurrentSource();
  expect(controller.store.getState().status).toBe('failed');

  server.isReachable = true;
  controller.resume();

  expect(audioPlayer.getPlayingSource()).toMatchObject({ positionMs: 12_000 });
});

test('reports playing when the lock screen restarts a track after a network failure', async () => {
  const { audioPlayer, controller, failCurrentSource, playForSeconds, server } = startListHarness();
  await playForSeconds(12);
  server.isReachable = false;
  await failCurrentSource();
  server.isReachable = true;

  audioPlayer.getPlaylist().resumeBySystem();
  await playForSeconds(1);

  expect(controller.store.getState()).toMatchObject({ status: 'playing', positionMs: 13_000 });
});

test('does not resume when the listener pauses during the recovery', async () => {
  const { audioPlayer, controller } = startListHarness();

  audioPlayer.getPlaylist().failSource();
  controller.pause();
  await flushPromises();

  expect(audioPlayer.getPlayingUri()).toBeNull();
});
