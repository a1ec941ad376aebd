import { getPlayThresholdMs, type PlayKind, type PlayReport, type Track } from '@music-discovery/contract';
import { getPlayDurationMs } from './playback-state.ts';

/** Positions arrive several times a second, so a larger step between two of them is a seek. */
export const maxPositionStepMs = 1500;

export interface PlayTrackerDependencies {
  createUuid: () => string;
  reportPlay: (playId: string, report: PlayReport) => void;
  recordEvent: (name: 'burst_play' | 'burst_skip', track: Track) => void;
}

/** `advanced` is a manual move to a later item; `stopped` is any other early end. */
export type PlayEndReason = 'completed' | 'advanced' | 'stopped';

/** Measures the `listenedMs` of one play, and reports it at its threshold and at its end. */
export class PlayTracker {
  readonly #dependencies: PlayTrackerDependencies;
  readonly #track: Track;
  readonly #kind: PlayKind;
  readonly #playId: string;
  readonly #durationMs: number;
  readonly #thresholdMs: number;
  #positionMs = 0;
  #listenedMs = 0;

  constructor(dependencies: PlayTrackerDependencies, track: Track, kind: PlayKind) {
    this.#dependencies = dependencies;
    this.#track = track;
    this.#kind = kind;
    this.#playId = dependencies.createUuid();
    this.#durationMs = getPlayDurationMs(track, kind);
    this.#thresholdMs = getPlayThresholdMs(kind, track.durationMs);
  }

  isNearEnd(): boolean {
    return this.#durationMs - this.#positionMs <= maxPositionStepMs;
  }

  recordSeek(positionMs: number): void {
    this.#positionMs = positionMs;
  }

  recordPosition(positionMs: number): void {
    const stepMs = positionMs - this.#positionMs;
    this.#positionMs = positionMs;
    if (stepMs <= 0 || stepMs > maxPositionStepMs) return;

    const wasBelowThreshold = this.#isBelowThreshold();
    this.#listenedMs += stepMs;
    if (wasBelowThreshold && !this.#isBelowThreshold()) {
      this.#sendReport({ skipped: false });
      if (this.#kind === 'burst') this.#dependencies.recordEvent('burst_play', this.#track);
    }
  }

  endPlay(reason: PlayEndReason): void {
    // The last position arrives up to one status interval before the end.
    if (reason === 'completed') this.recordPosition(this.#durationMs);

    const skipped = reason === 'advanced' && this.#isBelowThreshold();
    if (skipped || this.#listenedMs > 0) this.#sendReport({ skipped });
    if (skipped && this.#kind === 'burst') this.#dependencies.recordEvent('burst_skip', this.#track);
  }

  #isBelowThreshold(): boolean {
    return this.#listenedMs < this.#thresholdMs;
  }

  #sendReport({ skipped }: Pick<PlayReport, 'skipped'>): void {
    // After a backward seek, `listenedMs` can exceed `durationMs`.
    const listenedMs = Math.min(this.#listenedMs, this.#durationMs);
    this.#dependencies.reportPlay(this.#playId, {
      trackId: this.#track.id,
      kind: this.#kind,
      listenedMs,
      skipped,
    });
  }
}
