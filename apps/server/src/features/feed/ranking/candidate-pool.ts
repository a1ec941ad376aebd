import { genres } from '@music-discovery/contract';
import { sumBy, uniqBy } from 'es-toolkit';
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
import type { FeedScope } from '../feed-entry.ts';
import { isNewTrack } from '../new-tracks/new-track-period.ts';
import { selectTopItems } from '../top-items.ts';
import type { Signals } from './signals.ts';

/** How many tracks each source examines at most, and how many unheard ones it returns. */
const sourceLimits = {
  neighbours: { scanCount: 1000, candidateCount: 120 },
  followeeLikes: { scanCount: 300, candidateCount: 40 },
  followedArtists: { scanCountPerArtist: 5, candidateCount: 15 },
  charts: { scanCountPerGenre: 500 },
  randomTracks: { scanCount: 2000, candidateCount: 200 },
};

/** A pool needs more tracks than the page, so that the page can alternate between artists. */
const spareCandidateCount = 20;

function listTopKeys<Key>(scores: Map<Key, number>, limit: number): Key[] {
  return selectTopItems([...scores], ([, score]) => score, limit).map(([key]) => key);
}

function selectTrackIdsByModelIndex(modelId: number | null, modelIndexes: number[]): CandidateSource {
  return sql`(
    SELECT track_id FROM unnest(${modelIndexes}::integer[]) AS neighbour_index, LATERAL (
      SELECT track_id FROM feed_model_tracks WHERE model_index = neighbour_index AND model_id = ${modelId} LIMIT 1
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
  scope: FeedScope,
  quotas: number[],
): Promise<Candidate[]> {
  const chart = sql`(
    SELECT id FROM tracks WHERE genre = quota.genre AND state = 'published' AND NOT ${isNewTrack(scope.now)}
    ORDER BY score DESC, published_at DESC LIMIT ${sourceLimits.charts.scanCountPerGenre}
  )`;
  const { rows } = await sql<CandidateRow>`
    SELECT chart.* FROM unnest(${genres}::text[], ${quotas}::integer[]) AS quota (genre, track_count),
      LATERAL (${selectCandidates(database, scope, chart, sql`quota.track_count`)}) AS chart
  `.execute(database);
  return rows.map(decodeCandidate);
}

function mergeCandidates(candidateLists: Candidate[][]): Candidate[] {
  return uniqBy(candidateLists.flat(), (candidate) => candidate.id);
}

/** Stage 1 of the ranking: collects the few hundred tracks that are worth scoring. */
export async function loadCandidatePool(
  database: Database,
  scope: FeedScope,
  { signals, pageSize }: { signals: Signals; pageSize: number },
): Promise<Candidate[]> {
  const { neighbours, followeeLikes, followedArtists, randomTracks } = sourceLimits;
  const loadSource = (source: CandidateSource, limits: { candidateCount: number }): Promise<Candidate[]> =>
    loadCandidates(database, scope, source, limits.candidateCount);

  const neighbourIndexes = listTopKeys(signals.similarityScores, neighbours.scanCount);
  const followeeLikeIds = listTopKeys(signals.followeeLikeScores, followeeLikes.scanCount);
  const followeeIds = [...signals.followeeIds];
  const minPoolSize = pageSize + spareCandidateCount;
  const totalGenreWeight = sumBy(genres, (genre) => signals.genrePreferences[genre].weight);
  const chartQuotas = genres.map((genre) =>
    Math.ceil((minPoolSize * signals.genrePreferences[genre].weight) / totalGenreWeight),
  );
  let pool = mergeCandidates(
    await Promise.all([
      neighbourIndexes.length > 0
        ? loadSource(selectTrackIdsByModelIndex(scope.modelId, neighbourIndexes), neighbours)
        : [],
      followeeLikeIds.length > 0 ? loadSource(selectIds(followeeLikeIds), followeeLikes) : [],
      followeeIds.length > 0 ? loadSource(selectLatestTrackIds(followeeIds), followedArtists) : [],
      loadChartCandidates(database, scope, chartQuotas),
    ]),
  );

  if (pool.length < minPoolSize) {
    pool = mergeCandidates([
      pool,
      await loadChartCandidates(
        database,
        scope,
        genres.map(() => pageSize),
      ),
    ]);
  }
  if (pool.length < minPoolSize) {
    pool = mergeCandidates([
      pool,
      await loadSource(selectRandomTrackIds(database, scope.viewerId), randomTracks),
    ]);
  }
  return pool;
}
