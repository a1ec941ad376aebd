import type { EndpointTable } from '../endpoint.ts';
import { pageQuerySchema } from '../pagination.ts';
import { profileSchema, userPageSchema, userParamsSchema } from './profiles.ts';
import { trackPageSchema } from './tracks.ts';

export const followEndpoints = {
  followUser: {
    method: 'PUT',
    path: '/users/:userId/follow',
    summary: 'Follows a user',
    access: 'profile',
    params: userParamsSchema,
    response: profileSchema,
  },
  unfollowUser: {
    method: 'DELETE',
    path: '/users/:userId/follow',
    summary: 'Ends a follow, even if the user has become hidden and the response is 404',
    access: 'profile',
    params: userParamsSchema,
    response: profileSchema,
  },
  listFollowers: {
    method: 'GET',
    path: '/users/:userId/followers',
    summary: "Lists a user's followers, newest follow first",
    access: 'profile',
    params: userParamsSchema,
    query: pageQuerySchema,
    response: userPageSchema,
  },
  listFollowees: {
    method: 'GET',
    path: '/users/:userId/following',
    summary: 'Lists the users that a user follows, newest follow first',
    access: 'profile',
    params: userParamsSchema,
    query: pageQuerySchema,
    response: userPageSchema,
  },
  listFollowingTracks: {
    method: 'GET',
    path: '/me/following-tracks',
    summary: 'Lists the tracks of the artists that the caller follows, newest first',
    access: 'profile',
    query: pageQuerySchema,
    response: trackPageSchema,
  },
} as const satisfies EndpointTable;
