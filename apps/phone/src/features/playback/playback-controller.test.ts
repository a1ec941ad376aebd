import {
  buildTrack,
  getCachedBurstUri,
  startDiscoverHarness,
  startListHarness,
} from '../../../test/playback-harness.ts';
import { maxCachedBurstCount } from './burst-cache.ts';

// No test advances these timers, as on a locked Android phone.
jest.useFakeTimers();

describe('hands-free Discover', () => {
  test('advances through several pages of the feed', async () => {
    const { audioPlayer, playForSeconds } = await startDiscoverHarness();

    await playForSeconds(20 * 15);

    expect(audioPlayer.getPlayingUri()).toBe(getCachedBurstUri(21));
  });

  test('keeps one playlist, which Android could not replace in the background', async () => {
    const { audioPlayer, playForSeconds } = await startDiscoverHarness();
    const firstPlaylist = audioPlayer.getPlaylist();

    await playForSeconds(20 * 15);

    expect(audioPlayer.getPlaylist()).toBe(firstPlaylist);
  });

  test('shows the current track on the lock screen', async () => {
    const { audioPlayer, playForSeconds } = await startDiscoverHarness();

    await playForSeconds(15);

    expect(audioPlayer.getPlaylist().lockScreen).toEqual({
      title: 'Title 2',
      artist: 'Artist 2',
      artworkUrl: buildTrack(2).coverUrl,
    });
  });

  test('reports the Next button of a headset as a skip', async () => {
    const { audioPlayer, playForSeconds, reports } = await startDiscoverHarness();
    await playForSeconds(2);

    audioPlayer.getPlaylist().pressNext();

    expect(reports).toMatchObject([{ trackId: 'track-1', listenedMs: 2000, skipped: true }]);
  });

  test('stays paused after the system pauses it, even when more cards arrive', async () => {
    const { audioPlayer, controller, feed } = await startDiscoverHarness();

    audioPlayer.getPlaylist().pauseBySystem();
    await feed.reloadUpcomingCards();

    expect(controller.store.getState().status).toBe('paused');
    expect(audioPlayer.getPlayingUri()).toBeNull();
  });

  test('continues the same play after a call', async () => {
    const { audioPlayer, playForSeconds, reports } = await startDiscoverHarness();
    await playForSeconds(3);

    audioPlayer.getPlaylist().pauseBySystem();
    audioPlayer.getPlaylist().resumeBySystem();
    await playForSeconds(2);

    expect(reports).toMatchObject([{ trackId: 'track-1', listenedMs: 5000 }]);
  });

  test('pauses after 40 Bursts without input', async () => {
    const { audioPlayer, controller, playForSeconds } = await startDiscoverHarness();

    await playForSeconds(45 * 15);

    expect(audioPlayer.getPlayingUri()).toBeNull();
    expect(controller.store.getState()).toMatchObject({
      nowPlaying: { track: { id: 'track-41' } },
      isPausedForInactivity: true,
    });
  });

  test('counts a headset button as input', async () => {
    const { audioPlayer, playForSeconds } = await startDiscoverHarness();
    await playForSeconds(30 * 15);

    audioPlayer.getPlaylist().pressNext();
    await playForSeconds(30 * 15);

    expect(audioPlayer.getPlayingUri()).toBe(getCachedBurstUri(62));
  });

  test('keeps advancing after the lock screen resumes a pause for inactivity', async () => {
    const { audioPlayer, playForSeconds } = await startDiscoverHarness();
    await playForSeconds(40 * 15);

    audioPlayer.getPlaylist().resumeBySystem();
    await playForSeconds(2 * 15);

    expect(audioPlayer.getPlayingUri()).toBe(getCachedBurstUri(43));
  });

  test('plays the prefetched Bursts through a network outage and then refills', async () => {
    const { audioPlayer, playForSeconds, server } = await startDiscoverHarness();

    server.isReachable = false;
    await playForSeconds(5 * 15 + 10);
    server.isReachable = true;
    await playForSeconds(5 + 15);

    expect(audioPlayer.getPlayingUri()).toBe(getCachedBurstUri(8));
  });

  test('pauses after the last card when the feed cannot be refilled', async () => {
    const { controller, playForSeconds, server } = await startDiscoverHarness();

    server.isReachable = false;
    await playForSeconds(7 * 15);

    expect(controller.store.getState()).toMatchObject({
      nowPlaying: { track: { id: 'track-6' } },
      status: 'paused',
    });
  });

  test('continues from the lock screen after an outage longer than the prefetched Bursts', async () => {
    const { audioPlayer, playForSeconds, server } = await startDiscoverHarness();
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
    const { audioPlayer, controller } = await startDiscoverHarness();

    controller.skipToNext();

    expect(audioPlayer.getPlayingUri()).toBe(getCachedBurstUri(2));
  });

  test('prefetches the next 5 Bursts', async () => {
    const { burstDirectory, skipCards } = await startDiscoverHarness();

    await skipCards(10);

    expect(burstDirectory.files.map((file) => file.uri)).toEqual(
      expect.arrayContaining([12, 13, 14, 15, 16].map(getCachedBurstUri)),
    );
  });

  test('keeps the cached files bounded over 500 swipes', async () => {
    const { burstDirectory, skipCards } = await startDiscoverHarness();

    await skipCards(500);

    expect(burstDirectory.files).toHaveLength(maxCachedBurstCount);
  });

  test('keeps the playlist bounded over 500 swipes', async () => {
    const { audioPlayer, skipCards } = await startDiscoverHarness();

    await skipCards(500);

    expect(audioPlayer.getPlaylist().uris.length).toBeLessThan(60);
  });

  test('does not play the upcoming tracks of an artist who was hidden', async () => {
    const { audioPlayer, feed, playForSeconds } = await startDiscoverHarness();

    feed.queue.removeTracks((track) => track.artist.id === 'artist-2');
    await playForSeconds(15);

    expect(audioPlayer.getPlayingUri()).toBe(getCachedBurstUri(3));
  });
});

describe('lists', () => {
  test('continues into the next page', async () => {
    const { audioPlayer, playForSeconds } = startListHarness({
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
    const { audioPlayer, controller, playForSeconds } = startListHarness({ index: 4 });
    await playForSeconds(181);

    controller.togglePause();

    expect(audioPlayer.getPlayingSource()).toMatchObject({ uri: buildTrack(5).audioUrl, positionMs: 0 });
  });

  test('goes to the previous track from the start of a track', () => {
    const { audioPlayer, controller } = startListHarness({ index: 2 });

    controller.skipToPrevious();

    expect(audioPlayer.getPlayingUri()).toBe(buildTrack(2).audioUrl);
  });

  test('restarts the track when Previous is pressed later in it', async () => {
    const { audioPlayer, controller, playForSeconds } = startListHarness({ index: 2 });
    await playForSeconds(10);

    controller.skipToPrevious();

    expect(audioPlayer.getPlayingSource()).toMatchObject({ uri: buildTrack(3).audioUrl, positionMs: 0 });
  });

  test('stops the list when Discover starts', async () => {
    const { audioPlayer, startDiscover } = startListHarness();

    await startDiscover();

    expect(audioPlayer.getPlayingUri()).toBe(buildTrack(1).burstUrl);
  });
});
