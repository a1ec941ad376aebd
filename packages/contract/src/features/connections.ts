import { z } from 'zod';
import type { EndpointTable } from '../endpoint.ts';
import { limits } from '../limits.ts';
import { createPageSchema, pageQuerySchema } from '../pagination.ts';
import { createTextSchema, idSchema, timestampSchema } from '../text.ts';
import { userPageSchema, userParamsSchema, userSummarySchema } from './profiles.ts';
import { trackSchema } from './tracks.ts';

const requestStateSchema = z.enum(['pending', 'accepted', 'declined', 'cancelled']);

export type ConnectionRequestState = z.output<typeof requestStateSchema>;

const requestResultSchema = z.object({
  id: idSchema,
  state: requestStateSchema,
  /** The pair's direct conversation if `state` is `accepted`. */
  conversationId: idSchema.nullable(),
});

export type ConnectionRequestResult = z.output<typeof requestResultSchema>;

const pendingRequestSchema = z.object({
  id: idSchema,
  /** The sender of an incoming request, or the recipient of an outgoing one. */
  user: userSummarySchema,
  note: z.string().nullable(),
  track: trackSchema.nullable(),
  createdAt: timestampSchema,
});

export type PendingConnectionRequest = z.output<typeof pendingRequestSchema>;

/** `note` and `trackId`, a track by the sender, become the first message once the request is accepted. */
const requestInputSchema = z.object({
  toId: idSchema,
  note: createTextSchema(0, limits.maxConnectionNoteLength).nullish(),
  trackId: idSchema.nullish(),
});

export type ConnectionRequestInput = z.output<typeof requestInputSchema>;

const requestDirectionSchema = z.enum(['incoming', 'outgoing']);

export type ConnectionRequestDirection = z.output<typeof requestDirectionSchema>;

const connectionStatusSchema = z.discriminatedUnion('state', [
  z.object({ state: z.literal('none') }),
  z.object({ state: requestDirectionSchema, requestId: idSchema }),
  z.object({ state: z.literal('connected'), conversationId: idSchema }),
]);

export type ConnectionStatus = z.output<typeof connectionStatusSchema>;

const requestParamsSchema = z.object({ requestId: idSchema });

export const connectionEndpoints = {
  createConnectionRequest: {
    method: 'POST',
    path: '/connection-requests',
    summary: 'Sends a connection request, or accepts a pending one from the same user',
    access: 'profile',
    body: requestInputSchema,
    response: requestResultSchema,
  },
  listConnectionRequests: {
    method: 'GET',
    path: '/connection-requests',
    summary: "Lists the caller's pending requests, newest first",
    access: 'profile',
    query: pageQuerySchema.extend({ direction: requestDirectionSchema.default('incoming') }),
    response: createPageSchema(pendingRequestSchema),
  },
  acceptConnectionRequest: {
    method: 'POST',
    path: '/connection-requests/:requestId/accept',
    summary: "Accepts an incoming request and opens the pair's direct conversation",
    access: 'profile',
    params: requestParamsSchema,
    response: requestResultSchema,
  },
  declineConnectionRequest: {
    method: 'POST',
    path: '/connection-requests/:requestId/decline',
    summary: 'Declines an incoming request',
    access: 'profile',
    params: requestParamsSchema,
    response: requestResultSchema,
  },
  cancelConnectionRequest: {
    method: 'POST',
    path: '/connection-requests/:requestId/cancel',
    summary: 'Cancels an outgoing request',
    access: 'profile',
    params: requestParamsSchema,
    response: requestResultSchema,
  },
  listConnections: {
    method: 'GET',
    path: '/me/connections',
    summary: "Lists the caller's connections, newest first",
    access: 'profile',
    query: pageQuerySchema,
    response: userPageSchema,
  },
  getConnectionStatus: {
    method: 'GET',
    path: '/users/:userId/connection',
    summary: 'Returns whether the caller and a user are connected or have a pending request',
    access: 'profile',
    params: userParamsSchema,
    response: connectionStatusSchema,
  },
  deleteConnection: {
    method: 'DELETE',
    path: '/users/:userId/connection',
    summary: "Removes a connection, which makes the pair's direct conversation read-only",
    access: 'profile',
    params: userParamsSchema,
  },
} as const satisfies EndpointTable;
