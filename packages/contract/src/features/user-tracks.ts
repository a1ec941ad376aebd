import type { EndpointTable } from '../endpoint.ts';
import { pageQuerySchema } from '../pagination.ts';
import { userParamsSchema } from './profiles.ts';
import { trackPageSchema } from './tracks.ts';

export const userTrackEndpoints = {
  listUserTracks: {
    method: 'GET',
    path: '/users/:userId/tracks',
    summary: "Lists a user's published tracks, newest first",
    access: 'profile',
    params: userParamsSchema,
    query: pageQuerySchema,
    response: trackPageSchema,
  },
} as const satisfies EndpointTable;
