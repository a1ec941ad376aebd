import {
  buildProfileSharePath,
  type Page,
  type Profile,
  type Role,
  type UserSummary,
} from '@music-discovery/contract';
import { sql, type AliasedRawBuilder, type NotNull } from 'kysely';
import { matchAnyId, orderByIds } from '../../database/id-lists.ts';
import type { Dependencies } from '../../dependencies.ts';
import { buildAvatarUrl } from '../media/media-urls.ts';
import {
  createUserNotFoundError,
  selectVisibleUsers,
  type ViewerAndUser,
  type ViewerId,
} from '../visibility/visibility.ts';

export type UserDependencies = Pick<Dependencies, 'config' | 'database'>;

interface UserSummaryRow {
  userId: string;
  handle: string;
  displayName: string;
  avatarUploadId: string | null;
  roles: Role[];
  isFollowed: boolean;
}

export const userSummaryColumns = [
  'users.id as userId',
  'users.handle',
  'users.displayName',
  'users.avatarUploadId',
  'users.roles',
] as const;

/** One index lookup per user. With EXISTS, the planner can read all of the viewer's follows instead. */
export function selectIsFollowed(viewerId: ViewerId): AliasedRawBuilder<boolean, 'isFollowed'> {
  return sql<boolean>`(
    SELECT true FROM follows WHERE follower_id = ${viewerId} AND followee_id = users.id
  ) IS NOT NULL`.as('isFollowed');
}

export function serializeUserSummary(dependencies: UserDependencies, row: UserSummaryRow): UserSummary {
  return {
    id: row.userId,
    handle: row.handle,
    displayName: row.displayName,
    avatarUrl: buildAvatarUrl(dependencies, row.avatarUploadId),
    roles: row.roles,
    isFollowed: row.isFollowed,
  };
}

/** Returns the users that `viewerId` can see, or those of `userQuery`, in the order of `userIds`. */
export async function loadUserSummaries(
  dependencies: UserDependencies,
  viewerId: string,
  userIds: readonly string[],
  userQuery = selectVisibleUsers(dependencies.database, viewerId),
): Promise<UserSummary[]> {
  if (userIds.length === 0) return [];
  const rows = await userQuery
    .select([...userSummaryColumns, selectIsFollowed(viewerId)])
    .where('users.id', '=', matchAnyId(userIds))
    .$narrowType<{ handle: NotNull }>()
    .execute();
  const users = rows.map((row) => serializeUserSummary(dependencies, row));
  return orderByIds(users, userIds);
}

export async function loadUserPage(
  dependencies: UserDependencies,
  viewerId: string,
  idPage: Page<string>,
): Promise<Page<UserSummary>> {
  return { ...idPage, items: await loadUserSummaries(dependencies, viewerId, idPage.items) };
}

export async function findProfile(
  dependencies: UserDependencies,
  { viewerId, userId }: ViewerAndUser,
): Promise<Profile | null> {
  const row = await selectVisibleUsers(dependencies.database, viewerId)
    .select([...userSummaryColumns, selectIsFollowed(viewerId)])
    .select(['bio', 'genres', 'links', 'followerCount', 'followingCount'])
    .where('users.id', '=', userId)
    .$narrowType<{ handle: NotNull }>()
    .executeTakeFirst();
  if (!row) return null;
  return {
    ...serializeUserSummary(dependencies, row),
    bio: row.bio,
    genres: row.genres,
    links: row.links,
    followerCount: row.followerCount,
    followingCount: row.followingCount,
    shareUrl: dependencies.config.PUBLIC_BASE_URL + buildProfileSharePath(row.handle),
  };
}

export async function getProfile(
  dependencies: UserDependencies,
  { viewerId, userId }: ViewerAndUser,
): Promise<Profile> {
  const profile = await findProfile(dependencies, { viewerId, userId });
  if (!profile) throw createUserNotFoundError(userId);
  return profile;
}
