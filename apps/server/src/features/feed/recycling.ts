import { sortBy } from 'es-toolkit';
import { sql, type NotNull } from 'kysely';
import type { Database } from '../../database/database.ts';
import { matchAnyId, orderByIds } from '../../database/id-lists.ts';
import type { Tables } from '../../database/tables.ts';
import { loadCandidates, selectIds } from './candidates.ts';
import { isNotExcluded, selectEligibleTracks } from './eligibility.ts';
import type { FeedContext } from './feed-context.ts';
import type { FeedEntry } from './feed-entry.ts';
import { chooseReason } from './ranking/reasons.ts';
import { rankCandidates } from './ranking/scoring.ts';

/** Tracks beyond the page size, so that the page can alternate between artists. */
const extraTrackCount = 20;

interface HeardTrack {
  id: string;
  artistId: string;
  isSkipped: boolean | null;
}

/** Moves skipped tracks to the end, and otherwise keeps the order of `tracks`. */
function buildEntries(tracks: HeardTrack[]): FeedEntry[] {
  return sortBy(tracks, [(track) => Number(track.isSkipped)]).map(({ id, artistId }) => ({
    id,
    artistId,
    reason: { kind: 'heard_before' },
  }));
}

/** Heard and liked tracks, least recently heard first and skipped ones last. */
export async function listHeardEntries(
  database: Database,
  context: FeedContext,
  pageSize: number,
): Promise<FeedEntry[]> {
  const { viewerId } = context;
  const eligibleTracks = selectEligibleTracks(database, viewerId)
    .select(['tracks.id', 'tracks.artistId'])
    .where(isNotExcluded(context, sql.ref('tracks.id')))
    .limit(pageSize + extraTrackCount);

  const tracksWithBurst = eligibleTracks
    .innerJoin('listeningHistory as history', 'history.trackId', 'tracks.id')
    .select(['history.isLastBurstSkipped as isSkipped', 'history.lastBurstAt as heardAt'])
    .where('history.userId', '=', viewerId)
    .where('history.lastBurstAt', 'is not', null)
    .orderBy('history.isLastBurstSkipped')
    .orderBy('history.lastBurstAt')
    .$narrowType<{ heardAt: NotNull }>();
  const lastBurstAt = sql`(
    SELECT last_burst_at FROM listening_history WHERE user_id = ${viewerId} AND track_id = tracks.id
  )`;
  const likedTracksWithoutBurst = ['likes', 'top8Entries'].map((table) =>
    eligibleTracks
      .innerJoin(sql<Tables['likes']>`${sql.table(table)}`.as('liked'), 'liked.trackId', 'tracks.id')
      .select([sql.lit(false).as('isSkipped'), 'liked.createdAt as heardAt'])
      .where('liked.userId', '=', viewerId)
      .where(lastBurstAt, 'is', null)
      .orderBy('liked.createdAt'),
  );

  const results = await Promise.all(
    [tracksWithBurst, ...likedTracksWithoutBurst].map((query) => query.execute()),
  );
  const heardTracks = sortBy(results.flat(), ['heardAt']);
  return buildEntries(heardTracks);
}

/**
 * The excluded tracks that were served longest ago. The feed repeats them when no other track is eligible.
 */
export async function listRepeatedEntries(
  database: Database,
  context: FeedContext,
  pageSize: number,
): Promise<FeedEntry[]> {
  const { viewerId, excludedTrackIds, signals } = context;
  const tracks = await selectEligibleTracks(database, viewerId)
    .leftJoin('listeningHistory as history', (join) =>
      join.onRef('history.trackId', '=', 'tracks.id').on('history.userId', '=', viewerId),
    )
    .select(['tracks.id', 'tracks.artistId', 'history.isLastBurstSkipped as isSkipped'])
    .where('tracks.id', '=', matchAnyId(excludedTrackIds))
    .execute();
  const entries = buildEntries(orderByIds(tracks, excludedTrackIds).slice(0, pageSize));

  // A card that was served but never reported is still unheard, so `heard_before` would be false.
  const source = selectIds(entries.map((entry) => entry.id));
  const unheardTracks = await loadCandidates(
    database,
    { ...context, excludedTrackIds: [] },
    source,
    pageSize,
  );
  const reasonsById = new Map(
    rankCandidates(unheardTracks, signals).map((track) => [track.id, chooseReason(track, signals)]),
  );
  return entries.map((entry) => ({ ...entry, reason: reasonsById.get(entry.id) ?? entry.reason }));
}
