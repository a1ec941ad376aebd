import { ApiError } from '@music-discovery/contract';
import { sql, type Expression, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { Tables } from '../../database/tables.ts';

/** A user id, or a column of an outer query that holds one. */
export type ViewerId = string | Expression<string>;

/** A condition on `users`. Unlike `isActive`, it also holds before Profile setup. */
export const isAccountEnabled = sql<boolean>`(users.suspended_at IS NULL AND users.deleted_at IS NULL)`;

/** Users who have a profile, and are neither suspended nor deleted. */
export function selectActiveUsers(database: Database): SelectQueryBuilder<Tables, 'users', object> {
  return database.selectFrom('users').where((eb) => eb.ref('users.isActive'));
}

/** Published tracks by active artists, which need no session. The artist's row is joined as `users`. */
export function selectPublicTracks(
  database: Database,
): SelectQueryBuilder<Tables, 'tracks' | 'users', object> {
  return selectActiveUsers(database)
    .innerJoin('tracks', 'tracks.artistId', 'users.id')
    .where('tracks.state', '=', sql.lit('published'));
}

/** A subquery for the ids of the users who have a block to or from `viewerId`. */
export function selectBlockedUserIds(viewerId: ViewerId): RawBuilder<string> {
  return sql<string>`(
    SELECT blocked_id FROM blocks WHERE blocker_id = ${viewerId}
    UNION ALL
    SELECT blocker_id FROM blocks WHERE blocked_id = ${viewerId}
  )`;
}

/** Active users who have no block to or from `viewerId`. */
export function selectVisibleUsers(
  database: Database,
  viewerId: ViewerId,
): SelectQueryBuilder<Tables, 'users', object> {
  return selectActiveUsers(database).where('users.id', 'not in', selectBlockedUserIds(viewerId));
}

/**
 * Published tracks by visible artists: those that `viewerId` may open, play, like or put in a Top 8.
 * The artist's row is joined as `users`.
 */
export function selectAvailableTracks(
  database: Database,
  viewerId: ViewerId,
): SelectQueryBuilder<Tables, 'tracks' | 'users', object> {
  return selectPublicTracks(database).where('users.id', 'not in', selectBlockedUserIds(viewerId));
}

/** False for another artist's explicit track if `viewerId` hides those. */
export function isAllowedByExplicitSetting(viewerId: ViewerId): RawBuilder<boolean> {
  return sql<boolean>`(
    NOT tracks.explicit
    OR tracks.artist_id = ${viewerId}
    OR NOT (SELECT viewer.is_explicit_hidden FROM users AS viewer WHERE viewer.id = ${viewerId})
  )`;
}

/** The available tracks that feeds, lists and search show to `viewerId`. */
export function selectVisibleTracks(
  database: Database,
  viewerId: ViewerId,
): SelectQueryBuilder<Tables, 'tracks' | 'users', object> {
  return selectAvailableTracks(database, viewerId).where(isAllowedByExplicitSetting(viewerId));
}

/** A hidden user gets the same error as a missing one, so that a block is not disclosed. */
export function createUserNotFoundError(userIdOrHandle: string): ApiError {
  return new ApiError('not_found', `User ${userIdOrHandle} was not found`);
}

export function createTrackNotFoundError(trackId: string): ApiError {
  return new ApiError('not_found', `Track ${trackId} was not found`);
}

export interface ViewerAndUser {
  viewerId: string;
  userId: string;
}

export interface ViewerAndTrack {
  viewerId: string;
  trackId: string;
}

/** For a follow, block or other relation that a user cannot have with themselves. */
export function requireOtherUser({ viewerId, userId }: ViewerAndUser): void {
  if (userId === viewerId) throw new ApiError('invalid_input', `User ${userId} must not be the caller`);
}

export async function requireVisibleUser(
  database: Database,
  { viewerId, userId }: ViewerAndUser,
): Promise<void> {
  await selectVisibleUsers(database, viewerId)
    .select('users.id')
    .where('users.id', '=', userId)
    .executeTakeFirstOrThrow(() => createUserNotFoundError(userId));
}

export function requireAvailableTrack(
  database: Database,
  { viewerId, trackId }: ViewerAndTrack,
): Promise<{ artistId: string }> {
  return selectAvailableTracks(database, viewerId)
    .select('tracks.artistId')
    .where('tracks.id', '=', trackId)
    .executeTakeFirstOrThrow(() => createTrackNotFoundError(trackId));
}
