import {
  limits,
  type Conversation,
  type ConversationSummary,
  type Page,
  type PageQuery,
} from '@music-discovery/contract';
import { keyBy } from 'es-toolkit';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../database/database.ts';
import { matchAnyId, orderByIds } from '../../database/id-lists.ts';
import { selectIdPage } from '../../database/pagination.ts';
import type { Tables } from '../../database/tables.ts';
import { selectPendingRequests } from '../connections/connections.ts';
import { loadUserSummaries } from '../profiles/load-users.ts';
import type { TrackDependencies } from '../tracks/load-tracks.ts';
import {
  createConversationNotFoundError,
  isReadOnly,
  isUserVisible,
  outerMembership,
  selectMemberships,
  selectVisibleMessages,
  type ViewerAndConversation,
} from './chat-visibility.ts';
import { loadMessages } from './load-messages.ts';
import { findGroupOwnerId, listMemberIds } from './members.ts';

const previewMemberCount = 2;

// The fragments below belong inside `selectMemberships`.

const lastActivityAt = sql<Date>`coalesce(last_message.sent_at, members.created_at)`;

function selectLastMessage(
  database: Database,
  viewerId: string,
): SelectQueryBuilder<Tables, 'messages', { id: string; sentAt: Date }> {
  return selectVisibleMessages(database, viewerId, outerMembership)
    .select(['id', 'sentAt'])
    .orderBy('sequenceNumber', 'desc')
    .limit(1);
}

function selectUnreadCount(database: Database, viewerId: string): RawBuilder<number> {
  const unreadMessages = selectVisibleMessages(database, viewerId, outerMembership)
    .select('id')
    .where('sequenceNumber', '>', sql.ref<number>('members.lastReadSequenceNumber'))
    .where('senderId', '<>', viewerId)
    .limit(limits.maxUnreadCount);
  return sql<number>`(SELECT count(*)::integer FROM ${unreadMessages} AS unread)`;
}

function selectPreviewMemberIds(database: Database, viewerId: string): RawBuilder<string[]> {
  return sql<string[]>`ARRAY(
    SELECT other.user_id FROM members AS other
    WHERE other.conversation_id = members.conversation_id
      AND other.user_id <> members.user_id
      AND ${isUserVisible(database, viewerId, 'other.userId')}
    ORDER BY other.join_order LIMIT ${previewMemberCount}
  )`;
}

async function loadConversationSummaries(
  dependencies: TrackDependencies,
  viewerId: string,
  conversationIds: string[],
): Promise<ConversationSummary[]> {
  if (conversationIds.length === 0) return [];
  const { database } = dependencies;
  const rows = await selectMemberships(database, viewerId)
    .innerJoin('conversations', 'conversations.id', 'members.conversationId')
    .leftJoinLateral(selectLastMessage(database, viewerId).as('lastMessage'), (join) => join.onTrue())
    .select(['conversations.id', 'kind', 'name', 'isMuted', 'lastMessage.id as lastMessageId'])
    .select([
      isReadOnly.as('isReadOnly'),
      lastActivityAt.as('lastActivityAt'),
      selectUnreadCount(database, viewerId).as('unreadCount'),
      selectPreviewMemberIds(database, viewerId).as('previewMemberIds'),
    ])
    .where('members.conversationId', '=', matchAnyId(conversationIds))
    .execute();

  const userIds = rows.flatMap((row) => row.previewMemberIds);
  const messageIds = rows.flatMap((row) => row.lastMessageId ?? []);
  const [users, messages] = await Promise.all([
    loadUserSummaries(dependencies, viewerId, userIds),
    loadMessages(dependencies, viewerId, messageIds),
  ]);
  const lastMessages = keyBy(messages, (message) => message.conversationId);
  return orderByIds(rows, conversationIds).map(({ lastMessageId, previewMemberIds, ...row }) => ({
    ...row,
    previewMembers: orderByIds(users, previewMemberIds),
    lastMessage: lastMessages[row.id] ?? null,
    lastActivityAt: row.lastActivityAt.toISOString(),
  }));
}

/** Orders by the last message that `viewerId` can see, so a hidden one does not move its conversation up. */
export async function listConversations(
  dependencies: TrackDependencies,
  { viewerId, ...pageQuery }: { viewerId: string } & PageQuery,
): Promise<Page<ConversationSummary>> {
  const { database } = dependencies;
  const inbox = selectMemberships(database, viewerId)
    .leftJoinLateral(selectLastMessage(database, viewerId).as('lastMessage'), (join) => join.onTrue())
    .select(['members.conversationId', lastActivityAt.as('lastActivityAt')]);
  const page = await selectIdPage(database.selectFrom(inbox.as('inbox')), {
    ...pageQuery,
    timeColumn: 'inbox.lastActivityAt',
    idColumn: 'inbox.conversationId',
  });
  return { ...page, items: await loadConversationSummaries(dependencies, viewerId, page.items) };
}

export async function getConversation(
  dependencies: TrackDependencies,
  { viewerId, conversationId }: ViewerAndConversation,
): Promise<Conversation> {
  const { database } = dependencies;
  const [[summary], memberIds] = await Promise.all([
    loadConversationSummaries(dependencies, viewerId, [conversationId]),
    listMemberIds(database, conversationId),
  ]);
  if (!summary) throw createConversationNotFoundError(conversationId);
  const [ownerId, members] = await Promise.all([
    summary.kind === 'group' ? findGroupOwnerId(database, conversationId) : null,
    loadUserSummaries(dependencies, viewerId, memberIds),
  ]);
  return { ...summary, ownerId, memberIds, members };
}

export function getInboxCounts(
  database: Database,
  viewerId: string,
): Promise<{ incomingRequestCount: number; unreadMessageCount: number }> {
  const incomingRequests = selectPendingRequests(database, viewerId, 'incoming')
    .select('connectionRequests.id')
    .limit(limits.maxUnreadCount);
  return selectMemberships(database, viewerId)
    .select([
      sql<number>`(SELECT count(*)::integer FROM ${incomingRequests} AS requests)`.as('incomingRequestCount'),
      sql<number>`coalesce(sum(${selectUnreadCount(database, viewerId)}), 0)::integer`.as(
        'unreadMessageCount',
      ),
    ])
    .where('members.isMuted', '=', false)
    .executeTakeFirstOrThrow();
}
