import { millisecondsToSeconds } from 'date-fns/millisecondsToSeconds';
import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { Tables } from '../../database/tables.ts';

/**
 * If the play is a listener's first Burst, moves it to the bin of its `listenedMs`.
 * `previousListenedMs` is undefined for the play's first report.
 */
export async function updateFirstBurstBins(
  transaction: Database,
  { trackId, firstBurstStartMs, listenedMs }: Tables['plays'],
  previousListenedMs: number | undefined,
): Promise<void> {
  if (firstBurstStartMs === null) return;

  const curve = { trackId, burstStartMs: firstBurstStartMs };
  const listenedSeconds = millisecondsToSeconds(listenedMs);
  const increments = [{ ...curve, listenedSeconds, listenerCount: 1 }];
  if (previousListenedMs !== undefined) {
    const previousSeconds = millisecondsToSeconds(previousListenedMs);
    if (previousSeconds === listenedSeconds) return;
    // Every transaction locks the lower bin first, which prevents deadlocks.
    increments.unshift({ ...curve, listenedSeconds: previousSeconds, listenerCount: -1 });
  }

  await transaction
    .insertInto('firstBurstBins')
    .values(increments)
    .onConflict((conflict) =>
      conflict.columns(['trackId', 'burstStartMs', 'listenedSeconds']).doUpdateSet((eb) => ({
        listenerCount: eb('firstBurstBins.listenerCount', '+', eb.ref('excluded.listenerCount')),
      })),
    )
    .execute();
}

/** Subtracts all of a user's first Bursts from their bins. The caller holds the locks of their tracks. */
export async function subtractFirstBursts(transaction: Database, userId: string): Promise<void> {
  await sql`
    UPDATE first_burst_bins SET listener_count = listener_count - 1
    WHERE (track_id, burst_start_ms, listened_seconds) IN (
      SELECT track_id, first_burst_start_ms, listened_ms / 1000 FROM plays WHERE user_id = ${userId}
    )
  `.execute(transaction);
}
