import type { RemovalReason } from '@music-discovery/contract';
import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';
import { matchAnyId } from '../../database/id-lists.ts';
import { lockTracks } from '../../database/row-locks.ts';

interface TrackRemoval {
  trackIds: readonly string[];
  removedAt: Date;
  /** The reason of the upheld report. Absent when the owner deletes the tracks. */
  removalReason?: RemovalReason;
}

/** The caller holds the locks of `trackIds`, so `setTop8` cannot change a list that contains one. */
async function deleteTop8Entries(transaction: Database, trackIds: readonly string[]): Promise<void> {
  const affectedUserIds = transaction
    .selectFrom('top8Entries')
    .select('userId')
    .where('trackId', '=', matchAnyId(trackIds));
  // The removal of another track can renumber the same lists at the same time.
  const lockedEntries = await transaction
    .selectFrom('top8Entries')
    .select('userId')
    .where('userId', 'in', affectedUserIds)
    .orderBy('userId')
    .orderBy('trackId')
    .forUpdate()
    .execute();
  const userIds = [...new Set(lockedEntries.map((entry) => entry.userId))];
  if (userIds.length === 0) return;

  await transaction.deleteFrom('top8Entries').where('trackId', '=', matchAnyId(trackIds)).execute();
  await sql`
    UPDATE top8_entries AS entry
    SET position = (
      SELECT count(*) FROM top8_entries WHERE user_id = entry.user_id AND position <= entry.position
    )
    WHERE user_id = ${matchAnyId(userIds)}
  `.execute(transaction);
}

/**
 * Sets `state` to `removed` and deletes the tracks' Top 8 entries. Likes and plays stay for `restoreTrack`.
 * A track that is already removed keeps its `removedAt` and `removalReason`.
 */
export async function removeTracks(
  transaction: Database,
  { trackIds, removedAt, removalReason }: TrackRemoval,
): Promise<void> {
  await lockTracks(transaction, trackIds);
  await deleteTop8Entries(transaction, trackIds);
  await transaction
    .updateTable('tracks')
    .set({ state: 'removed', removedAt, removalReason, top8Count: 0 })
    .where('id', '=', matchAnyId(trackIds))
    .where('state', '!=', 'removed')
    .execute();
  await transaction
    .updateTable('trackFunnels')
    .set({ top8Count: 0 })
    .where('trackId', '=', matchAnyId(trackIds))
    .execute();
}

/** The owner's removal, which a curator cannot undo. A repeat keeps the first `deletedAt`. */
export async function deleteTracks(
  transaction: Database,
  { trackIds, deletedAt }: { trackIds: readonly string[]; deletedAt: Date },
): Promise<void> {
  await removeTracks(transaction, { trackIds, removedAt: deletedAt });
  await transaction
    .updateTable('tracks')
    .set({ deletedAt })
    .where('id', '=', matchAnyId(trackIds))
    .where('deletedAt', 'is', null)
    .execute();
}

/**
 * Publishes a removed track again, without its Top 8 entries. The caller holds the track's lock, and has
 * checked that its owner has not deleted it and that its files still exist.
 */
export async function restoreTrack(transaction: Database, trackId: string): Promise<void> {
  await transaction
    .updateTable('tracks')
    .set({ state: 'published', removedAt: null, removalReason: null })
    .where('id', '=', trackId)
    .execute();
}
