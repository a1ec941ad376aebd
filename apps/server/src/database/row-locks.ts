import { ApiError } from '@music-discovery/contract';
import type { SelectQueryBuilder } from 'kysely';
import type { Database } from './database.ts';
import { matchAnyId } from './id-lists.ts';
import type { Tables } from './tables.ts';

// To avoid deadlocks, every transaction locks users, then tracks, then conversations, each in id order.
// Unlike FOR UPDATE, FOR NO KEY UPDATE does not block the foreign-key checks of other transactions.

async function lockRows(
  transaction: Database,
  table: 'users' | 'tracks',
  ids: readonly string[],
): Promise<void> {
  await transaction
    .selectFrom(table)
    .select('id')
    .where('id', '=', matchAnyId(ids))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

export function lockUsers(transaction: Database, userIds: readonly string[]): Promise<void> {
  return lockRows(transaction, 'users', userIds);
}

export function lockTracks(transaction: Database, trackIds: readonly string[]): Promise<void> {
  return lockRows(transaction, 'tracks', trackIds);
}

function createInactiveViewerError(viewerId: string): ApiError {
  return new ApiError('unauthenticated', `User ${viewerId} is deleted or suspended`);
}

/** Locks both rows. Throws if the viewer's account was deleted or suspended after the session check. */
export async function lockViewerAndUser(
  transaction: Database,
  { viewerId, userId }: { viewerId: string; userId: string },
): Promise<void> {
  const users = await transaction
    .selectFrom('users')
    .select(['id', 'isActive'])
    .where('id', 'in', [viewerId, userId])
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  const viewer = users.find((user) => user.id === viewerId);
  if (!viewer?.isActive) throw createInactiveViewerError(viewerId);
}

/**
 * Locks the row of `userId` and selects its id, unless the account was deleted or suspended after the
 * session check. As a subquery, it takes the lock without another round trip.
 */
export function selectLockedUserId(
  database: Database,
  userId: string,
): SelectQueryBuilder<Tables, 'users', { id: string }> {
  return database
    .selectFrom('users')
    .select('users.id')
    .where('users.id', '=', userId)
    .where('users.isActive', '=', true)
    .forNoKeyUpdate();
}

/** Throws if the viewer's account was deleted or suspended after the session check. */
export async function lockViewer(transaction: Database, viewerId: string): Promise<void> {
  await selectLockedUserId(transaction, viewerId).executeTakeFirstOrThrow(() =>
    createInactiveViewerError(viewerId),
  );
}
