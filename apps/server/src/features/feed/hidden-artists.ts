import type { Page, PageQuery, UserSummary } from '@music-discovery/contract';
import type { Database } from '../../database/database.ts';
import { selectIdPage } from '../../database/pagination.ts';
import { lockViewerAndUser } from '../../database/row-locks.ts';
import type { Dependencies } from '../../dependencies.ts';
import { loadUserPage, type UserDependencies } from '../profiles/load-users.ts';
import {
  requireOtherUser,
  requireVisibleUser,
  selectVisibleUsers,
  type ViewerAndUser,
} from '../visibility/visibility.ts';

export async function hideArtist(
  { clock, database }: Pick<Dependencies, 'clock' | 'database'>,
  { viewerId, userId }: ViewerAndUser,
): Promise<void> {
  requireOtherUser({ viewerId, userId });
  await database.transaction().execute(async (transaction) => {
    await lockViewerAndUser(transaction, { viewerId, userId });
    await requireVisibleUser(transaction, { viewerId, userId });
    await transaction
      .insertInto('hiddenArtists')
      .values({ userId: viewerId, artistId: userId, createdAt: clock.getNow() })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  });
}

export async function unhideArtist(database: Database, { viewerId, userId }: ViewerAndUser): Promise<void> {
  await database
    .deleteFrom('hiddenArtists')
    .where('userId', '=', viewerId)
    .where('artistId', '=', userId)
    .execute();
}

export async function listHiddenArtists(
  dependencies: UserDependencies,
  { viewerId, ...pageQuery }: { viewerId: string } & PageQuery,
): Promise<Page<UserSummary>> {
  const hiddenArtists = selectVisibleUsers(dependencies.database, viewerId)
    .innerJoin('hiddenArtists', 'hiddenArtists.artistId', 'users.id')
    .where('hiddenArtists.userId', '=', viewerId);
  const idPage = await selectIdPage(hiddenArtists, {
    timeColumn: 'hiddenArtists.createdAt',
    idColumn: 'hiddenArtists.artistId',
    ...pageQuery,
  });
  return loadUserPage(dependencies, viewerId, idPage);
}
