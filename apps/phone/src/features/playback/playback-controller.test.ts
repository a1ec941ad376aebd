import {
  buildTrack,
  createPlaybackHarness,
  flushPromises,
  getCachedBurstUri,
} from '../../../test/playback-harness.ts';
import { maxCachedBurstCount } from './burst-cache.ts';
import { createListQueue } from './list-queue.ts';

// No test advances these timers, as on a locked Android phone.
jest.useFakeTimers();

async function startDiscover(options?: Parameters<typeof createPlaybackHarness>[0]) {
  const harness = createPlaybackHarness(options);
  await harness.startDiscover();
  return harness;
}

function startList(options: Partial<Parameters<typeof createListQueue>[0]> = {}) {
  const harness = createPlaybackHarness();
  const tracks = [1, 2, 3, 4, 5].map((trackNumber) => buildTrack(trackNumber));
  harness.controller.playQueue(createListQueue({ tracks, index: 0, kind: 'full', ...options }));
  return harness;
}

describe('hands-free Discover', () => {
  test('advances through several pages of the feed', async () => {
    const { audioPlayer, playForSeconds } = await startDiscover();

    await playForSeconds(20 * 15);

    expect(audioPlayer.getPlayingUri()).toBe(getCachedBurstUri(21));
  });

  test('keeps one playlist, which Android could not replace in the background', async () => {
    const { audioPlayer, playForSeconds } = await startDiscover();
    const firstPlaylist = audioPlayer.getPlaylist();

    await playForSeconds(20 * 15);

    expect(audioPlayer.getPlaylist()).toBe(firstPlaylist);
  });

  test('shows the current track on the lock screen', async () => {
    const { audioPlayer, playForSeconds } = await startDiscover();

    await playForSeconds(15);

    expect(audioPlayer.getPlaylist().lockScreen).toEqual({
      title: 'Title 2',
      artist: 'Artist 2',
      artworkUrl: buildTrack(2).coverUrl,
    });
  });

  test('reports the Next button of a headset as a skip', async () => {
    const { audioPlayer, playForSeconds, reports } = await startDiscover();
    await playForSeconds(2);

    audioPlayer.getPlaylist().pressNext();

    expect(reports).toMatchObject([{ trackId: 'track-1', listenedMs: 2000, skipped: true }]);
  });

  test('stays paused after the system pauses it, even when more cards arrive', async () => {
    const { audioPlayer, controller, feed } = await startDiscover();

    audioPlayer.getPlaylist().pauseBySystem();
    await feed.reloadUpcomingCards();

    expect(controller.store.getState().status).toBe('paused');
    expect(audioPlayer.getPlayingUri()).toBeNull();
  });

  test('continues the same play after a call', async () => {
    const { audioPlayer, playForSeconds, reports } = await startDiscover();
    await playForSeconds(3);

    audioPlayer.getPlaylist().pauseBySystem();
    audioPlayer.getPlaylist().resumeBySystem();
    await playForSeconds(2);

    expect(reports).toMatchObject([{ trackId: 'track-1', listenedMs: 5000 }]);
  });

  test('pauses after 40 Bursts without input', async () => {
    const { audioPlayer, controller, playForSeconds } = await startDiscover();

    await playForSeconds(45 * 15);

    expect(audioPlayer.getPlayingUri()).toBeNull();
    expect(controller.store.getState()).toMatchObject({
      nowPlaying: { track: { id: 'track-41' } },
      isPausedForInactivity: true,
    });
  });

  test('counts a headset button as input', async () => {
    const { audioPlayer, playForSeconds } = await startDiscover();
    await playForSeconds(30 * 15);

    audioPlayer.getPlaylist().pressNext();
    await playForSeconds(30 * 15);

    expect(audioPlayer.getPlayingUri()).toBe(getCachedBurstUri(62));
  });

  test('keeps advancing after the lock screen resumes a pause for inactivity', async () => {
    const { audioPlayer, playForSeconds } = await startDiscover();
    await playForSeconds(40 * 15);

    audioPlayer.getPlaylist().resumeBySystem();
    await playForSeconds(2 * 15);

    expect(audioPlayer.getPlayingUri()).toBe(getCachedBurstUri(43));
  });

  test('plays the prefetched Bursts through a network outage and then refills', async () => {
    const { audioPlayer, playForSeconds, server } = await startDiscover();

    server.isReachable = false;
    await playForSeconds(5 * 15 + 10);
    server.isReachable = true;
    await playForSeconds(5 + 15);

    expect(audioPlayer.getPlayingUri()).toBe(getCachedBurstUri(8));
  });

  test('pauses after the last card when the feed cannot be refilled', async () => {
    const { controller, playForSeconds, server } = await startDiscover();

    server.isReachable = false;
    await playForSeconds(7 * 15);

    expect(controller.store.getState()).toMatchObject({
      nowPlaying: { track: { id: 'track-6' } },
      status: 'paused',
    });
  });

  test('continues from the lock screen after an outage that outlasted the prefetched Bursts', async () => {
    const { audioPlayer, playForSeconds, server } = await startDiscover();
    server.isReachable = false;
    await playForSeconds(7 * 15);
    server.isReachable = true;

    audioPlayer.getPlaylist().resumeBySystem();
    await playForSeconds(15);

    expect(audioPlayer.getPlayingUri()).toBe(getCachedBurstUri(7));
  });
});

describe('swiping', () => {
  test('starts a prefetched Burst from its local file before the call returns', async () => {
    const { audioPlayer, controller } = await startDiscover();

    controller.skipToNext();

    expect(audioPlayer.getPlayingUri()).toBe(getCachedBurstUri(2));
  });

  test('has the next 5 Bursts downloaded', async () => {
    const { burstDirectory, skipCards } = await startDiscover();

    await skipCards(10);

    expect(burstDirectory.files.map((file) => file.uri)).toEqual(
      expect.arrayContaining([12, 13, 14, 15, 16].map(getCachedBurstUri)),
    );
  });

  test('keeps the cached files bounded over 500 swipes', async () => {
    const { burstDirectory, skipCards } = await startDiscover();

    await skipCards(500);

    expect(burstDirectory.files).toHaveLength(maxCachedBurstCount);
  });

  test('keeps the playlist bounded over 500 swipes', async () => {
    const { audioPlayer, skipCards } = await startDiscover();

    await skipCards(500);

    expect(audioPlayer.getPlaylist().uris.length).toBeLessThan(60);
  });

  test('does not play the upcoming tracks of an artist who was hidden', async () => {
    const { audioPlayer, feed, playForSeconds } = await startDiscover();

    feed.queue.removeTracks((track) => track.artist.id === 'artist-2');
    await playForSeconds(15);

    expect(audioPlayer.getPlayingUri()).toBe(getCachedBurstUri(3));
  });
});

describe('play reports', () => {
  test('reports a Burst at 5 s and again at its end, under one id', async () => {
    const { playForSeconds, reports } = await startDiscover();

    await playForSeconds(15);

    const play = { playId: reports[0]?.playId, trackId: 'track-1', kind: 'burst', skipped: false };
    expect(reports).toEqual([
      { ...play, listenedMs: 5000 },
      { ...play, listenedMs: 15_000 },
    ]);
  });

  test('reports a swipe before 5 s as a skip', async () => {
    const { controller, playForSeconds, reports } = await startDiscover();
    await playForSeconds(4);

    controller.skipToNext();

    expect(reports).toMatchObject([{ listenedMs: 4000, skipped: true }]);
  });

  test('does not report a swipe after 5 s as a skip', async () => {
    const { controller, playForSeconds, reports } = await startDiscover();
    await playForSeconds(6);

    controller.skipToNext();

    expect(reports.at(-1)).toMatchObject({ listenedMs: 6000, skipped: false });
  });

  test('does not report a swipe back as a skip', async () => {
    const { controller, playForSeconds, reports } = await startDiscover();
    await playForSeconds(16);

    controller.skipToIndex(0);

    expect(reports.at(-1)).toMatchObject({ trackId: 'track-2', listenedMs: 1000, skipped: false });
  });

  test('records burst_play and burst_skip events', async () => {
    const { events, playForSeconds, skipCards } = await startDiscover();
    await playForSeconds(6);

    await skipCards(2);

    expect(events).toEqual(['burst_play track-1', 'burst_skip track-2']);
  });

  test('reports a full play at 30 s', async () => {
    const { playForSeconds, reports } = startList();

    await playForSeconds(31);

    expect(reports).toMatchObject([{ kind: 'full', listenedMs: 30_000 }]);
  });

  test('excludes a seek in the app from the listened time', async () => {
    const { controller, playForSeconds, reports } = startList();
    await playForSeconds(2);

    controller.seekTo(3000);
    await playForSeconds(2);
    controller.stop();

    expect(reports).toMatchObject([{ listenedMs: 4000 }]);
  });

  test('excludes a seek on the lock screen from the listened time', async () => {
    const { audioPlayer, controller, playForSeconds, reports } = startList();
    await playForSeconds(2);

    audioPlayer.getPlaylist().seekTo(120_000);
    await playForSeconds(2);
    controller.stop();

    expect(reports[0]?.listenedMs).toBeLessThanOrEqual(4000);
  });

  test('reports the whole duration of a 30 s track that is heard to its end', async () => {
    const { audioPlayer, playForSeconds, reports } = startList({
      tracks: [buildTrack(1, { durationMs: 30_000 })],
    });
    audioPlayer.fullTrackDurationMs = 30_000;

    await playForSeconds(30);

    expect(reports.at(-1)).toMatchObject({ listenedMs: 30_000, skipped: false });
  });
});

describe('lists', () => {
  test('continues into the next page', async () => {
    const { audioPlayer, playForSeconds } = startList({
      tracks: [buildTrack(1)],
      remainingPages: {
        nextCursor: 'page-2',
        loadPage: async () => ({ items: [buildTrack(2)], nextCursor: null }),
      },
    });

    await playForSeconds(180);

    expect(audioPlayer.getPlayingUri()).toBe(buildTrack(2).audioUrl);
  });

  test('plays the last track again from its start after the list has ended', async () => {
    const { audioPlayer, controller, playForSeconds } = startList({ index: 4 });
    await playForSeconds(181);

    controller.togglePause();

    expect(audioPlayer.getPlayingSource()).toMatchObject({ uri: buildTrack(5).audioUrl, positionMs: 0 });
  });

  test('goes to the previous track from the start of a track', () => {
    const { audioPlayer, controller } = startList({ index: 2 });

    controller.skipToPrevious();

    expect(audioPlayer.getPlayingUri()).toBe(buildTrack(2).audioUrl);
  });

  test('restarts the track when Previous is pressed later in it', async () => {
    const { audioPlayer, controller, playForSeconds } = startList({ index: 2 });
    await playForSeconds(10);

    controller.skipToPrevious();

    expect(audioPlayer.getPlayingSource()).toMatchObject({ uri: buildTrack(3).audioUrl, positionMs: 0 });
  });

  test('stops the list when Discover starts', async () => {
    const { audioPlayer, startDiscover } = startList();

    await startDiscover();

    expect(audioPlayer.getPlayingUri()).toBe(buildTrack(1).burstUrl);
  });
});

describe('errors', () => {
  test('resumes at the same position with a renewed audioUrl', async () => {
    const { audioPlayer, failCurrentSource, playForSeconds } = startList();
    await playForSeconds(12);

    await failCurrentSource();

    expect(audioPlayer.getPlayingSource()).toMatchObject({
      uri: `${buildTrack(1).audioUrl}?renewed`,
      positionMs: 12_000,
    });
  });

  test('releases a failed playlist only once its replacement plays', async () => {
    const { audioPlayer, failCurrentSource, playForSeconds } = startList();
    const failedPlaylist = audioPlayer.getPlaylist();

    await failCurrentSource();
    expect(failedPlaylist.isReleased).toBe(false);
    await playForSeconds(1);

    expect(failedPlaylist.isReleased).toBe(true);
  });

  test('streams a Burst whose cached file fails', async () => {
    const { audioPlayer, failCurrentSource, skipCards } = await startDiscover();
    await skipCards(1);

    await failCurrentSource();

    expect(audioPlayer.getPlayingUri()).toBe(buildTrack(2).burstUrl);
  });

  test('moves on when the track has been removed', async () => {
    const { audioPlayer, failCurrentSource, server } = startList();
    server.removedTrackIds.add('track-1');

    await failCurrentSource();

    expect(audioPlayer.getPlayingUri()).toBe(buildTrack(2).audioUrl);
  });

  test('moves on without reporting a skip when a track fails twice', async () => {
    const { audioPlayer, failCurrentSource, reports } = startList();

    await failCurrentSource();
    await failCurrentSource();

    expect(audioPlayer.getPlayingUri()).toBe(buildTrack(2).audioUrl);
    expect(reports).toEqual([]);
  });

  test('gives up after 4 errors in a row', async () => {
    const { controller, failCurrentSource } = startList();

    for (let errorCount = 0; errorCount < 4; errorCount++) await failCurrentSource();

    expect(controller.store.getState().status).toBe('failed');
  });

  test('resumes at the same position when retried after a network failure', async () => {
    const { audioPlayer, controller, failCurrentSource, playForSeconds, server } = startList();
    await playForSeconds(12);
    server.isReachable = false;
    await failCurrentSource();
    expect(controller.store.getState().status).toBe('failed');

    server.isReachable = true;
    controller.resume();

    expect(audioPlayer.getPlayingSource()).toMatchObject({ positionMs: 12_000 });
  });

  test('follows the lock screen when it restarts a track after a network failure', async () => {
    const { audioPlayer, controller, failCurrentSource, playForSeconds, server } = startList();
    await playForSeconds(12);
    server.isReachable = false;
    await failCurrentSource();
    server.isReachable = true;

    audioPlayer.getPlaylist().resumeBySystem();
    await playForSeconds(1);

    expect(controller.store.getState()).toMatchObject({ status: 'playing', positionMs: 13_000 });
  });

  test('does not resume when the listener pauses during the recovery', async () => {
    const { audioPlayer, controller } = startList();

    audioPlayer.getPlaylist().failSource();
    controller.pause();
    await flushPromises();

    expect(audioPlayer.getPlayingUri()).toBeNull();
  });
});
