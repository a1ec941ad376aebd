import { z } from 'zod';
import type { EndpointTable } from '../endpoint.ts';
import { trackParamsSchema } from './tracks.ts';

const shareVideoSchema = z.object({
  state: z.enum(['rendering', 'ready', 'failed']),
  /** Null unless `state` is `ready`. The URL changes with the video's content. */
  videoUrl: z.string().nullable(),
});

export type ShareVideo = z.output<typeof shareVideoSchema>;

export const shareVideoEndpoints = {
  requestShareVideo: {
    method: 'POST',
    path: '/tracks/:trackId/share-video',
    summary: "Starts rendering the video of a track's current version, unless it is rendering or ready",
    access: 'profile',
    params: trackParamsSchema,
    response: shareVideoSchema,
  },
  getShareVideo: {
    method: 'GET',
    path: '/tracks/:trackId/share-video',
    summary: "Returns the video of a track's current version, or 404 if it was not requested",
    access: 'profile',
    params: trackParamsSchema,
    response: shareVideoSchema,
  },
} as const satisfies EndpointTable;
