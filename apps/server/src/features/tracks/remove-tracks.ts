import type { RemovalReason } from '@music-discovery/contract';
import { chunk } from 'es-toolkit';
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

/** Keeps each statement far below the statement timeout, however many lists contain a track. */
const top8BatchSize = 1000;

async function deleteFromTop8s(
  transaction: Database,
  userIds: string[],
  trackIds: readonly string[],
): Promise<void> {
  // The removal of another track can renumber the same lists at the same time.
  await transaction
    .selectFrom('top8Entries')
    .select('position')
    .where('userId', '=', matchAnyId(userIds))
    .orderBy('userId')
    .orderBy('trackId')
    .forUpdate()
    .execute();
  await transaction
    .deleteFrom('top8Entries')
    .where('userId', '=', matchAnyId(userIds))
    .where('trackId', '=', matchAnyId(trackIds))
    .execute();
  const newPosition = sql`(
    SELECT count(*) FROM top8_entries WHERE user_id = entry.user_id AND position <= entry.position
  )`;
  await sql`
    UPDATE top8_entries AS entry SET position = ${newPosition}
    WHERE user_id = ${matchAnyId(userIds)} AND position <> ${newPosition}
  `.execute(transaction);
}

/** The caller holds the locks of `trackIds`, so `setTop8` cannot change a list that contains one. */
async function deleteTop8Entries(transaction: Database, trackIds: readonly string[]): Promise<void> {
  const entries = await transaction
    .selectFrom('top8Entries')
    .select('userId')
    .distinct()
    .where('trackId', '=', matchAnyId(trackIds))
    .orderBy('userId')
    .execute();
  const userIds = entries.map((entry) => entry.userId);
  for (const batch of chunk(userIds, top8BatchSize)) await deleteFromTop8s(transaction, batch, trackIds);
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
