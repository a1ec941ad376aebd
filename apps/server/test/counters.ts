import { sql } from 'kysely';

/** Returns each stored counter that differs from its row count, and each Top 8 with a gap. */
export async function listCounterMismatches(database) {
  const { rows } = await sql`
    SELECT * FROM (
      SELECT 'like_count', id, like_count, (SELECT count(*) FROM likes WHERE track_id = id) FROM tracks
      UNION ALL
      SELECT 'top8_count', id, top8_count, (SELECT count(*) FROM top8_entries WHERE track_id = id) FROM tracks
      UNION ALL
      SELECT 'removed top8_count', id, top8_count, 0 FROM tracks WHERE state = 'removed'
      UNION ALL
      SELECT 'follower_count', id, follower_count, (SELECT count(*) FROM follows WHERE followee_id = id)
      FROM users
      UNION ALL
      SELECT 'following_count', id, following_count, (SELECT count(*) FROM follows WHERE follower_id = id)
      FROM users
      UNION ALL
      SELECT 'last position', user_id, max(position), count(*) FROM top8_entries GROUP BY user_id
    ) AS counters (name, id, actual, expected)
    WHERE actual <> expected
  `.execute(database);
  return rows;
}
