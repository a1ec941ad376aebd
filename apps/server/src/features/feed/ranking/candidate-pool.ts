import { genres } from '@music-discovery/contract';
import { sum } from 'es-toolkit';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import type { Database } from '../../../database/database.ts';
import {
  decodeCandidate,
  loadCandidates,
  selectCandidates,
  selectIds,
  type Candidate,
  type CandidateRow,
  type CandidateSource,
} from '../candidates.ts';
import { selectEligibleTracks } from '../eligibility.ts';
import type { FeedContext } from '../feed-context.ts';
import { isNewTrack } from '../new-tracks/new-track-period.ts';
import { listTopItems } from '../top-items.ts';

/** How many tracks each source examines at most, and how many unheard ones it returns. */
const sourceLimits = {
  neighbours: { scanCount: 800, candidateCount: 120 },
  followeeLikes: { scanCount: 200, candidateCount: 40 },
  followedArtists: { scanCountPerArtist: 5, candidateCount: 15 },
  charts: { scanCountPerGenre: 500 },
  randomTracks: { scanCount: 2000, candidateCount: 200 },
};

/** The charts supply this many tracks beyond the page size, shared between the genres by weight. */
const extraChartTrackCount = 10;

function listTopKeys<Key>(scores: Map<Key, number>, limit: number): Key[] {
  return listTopItems([...scores], ([, score]) => score, limit).map(([key]) => key);
}

function selectTrackIdsByModelIndex(modelId: number | null, modelIndexes: number[]): CandidateSource {
  return sql`(
    SELECT track_id FROM unnest(${modelIndexes}::integer[]) AS neighbour_index, LATERAL (
      SELECT track_id FROM feed_model_tracks
      WHERE model_index = neighbour_index AND model_id = ${modelId} LIMIT 1
    ) AS neighbour
  )`;
}

function selectLatestTrackIds(artistIds: string[]): CandidateSource {
  return sql`(
    SELECT id FROM unnest(${artistIds}::uuid[]) AS followee_id, LATERAL (
      SELECT id, published_at FROM tracks WHERE artist_id = followee_id AND state = 'published'
      ORDER BY published_at DESC, id DESC LIMIT ${sourceLimits.followedArtists.scanCountPerArtist}
    ) AS latest_tracks
    ORDER BY published_at DESC
  )`;
}

/** Eligible tracks in id order from a random id, wrapping around at the end. */
function selectRandomTrackIds(database: Database, viewerId: string): CandidateSource {
  const { scanCount } = sourceLimits.randomTracks;
  const startId = randomUUID();
  const trackIds = selectEligibleTracks(database, viewerId)
    .select('tracks.id')
    .orderBy('tracks.id')
    .limit(scanCount);
  return sql`(
    ${trackIds.where('tracks.id', '>=', startId)} UNION ALL ${trackIds.where('tracks.id', '<', startId)}
    LIMIT ${scanCount}
  )`;
}

/** Loads up to `quotas[i]` tracks from the chart of `genres[i]`. New tracks have their own source. */
async function loadChartCandidates(
  database: Database,
  context: FeedContext,
  quotas: number[],
): Promise<Candidate[]> {
  const chart = sql`(
    SELECT id FROM tracks WHERE genre = quota.genre AND state = 'published' AND NOT ${isNewTrack(context.now)}
    ORDER BY score DESC, published_at DESC LIMIT ${sourceLimits.charts.scanCountPerGenre}
  )`;
  const { rows } = await sql<CandidateRow>`
    SELECT chart.* FROM unnest(${genres}::text[], ${quotas}::integer[]) AS quota (genre, track_count),
      LATERAL (${selectCandidates(database, context, chart, sql`quota.track_count`)}) AS chart
  `.execute(database);
  return rows.map(decodeCandidate);
}

function calculateChartQuotas({ signals }: FeedContext, trackCount: number): number[] {
  const weights = genres
    .map((genre) => signals.genrePreferences[genre])
    .map(({ weight, skipFactor }) => weight * skipFactor);
  const totalWeight = sum(weights);
  return weights.map((weight) => Math.ceil((trackCount * weight) / totalWeight));
}

/** With more artists than cards, a page can be filled without the same artist twice in a row. */
function canFillPage(pool: Candidate[], pageSize: number): boolean {
  return new Set(pool.map((candidate) => candidate.artistId)).size > pageSize;
}

/** Stage 1 of the ranking: retrieves a few hundred candidates. A track can appear twice. */
export async function loadCandidatePool(
  database: Database,
  context: FeedContext,
  pageSize: number,
): Promise<Candidate[]> {
  const { viewerId, modelId, signals } = context;
  const { neighbours, followeeLikes, followedArtists, randomTracks } = sourceLimits;
  const loadSource = (source: CandidateSource, limits: { candidateCount: number }): Promise<Candidate[]> =>
    loadCandidates(database, context, source, limits.candidateCount);

  const chartQuotas = calculateChartQuotas(context, pageSize + extraChartTrackCount);
  const queries = [loadChartCandidates(database, context, chartQuotas)];
  if (signals.followeeIds.size > 0) {
    queries.push(loadSource(selectLatestTrackIds([...signals.followeeIds]), followedArtists));
  }
  if (signals.followeeLikeScores.size > 0) {
    const trackIds = listTopKeys(signals.followeeLikeScores, followeeLikes.scanCount);
    queries.push(loadSource(selectIds(trackIds), followeeLikes));
  }
  if (signals.similarityScores.size > 0) {
    const modelIndexes = listTopKeys(signals.similarityScores, neighbours.scanCount);
    queries.push(loadSource(selectTrackIdsByModelIndex(modelId, modelIndexes), neighbours));
  }
  const pool = (await Promise.all(queries)).flat();

  if (!canFillPage(pool, pageSize)) {
    const fullPageQuotas = genres.map(() => pageSize + extraChartTrackCount);
    pool.push(...(await loadChartCandidates(database, context, fullPageQuotas)));
  }
  if (!canFillPage(pool, pageSize)) {
    pool.push(...(await loadSource(selectRandomTrackIds(database, viewerId), randomTracks)));
  }
  return pool;
}
