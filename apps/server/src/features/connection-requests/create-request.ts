import {
  ApiError,
  limits,
  type ConnectionRequestInput,
  type ConnectionRequestResult,
} from '@music-discovery/contract';
import { addHours } from 'date-fns/addHours';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import type { Database } from '../../database/database.ts';
import { lockViewerAndUser } from '../../database/row-locks.ts';
import type { Dependencies } from '../../dependencies.ts';
import { findConnectedConversationId, selectPairRequests } from '../connections/connections.ts';
import { enqueuePush } from '../push/enqueue-push.ts';
import { publishUpdate } from '../socket/events.ts';
import {
  requireAvailableTrack,
  requireOtherUser,
  requireVisibleUser,
  type ViewerAndTrack,
  type ViewerAndUser,
} from '../visibility/visibility.ts';
import { acceptRequest, appendRequestMessage, requestColumns } from './accept-request.ts';

type RequestDependencies = Pick<Dependencies, 'clock' | 'database' | 'jobQueue' | 'rateLimiter'>;

interface NewRequest {
  fromId: string;
  toId: string;
  note: string | null;
  trackId: string | null;
  createdAt: Date;
}

async function requireOwnPublishedTrack(
  database: Database,
  { viewerId, trackId }: ViewerAndTrack,
): Promise<void> {
  const { artistId } = await requireAvailableTrack(database, { viewerId, trackId });
  if (artistId !== viewerId) throw new ApiError('forbidden', `Track ${trackId} is not by user ${viewerId}`);
}

async function requireNoRecentDecline(
  transaction: Database,
  { fromId, toId, createdAt }: NewRequest,
): Promise<void> {
  const { declinedAt } = await transaction
    .selectFrom('connectionRequests')
    .select((eb) => eb.fn.max('declinedAt').as('declinedAt'))
    .where('fromId', '=', fromId)
    .where('toId', '=', toId)
    .executeTakeFirstOrThrow();
  if (!declinedAt) return;

  const allowedAt = addHours(declinedAt, 24 * limits.declinedRequestWaitDays);
  if (createdAt >= allowedAt) return;
  throw new ApiError(
    'request_recently_declined',
    `User ${toId} declined a request; another is allowed from ${allowedAt.toISOString()}`,
    { retryAfterSeconds: differenceInSeconds(allowedAt, createdAt, { roundingMethod: 'ceil' }) },
  );
}

/** Returns the request that connected the pair, or undefined unless they are still connected. */
async function findAcceptedRequest(
  transaction: Database,
  pair: ViewerAndUser,
): Promise<ConnectionRequestResult | undefined> {
  const conversationId = await findConnectedConversationId(transaction, pair);
  if (!conversationId) return undefined;

  const { id } = await selectPairRequests(transaction, pair)
    .select('id')
    .where('state', '=', 'accepted')
    .orderBy('createdAt', 'desc')
    .executeTakeFirstOrThrow();
  return { id, state: 'accepted', conversationId };
}

async function insertRequest(
  { jobQueue }: RequestDependencies,
  transaction: Database,
  request: NewRequest,
): Promise<ConnectionRequestResult> {
  await requireNoRecentDecline(transaction, request);
  const { id } = await transaction
    .insertInto('connectionRequests')
    .values({ ...request, state: 'pending' })
    .returning('id')
    .executeTakeFirstOrThrow();
  await enqueuePush(jobQueue, transaction, {
    type: 'connect.request',
    actorId: request.fromId,
    recipientIds: [request.toId],
    targetId: id,
  });
  return { id, state: 'pending', conversationId: null };
}

/** A repeat returns the pending or accepted request. A request that crosses a pending one accepts it. */
export async function createConnectionRequest(
  dependencies: RequestDependencies,
  { viewerId, toId, note, trackId }: ConnectionRequestInput & { viewerId: string },
): Promise<ConnectionRequestResult> {
  const { clock, database, rateLimiter } = dependencies;
  const pair = { viewerId, userId: toId };
  requireOtherUser(pair);
  if (trackId) await requireOwnPublishedTrack(database, { viewerId, trackId });
  await rateLimiter.consumeLimit('connectionRequests', viewerId);

  const createdAt = clock.getNow();
  const request = { fromId: viewerId, toId, note: note || null, trackId: trackId ?? null, createdAt };
  return database.transaction().execute(async (transaction) => {
    await lockViewerAndUser(transaction, pair);
    await requireVisibleUser(transaction, pair);
    const acceptedRequest = await findAcceptedRequest(transaction, pair);
    if (acceptedRequest) return acceptedRequest;

    const pendingRequest = await selectPairRequests(transaction, pair)
      .select(requestColumns)
      .where('state', '=', 'pending')
      .executeTakeFirst();
    if (pendingRequest?.fromId === viewerId) {
      return { id: pendingRequest.id, state: 'pending', conversationId: null };
    }

    await publishUpdate(transaction, [viewerId, toId], { type: 'connections.updated' });
    if (!pendingRequest) return insertRequest(dependencies, transaction, request);

    const conversationId = await acceptRequest(dependencies, transaction, pendingRequest);
    await appendRequestMessage(transaction, request, { conversationId, sentAt: clock.getNow() });
    return { id: pendingRequest.id, state: 'accepted', conversationId };
  });
}
