import {
  idSchema,
  limits,
  type Genre,
  type Page,
  type PageQuery,
  type Track,
} from '@music-discovery/contract';
import { sql, type Expression, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import type { Database } from '../../database/database.ts';
import { cursorTimeSchema, decodeCursor, encodeCursor } from '../../database/pagination.ts';
import type { Tables } from '../../database/tables.ts';
import { loadTrackPage, type TrackDependencies } from '../tracks/load-tracks.ts';
import { selectVisibleTracks } from '../visibility/visibility.ts';

/** The last track of a page. */
const chartPositionSchema = z.object({
  rank: z.int().positive().lt(limits.maxChartTrackCount),
  score: z.number(),
  publishedAt: cursorTimeSchema,
  id: idSchema,
});

/** The visible tracks of `genre`, in rank order. */
export function selectChartTracks(
  database: Database,
  viewerId: string,
  genre: Genre | Expression<Genre>,
): SelectQueryBuilder<Tables, 'tracks' | 'users', object> {
  return selectVisibleTracks(database, viewerId)
    .where('tracks.genre', '=', genre)
    .orderBy('tracks.score', 'desc')
    .orderBy('tracks.publishedAt', 'desc')
    .orderBy('tracks.id', 'desc');
}

export async function listGenreTracks(
  dependencies: TrackDependencies,
  { viewerId, genre, limit, cursor }: { viewerId: string; genre: Genre } & PageQuery,
): Promise<Page<Track>> {
  const position = cursor === undefined ? undefined : decodeCursor(chartPositionSchema, cursor);
  const previousRank = position?.rank ?? 0;
  const lastRank = Math.min(previousRank + limit, limits.maxChartTrackCount);
  const pageSize = lastRank - previousRank;

  let query = selectChartTracks(dependencies.database, viewerId, genre)
    .select(['tracks.score', 'tracks.publishedAt', 'tracks.id'])
    .limit(pageSize + 1);
  if (position) {
    const { score, publishedAt, id } = position;
    query = query.where(sql<boolean>`(score, published_at, tracks.id) < (${score}, ${publishedAt}, ${id})`);
  }

  const rows = await query.execute();
  const hasNextPage = rows.length > pageSize && lastRank < limits.maxChartTrackCount;
  return loadTrackPage(dependencies, viewerId, {
    items: rows.slice(0, pageSize).map((row) => row.id),
    nextCursor: hasNextPage ? encodeCursor({ ...rows[pageSize - 1], rank: lastRank }) : null,
  });
}
