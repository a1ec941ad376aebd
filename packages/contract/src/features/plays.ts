import { z } from 'zod';
import type { EndpointTable } from '../endpoint.ts';
import { limits } from '../limits.ts';
import { idSchema } from '../text.ts';

const playKindSchema = z.enum(['burst', 'full']);

export type PlayKind = z.output<typeof playKindSchema>;

const playReportSchema = z.object({
  trackId: idSchema,
  kind: playKindSchema,
  /** Audio actually heard, seeks excluded. */
  listenedMs: z.int().min(0),
  /** The listener advanced manually. The server stores a skip only below the play threshold. */
  skipped: z.boolean(),
});

export type PlayReport = z.output<typeof playReportSchema>;

/** The `listenedMs` from which a play counts. A 30 s track that is heard to its end reaches it. */
export function getPlayThresholdMs(kind: PlayKind, trackDurationMs: number): number {
  if (kind === 'burst') return limits.burstPlayThresholdMs;
  return Math.min(limits.fullPlayThresholdMs, trackDurationMs - limits.playbackEndToleranceMs);
}

export const playEndpoints = {
  recordPlay: {
    method: 'PUT',
    path: '/plays/:playId',
    summary: 'Reports a play. The app generates playId, and a repeat only raises listenedMs',
    access: 'profile',
    params: z.object({ playId: idSchema }),
    body: playReportSchema,
  },
} as const satisfies EndpointTable;
