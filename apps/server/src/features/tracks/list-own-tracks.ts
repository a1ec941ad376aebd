import { idSchema, type Page, type PageQuery, type Track, type TrackTotals } from '@music-discovery/contract';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Database } from '../../database/database.ts';
import { buildIdPage, cursorTimeSchema, decodeCursor } from '../../database/pagination.ts';
import { loadTrackPage, type TrackDependencies } from './load-tracks.ts';
import { selectOwnTracks } from './own-track.ts';

const isUnpublished = sql<boolean>`(published_at IS NULL)`;

const positionSchema = z.object({
  isUnpublished: z.boolean(),
  createdAt: cursorTimeSchema,
  id: idSchema,
});

export async function listOwnTracks(
  dependencies: TrackDependencies,
  { viewerId, limit, cursor }: PageQuery & { viewerId: string },
): Promise<Page<Track>> {
  let query = selectOwnTracks(dependencies.database, viewerId)
    .select([isUnpublished.as('isUnpublished'), 'createdAt', 'id'])
    .orderBy(isUnpublished, 'desc')
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1);
  if (cursor !== undefined) {
    const position = decodeCursor(positionSchema, cursor);
    query = query.where(
      sql<boolean>`(${isUnpublished}, created_at, id)
        < (${position.isUnpublished}, ${position.createdAt}, ${position.id})`,
    );
  }

  return loadTrackPage(dependencies, viewerId, buildIdPage(await query.execute(), limit));
}

export function getOwnTrackTotals(database: Database, viewerId: string): Promise<TrackTotals> {
  return selectOwnTracks(database, viewerId)
    .select([
      sql<number>`coalesce(sum(play_count), 0)::float8`.as('playCount'),
      sql<number>`coalesce(sum(like_count), 0)::float8`.as('likeCount'),
      sql<number>`coalesce(sum(top8_count), 0)::float8`.as('top8Count'),
    ])
    .where('state', '=', sql.lit('published'))
    .executeTakeFirstOrThrow();
}
