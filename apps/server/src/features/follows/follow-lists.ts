import type { Page, PageQuery, Track, UserSummary } from '@music-discovery/contract';
import { sql } from 'kysely';
import { buildIdPageQuery, selectIdPage } from '../../database/pagination.ts';
import { loadUserPage, type UserDependencies } from '../profiles/load-users.ts';
import { loadTrackPage, type TrackDependencies } from '../tracks/load-tracks.ts';
import {
  requireVisibleUser,
  selectVisibleTracks,
  selectVisibleUsers,
  type ViewerAndUser,
} from '../visibility/visibility.ts';

/** In each list, `userColumn` holds the id of the list's owner and `itemColumn` those of the listed users. */
const followListColumns = {
  followers: { userColumn: 'follows.followeeId', itemColumn: 'follows.followerId' },
  followees: { userColumn: 'follows.followerId', itemColumn: 'follows.followeeId' },
} as const;

export async function listFollowUsers(
  dependencies: UserDependencies,
  listName: 'followers' | 'followees',
  { viewerId, userId, ...pageQuery }: ViewerAndUser & PageQuery,
): Promise<Page<UserSummary>> {
  const { database } = dependencies;
  const { userColumn, itemColumn } = followListColumns[listName];
  await requireVisibleUser(database, { viewerId, userId });
  const users = selectVisibleUsers(database, viewerId)
    .innerJoin('follows', itemColumn, 'users.id')
    .where(userColumn, '=', userId);
  const idPage = await selectIdPage(users, {
    timeColumn: 'follows.createdAt',
    idColumn: itemColumn,
    ...pageQuery,
  });
  return loadUserPage(dependencies, viewerId, idPage);
}

export async function listFollowingTracks(
  dependencies: TrackDependencies,
  { viewerId, ...pageQuery }: { viewerId: string } & PageQuery,
): Promise<Page<Track>> {
  const { database } = dependencies;
  // Reading at most one page per followee keeps the cost independent of the size of `tracks`.
  const followeePage = buildIdPageQuery(
    selectVisibleTracks(database, viewerId).where(
      'tracks.artistId',
      '=',
      sql.ref<string>('follows.followeeId'),
    ),
    { timeColumn: 'tracks.publishedAt', idColumn: 'tracks.id', ...pageQuery },
  );
  // A page can only hold tracks of the followees who published most recently, so all others cost one lookup each.
  const latestFollows = database
    .selectFrom('follows')
    .crossJoinLateral(followeePage.limit(1).as('latestTrack'))
    .select('follows.followeeId')
    .where('follows.followerId', '=', viewerId)
    .orderBy('latestTrack.time', 'desc')
    .orderBy('latestTrack.id', 'desc')
    .limit(pageQuery.limit + 1);
  const tracks = database
    .selectFrom(latestFollows.as('follows'))
    .crossJoinLateral(followeePage.as('followeePage'));
  const idPage = await selectIdPage(tracks, {
    timeColumn: 'followeePage.time',
    idColumn: 'followeePage.id',
    ...pageQuery,
  });
  return loadTrackPage(dependencies, viewerId, idPage);
}
