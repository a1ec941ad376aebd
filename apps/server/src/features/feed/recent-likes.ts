import { sql, type Expression, type RawBuilder } from 'kysely';

/**
 * A subquery for a user's `limit` latest likes and all their Top 8 entries, which count as likes.
 * A track that is both appears twice.
 */
export function selectRecentLikes(
  userId: string | Expression<string>,
  limit: number,
): RawBuilder<{ trackId: string; createdAt: Date }> {
  return sql`(
    (SELECT track_id, created_at FROM likes WHERE user_id = ${userId} ORDER BY created_at DESC LIMIT ${limit})
    UNION ALL
    SELECT track_id, created_at FROM top8_entries WHERE user_id = ${userId}
  )`;
}

/** The track ids of `selectRecentLikes` as one value. JSON is parsed faster than a PostgreSQL array. */
export function selectRecentLikeIds(userId: Expression<string>, limit: number): RawBuilder<string[]> {
  return sql`to_json(ARRAY(SELECT track_id FROM ${selectRecentLikes(userId, limit)} AS recent_likes))`;
}
