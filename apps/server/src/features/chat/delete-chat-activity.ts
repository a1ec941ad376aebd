import { uniq } from 'es-toolkit';
import type { Database } from '../../database/database.ts';
import { publishUpdate } from '../socket/events.ts';
import { deleteGroupMember } from './members.ts';

async function leaveAllGroups(transaction: Database, userId: string): Promise<void> {
  const groups = await transaction
    .selectFrom('conversations')
    .innerJoin('members', 'members.conversationId', 'conversations.id')
    .select('conversations.id')
    .where('members.userId', '=', userId)
    .where('conversations.kind', '=', 'group')
    .orderBy('conversations.id')
    .forNoKeyUpdate('conversations')
    .execute();
  for (const group of groups) await deleteGroupMember(transaction, { conversationId: group.id, userId });
}

async function deleteConnectionsAndRequests(transaction: Database, userId: string): Promise<void> {
  await transaction
    .deleteFrom('connections')
    .where((eb) => eb.or({ userId, peerId: userId }))
    .execute();
  // Every connection began with a request, so these rows name all the users who are affected.
  const requests = await transaction
    .deleteFrom('connectionRequests')
    .where((eb) => eb.or({ fromId: userId, toId: userId }))
    .returning(['fromId', 'toId'])
    .execute();
  const userIds = uniq(requests.flatMap(({ fromId, toId }) => [fromId, toId]));
  await publishUpdate(transaction, userIds, { type: 'connections.updated' });
}

/** The part of account deletion that concerns connections and chat. The caller holds the user's row lock. */
export async function deleteChatActivity(transaction: Database, userId: string): Promise<void> {
  await leaveAllGroups(transaction, userId);
  await deleteConnectionsAndRequests(transaction, userId);
  await transaction
    .updateTable('messages')
    .set({ body: null, trackId: null })
    .where('senderId', '=', userId)
    .execute();
}
