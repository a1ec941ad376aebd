import type { EndpointTable } from '../endpoint.ts';
import { pageQuerySchema } from '../pagination.ts';
import { userParamsSchema } from './profiles.ts';
import { trackPageSchema, trackParamsSchema, trackSchema } from './tracks.ts';

export const likeEndpoints = {
  likeTrack: {
    method: 'PUT',
    path: '/tracks/:trackId/like',
    summary: 'Likes a track',
    access: 'profile',
    params: trackParamsSchema,
    response: trackSchema,
  },
  unlikeTrack: {
    method: 'DELETE',
    path: '/tracks/:trackId/like',
    summary: 'Removes a like, even if the track has become hidden and the response is 404',
    access: 'profile',
    params: trackParamsSchema,
    response: trackSchema,
  },
  listLikedTracks: {
    method: 'GET',
    path: '/users/:userId/likes',
    summary: 'Lists the tracks that a user likes, newest like first',
    access: 'profile',
    params: userParamsSchema,
    query: pageQuerySchema,
    response: trackPageSchema,
  },
} as const satisfies EndpointTable;
