import { z } from 'zod';
import type { EndpointTable } from '../endpoint.ts';
import { limits } from '../limits.ts';
import { createPageSchema, pageQuerySchema } from '../pagination.ts';
import { createNameSchema, idSchema, timestampSchema } from '../text.ts';
import { genreSchema } from './genres.ts';
import { userParamsSchema, userSummarySchema } from './profiles.ts';
import { roleSchema } from './roles.ts';
import { uploadAudioSchema } from './uploads.ts';
import { waveformPeaksSchema } from './waveform.ts';

const trackStateSchema = z.enum(['draft', 'processing', 'published', 'failed', 'removed']);

export type TrackState = z.output<typeof trackStateSchema>;

export const removalReasonSchema = z.enum(['copyright', 'offensive', 'spam']);

export type RemovalReason = z.output<typeof removalReasonSchema>;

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
  /** Null unless a curator removed the track. */
  removalReason: removalReasonSchema.nullable(),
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

export const trackTitleSchema = createNameSchema(limits.maxTitleLength);

const trackInputSchema = z.object({
  audioUploadId: idSchema,
  coverUploadId: idSchema,
  title: trackTitleSchema,
  genre: genreSchema,
  explicit: z.boolean(),
  /** Rounded to a whole millisecond. A new track defaults to `getDefaultBurstStartMs`. */
  burstStartMs: z.number().min(0).overwrite(Math.round).optional(),
  lookingFor: roleSchema.nullable().optional(),
  isShareVideoEnabled: z.boolean().optional(),
});

export type TrackInput = z.output<typeof trackInputSchema>;

const trackChangesSchema = trackInputSchema.omit({ audioUploadId: true }).partial();

export type TrackChanges = z.output<typeof trackChangesSchema>;

const trackTotalsSchema = trackSchema.pick({ playCount: true, likeCount: true, top8Count: true });

export type TrackTotals = z.output<typeof trackTotalsSchema>;

const trackOriginalSchema = z.object({ fileName: z.string(), downloadUrl: z.string() });

export type TrackOriginal = z.output<typeof trackOriginalSchema>;

export const trackEndpoints = {
  createTrack: {
    method: 'POST',
    path: '/tracks',
    summary:
      'Creates a draft from two ready uploads. A repeat with the same audioUploadId returns that track',
    access: 'profile',
    body: trackInputSchema,
    response: trackSchema,
  },
  publishTrack: {
    method: 'POST',
    path: '/tracks/:trackId/publish',
    summary: 'Starts publishing a draft or failed track. A repeat has no effect',
    access: 'profile',
    params: trackParamsSchema,
    response: trackSchema,
  },
  getTrack: {
    method: 'GET',
    path: '/tracks/:trackId',
    summary: "Returns a published track, or one of the caller's own that they have not deleted",
    access: 'profile',
    params: trackParamsSchema,
    response: trackSchema,
  },
  updateTrack: {
    method: 'PATCH',
    path: '/tracks/:trackId',
    summary: "Changes some fields of the caller's track. burstUrl changes once a moved Burst is cut",
    access: 'profile',
    params: trackParamsSchema,
    body: trackChangesSchema,
    response: trackSchema,
  },
  deleteTrack: {
    method: 'DELETE',
    path: '/tracks/:trackId',
    summary: "Deletes the caller's track",
    access: 'profile',
    params: trackParamsSchema,
  },
  getTrackAudio: {
    method: 'GET',
    path: '/tracks/:trackId/audio',
    summary: "Returns the detailed waveform, suggested Burst and preview of the caller's track",
    access: 'profile',
    params: trackParamsSchema,
    response: uploadAudioSchema,
  },
  getTrackOriginal: {
    method: 'GET',
    path: '/tracks/:trackId/original',
    summary: 'Returns a short-lived URL of the audio file exactly as the caller uploaded it',
    access: 'profile',
    params: trackParamsSchema,
    response: trackOriginalSchema,
  },
  listUserTracks: {
    method: 'GET',
    path: '/users/:userId/tracks',
    summary: "Lists a user's published tracks, newest first",
    access: 'profile',
    params: userParamsSchema,
    query: pageQuerySchema,
    response: trackPageSchema,
  },
  listOwnTracks: {
    method: 'GET',
    path: '/me/tracks',
    summary:
      "Lists the caller's tracks in every state but deleted: unpublished ones first, then newest first",
    access: 'profile',
    query: pageQuerySchema,
    response: trackPageSchema,
  },
  getOwnTrackTotals: {
    method: 'GET',
    path: '/me/track-totals',
    summary: "Returns the summed counts of the caller's published tracks",
    access: 'profile',
    response: trackTotalsSchema,
  },
} as const satisfies EndpointTable;
