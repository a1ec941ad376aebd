import { genres, type Genre, type Role, type SuggestionReason } from '@music-discovery/contract';
import { orderBy, uniqBy } from 'es-toolkit';
import { sql, type Expression, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../database/database.ts';
import { matchAnyId } from '../../database/id-lists.ts';
import type { Tables } from '../../database/tables.ts';
import { selectChartTracks } from '../genres/list-genre-tracks.ts';
import { selectIsFollowed } from '../profiles/load-users.ts';
import { selectVisibleTracks, selectVisibleUsers } from '../visibility/visibility.ts';
import { matchRole } from './role-filter.ts';

export interface Candidate {
  userId: string;
  /** Orders candidates across sources. A user who has several reasons gets the one with the most weight. */
  weight: number;
  reason: Exclude<SuggestionReason, { kind: 'followed_by' }> | { kind: 'followed_by'; followerId: string };
}

interface CandidateRequest {
  viewerId: string;
  favouriteGenres: Genre[];
  role?: Role;
}

const weights = {
  perTop8Match: sql.lit(40),
  followedBy: sql.lit(25),
  perSharedLike: sql.lit(10),
  chartArtist: sql.lit(3),
  sameGenre: sql.lit(2),
  newUser: sql.lit(1),
};

// Each source reads a sample of recent rows, so the work does not grow with the account or the tables.
const seedLikeCount = 20;
const seedFolloweeCount = 10;
const sampleSizePerSeed = 10;
const maxSampledUserCount = 30;
const chartTrackCount = 48;
const newUserCount = 50;

/** Other visible users whom `viewerId` does not follow. */
function selectSuggestibleUsers(
  database: Database,
  viewerId: string,
  role?: Role,
): SelectQueryBuilder<Tables, 'users', object> {
  return selectVisibleUsers(database, viewerId)
    .where('users.id', '!=', viewerId)
    .where((eb) => eb.not(selectIsFollowed(viewerId).expression))
    .where(matchRole(role));
}

/** Samples the users who last added one of `ownTracks` to `table`, and counts how many of them each has. */
function countSharedTracks(
  table: 'likes' | 'top8Entries',
  ownTracks: Expression<{ id: string }>,
): RawBuilder<unknown> {
  return sql`
    WITH own_tracks AS ${ownTracks}, sampled_users AS (
      SELECT recent.user_id
      FROM own_tracks, LATERAL (
        SELECT user_id FROM ${sql.table(table)} WHERE track_id = own_tracks.id
        ORDER BY created_at DESC, user_id DESC LIMIT ${sampleSizePerSeed}
      ) AS recent
      GROUP BY recent.user_id ORDER BY count(*) DESC, recent.user_id LIMIT ${maxSampledUserCount}
    )
    SELECT user_id, track_count
    FROM sampled_users, LATERAL (
      SELECT count(*)::integer AS track_count FROM own_tracks
      WHERE (SELECT true FROM ${sql.table(table)} WHERE user_id = sampled_users.user_id AND track_id = own_tracks.id)
    ) AS shared
  `;
}

function selectTop8Matches(database: Database, viewerId: string): RawBuilder<Candidate> {
  const ownTracks = selectVisibleTracks(database, viewerId)
    .innerJoin('top8Entries', 'top8Entries.trackId', 'tracks.id')
    .select('tracks.id')
    .where('top8Entries.userId', '=', viewerId);
  return sql`
    SELECT user_id, ${weights.perTop8Match} * track_count,
      jsonb_build_object('kind', 'top8_matches', 'trackCount', track_count)
    FROM (${countSharedTracks('top8Entries', ownTracks)}) AS matches
  `;
}

function selectSharedLikes(database: Database, viewerId: string): RawBuilder<Candidate> {
  const ownTracks = selectVisibleTracks(database, viewerId)
    .innerJoin('likes', 'likes.trackId', 'tracks.id')
    .select('tracks.id')
    .where('likes.userId', '=', viewerId)
    .orderBy('likes.createdAt', 'desc')
    .orderBy('likes.trackId', 'desc')
    .limit(seedLikeCount);
  return sql`
    SELECT user_id, ${weights.perSharedLike} * track_count,
      jsonb_build_object('kind', 'shared_likes', 'trackCount', track_count)
    FROM (${countSharedTracks('likes', ownTracks)}) AS matches
  `;
}

function selectFolloweesOfFollowees(database: Database, viewerId: string): RawBuilder<Candidate> {
  const followees = selectVisibleUsers(database, viewerId)
    .innerJoin('follows', 'follows.followeeId', 'users.id')
    .select('users.id')
    .where('follows.followerId', '=', viewerId)
    .orderBy('follows.createdAt', 'desc')
    .orderBy('follows.followeeId', 'desc')
    .limit(seedFolloweeCount);
  return sql`
    SELECT recent.followee_id, ${weights.followedBy},
      jsonb_build_object('kind', 'followed_by', 'followerId', followees.id)
    FROM ${followees} AS followees, LATERAL (
      SELECT followee_id FROM follows WHERE follower_id = followees.id
      ORDER BY created_at DESC, followee_id DESC LIMIT ${sampleSizePerSeed}
    ) AS recent
  `;
}

function selectChartArtists(
  database: Database,
  viewerId: string,
  favouriteGenres: Genre[],
): RawBuilder<Candidate> {
  const chartGenres = favouriteGenres.length > 0 ? favouriteGenres : genres;
  const topTracks = selectChartTracks(database, viewerId, sql.ref<Genre>('chart.genre'))
    .select('tracks.artistId')
    .limit(Math.ceil(chartTrackCount / chartGenres.length));
  return sql`
    SELECT artist_id, ${weights.chartArtist}, jsonb_build_object('kind', 'chart_artist', 'genre', chart.genre)
    FROM unnest(${chartGenres}::text[]) AS chart (genre), LATERAL ${topTracks} AS top_tracks
  `;
}

function selectNewestUsers(
  database: Database,
  { viewerId, favouriteGenres, role }: CandidateRequest,
): RawBuilder<Candidate> {
  const newestUsers = selectSuggestibleUsers(database, viewerId, role)
    .select(['id', 'genres'])
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(newUserCount);
  const defaultReason: SuggestionReason = role ? { kind: 'role', role } : { kind: 'new_user' };
  return sql`(
    WITH newest_users AS ${newestUsers}
    SELECT id, ${weights.sameGenre}, jsonb_build_object('kind', 'same_genre', 'genre', genre)
    FROM newest_users, unnest(genres) AS genre WHERE genre = ANY(${favouriteGenres}::text[])
    UNION ALL
    SELECT id, ${weights.newUser}, ${JSON.stringify(defaultReason)}::jsonb FROM newest_users
  )`;
}

async function loadSource(database: Database, source: RawBuilder<Candidate>): Promise<Candidate[]> {
  const { rows } =
    await sql<Candidate>`SELECT * FROM (${source}) AS source (user_id, weight, reason)`.execute(database);
  return rows;
}

/** Returns each candidate once, best first. */
export async function listSuggestionCandidates(
  database: Database,
  request: CandidateRequest,
): Promise<Candidate[]> {
  const { viewerId, favouriteGenres, role } = request;
  const sources = [
    selectTop8Matches(database, viewerId),
    selectSharedLikes(database, viewerId),
    selectFolloweesOfFollowees(database, viewerId),
    selectChartArtists(database, viewerId, favouriteGenres),
    selectNewestUsers(database, request),
  ];
  const results = await Promise.all(sources.map((source) => loadSource(database, source)));
  const candidates = uniqBy(orderBy(results.flat(), ['weight'], ['desc']), ({ userId }) => userId);
  const candidatesByUserId = new Map(candidates.map((candidate) => [candidate.userId, candidate]));

  const users = await selectSuggestibleUsers(database, viewerId, role)
    .select('users.id')
    .where('users.id', '=', matchAnyId([...candidatesByUserId.keys()]))
    .orderBy('users.followerCount', 'desc')
    .orderBy('users.id')
    .execute();
  // The sort is stable, so followers break ties.
  const suggestions = users.flatMap((user) => candidatesByUserId.get(user.id) ?? []);
  return orderBy(suggestions, ['weight'], ['desc']);
}
