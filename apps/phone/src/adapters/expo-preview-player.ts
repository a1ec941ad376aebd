import type { AudioPlayer as NativePlayer, AudioStatus } from 'expo-audio';
import type { PreviewEvent, PreviewPlayer } from '../features/playback/audio-player.ts';
import { getPlayerState } from './expo-player-state.ts';

export class ExpoPreviewPlayer implements PreviewPlayer {
  private readonly nativePlayer: NativePlayer;
  private readonly onEvent: (event: PreviewEvent) => void;
  private readonly subscription: { remove(): void };
  private hasLoaded = false;
  /** Set from `playFrom` until its seek has completed. */
  private pendingStartMs: number | null = null;

  constructor(nativePlayer: NativePlayer, onEvent: (event: PreviewEvent) => void) {
    this.nativePlayer = nativePlayer;
    this.onEvent = onEvent;
    this.subscription = nativePlayer.addListener('playbackStatusUpdate', (status) =>
      this.handleStatus(status),
    );
  }

  playFrom(positionMs: number): void {
    this.pendingStartMs = positionMs;
    if (this.hasLoaded) void this.seekAndPlay(positionMs);
  }

  pause(): void {
    this.pendingStartMs = null;
    this.nativePlayer.pause();
  }

  release(): void {
    this.subscription.remove();
    this.pause();
    this.nativePlayer.remove();
    this.nativePlayer.release();
  }

  private async seekAndPlay(positionMs: number): Promise<void> {
    // Without zero tolerances, iOS may land anywhere near the position.
    await this.nativePlayer.seekTo(positionMs / 1000, 0, 0);
    if (this.pendingStartMs !== positionMs) return;
    this.pendingStartMs = null;
    this.nativePlayer.play();
  }

  private handleStatus(status: AudioStatus): void {
    if (status.error) return this.onEvent({ type: 'error' });

    if (status.isLoaded && !this.hasLoaded) {
      this.hasLoaded = true;
      if (this.pendingStartMs !== null) void this.seekAndPlay(this.pendingStartMs);
    }
    if (this.pendingStartMs !== null) return;
    this.onEvent({
      type: 'status',
      positionMs: Math.round(status.currentTime * 1000),
      state: getPlayerState(status),
    });
  }
}
