import { sql, type ExpressionOrFactory, type SqlBool } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { Tables } from '../../database/tables.ts';

/** Deletes the follows that match `condition` and lowers both sides' counts. The caller locks those users. */
export async function deleteFollows(
  transaction: Database,
  condition: ExpressionOrFactory<Tables, 'follows', SqlBool>,
): Promise<void> {
  const decrements = sql<{ userId: string; followerCount: number; followingCount: number }>`(
    SELECT
      user_id,
      count(*) FILTER (WHERE user_id = followee_id) AS follower_count,
      count(*) FILTER (WHERE user_id = follower_id) AS following_count
    FROM deleted_follows, unnest(ARRAY[follower_id, followee_id]) AS user_id
    GROUP BY user_id
  )`;
  await transaction
    .with('deletedFollows', (query) =>
      query.deleteFrom('follows').where(condition).returning(['followerId', 'followeeId']),
    )
    .updateTable('users')
    .from(decrements.as('decrements'))
    .set((eb) => ({
      followerCount: eb('users.followerCount', '-', eb.ref('decrements.followerCount')),
      followingCount: eb('users.followingCount', '-', eb.ref('decrements.followingCount')),
    }))
    .whereRef('users.id', '=', 'decrements.userId')
    .execute();
}
