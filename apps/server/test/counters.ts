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

/** Returns each stored row of Insights that differs from the one that the plays, likes and Top 8s give. */
export async function listInsightMismatches(database) {
  const { rows } = await sql`
    WITH expected (track_id, counts) AS (
      SELECT track_id, ARRAY[
        count(*), count(last_burst_at), count(last_burst_at) FILTER (WHERE has_full_play),
        count(last_burst_at) FILTER (WHERE likes.user_id IS NOT NULL),
        count(last_burst_at) FILTER (WHERE top8_entries.user_id IS NOT NULL)
      ]
      FROM listening_history
      LEFT JOIN likes USING (user_id, track_id) LEFT JOIN top8_entries USING (user_id, track_id)
      WHERE last_burst_at IS NOT NULL OR has_full_play GROUP BY track_id
      UNION ALL
      SELECT track_id, ARRAY[first_burst_start_ms, listened_ms / 1000, count(DISTINCT user_id)]
      FROM plays WHERE first_burst_start_ms IS NOT NULL GROUP BY track_id, first_burst_start_ms, listened_ms / 1000
    ), actual (track_id, counts) AS (
      SELECT track_id, ARRAY[listener_count, burst_count, full_play_count, like_count, top8_count]::bigint[]
      FROM track_funnels WHERE (listener_count, burst_count, full_play_count, like_count, top8_count) <> (0, 0, 0, 0, 0)
      UNION ALL
      SELECT track_id, ARRAY[burst_start_ms, listened_seconds, listener_count]::bigint[]
      FROM first_burst_bins WHERE listener_count <> 0
    )
    SELECT track_id, actual.counts AS actual, expected.counts AS expected
    FROM actual FULL JOIN expected USING (track_id, counts)
    WHERE actual.counts IS NULL OR expected.counts IS NULL
  `.execute(database);
  return rows;
}
