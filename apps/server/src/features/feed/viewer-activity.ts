import type { Genre } from '@music-discovery/contract';
import { uniq, uniqBy } from 'es-toolkit';
import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';
import { selectVisibleTracks, selectVisibleUsers } from '../visibility/visibility.ts';
import type { GenreValues } from './genre-shares.ts';
import { decodeColumn, decodeNeighbours } from './model/encoding.ts';
import type { Column } from './model/factorization.ts';
import type { Neighbours } from './model/neighbours.ts';
import { currentModelId } from './model/storage.ts';
import { selectRecentLikeIds, selectRecentLikes } from './recent-likes.ts';

// These limits keep the cost of a request independent of the size of the account.
const maxLikeCount = 50;
const maxDislikeCount = 20;
const maxBurstCount = 40;
const maxFolloweeCount = 50;
const maxLikeCountPerFollowee = 30;

export interface Reaction {
  /** `listen` is a Burst that was not skipped. */
  kind: 'like' | 'dislike' | 'skip' | 'listen';
  trackId: string;
  artistId: string;
  genre: Genre;
  /** True for a like of a track that the viewer can still see. A card's reason names no other track. */
  isVisibleLike: boolean;
  /** Empty if `kind` is `listen` or the model lacks the track. */
  neighbours: Neighbours;
  /** Null unless `kind` is `like` and the model has the track. */
  column: Column | null;
}

export interface Followee {
  id: string;
  followerCount: number;
  likedTrackIds: string[];
  column: Column | null;
}

/** The viewer's recent activity, with the parts of the current model that it refers to. */
export interface ViewerActivity {
  modelId: number | null;
  meanGenreShares: GenreValues | null;
  favouriteGenres: Genre[];
  /** The viewer as a followee. */
  ownColumn: Column | null;
  /** Newest first. */
  reactions: Reaction[];
  followees: Followee[];
}

async function loadReactions(
  database: Database,
  viewerId: string,
  modelId: number | null,
): Promise<Reaction[]> {
  // Two scans, because the index of `listening_history` is ordered by `is_last_burst_skipped` first.
  const burstScans = [true, false].map(
    (isSkipped) => sql`(
      SELECT ${sql.lit(isSkipped ? 'skip' : 'listen')}, track_id, last_burst_at FROM listening_history
      WHERE user_id = ${viewerId} AND is_last_burst_skipped = ${isSkipped} AND last_burst_at IS NOT NULL
      ORDER BY last_burst_at DESC LIMIT ${maxBurstCount}
    )`,
  );
  const reactions = sql<{ kind: Reaction['kind']; trackId: string; createdAt: Date }>`(
    SELECT 'like' AS kind, track_id, created_at
    FROM ${selectRecentLikes(viewerId, maxLikeCount)} AS recent_likes
    UNION ALL (
      SELECT 'dislike', track_id, created_at FROM dislikes
      WHERE user_id = ${viewerId} ORDER BY created_at DESC LIMIT ${maxDislikeCount}
    )
    UNION ALL (${sql.join(burstScans, sql` UNION ALL `)} ORDER BY last_burst_at DESC LIMIT ${maxBurstCount})
  )`;
  const visibleTrackId = selectVisibleTracks(database, viewerId)
    .select('tracks.id')
    .where('tracks.id', '=', sql<string>`reactions.track_id`);

  const rows = await database
    .selectFrom(reactions.as('reactions'))
    .innerJoin('tracks', 'tracks.id', 'reactions.trackId')
    .leftJoin('feedModelTracks as model', (join) =>
      join
        .onRef('model.trackId', '=', 'reactions.trackId')
        .on('model.modelId', '=', modelId)
        .on('reactions.kind', '<>', 'listen'),
    )
    .select(['reactions.kind', 'reactions.trackId', 'tracks.artistId', 'tracks.genre'])
    .select(['model.neighbourIndexes', 'model.neighbourWeights', 'model.confidence'])
    .select(sql<Buffer | null>`CASE WHEN kind = 'like' THEN model.factors END`.as('factors'))
    .select(sql<boolean>`kind = 'like' AND ${visibleTrackId} IS NOT NULL`.as('isVisibleLike'))
    .orderBy('reactions.createdAt', 'desc')
    .execute();
  return uniqBy(rows, (row) => row.kind + row.trackId).map((row) => ({
    kind: row.kind,
    trackId: row.trackId,
    artistId: row.artistId,
    genre: row.genre,
    isVisibleLike: row.isVisibleLike,
    neighbours: decodeNeighbours(row),
    column: decodeColumn(row),
  }));
}

async function loadFollowees(
  database: Database,
  viewerId: string,
  modelId: number | null,
): Promise<Followee[]> {
  const recentFollows = database
    .selectFrom('follows')
    .select('followeeId')
    .where('followerId', '=', viewerId)
    .orderBy('createdAt', 'desc')
    .limit(maxFolloweeCount);
  const rows = await selectVisibleUsers(database, viewerId)
    .innerJoin(recentFollows.as('recentFollows'), 'recentFollows.followeeId', 'users.id')
    .leftJoin('feedModelUsers as model', (join) =>
      join.onRef('model.userId', '=', 'users.id').on('model.modelId', '=', modelId),
    )
    .select(['users.id', 'users.followerCount', 'model.confidence', 'model.factors'])
    .select(selectRecentLikeIds(sql.ref('users.id'), maxLikeCountPerFollowee).as('likedTrackIds'))
    .execute();
  return rows.map((row) => ({
    id: row.id,
    followerCount: row.followerCount,
    likedTrackIds: uniq(row.likedTrackIds),
    column: decodeColumn(row),
  }));
}

export async function loadViewerActivity(database: Database, viewerId: string): Promise<ViewerActivity> {
  const viewer = await database
    .selectFrom('users')
    .leftJoin('feedModels', (join) => join.on('feedModels.id', '=', currentModelId))
    .leftJoin('feedModelUsers as model', (join) =>
      join.onRef('model.userId', '=', 'users.id').onRef('model.modelId', '=', 'feedModels.id'),
    )
    .select([
      'users.genres',
      'feedModels.id as modelId',
      'meanGenreShares',
      'model.confidence',
      'model.factors',
    ])
    .where('users.id', '=', viewerId)
    .executeTakeFirstOrThrow();
  const [reactions, followees] = await Promise.all([
    loadReactions(database, viewerId, viewer.modelId),
    loadFollowees(database, viewerId, viewer.modelId),
  ]);
  return {
    modelId: viewer.modelId,
    meanGenreShares: viewer.meanGenreShares,
    favouriteGenres: viewer.genres,
    ownColumn: decodeColumn(viewer),
    reactions,
    followees,
  };
}
