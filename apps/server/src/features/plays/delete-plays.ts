import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';

/**
 * Deletes a user's plays and listening history, and subtracts them from Insights. The caller has locked the
 * tracks of that history, and has deleted the user's likes and Top 8, which subtracts those.
 */
export async function deletePlays(transaction: Database, userId: string): Promise<void> {
  await sql`
    WITH deleted_plays AS (DELETE FROM plays WHERE user_id = ${userId} RETURNING *)
    UPDATE first_burst_bins SET listener_count = listener_count - 1
    WHERE (track_id, burst_start_ms, listened_seconds) IN (
      SELECT DISTINCT ON (track_id, burst_start_ms) track_id, burst_start_ms, listened_ms / 1000
      FROM deleted_plays ORDER BY track_id, burst_start_ms, sequence_number
    )
  `.execute(transaction);
  await sql`
    WITH history AS (DELETE FROM listening_history WHERE user_id = ${userId} RETURNING *)
    UPDATE track_funnels SET
      listener_count = listener_count - (last_burst_at IS NOT NULL OR has_full_play)::integer,
      burst_count = burst_count - (last_burst_at IS NOT NULL)::integer,
      full_play_count = full_play_count - (last_burst_at IS NOT NULL AND has_full_play)::integer
    FROM history WHERE track_funnels.track_id = history.track_id
  `.execute(transaction);
}
