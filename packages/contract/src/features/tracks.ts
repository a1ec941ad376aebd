import { z } from 'zod';
import { createPageSchema } from '../pagination.ts';
import { idSchema, timestampSchema } from '../text.ts';
import { genreSchema } from './genres.ts';
import { userSummarySchema } from './profiles.ts';
import { roleSchema } from './roles.ts';
import { waveformPeaksSchema } from './waveform.ts';

const trackStateSchema = z.enum(['draft', 'processing', 'published', 'failed', 'removed']);

export type TrackState = z.output<typeof trackStateSchema>;

export const trackParamsSchema = z.object({ trackId: idSchema });

export const trackSchema = z.object({
  id: idSchema,
  artist: userSummarySchema,
  title: z.string(),
  genre: genreSchema,
  explicit: z.boolean(),
  lookingFor: roleSchema.nullable(),
  isShareVideoEnabled: z.boolean(),
  durationMs: z.int(),
  burstStartMs: z.int(),
  state: trackStateSchema,
  playCount: z.int(),
  likeCount: z.int(),
  top8Count: z.int(),
  score: z.number(),
  publishedAt: timestampSchema.nullable(),
  isLiked: z.boolean(),
  isFeatured: z.boolean(),
  waveformPeaks: waveformPeaksSchema,
  burstPeaks: waveformPeaksSchema,
  coverUrl: z.string(),
  thumbnailUrl: z.string(),
  /** Null until the first Burst is cut. */
  burstUrl: z.string().nullable(),
  audioUrl: z.string(),
  shareUrl: z.string(),
});

export type Track = z.output<typeof trackSchema>;

export const trackPageSchema = createPageSchema(trackSchema);
