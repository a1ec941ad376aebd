import type { Profile } from '@music-discovery/contract';
import { sql } from 'kysely';
import { lockUsers, lockViewerAndUser } from '../../database/row-locks.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getProfile } from '../profiles/load-users.ts';
import { enqueuePush } from '../push/enqueue-push.ts';
import { requireOtherUser, selectVisibleUsers, type ViewerAndUser } from '../visibility/visibility.ts';
import { deleteFollows } from './delete-follows.ts';

export type FollowDependencies = Pick<Dependencies, 'clock' | 'config' | 'database' | 'jobQueue'>;

export async function followUser(
  dependencies: FollowDependencies,
  { viewerId, userId }: ViewerAndUser,
): Promise<Profile> {
  requireOtherUser({ viewerId, userId });

  const { clock, database, jobQueue } = dependencies;
  await database.transaction().execute(async (transaction) => {
    // `blockUser` takes the same locks, so a concurrent block is either visible below or deletes this follow.
    await lockViewerAndUser(transaction, { viewerId, userId });
    const newFollow = selectVisibleUsers(transaction, viewerId)
      .select((eb) => [eb.val(viewerId).as('followerId'), 'users.id', eb.val(clock.getNow()).as('createdAt')])
      .where('users.id', '=', userId);
    const insertedFollow = await transaction
      .insertInto('follows')
      .columns(['followerId', 'followeeId', 'createdAt'])
      .expression(newFollow)
      .onConflict((conflict) => conflict.doNothing())
      .returning('followeeId')
      .executeTakeFirst();
    if (!insertedFollow) return;

    await transaction
      .updateTable('users')
      .set({
        followerCount: sql`follower_count + (id = ${userId})::integer`,
        followingCount: sql`following_count + (id = ${viewerId})::integer`,
      })
      .where('id', 'in', [viewerId, userId])
      .execute();
    await enqueuePush(jobQueue, transaction, {
      type: 'follow.new',
      actorId: viewerId,
      recipientIds: [userId],
      targetId: viewerId,
    });
  });
  return getProfile(dependencies, { viewerId, userId });
}

export async function unfollowUser(
  dependencies: FollowDependencies,
  { viewerId, userId }: ViewerAndUser,
): Promise<Profile> {
  await dependencies.database.transaction().execute(async (transaction) => {
    await lockUsers(transaction, [viewerId, userId]);
    await deleteFollows(transaction, (eb) => eb.and({ followerId: viewerId, followeeId: userId }));
  });
  return getProfile(dependencies, { viewerId, userId });
}
