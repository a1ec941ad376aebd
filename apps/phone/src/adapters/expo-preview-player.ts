import type { AudioPlayer as NativePlayer, AudioStatus } from 'expo-audio';
import type { PreviewEvent, PreviewPlayer } from '../features/playback/audio-player.ts';
import { getPlayerState } from './expo-player-state.ts';

export class ExpoPreviewPlayer implements PreviewPlayer {
  readonly #nativePlayer: NativePlayer;
  readonly #onEvent: (event: PreviewEvent) => void;
  readonly #subscription: { remove(): void };
  #hasLoaded = false;
  /** Set from `playFrom` until its seek has completed. */
  #pendingStartMs: number | null = null;
  #hasStarted = false;

  constructor(nativePlayer: NativePlayer, onEvent: (event: PreviewEvent) => void) {
    this.#nativePlayer = nativePlayer;
    this.#onEvent = onEvent;
    this.#subscription = nativePlayer.addListener('playbackStatusUpdate', (status) =>
      this.#handleStatus(status),
    );
  }

  playFrom(positionMs: number): void {
    this.#pendingStartMs = positionMs;
    this.#hasStarted = false;
    if (this.#hasLoaded) void this.#seekAndPlay(positionMs);
  }

  pause(): void {
    this.#pendingStartMs = null;
    this.#nativePlayer.pause();
  }

  release(): void {
    this.#subscription.remove();
    this.#pendingStartMs = null;
    // On iOS `pause` would deactivate the audio session 100 ms later, while Discover is starting.
    this.#nativePlayer.remove();
    this.#nativePlayer.release();
  }

  async #seekAndPlay(positionMs: number): Promise<void> {
    // Without zero tolerances, iOS may land anywhere near the position.
    await this.#nativePlayer.seekTo(positionMs / 1000, 0, 0);
    if (this.#pendingStartMs !== positionMs) return;
    this.#pendingStartMs = null;
    this.#nativePlayer.play();
  }

  #handleStatus(status: AudioStatus): void {
    if (status.error) return this.#onEvent({ type: 'error' });

    if (status.isLoaded && !this.#hasLoaded) {
      this.#hasLoaded = true;
      if (this.#pendingStartMs !== null) void this.#seekAndPlay(this.#pendingStartMs);
    }
    // The statuses of the seek still have `playing: false`, and can arrive after its promise has resolved.
    this.#hasStarted ||= this.#pendingStartMs === null && status.playing;
    if (!this.#hasStarted) return;
    this.#onEvent({
      type: 'status',
      positionMs: Math.round(status.currentTime * 1000),
      state: status.didJustFinish ? 'paused' : getPlayerState(status),
    });
  }
}
