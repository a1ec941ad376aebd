import {
  ApiError,
  type ConnectionRequestDirection,
  type ConnectionStatus,
  type Page,
  type PageQuery,
  type UserSummary,
} from '@music-discovery/contract';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../database/database.ts';
import { matchAnyId } from '../../database/id-lists.ts';
import { selectIdPage } from '../../database/pagination.ts';
import type { Tables } from '../../database/tables.ts';
import { loadUserPage, type UserDependencies } from '../profiles/load-users.ts';
import { requireVisibleUser, selectVisibleUsers, type ViewerAndUser } from '../visibility/visibility.ts';

function selectConnections(
  database: Database,
  viewerId: string,
): SelectQueryBuilder<Tables, 'connections' | 'users', object> {
  return selectVisibleUsers(database, viewerId)
    .innerJoin('connections', 'connections.peerId', 'users.id')
    .where('connections.userId', '=', viewerId);
}

/** The other user's row is joined as `users`. */
export function selectPendingRequests(
  database: Database,
  viewerId: string,
  direction: ConnectionRequestDirection,
): SelectQueryBuilder<Tables, 'connectionRequests' | 'users', object> {
  const isIncoming = direction === 'incoming';
  return selectVisibleUsers(database, viewerId)
    .innerJoin('connectionRequests', isIncoming ? 'fromId' : 'toId', 'users.id')
    .where(isIncoming ? 'toId' : 'fromId', '=', viewerId)
    .where('connectionRequests.state', '=', sql.lit('pending'));
}

/** The requests between two users, in either direction and any state. */
export function selectPairRequests(
  database: Database,
  { viewerId, userId }: ViewerAndUser,
): SelectQueryBuilder<Tables, 'connectionRequests', object> {
  return database
    .selectFrom('connectionRequests')
    .where('fromId', 'in', [viewerId, userId])
    .where('toId', 'in', [viewerId, userId]);
}

/** Returns the pair's direct conversation, or undefined unless they are connected. */
export async function findConnectedConversationId(
  database: Database,
  { viewerId, userId }: ViewerAndUser,
): Promise<string | undefined> {
  const membership = await selectConnections(database, viewerId)
    .innerJoin('members', 'members.peerId', 'connections.peerId')
    .select('members.conversationId')
    .where('members.userId', '=', viewerId)
    .where('members.peerId', '=', userId)
    .executeTakeFirst();
  return membership?.conversationId;
}

export function createNotConnectedError(viewerId: string): ApiError {
  return new ApiError('not_connected', `User ${viewerId} must be connected with every other member`);
}

/** Accepting a request creates the conversation, so every connected pair has one. */
export async function getDirectConversationId(database: Database, pair: ViewerAndUser): Promise<string> {
  const conversationId = await findConnectedConversationId(database, pair);
  if (!conversationId) throw createNotConnectedError(pair.viewerId);
  return conversationId;
}

/** `userIds` has no duplicates. */
export async function requireConnections(
  database: Database,
  viewerId: string,
  userIds: string[],
): Promise<void> {
  const connections = await selectConnections(database, viewerId)
    .select('connections.peerId')
    .where('connections.peerId', '=', matchAnyId(userIds))
    .execute();
  if (connections.length < userIds.length) throw createNotConnectedError(viewerId);
}

export async function listConnections(
  dependencies: UserDependencies,
  { viewerId, ...pageQuery }: { viewerId: string } & PageQuery,
): Promise<Page<UserSummary>> {
  const page = await selectIdPage(selectConnections(dependencies.database, viewerId), {
    ...pageQuery,
    timeColumn: 'connections.createdAt',
    idColumn: 'connections.peerId',
  });
  return loadUserPage(dependencies, viewerId, page);
}

export async function getConnectionStatus(
  database: Database,
  pair: ViewerAndUser,
): Promise<ConnectionStatus> {
  const conversationId = await findConnectedConversationId(database, pair);
  if (conversationId) return { state: 'connected', conversationId };

  await requireVisibleUser(database, pair);
  const request = await selectPairRequests(database, pair)
    .select(['id', 'fromId'])
    .where('state', '=', sql.lit('pending'))
    .executeTakeFirst();
  if (!request) return { state: 'none' };
  return { state: request.fromId === pair.viewerId ? 'outgoing' : 'incoming', requestId: request.id };
}
