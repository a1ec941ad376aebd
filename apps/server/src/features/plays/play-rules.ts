import { getPlayThresholdMs, limits, type PlayReport } from '@music-discovery/contract';
import { subMinutes } from 'date-fns/subMinutes';
import type { Selectable } from 'kysely';
import type { Tables } from '../../database/tables.ts';

/** One play is counted per user and track in this interval, regardless of `kind`. */
const countIntervalMinutes = 10;

export type Play = Selectable<Tables['plays']>;

export type ListeningHistory = Omit<Selectable<Tables['listeningHistory']>, 'userId' | 'trackId'>;

/** The stored state before a report. A play without an earlier report has a `listenedMs` of 0. */
interface PlayContext {
  play: Play;
  history: ListeningHistory;
  trackDurationMs: number;
  now: Date;
}

export interface PlayOutcome {
  play: Play;
  history: ListeningHistory;
  /** Raises the track's `playCount`. */
  isCounted: boolean;
  /** Raises the track's `impressionCount`. */
  isFirstBurst: boolean;
  /** The user has reached another step of the track's funnel. */
  isFunnelStep: boolean;
}

export function applyPlayReport(
  report: PlayReport,
  { play, history, trackDurationMs, now }: PlayContext,
): PlayOutcome {
  const isBurst = play.kind === 'burst';
  const thresholdMs = getPlayThresholdMs(play.kind, trackDurationMs);
  const audioDurationMs = isBurst ? limits.burstDurationMs : trackDurationMs;
  const listenedMs = Math.min(Math.max(play.listenedMs, report.listenedMs), audioDurationMs);
  const skipped = (play.skipped || report.skipped) && listenedMs < thresholdMs;

  // Only the report that crosses the threshold can count, however late a repeat arrives.
  const isThresholdCrossed = play.listenedMs < thresholdMs && listenedMs >= thresholdMs;
  const isIntervalOver =
    history.lastCountedAt === null || history.lastCountedAt <= subMinutes(now, countIntervalMinutes);
  const isCounted = isThresholdCrossed && isIntervalOver;
  const isLatestBurst = isBurst && (history.lastBurstAt === null || history.lastBurstAt <= play.createdAt);
  const isFirstBurst = isBurst && history.lastBurstAt === null;
  const isFirstFullPlay = !isBurst && isThresholdCrossed && !history.hasFullPlay;

  return {
    play: { ...play, listenedMs, skipped },
    history: {
      lastCountedAt: isCounted ? now : history.lastCountedAt,
      lastBurstAt: isLatestBurst ? play.createdAt : history.lastBurstAt,
      isLastBurstSkipped: isLatestBurst ? skipped : history.isLastBurstSkipped,
      hasFullPlay: history.hasFullPlay || isFirstFullPlay,
    },
    isCounted,
    isFirstBurst,
    isFunnelStep: isFirstBurst || isFirstFullPlay,
  };
}
