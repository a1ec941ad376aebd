import { z } from 'zod';
import type { EndpointTable } from '../endpoint.ts';
import { pageQuerySchema } from '../pagination.ts';
import { genreSchema } from './genres.ts';
import { trackPageSchema } from './tracks.ts';

export const chartEndpoints = {
  listGenreTracks: {
    method: 'GET',
    path: '/genres/:genre/tracks',
    summary: "Lists a genre's top 100 in rank order",
    access: 'profile',
    params: z.object({ genre: genreSchema }),
    query: pageQuerySchema,
    response: trackPageSchema,
  },
} as const satisfies EndpointTable;
