import type { AudioPlaylist, AudioPlaylistStatus } from 'expo-audio';
import type { LockScreenMetadata, Playlist, PlaylistEvent } from '../features/playback/audio-player.ts';
import { getPlayerState } from './expo-player-state.ts';

const loadTimeoutMs = 15_000;

type NativePlaylist = Pick<
  AudioPlaylist,
  | 'trackCount'
  | 'addListener'
  | 'play'
  | 'pause'
  | 'seekTo'
  | 'next'
  | 'skipTo'
  | 'add'
  | 'remove'
  | 'setActiveForLockScreen'
  | 'updateLockScreenMetadata'
  | 'destroy'
  | 'release'
>;

/** Gives expo-audio's playlist the same events on iOS and Android. */
export class ExpoPlaylist implements Playlist {
  readonly #nativePlaylist: NativePlaylist;
  readonly #onEvent: (event: PlaylistEvent) => void;
  readonly #subscription: { remove(): void };
  #index = 0;
  #isSkipPending = false;
  #pendingSeekMs: number | null = null;
  #hasSourceLoaded = false;
  #hasEnded = false;
  #isBuffering = true;
  #shouldPlay = false;
  /** The current source has been audible since the last `play`, and is still loaded. */
  #hasStarted = false;
  #isOnLockScreen = false;
  #loadTimeoutId: ReturnType<typeof setTimeout> | undefined;

  constructor(nativePlaylist: NativePlaylist, onEvent: (event: PlaylistEvent) => void) {
    this.#nativePlaylist = nativePlaylist;
    this.#onEvent = onEvent;
    this.#subscription = nativePlaylist.addListener('playlistStatusUpdate', (status) =>
      this.#handleStatus(status),
    );
  }

  play(): void {
    this.#shouldPlay = true;
    this.#hasStarted = false;
    this.#nativePlaylist.play();
    this.#updateLoadTimeout();
  }

  pause(): void {
    this.#shouldPlay = false;
    this.#nativePlaylist.pause();
    this.#updateLoadTimeout();
  }

  seekTo(positionMs: number): void {
    // AVPlayer cannot seek in an item that is not ready to play.
    this.#pendingSeekMs = this.#hasSourceLoaded ? null : positionMs;
    if (this.#hasSourceLoaded) void this.#nativePlaylist.seekTo(positionMs / 1000);
  }

  skipTo(index: number): void {
    // On iOS `next` keeps the buffered item, while `skipTo` recreates every item. After the end of
    // the playlist, an appended item is already current there, and `next` would skip it.
    const canAdvance = index === this.#index + 1 && !this.#hasEnded;
    this.#resetSourceState(index);
    this.#isSkipPending = true;
    if (canAdvance) this.#nativePlaylist.next();
    else this.#nativePlaylist.skipTo(index);
  }

  append(uri: string): void {
    // Unlike `createAudioPlaylist`, `add` passes its argument to native code as it is.
    this.#nativePlaylist.add({ uri });
  }

  truncate(sourceCount: number): void {
    for (let index = this.#nativePlaylist.trackCount - 1; index >= sourceCount; index--) {
      this.#nativePlaylist.remove(index);
    }
  }

  showOnLockScreen(metadata: LockScreenMetadata): void {
    if (this.#isOnLockScreen) {
      this.#nativePlaylist.updateLockScreenMetadata(metadata);
      return;
    }
    this.#isOnLockScreen = true;
    this.#nativePlaylist.setActiveForLockScreen(true, metadata, {
      // iOS otherwise treats an item that is still loading as a live stream, which has no seek bar.
      isLiveStream: false,
      showNextTrack: true,
      showPreviousTrack: true,
    });
  }

  release(): void {
    this.#subscription.remove();
    // `destroy` clears the lock screen, but neither stops the audio nor frees the native player.
    this.pause();
    this.#nativePlaylist.destroy();
    this.#nativePlaylist.release();
  }

  #handleStatus(status: AudioPlaylistStatus): void {
    // Android adds `error` to the status, although the type omits it.
    if ('error' in status) return this.#onEvent({ type: 'error' });

    if (status.currentIndex !== this.#index) {
      // Events are asynchronous, so this one was emitted before the skip.
      if (this.#isSkipPending) return;
      // iOS emits no error: AVQueuePlayer skips an item that fails to load.
      if (!this.#hasSourceLoaded && status.currentIndex > this.#index)
        return this.#onEvent({ type: 'error' });
      this.#resetSourceState(status.currentIndex);
    }
    this.#isSkipPending = false;

    if (status.didJustFinish) this.#handleEnd();
    else if (!this.#hasEnded) this.#handleProgress(status);
  }

  #handleEnd(): void {
    this.#hasEnded = true;
    this.#isBuffering = false;
    this.#updateLoadTimeout();
    this.#onEvent({ type: 'ended' });
  }

  #handleProgress(status: AudioPlaylistStatus): void {
    const state = getPlayerState(status);
    // iOS reports NaN as the time of an item that is still loading.
    const positionMs = this.#pendingSeekMs ?? Math.round((status.currentTime || 0) * 1000);
    this.#hasSourceLoaded ||= status.duration > 0;
    if (this.#pendingSeekMs !== null) this.seekTo(this.#pendingSeekMs);

    this.#isBuffering = state === 'buffering';
    this.#hasStarted = status.playing || (this.#hasStarted && status.isLoaded);
    this.#updateLoadTimeout();
    this.#onEvent({ type: 'status', index: this.#index, positionMs, state });
  }

  #resetSourceState(index: number): void {
    this.#index = index;
    this.#pendingSeekMs = null;
    this.#hasSourceLoaded = false;
    this.#hasStarted = false;
    this.#hasEnded = false;
    this.#isBuffering = true;
  }

  /**
   * On iOS a failed last item reports `isBuffering` indefinitely, so only a timeout detects it.
   * Android stops timers in the background, but reports its errors itself.
   *
   * A source that has started and runs out of data gets no timeout. The system resumes it when data arrives,
   * unless the headphones were unplugged meanwhile. No status shows that, so a retry could use the speaker.
   */
  #updateLoadTimeout(): void {
    if (this.#shouldPlay && this.#isBuffering && !this.#hasStarted) {
      this.#loadTimeoutId ??= setTimeout(() => this.#onEvent({ type: 'error' }), loadTimeoutMs);
    } else {
      clearTimeout(this.#loadTimeoutId);
      this.#loadTimeoutId = undefined;
    }
  }
}
