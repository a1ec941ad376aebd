import type { AudioPlaylistStatus } from 'expo-audio';
import { Platform } from 'react-native';
import type { PlaylistEvent } from '../features/playback/audio-player.ts';
import { ExpoPlaylist } from './expo-playlist.ts';

// The statuses follow AudioPlaylist.swift and AudioPlaylist.kt of expo-audio. None was recorded on a device.
const playingStatus: AudioPlaylistStatus = {
  id: 'playlist',
  currentIndex: 0,
  trackCount: 3,
  currentTime: 1,
  duration: 15,
  playing: true,
  isBuffering: false,
  isLoaded: true,
  playbackRate: 1,
  muted: false,
  volume: 1,
  loop: 'none',
  didJustFinish: false,
};
const loadingFields = { currentTime: NaN, duration: 0, playing: false, isBuffering: true, isLoaded: false };

jest.useFakeTimers();
afterEach(() => jest.restoreAllMocks());

function startPlaylist() {
  const nativePlaylist = {
    trackCount: 3,
    addListener: jest.fn().mockReturnValue({ remove: jest.fn() }),
    play: jest.fn(),
    pause: jest.fn(),
    seekTo: jest.fn(),
    next: jest.fn(),
    skipTo: jest.fn(),
    add: jest.fn(),
    remove: jest.fn(),
    setActiveForLockScreen: jest.fn(),
    updateLockScreenMetadata: jest.fn(),
    destroy: jest.fn(),
    release: jest.fn(),
  };
  const events: PlaylistEvent[] = [];
  const playlist = new ExpoPlaylist(nativePlaylist, (event) => events.push(event));
  playlist.play();

  function emitStatus(fields: object = {}) {
    const [, listener] = nativePlaylist.addListener.mock.calls[0];
    listener({ ...playingStatus, ...fields });
  }

  return { playlist, nativePlaylist, events, emitStatus };
}

test('ignores a status that was emitted before a skip', () => {
  const { playlist, events, emitStatus } = startPlaylist();

  playlist.skipTo(1);
  emitStatus({ currentIndex: 0 });
  emitStatus({ currentIndex: 1 });

  expect(events).toEqual([{ type: 'status', index: 1, positionMs: 1000, state: 'playing' }]);
});

test('reports the error field of an Android status', () => {
  const { events, emitStatus } = startPlaylist();

  emitStatus({ playing: false, error: { message: 'Source error', code: 2004 } });

  expect(events).toEqual([{ type: 'error' }]);
});

test('reports an error when iOS skips an item that never loaded', () => {
  const { events, emitStatus } = startPlaylist();

  emitStatus({ ...loadingFields, currentIndex: 1 });

  expect(events).toEqual([{ type: 'error' }]);
});

test('reports an error when a source has not started after 15 s', () => {
  const { events, emitStatus } = startPlaylist();

  emitStatus(loadingFields);
  jest.advanceTimersByTime(15_000);

  expect(events.at(-1)).toEqual({ type: 'error' });
});

test('reports no error while a started source waits for data', () => {
  const { events, emitStatus } = startPlaylist();
  emitStatus();

  emitStatus({ playing: false, isBuffering: true });
  jest.advanceTimersByTime(60_000);

  expect(events.at(-1)).toMatchObject({ state: 'buffering' });
});

test('reports an error when play does not restart a stalled source within 15 s', () => {
  const { playlist, events, emitStatus } = startPlaylist();
  emitStatus();
  emitStatus({ playing: false, isBuffering: true });

  playlist.play();
  jest.advanceTimersByTime(15_000);

  expect(events.at(-1)).toEqual({ type: 'error' });
});

test('does not treat the empty iOS queue after the end as buffering', () => {
  const { events, emitStatus } = startPlaylist();

  emitStatus({ playing: false, didJustFinish: true });
  emitStatus(loadingFields);
  jest.advanceTimersByTime(15_000);

  expect(events).toEqual([{ type: 'ended' }]);
});

test('reports an Android stall as buffering, without a timeout', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const { events, emitStatus } = startPlaylist();
  emitStatus();

  emitStatus({ playing: true, isBuffering: true, isLoaded: false });
  jest.advanceTimersByTime(60_000);

  expect(events.at(-1)).toMatchObject({ state: 'buffering' });
});

test('does not show a loading source as a live stream on the lock screen', () => {
  const { playlist, nativePlaylist } = startPlaylist();

  playlist.showOnLockScreen({ title: 'Title', artist: 'Artist', artworkUrl: 'https://music.example/cover' });

  const [, , options] = nativePlaylist.setActiveForLockScreen.mock.lastCall;
  expect(options).toMatchObject({ isLiveStream: false });
});

test('defers a seek until the item has loaded', () => {
  const { playlist, nativePlaylist, emitStatus } = startPlaylist();

  playlist.seekTo(12_000);
  emitStatus(loadingFields);
  expect(nativePlaylist.seekTo).not.toHaveBeenCalled();
  emitStatus();

  expect(nativePlaylist.seekTo.mock.calls).toEqual([[12]]);
});
