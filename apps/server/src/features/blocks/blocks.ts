import type { Page, PageQuery, UserSummary } from '@music-discovery/contract';
import { selectIdPage } from '../../database/pagination.ts';
import { lockViewerAndUser } from '../../database/row-locks.ts';
import type { Dependencies } from '../../dependencies.ts';
import { cancelPendingRequest, endConnection } from '../connections/end-connection.ts';
import { deleteFollows } from '../follows/delete-follows.ts';
import { loadUserSummaries } from '../profiles/load-users.ts';
import { publishUpdate } from '../socket/events.ts';
import {
  createUserNotFoundError,
  requireOtherUser,
  selectActiveUsers,
  type ViewerAndUser,
} from '../visibility/visibility.ts';

export type BlockDependencies = Pick<Dependencies, 'clock' | 'config' | 'database'>;

export async function blockUser(
  { clock, database }: BlockDependencies,
  { viewerId, userId }: ViewerAndUser,
): Promise<void> {
  requireOtherUser({ viewerId, userId });

  const pairIds = [viewerId, userId];
  await database.transaction().execute(async (transaction) => {
    await lockViewerAndUser(transaction, { viewerId, userId });
    // A hidden user can be blocked too, because their own block or their suspension can end.
    await transaction
      .selectFrom('users')
      .select('id')
      .where('id', '=', userId)
      .where('deletedAt', 'is', null)
      .executeTakeFirstOrThrow(() => createUserNotFoundError(userId));
    await transaction
      .insertInto('blocks')
      .values({ blockerId: viewerId, blockedId: userId, createdAt: clock.getNow() })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await deleteFollows(transaction, (eb) =>
      eb('followerId', 'in', pairIds).and('followeeId', 'in', pairIds),
    );
    await cancelPendingRequest(transaction, pairIds);
    await endConnection(transaction, pairIds);
  });
}

export async function unblockUser(
  { database }: BlockDependencies,
  { viewerId, userId }: ViewerAndUser,
): Promise<void> {
  const { numDeletedRows } = await database
    .deleteFrom('blocks')
    .where('blockerId', '=', viewerId)
    .where('blockedId', '=', userId)
    .executeTakeFirstOrThrow();
  if (numDeletedRows > 0) await publishUpdate(database, [viewerId, userId], { type: 'connections.updated' });
}

/** The only list that shows blocked users, so that the blocker can unblock them. */
export async function listBlockedUsers(
  dependencies: BlockDependencies,
  { viewerId, ...pageQuery }: { viewerId: string } & PageQuery,
): Promise<Page<UserSummary>> {
  const activeUsers = selectActiveUsers(dependencies.database);
  const blockedUsers = activeUsers
    .innerJoin('blocks', 'blocks.blockedId', 'users.id')
    .where('blocks.blockerId', '=', viewerId);
  const idPage = await selectIdPage(blockedUsers, {
    timeColumn: 'blocks.createdAt',
    idColumn: 'blocks.blockedId',
    ...pageQuery,
  });
  return { ...idPage, items: await loadUserSummaries(dependencies, viewerId, idPage.items, activeUsers) };
}
