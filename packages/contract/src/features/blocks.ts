import type { EndpointTable } from '../endpoint.ts';
import { pageQuerySchema } from '../pagination.ts';
import { userPageSchema, userParamsSchema } from './profiles.ts';

export const blockEndpoints = {
  blockUser: {
    method: 'PUT',
    path: '/users/:userId/block',
    summary: "Blocks a user, and ends the pair's follows, connection and pending requests",
    access: 'profile',
    params: userParamsSchema,
  },
  unblockUser: {
    method: 'DELETE',
    path: '/users/:userId/block',
    summary: "Removes the caller's block of a user",
    access: 'profile',
    params: userParamsSchema,
  },
  listBlockedUsers: {
    method: 'GET',
    path: '/me/blocked-users',
    summary: 'Lists the users that the caller blocked, newest block first',
    access: 'profile',
    query: pageQuerySchema,
    response: userPageSchema,
  },
} as const satisfies EndpointTable;
