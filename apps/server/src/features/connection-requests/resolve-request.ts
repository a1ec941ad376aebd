import {
  ApiError,
  type ConnectionRequestResult,
  type ConnectionRequestState,
} from '@music-discovery/contract';
import { lockUsers } from '../../database/row-locks.ts';
import type { Dependencies } from '../../dependencies.ts';
import { findConnectedConversationId } from '../connections/connections.ts';
import { publishUpdate } from '../socket/events.ts';
import { requireVisibleUser } from '../visibility/visibility.ts';
import { acceptRequest, requestColumns } from './accept-request.ts';

interface Resolution {
  viewerId: string;
  requestId: string;
  state: Exclude<ConnectionRequestState, 'pending'>;
}

/** The sender can cancel a pending request, and the recipient can accept or decline it. */
export function resolveConnectionRequest(
  dependencies: Pick<Dependencies, 'clock' | 'database' | 'jobQueue'>,
  { viewerId, requestId, state }: Resolution,
): Promise<ConnectionRequestResult> {
  const { clock, database } = dependencies;
  const createNotFoundError = (): ApiError => new ApiError('not_found', `Request ${requestId} was not found`);

  return database.transaction().execute(async (transaction) => {
    const requestQuery = transaction
      .selectFrom('connectionRequests')
      .select(requestColumns)
      .where('id', '=', requestId)
      .where((eb) => eb.or({ fromId: viewerId, toId: viewerId }));
    const { fromId, toId } = await requestQuery.executeTakeFirstOrThrow(createNotFoundError);
    const [actorId, userId] = state === 'cancelled' ? [fromId, toId] : [toId, fromId];
    if (viewerId !== actorId) {
      throw new ApiError('forbidden', `Only user ${actorId} can set request ${requestId} to ${state}`);
    }

    await lockUsers(transaction, [fromId, toId]);
    await requireVisibleUser(transaction, { viewerId, userId });
    // The state can have changed while this transaction waited for the locks.
    const request = await requestQuery.executeTakeFirstOrThrow(createNotFoundError);
    if (request.state === state) {
      const conversationId = await findConnectedConversationId(transaction, { viewerId, userId });
      return { id: requestId, state, conversationId: conversationId ?? null };
    }
    if (request.state !== 'pending') {
      throw new ApiError('request_not_pending', `Request ${requestId} is already ${request.state}`);
    }

    await publishUpdate(transaction, [fromId, toId], { type: 'connections.updated' });
    if (state === 'accepted') {
      return {
        id: requestId,
        state,
        conversationId: await acceptRequest(dependencies, transaction, request),
      };
    }
    await transaction
      .updateTable('connectionRequests')
      .set({ state, declinedAt: state === 'declined' ? clock.getNow() : null })
      .where('id', '=', requestId)
      .execute();
    return { id: requestId, state, conversationId: null };
  });
}
