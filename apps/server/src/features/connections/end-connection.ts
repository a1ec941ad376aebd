import type { Database } from '../../database/database.ts';
import { lockUsers } from '../../database/row-locks.ts';
import { publishUpdate } from '../socket/events.ts';
import type { ViewerAndUser } from '../visibility/visibility.ts';

/** Removes the pair's connection, if they have one. The caller holds both users' row locks. */
export async function endConnection(transaction: Database, pairIds: string[]): Promise<void> {
  await transaction
    .deleteFrom('connections')
    .where('userId', 'in', pairIds)
    .where('peerId', 'in', pairIds)
    .execute();
  await publishUpdate(transaction, pairIds, { type: 'connections.updated' });
}

/** Cancels the pair's pending request, if they have one. The caller holds both users' row locks. */
export async function cancelPendingRequest(transaction: Database, pairIds: string[]): Promise<void> {
  await transaction
    .updateTable('connectionRequests')
    .set({ state: 'cancelled' })
    .where('fromId', 'in', pairIds)
    .where('toId', 'in', pairIds)
    .where('state', '=', 'pending')
    .execute();
}

/** Takes effect even if `userId` is hidden, because a suspension can be undone. */
export function deleteConnection(database: Database, { viewerId, userId }: ViewerAndUser): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await lockUsers(transaction, [viewerId, userId]);
    await endConnection(transaction, [viewerId, userId]);
  });
}
