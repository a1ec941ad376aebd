import { limits, type PlayKind, type Track } from '@music-discovery/contract';
import type { PlayerState } from './audio-player.ts';
import type { QueueItem, QueueSource } from './playback-queue.ts';

type PlaybackStatus = PlayerState | 'failed';

export interface NowPlaying extends QueueItem {
  source: QueueSource;
  kind: PlayKind;
}

export interface PlaybackState {
  nowPlaying: NowPlaying | null;
  status: PlaybackStatus;
  /** From the start of the Burst or of the full track. Changes several times a second. */
  positionMs: number;
  hasNext: boolean;
  /** Discover paused itself because the listener gave no input for a long time. */
  isPausedForInactivity: boolean;
}

export const stoppedState: PlaybackState = {
  nowPlaying: null,
  status: 'paused',
  positionMs: 0,
  hasNext: false,
  isPausedForInactivity: false,
};

export function isActiveStatus(status: PlaybackStatus): boolean {
  return status === 'playing' || status === 'buffering';
}

export function getPlayDurationMs(track: Pick<Track, 'durationMs'>, kind: PlayKind): number {
  return kind === 'burst' ? limits.burstDurationMs : track.durationMs;
}
