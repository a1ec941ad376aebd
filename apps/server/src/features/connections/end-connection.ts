import type { Database } from '../../database/database.ts';
import { lockUsers } from '../../database/row-locks.ts';
import { publishUpdate } from '../socket/events.ts';
import type { ViewerAndUser } from '../visibility/visibility.ts';
import { findConnectedConversationId } from './connections.ts';

/** Removes the pair's connection and cancels their pending request. The caller holds both users' row locks. */
export async function endConnection(
  transaction: Database,
  { viewerId, userId }: ViewerAndUser,
): Promise<void> {
  const pairIds = [viewerId, userId];
  await transaction
    .with('deletedConnections', (query) =>
      query.deleteFrom('connections').where('userId', 'in', pairIds).where('peerId', 'in', pairIds),
    )
    .updateTable('connectionRequests')
    .set({ state: 'cancelled' })
    .where('fromId', 'in', pairIds)
    .where('toId', 'in', pairIds)
    .where('state', '=', 'pending')
    .execute();
  await publishUpdate(transaction, pairIds, { type: 'connections.updated' });
}

export function deleteConnection(database: Database, pair: ViewerAndUser): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await lockUsers(transaction, [pair.viewerId, pair.userId]);
    if (await findConnectedConversationId(transaction, pair)) await endConnection(transaction, pair);
  });
}
