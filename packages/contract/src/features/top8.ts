import { z } from 'zod';
import type { EndpointTable } from '../endpoint.ts';
import { limits } from '../limits.ts';
import { pageQuerySchema } from '../pagination.ts';
import { idSchema } from '../text.ts';
import { userParamsSchema } from './profiles.ts';
import { trackPageSchema } from './tracks.ts';

const top8TrackIdsSchema = z
  .array(idSchema)
  .max(limits.maxTop8Count)
  .refine((trackIds) => new Set(trackIds).size === trackIds.length, 'must not contain duplicates');

export const top8Endpoints = {
  setTop8: {
    method: 'PUT',
    path: '/me/top8',
    summary: "Replaces the caller's Top 8, dropping tracks that are no longer available",
    access: 'profile',
    body: z.object({ trackIds: top8TrackIdsSchema }),
    response: trackPageSchema,
  },
  listTop8Tracks: {
    method: 'GET',
    path: '/users/:userId/top8',
    summary: "Lists a user's Top 8 in order",
    access: 'profile',
    params: userParamsSchema,
    query: pageQuerySchema,
    response: trackPageSchema,
  },
} as const satisfies EndpointTable;
