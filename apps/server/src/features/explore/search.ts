import type { Page, PageQuery, Role, Track, UserSummary } from '@music-discovery/contract';
import { sql, type Expression, type RawBuilder } from 'kysely';
import { slicePage } from '../../database/pagination.ts';
import { loadUserPage, type UserDependencies } from '../profiles/load-users.ts';
import { loadTrackPage, type TrackDependencies } from '../tracks/load-tracks.ts';
import { selectVisibleTracks, selectVisibleUsers } from '../visibility/visibility.ts';
import { matchRole } from './role-filter.ts';
import { matchPrefix, matchWords, normalizeSearchQuery, rankMatch } from './search-text.ts';

interface SearchRequest extends PageQuery {
  viewerId: string;
  query: string;
}

/** Prefix matches are read in alphabetical order, which begins with the exact ones. */
const maxMatchCount = 100;

// Columns that hold normalized text.
const displayName = sql.ref<string>('searchName');
const handleAndName = sql.ref<string>('searchText');
const title = sql.ref<string>('searchTitle');
const titleAndArtist = sql<string>`(search_title || ' ' || search_artist)`;

/**
 * Runs `queries` in order until they have returned `rowLimit` rows. The prefix matches of a common word reach that
 * limit, so its long lists in the trigram index are not read.
 */
function unionMatches<Row>(queries: Expression<Row>[], rowLimit: number): RawBuilder<Row> {
  return sql<Row>`(SELECT DISTINCT * FROM (${sql.join(queries, sql` UNION ALL `)} LIMIT ${rowLimit}) AS matches)`;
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
  const isHandlePrefix = matchPrefix(handleAndName, text);
  const isNamePrefix = matchPrefix(displayName, text);
  const matches = [
    users.where(isHandlePrefix).orderBy(handleAndName).orderBy('id'),
    users.where(isNamePrefix).orderBy(displayName).orderBy('id'),
    users
      .where(matchWords(handleAndName, text.split(' ')))
      .where((eb) => eb.not(eb.or([isHandlePrefix, isNamePrefix]))),
  ];
  const rows = await database
    // A user can match both prefixes.
    .selectFrom(unionMatches(matches, 2 * maxMatchCount).as('matches'))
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
  const isTitlePrefix = matchPrefix(title, text);
  const isInTitle = matchWords(title, words);
  const matches = [
    tracks.where(isTitlePrefix).orderBy(title).orderBy('tracks.id'),
    tracks.where(isInTitle).where((eb) => eb.not(isTitlePrefix)),
    tracks.where(matchWords(titleAndArtist, words)).where((eb) => eb.not(isInTitle)),
  ];
  const rows = await database
    .selectFrom(unionMatches(matches, maxMatchCount).as('matches'))
    .select('id')
    .orderBy(rankMatch(title, text))
    .orderBy('playCount', 'desc')
    .orderBy('id')
    .execute();
  const trackIds = rows.map((row) => row.id);
  return loadTrackPage(dependencies, viewerId, slicePage(trackIds, pageQuery));
}
