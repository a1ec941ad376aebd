import type { Genre } from '@music-discovery/contract';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../database/database.ts';
import { isNotExcluded, isUnheard, selectEligibleTracks } from './eligibility.ts';
import type { FeedContext } from './feed-context.ts';
import { decodeVector } from './model/encoding.ts';
import { isNewTrack } from './new-tracks/new-track-period.ts';

/** An eligible, unheard track. */
export interface Candidate {
  id: string;
  artistId: string;
  genre: Genre;
  chartScore: number;
  isNew: boolean;
  /** This and `factors` are null if the model lacks the track. */
  modelIndex: number | null;
  factors: Float32Array | null;
}

export type CandidateRow = Omit<Candidate, 'factors'> & { factors: Buffer | null };

/** A subquery whose only column is a track id, best track first. */
export type CandidateSource = RawBuilder<unknown>;

export function selectIds(trackIds: string[]): CandidateSource {
  return sql`(SELECT * FROM unnest(${trackIds}::uuid[]))`;
}

/**
 * Selects the first `limit` tracks of `source` that are eligible and unheard. The inner `LIMIT 1` makes the
 * join a nested loop for any statistics, so PostgreSQL reads `source` in order and stops at `limit`.
 */
export function selectCandidates(
  database: Database,
  context: FeedContext,
  source: CandidateSource,
  limit: number | RawBuilder<number>,
): RawBuilder<CandidateRow> {
  const trackId = sql<string>`source.id`;
  const eligibleTrack = selectEligibleTracks(database, context.viewerId)
    .leftJoin('feedModelTracks as model', (join) =>
      join.onRef('model.trackId', '=', 'tracks.id').on('model.modelId', '=', context.modelId),
    )
    .select(['tracks.id', 'tracks.artistId', 'tracks.genre', 'tracks.score as chartScore'])
    .select(['model.modelIndex', 'model.factors', isNewTrack(context.now).as('isNew')])
    .where('tracks.id', '=', trackId)
    .limit(1);
  return sql`
    SELECT candidate.* FROM ${source} AS source (id), LATERAL ${eligibleTrack} AS candidate
    WHERE ${isNotExcluded(context, trackId)} AND ${isUnheard(context, trackId)}
    LIMIT ${limit}
  `;
}

export function decodeCandidate(row: CandidateRow): Candidate {
  return { ...row, factors: row.factors && decodeVector(row.factors) };
}

export async function loadCandidates(
  database: Database,
  context: FeedContext,
  source: CandidateSource,
  limit: number,
): Promise<Candidate[]> {
  const { rows } = await selectCandidates(database, context, source, limit).execute(database);
  return rows.map(decodeCandidate);
}
