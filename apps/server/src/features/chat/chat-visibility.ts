import { ApiError } from '@music-discovery/contract';
import { sql, type Expression, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { Tables } from '../../database/tables.ts';
import type { MessageRow } from '../../database/tables/chat.ts';
import { selectVisibleUsers } from '../visibility/visibility.ts';

export interface ViewerAndConversation {
  viewerId: string;
  conversationId: string;
}

/**
 * A condition that holds if `viewerId` can see the user in `userIdColumn`. Unlike EXISTS, a scalar subquery
 * is never planned as a join, so an index scan with a LIMIT stops after a few rows.
 */
export function isUserVisible(
  database: Database,
  viewerId: string,
  userIdColumn: string,
): RawBuilder<boolean> {
  const visibleUser = selectVisibleUsers(database, viewerId)
    .select('users.id')
    .where('users.id', '=', sql.ref<string>(userIdColumn));
  return sql<boolean>`${visibleUser} IS NOT NULL`;
}

/** The `members` rows of `viewerId`, without direct conversations whose other member is hidden. */
export function selectMemberships(
  database: Database,
  viewerId: string,
): SelectQueryBuilder<Tables, 'members', object> {
  return database
    .selectFrom('members')
    .where('members.userId', '=', viewerId)
    .where((eb) => eb('members.peerId', 'is', null).or(isUserVisible(database, viewerId, 'members.peerId')));
}

/** A condition on `members`: the conversation is direct, and its pair is no longer connected. */
export const isReadOnly = sql<boolean>`members.peer_id IS NOT NULL AND NOT EXISTS (
  SELECT FROM connections WHERE user_id = members.user_id AND peer_id = members.peer_id
)`;

interface MembershipScope {
  conversationId: string | Expression<string>;
  joinedSequenceNumber: number | Expression<number>;
}

/** The scope of a subquery inside `selectMemberships`. */
export const outerMembership: MembershipScope = {
  conversationId: sql.ref('members.conversationId'),
  joinedSequenceNumber: sql.ref('members.joinedSequenceNumber'),
};

/** The messages that were sent to a conversation since `viewerId` joined it, by users whom they can see. */
export function selectVisibleMessages(
  database: Database,
  viewerId: string,
  { conversationId, joinedSequenceNumber }: MembershipScope,
): SelectQueryBuilder<Tables, 'messages', object> {
  return database
    .selectFrom('messages')
    .where('messages.conversationId', '=', conversationId)
    .where('messages.sequenceNumber', '>', joinedSequenceNumber)
    .where(isUserVisible(database, viewerId, 'messages.senderId'));
}

export function createConversationNotFoundError(conversationId: string): ApiError {
  return new ApiError('not_found', `Conversation ${conversationId} was not found`);
}

export function requireMembership(
  database: Database,
  { viewerId, conversationId }: ViewerAndConversation,
): Promise<MembershipScope & { peerId: string | null }> {
  return selectMemberships(database, viewerId)
    .select(['conversationId', 'joinedSequenceNumber', 'peerId'])
    .where('members.conversationId', '=', conversationId)
    .executeTakeFirstOrThrow(() => createConversationNotFoundError(conversationId));
}

export function requireVisibleMessage(
  database: Database,
  { viewerId, messageId }: { viewerId: string; messageId: string },
): Promise<MessageRow> {
  const message = selectVisibleMessages(database, viewerId, outerMembership)
    .selectAll()
    .where('messages.id', '=', messageId);
  return selectMemberships(database, viewerId)
    .crossJoinLateral(message.as('message'))
    .selectAll('message')
    .executeTakeFirstOrThrow(() => new ApiError('not_found', `Message ${messageId} was not found`));
}
