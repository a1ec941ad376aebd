import { limits } from '@music-discovery/contract';
import {
  statusIntervalMs,
  type AudioPlayer,
  type LockScreenMetadata,
  type Playlist,
  type PlaylistEvent,
  type PreviewEvent,
  type PreviewPlayer,
} from '../src/features/playback/audio-player.ts';

/** Like a native playlist, it advances automatically and emits no event from inside a command. */
class FakePlaylist implements Playlist {
  uris: string[];
  index = 0;
  positionMs = 0;
  isPlaying = false;
  isReleased = false;
  lockScreen: LockScreenMetadata | null = null;
  private hasFailed = false;
  private readonly onEvent: (event: PlaylistEvent) => void;

  constructor(uri: string, onEvent: (event: PlaylistEvent) => void) {
    this.uris = [uri];
    this.onEvent = onEvent;
  }

  get uri() {
    return this.uris[this.index] ?? '';
  }

  play() {
    this.isPlaying = !this.hasFailed;
  }

  pause() {
    this.isPlaying = false;
  }

  seekTo(positionMs: number) {
    this.positionMs = positionMs;
  }

  skipTo(index: number) {
    this.index = index;
    this.positionMs = 0;
  }

  append(uri: string) {
    this.uris.push(uri);
  }

  truncate(sourceCount: number) {
    this.uris.length = sourceCount;
  }

  showOnLockScreen(metadata: LockScreenMetadata) {
    this.lockScreen = metadata;
  }

  release() {
    this.isPlaying = false;
    this.isReleased = true;
  }

  /** The Next button of a headset or the lock screen. */
  pressNext() {
    if (this.index < this.uris.length - 1) this.skipTo(this.index + 1);
    this.emitStatus();
  }

  /** Simulates a call or unplugged headphones. */
  pauseBySystem() {
    this.pause();
    this.emitStatus();
  }

  /** Simulates the end of a call, or the Play button of a headset. */
  resumeBySystem() {
    this.hasFailed = false;
    this.play();
    this.emitStatus();
  }

  failSource() {
    this.hasFailed = true;
    this.isPlaying = false;
    this.onEvent({ type: 'error' });
  }

  advanceOneInterval(durationMs: number) {
    this.positionMs += statusIntervalMs;
    if (this.positionMs < durationMs) return this.emitStatus();
    if (this.index < this.uris.length - 1) return this.pressNext();
    this.isPlaying = false;
    this.onEvent({ type: 'ended' });
  }

  private emitStatus() {
    const state = this.isPlaying ? 'playing' : 'paused';
    this.onEvent({ type: 'status', index: this.index, positionMs: this.positionMs, state });
  }
}

class FakePreviewPlayer implements PreviewPlayer {
  readonly uri: string;
  positionMs = 0;
  isPlaying = false;
  isReleased = false;
  private readonly onEvent: (event: PreviewEvent) => void;

  constructor(uri: string, onEvent: (event: PreviewEvent) => void) {
    this.uri = uri;
    this.onEvent = onEvent;
  }

  playFrom(positionMs: number) {
    this.positionMs = positionMs;
    this.isPlaying = true;
  }

  pause() {
    this.isPlaying = false;
  }

  release() {
    this.isPlaying = false;
    this.isReleased = true;
  }

  advanceOneInterval() {
    this.positionMs += statusIntervalMs;
    this.onEvent({ type: 'status', positionMs: this.positionMs, state: 'playing' });
  }
}

/** Audio time passes only in `advanceTime`. */
export class FakeAudioPlayer implements AudioPlayer {
  /** The results of `readDurationMs`, by URI. */
  readonly fileDurationsMs = new Map<string, number>();
  fullTrackDurationMs = 180_000;
  private readonly players: (FakePlaylist | FakePreviewPlayer)[] = [];

  createPlaylist(uri: string, onEvent: (event: PlaylistEvent) => void) {
    const playlist = new FakePlaylist(uri, onEvent);
    this.players.push(playlist);
    return playlist;
  }

  createPreviewPlayer(uri: string, onEvent: (event: PreviewEvent) => void) {
    const previewPlayer = new FakePreviewPlayer(uri, onEvent);
    this.players.push(previewPlayer);
    return previewPlayer;
  }

  async readDurationMs(uri: string) {
    return this.fileDurationsMs.get(uri) ?? null;
  }

  /** The newest playlist that has not been released. */
  getPlaylist() {
    const playlist = this.players
      .filter((player) => player instanceof FakePlaylist)
      .findLast(({ isReleased }) => !isReleased);
    if (!playlist) throw new Error('No playlist is open');
    return playlist;
  }

  /** The player that is audible, or null. Throws if there are several. */
  getPlayingSource() {
    const playingSources = this.players.filter((player) => player.isPlaying);
    if (playingSources.length > 1) throw new Error(`${playingSources.length} sources are playing at once`);
    return playingSources[0] ?? null;
  }

  getPlayingUri() {
    return this.getPlayingSource()?.uri ?? null;
  }

  advanceTime(durationMs: number) {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += statusIntervalMs) {
      const source = this.getPlayingSource();
      source?.advanceOneInterval(
        source.uri.includes('/bursts/') ? limits.burstDurationMs : this.fullTrackDurationMs,
      );
    }
  }
}
