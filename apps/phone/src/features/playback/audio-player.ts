/** The time between two `status` events of a source that is playing. */
export const statusIntervalMs = 250;

export type PlayerState = 'playing' | 'paused' | 'buffering';

export type PlaylistEvent =
  /** Also reports changes made by the system: an automatic advance, a headset button, a pause for a call. */
  | { type: 'status'; index: number; positionMs: number; state: PlayerState }
  /** The last source played to its end. */
  | { type: 'ended' }
  /** The current source failed or did not start. `play` cannot restart it. */
  | { type: 'error' };

export interface LockScreenMetadata {
  title: string;
  artist: string;
  artworkUrl: string;
}

/** Sources that the system plays in order, without running JavaScript. */
export interface Playlist {
  play(): void;
  pause(): void;
  seekTo(positionMs: number): void;
  skipTo(index: number): void;
  append(uri: string): void;
  /** Keeps the first `sourceCount` sources, which must include the current one. */
  truncate(sourceCount: number): void;
  showOnLockScreen(metadata: LockScreenMetadata): void;
  release(): void;
}

export type PreviewEvent = { type: 'status'; positionMs: number; state: PlayerState } | { type: 'error' };

/** One source with exact seeking and no lock-screen controls. */
export interface PreviewPlayer {
  playFrom(positionMs: number): void;
  pause(): void;
  release(): void;
}

export interface AudioPlayer {
  /** Creates a paused playlist whose only source is `uri`. */
  createPlaylist(uri: string, onEvent: (event: PlaylistEvent) => void): Playlist;
  createPreviewPlayer(uri: string, onEvent: (event: PreviewEvent) => void): PreviewPlayer;
  /** Resolves to null when the system cannot determine the duration of the local file at `uri`. */
  readDurationMs(uri: string): Promise<number | null>;
}
