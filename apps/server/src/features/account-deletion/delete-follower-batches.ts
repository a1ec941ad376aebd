import type { Database } from '../../database/database.ts';
import { matchAnyId } from '../../database/id-lists.ts';
import { lockUsers } from '../../database/row-locks.ts';
import { deleteFollows } from '../follows/delete-follows.ts';

const batchSize = 1000;

/**
 * Deletes follows of `userId` until fewer than `batchSize` remain. One transaction for all of a popular
 * artist's followers would block their writes and exceed the statement timeout.
 */
export async function deleteFollowerBatches(database: Database, userId: string): Promise<void> {
  const follows = await database
    .selectFrom('follows')
    .select('followerId')
    .where('followeeId', '=', userId)
    .limit(batchSize)
    .execute();
  if (follows.length < batchSize) return;

  const followerIds = follows.map((follow) => follow.followerId);
  await database.transaction().execute(async (transaction) => {
    await lockUsers(transaction, [userId, ...followerIds]);
    await deleteFollows(transaction, (eb) =>
      eb('followeeId', '=', userId).and('followerId', '=', matchAnyId(followerIds)),
    );
  });
  await deleteFollowerBatches(database, userId);
}
