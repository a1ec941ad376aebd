import { limits, type Page, type Track } from '@music-discovery/contract';
import { difference, intersection } from 'es-toolkit';
import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';
import { matchAnyId } from '../../database/id-lists.ts';
import { lockTracks, lockViewer } from '../../database/row-locks.ts';
import { adjustFunnelCounts } from '../insights/funnel-counts.ts';
import { loadTracks, type TrackDependencies } from '../tracks/load-tracks.ts';
import { isAllowedByExplicitSetting, selectAvailableTracks } from '../visibility/visibility.ts';

interface Top8Change {
  userId: string;
  nextIds: string[];
  now: Date;
}

/** Locks the user's row, which serializes their Top 8 writes, and returns the track ids in order. */
async function lockTop8(transaction: Database, userId: string): Promise<string[]> {
  await lockViewer(transaction, userId);
  const entries = await transaction
    .selectFrom('top8Entries')
    .select('trackId')
    .where('userId', '=', userId)
    .orderBy('position')
    .execute();
  return entries.map((entry) => entry.trackId);
}

/** The app cannot send entries that it never received, so they keep their positions unless the list is full. */
function insertHiddenEntries(requestedIds: string[], previousIds: string[], hiddenIds: string[]): string[] {
  const nextIds = [...requestedIds];
  for (const [index, trackId] of previousIds.entries()) {
    const isOmittedHiddenEntry = hiddenIds.includes(trackId) && !nextIds.includes(trackId);
    if (isOmittedHiddenEntry && nextIds.length < limits.maxTop8Count) nextIds.splice(index, 0, trackId);
  }
  return nextIds;
}

async function saveTop8(transaction: Database, { userId, nextIds, now }: Top8Change): Promise<void> {
  // `removeTracks` can delete an entry between `lockTop8` and `lockTracks`, so the counts follow
  // the rows that this statement finds, and not the ids that `lockTop8` returned.
  await sql`
    WITH deleted_entries AS (
      DELETE FROM top8_entries
      WHERE user_id = ${userId} AND track_id <> ALL(${nextIds}::uuid[])
      RETURNING track_id
    ), decremented_tracks AS (
      UPDATE tracks SET top8_count = top8_count - 1 WHERE id IN (SELECT track_id FROM deleted_entries)
    ), incremented_tracks AS (
      UPDATE tracks SET top8_count = top8_count + 1
      WHERE id = ${matchAnyId(nextIds)}
        AND id NOT IN (SELECT track_id FROM top8_entries WHERE user_id = ${userId})
    )
    INSERT INTO top8_entries (user_id, track_id, position, created_at)
    SELECT ${userId}, track_id, position, ${now}
    FROM unnest(${nextIds}::uuid[]) WITH ORDINALITY AS entry (track_id, position)
    ON CONFLICT (user_id, track_id) DO UPDATE SET position = excluded.position
  `.execute(transaction);
}

export async function setTop8(
  dependencies: TrackDependencies,
  { viewerId, trackIds }: { viewerId: string; trackIds: string[] },
): Promise<Page<Track>> {
  const { clock, database } = dependencies;
  const visibleIds = await database.transaction().execute(async (transaction) => {
    const previousIds = await lockTop8(transaction, viewerId);
    const affectedIds = [...previousIds, ...trackIds];
    // Unchanged entries are locked too, so that `removeTracks` cannot renumber this list meanwhile.
    await lockTracks(transaction, affectedIds);

    const availableTracks = await selectAvailableTracks(transaction, viewerId)
      .select(['tracks.id', isAllowedByExplicitSetting(viewerId).as('isVisible')])
      .where('tracks.id', '=', matchAnyId(affectedIds))
      .execute();
    const availableIds = availableTracks.map((track) => track.id);
    const hiddenIds = availableTracks.filter((track) => !track.isVisible).map((track) => track.id);

    const nextIds = insertHiddenEntries(intersection(trackIds, availableIds), previousIds, hiddenIds);
    const listener = { userId: viewerId, trackIds: affectedIds };
    await adjustFunnelCounts(transaction, listener, -1);
    await saveTop8(transaction, { userId: viewerId, nextIds, now: clock.getNow() });
    await adjustFunnelCounts(transaction, listener, 1);
    return difference(nextIds, hiddenIds);
  });
  return { items: await loadTracks(dependencies, viewerId, visibleIds), nextCursor: null };
}
