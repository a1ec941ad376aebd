import { formatRoom } from '@music-discovery/contract';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../database/database.ts';
import { publishUpdate } from '../socket/events.ts';

export function selectLastSequenceNumber(conversationId: string): RawBuilder<number> {
  return sql<number>`(SELECT last_sequence_number FROM conversations WHERE id = ${conversationId})`;
}

/** Longest-standing first. */
export async function listMemberIds(database: Database, conversationId: string): Promise<string[]> {
  const members = await database
    .selectFrom('members')
    .select('userId')
    .where('conversationId', '=', conversationId)
    .orderBy('joinOrder')
    .execute();
  return members.map((member) => member.userId);
}

/** The longest-standing member who is not suspended: the creator, until they leave. */
export async function findGroupOwnerId(database: Database, conversationId: string): Promise<string | null> {
  const owner = await database
    .selectFrom('members')
    .innerJoin('users', 'users.id', 'members.userId')
    .select('users.id')
    .where('members.conversationId', '=', conversationId)
    .where('users.isActive', '=', true)
    .orderBy('members.joinOrder')
    .limit(1)
    .executeTakeFirst();
  return owner?.id ?? null;
}

export function publishConversationUpdate(
  database: Database,
  conversationId: string,
  userIds: string[],
): Promise<void> {
  return publishUpdate(database, userIds, { type: 'conversation.updated', room: formatRoom(conversationId) });
}

/** The caller holds the conversation's row lock. */
export async function deleteGroupMember(
  transaction: Database,
  { conversationId, userId }: { conversationId: string; userId: string },
): Promise<void> {
  const memberIds = await listMemberIds(transaction, conversationId);
  await transaction
    .deleteFrom('members')
    .where('conversationId', '=', conversationId)
    .where('userId', '=', userId)
    .execute();
  await publishConversationUpdate(transaction, conversationId, memberIds);
}
