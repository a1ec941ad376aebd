import type { Page, PageQuery, Role, Track, UserSummary } from '@music-discovery/contract';
import { sql, type Expression, type RawBuilder } from 'kysely';
import { slicePage } from '../../database/pagination.ts';
import { loadUserPage, type UserDependencies } from '../profiles/load-users.ts';
import { loadTrackPage } from '../tracks/load-track-page.ts';
import type { TrackDependencies } from '../tracks/load-tracks.ts';
import { selectVisibleTracks, selectVisibleUsers } from '../visibility/visibility.ts';
import { matchRole } from './role-filter.ts';
import { matchPrefix, matchWords, normalizeSearchQuery, rankMatch } from './search-text.ts';

interface SearchRequest extends PageQuery {
  viewerId: string;
  query: string;
}

/**
 * Each kind of match contributes at most this many rows to the ranking, so a common word costs no more
 * as the tables grow. Prefix matches are read in alphabetical order, which begins with the exact ones.
 */
const maxMatchCount = 100;

// Generated columns that hold normalized text.
const displayName = sql.ref<string>('searchName');
const handleAndName = sql.ref<string>('searchText');
const title = sql.ref<string>('searchTitle');

function unionMatches<Row>(queries: Expression<Row>[]): RawBuilder<Row> {
  return sql<Row>`(${sql.join(queries, sql` UNION `)})`;
}

export async function searchUsers(
  dependencies: UserDependencies,
  { viewerId, query, role, ...pageQuery }: SearchRequest & { role?: Role },
): Promise<Page<UserSummary>> {
  const { database } = dependencies;
  const text = await normalizeSearchQuery(database, query);
  if (text === '') return { items: [], nextCursor: null };

  const users = selectVisibleUsers(database, viewerId)
    .select(['id', 'handle', 'followerCount', displayName.as('searchName')])
    .where(matchRole(role))
    .limit(maxMatchCount);
  const matches = [
    users.where(matchPrefix(handleAndName, text)).orderBy(handleAndName).orderBy('id'),
    users.where(matchPrefix(displayName, text)).orderBy(displayName).orderBy('id'),
    users.where(matchWords(handleAndName, text.split(' '))).orderBy('id'),
  ];

  const rows = await database
    .selectFrom(unionMatches(matches).as('matches'))
    .select('id')
    .orderBy(sql`handle = ${text}`, 'desc')
    .orderBy(sql`least(${rankMatch(sql.ref('handle'), text)}, ${rankMatch(displayName, text)})`)
    .orderBy('followerCount', 'desc')
    .orderBy('handle')
    .execute();
  const userIds = rows.map((row) => row.id);
  return loadUserPage(dependencies, viewerId, slicePage(userIds, pageQuery));
}

export async function searchTracks(
  dependencies: TrackDependencies,
  { viewerId, query, ...pageQuery }: SearchRequest,
): Promise<Page<Track>> {
  const { database } = dependencies;
  const text = await normalizeSearchQuery(database, query);
  if (text === '') return { items: [], nextCursor: null };

  const words = text.split(' ');
  const tracks = selectVisibleTracks(database, viewerId)
    .select(['tracks.id', 'tracks.playCount', title.as('searchTitle')])
    .limit(maxMatchCount);
  const matches = [
    tracks.where(matchPrefix(title, text)).orderBy(title).orderBy('tracks.id'),
    tracks.where(matchWords(title, words)).orderBy('tracks.id'),
    tracks.where(matchWords(handleAndName, words)).orderBy('users.id').orderBy('tracks.id'),
  ];
  if (words.length > 1) {
    // "artist title" and "title artist". The conditions on the outer words let both indexes apply.
    const [firstWord, lastWord] = [words.slice(0, 1), words.slice(-1)];
    const mixedMatches = tracks
      .where(matchWords(sql`${title} || ' ' || ${handleAndName}`, words))
      .orderBy('tracks.id');
    matches.push(
      mixedMatches.where(matchWords(handleAndName, firstWord)).where(matchWords(title, lastWord)),
      mixedMatches.where(matchWords(title, firstWord)).where(matchWords(handleAndName, lastWord)),
    );
  }

  const rows = await database
    .selectFrom(unionMatches(matches).as('matches'))
    .select('id')
    .orderBy(rankMatch(title, text))
    .orderBy('playCount', 'desc')
    .orderBy('id')
    .execute();
  const trackIds = rows.map((row) => row.id);
  return loadTrackPage(dependencies, viewerId, slicePage(trackIds, pageQuery));
}
