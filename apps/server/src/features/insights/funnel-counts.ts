import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';
import { matchAnyId } from '../../database/id-lists.ts';

// Each write keeps `track_funnels` current, so that reading it costs the same for any number of listeners.
// A caller holds the listener's row lock, and takes its track locks before it calls these functions.

interface ListenerScope {
  userId: string;
  trackIds: readonly string[];
}

/** Adds `increment` to each count that includes the listener, by their stored history, like and Top 8. */
export async function adjustFunnelCounts(
  transaction: Database,
  { userId, trackIds }: ListenerScope,
  increment: 1 | -1,
): Promise<void> {
  await sql`
    INSERT INTO track_funnels AS funnel
      (track_id, listener_count, burst_count, full_play_count, like_count, top8_count)
    SELECT
      track_id,
      ${increment} * (has_burst OR has_full_play)::integer,
      ${increment} * has_burst::integer,
      ${increment} * (has_burst AND has_full_play)::integer,
      ${increment} * (has_burst AND likes.user_id IS NOT NULL)::integer,
      ${increment} * (has_burst AND top8_entries.user_id IS NOT NULL)::integer
    FROM (SELECT *, last_burst_at IS NOT NULL AS has_burst FROM listening_history) AS history
    LEFT JOIN likes USING (user_id, track_id)
    LEFT JOIN top8_entries USING (user_id, track_id)
    WHERE user_id = ${userId} AND track_id = ${matchAnyId(trackIds)}
    ON CONFLICT (track_id) DO UPDATE SET
      listener_count = funnel.listener_count + excluded.listener_count,
      burst_count = funnel.burst_count + excluded.burst_count,
      full_play_count = funnel.full_play_count + excluded.full_play_count,
      like_count = funnel.like_count + excluded.like_count,
      top8_count = funnel.top8_count + excluded.top8_count
  `.execute(transaction);
}

/** Adds `increment` to the funnel's likes if the listener has heard the Burst. */
export async function adjustFunnelLikeCount(
  transaction: Database,
  { userId, trackId }: { userId: string; trackId: string },
  increment: 1 | -1,
): Promise<void> {
  const heardTrackId = transaction
    .selectFrom('listeningHistory')
    .select('trackId')
    .where('userId', '=', userId)
    .where('trackId', '=', trackId)
    .where('lastBurstAt', 'is not', null);
  await transaction
    .updateTable('trackFunnels')
    .set('likeCount', (eb) => eb('likeCount', '+', increment))
    .where('trackId', '=', heardTrackId)
    .execute();
}
