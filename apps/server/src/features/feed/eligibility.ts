import { subHours } from 'date-fns/subHours';
import { sql, type Expression, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { Tables } from '../../database/tables.ts';
import { selectVisibleTracks } from '../visibility/visibility.ts';
import type { FeedContext } from './feed-context.ts';

const burstExclusionHours = 30 * 24;

// `(SELECT true …) IS NULL` is one index lookup per track. With NOT EXISTS, the planner can read all of
// the viewer's rows instead, and on stale statistics it can do so once per track.

/** The tracks that the feed may show to `viewerId`, heard or not. */
export function selectEligibleTracks(
  database: Database,
  viewerId: string,
): SelectQueryBuilder<Tables, 'tracks' | 'users', object> {
  return selectVisibleTracks(database, viewerId).where(
    sql<boolean>`tracks.artist_id <> ${viewerId}
      AND tracks.artist_id NOT IN (SELECT artist_id FROM hidden_artists WHERE user_id = ${viewerId})
      AND (SELECT true FROM dislikes WHERE user_id = ${viewerId} AND track_id = tracks.id) IS NULL`,
  );
}

/** False for a track that the viewer likes, or whose Burst they reported in the last 30 days. */
export function isUnheard({ viewerId, now }: FeedContext, trackId: Expression<string>): RawBuilder<boolean> {
  const isViewerRow = sql`user_id = ${viewerId} AND track_id = ${trackId}`;
  const heardAfter = subHours(now, burstExclusionHours);
  return sql<boolean>`(
    (SELECT true FROM likes WHERE ${isViewerRow}) IS NULL
    AND (SELECT true FROM listening_history WHERE ${isViewerRow} AND last_burst_at > ${heardAfter}) IS NULL
    AND (SELECT true FROM top8_entries WHERE ${isViewerRow}) IS NULL
  )`;
}

export function isNotExcluded(
  { excludedTrackIds }: FeedContext,
  trackId: Expression<string>,
): RawBuilder<boolean> {
  return sql<boolean>`${trackId} <> ALL(${excludedTrackIds}::uuid[])`;
}
