import { z } from 'zod';
import type { EndpointTable } from '../endpoint.ts';
import { trackParamsSchema } from './tracks.ts';

/** Each listener counts once in every figure, and the artist in none. */
const trackInsightsSchema = z.object({
  /** Users who reported a Burst of any length or a full play that reached its threshold. */
  listenerCount: z.int(),
  /** Users who heard the Burst at its current start. The denominator of `burstRetention`. */
  retentionListenerCount: z.int(),
  /**
   * Item `i` is the share, from 0 to 1, whose first Burst reached `i + 1` seconds.
   * Null while `retentionListenerCount` is under `limits.minRetentionListenerCount`.
   */
  burstRetention: z.array(z.number()).nullable(),
  /** The second, from 1 to 15, whose share is furthest below the previous one. Null without a drop. */
  biggestDropSecond: z.int().nullable(),
  /** The users who heard a Burst, and how many of those took each further step. */
  funnel: z.object({ burstCount: z.int(), fullPlayCount: z.int(), likeCount: z.int(), top8Count: z.int() }),
});

export type TrackInsights = z.output<typeof trackInsightsSchema>;

export const insightEndpoints = {
  getTrackInsights: {
    method: 'GET',
    path: '/tracks/:trackId/insights',
    summary: "Returns the reach, Burst retention and funnel of one of the caller's tracks",
    access: 'profile',
    params: trackParamsSchema,
    response: trackInsightsSchema,
  },
} as const satisfies EndpointTable;
