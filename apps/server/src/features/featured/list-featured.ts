import {
  ApiError,
  type FeaturedPlaylist,
  type Page,
  type PageQuery,
  type Track,
} from '@music-discovery/contract';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../database/database.ts';
import { matchAnyId, orderByIds } from '../../database/id-lists.ts';
import { selectIdPage } from '../../database/pagination.ts';
import type { Tables } from '../../database/tables.ts';
import { buildCoverUrl } from '../media/media-urls.ts';
import { loadTrackPage, type TrackDependencies } from '../tracks/load-tracks.ts';
import { selectVisibleTracks } from '../visibility/visibility.ts';

export interface ViewerAndPlaylist {
  viewerId: string;
  playlistId: string;
}

const thumbnailCount = 4;

export function createPlaylistNotFoundError(playlistId: string): ApiError {
  return new ApiError('not_found', `Featured playlist ${playlistId} was not found`);
}

function selectVisibleEntries(
  database: Database,
  viewerId: string,
): SelectQueryBuilder<Tables, 'featuredEntries' | 'tracks' | 'users', object> {
  return selectVisibleTracks(database, viewerId).innerJoin(
    'featuredEntries',
    'featuredEntries.trackId',
    'tracks.id',
  );
}

async function loadPlaylists(
  dependencies: TrackDependencies,
  viewerId: string,
  playlistIds: string[],
): Promise<FeaturedPlaylist[]> {
  const playlists = await dependencies.database
    .selectFrom('featuredPlaylists')
    .select(['id', 'title', 'active'])
    .where('id', '=', matchAnyId(playlistIds))
    .execute();
  // LIMIT 1 makes this one lookup per entry. With a plain join, the planner can scan all users instead.
  const visibleTrack = selectVisibleTracks(dependencies.database, viewerId)
    .select(['tracks.id', 'tracks.coverUploadId', 'tracks.servedBurstStartMs'])
    .where('tracks.id', '=', sql.ref<string>('featuredEntries.trackId'))
    .limit(1);
  const entries = await dependencies.database
    .selectFrom('featuredEntries')
    .crossJoinLateral(visibleTrack.as('track'))
    .select(['featuredEntries.playlistId', 'track.id', 'track.coverUploadId', 'track.servedBurstStartMs'])
    .where('featuredEntries.playlistId', '=', matchAnyId(playlistIds))
    .orderBy('featuredEntries.addedAt', 'desc')
    .orderBy('featuredEntries.trackId', 'desc')
    .execute();

  return orderByIds(playlists, playlistIds).map((playlist) => {
    const tracks = entries.filter((entry) => entry.playlistId === playlist.id);
    const thumbnailUrls = tracks
      .slice(0, thumbnailCount)
      .map((track) => buildCoverUrl(dependencies, track, 'thumbnail'));
    return { ...playlist, trackCount: tracks.length, thumbnailUrls };
  });
}

export async function getFeaturedPlaylist(
  dependencies: TrackDependencies,
  { viewerId, playlistId }: ViewerAndPlaylist,
): Promise<FeaturedPlaylist> {
  const [playlist] = await loadPlaylists(dependencies, viewerId, [playlistId]);
  if (!playlist) throw createPlaylistNotFoundError(playlistId);
  return playlist;
}

export async function findActivePlaylist(
  dependencies: TrackDependencies,
  viewerId: string,
): Promise<FeaturedPlaylist | null> {
  const playlist = await dependencies.database
    .selectFrom('featuredPlaylists')
    .select('id')
    .where('active', '=', true)
    .executeTakeFirst();
  return playlist ? getFeaturedPlaylist(dependencies, { viewerId, playlistId: playlist.id }) : null;
}

export async function listFeaturedPlaylists(
  dependencies: TrackDependencies,
  { viewerId, ...pageQuery }: { viewerId: string } & PageQuery,
): Promise<Page<FeaturedPlaylist>> {
  const page = await selectIdPage(dependencies.database.selectFrom('featuredPlaylists'), {
    ...pageQuery,
    timeColumn: 'createdAt',
    idColumn: 'id',
  });
  return { ...page, items: await loadPlaylists(dependencies, viewerId, page.items) };
}

export async function listFeaturedTracks(
  dependencies: TrackDependencies,
  { viewerId, playlistId, isCurator, ...pageQuery }: ViewerAndPlaylist & PageQuery & { isCurator: boolean },
): Promise<Page<Track>> {
  const { database } = dependencies;
  const playlist = await database
    .selectFrom('featuredPlaylists')
    .select('active')
    .where('id', '=', playlistId)
    .executeTakeFirst();
  if (!playlist || !(playlist.active || isCurator)) throw createPlaylistNotFoundError(playlistId);

  const page = await selectIdPage(
    selectVisibleEntries(database, viewerId).where('featuredEntries.playlistId', '=', playlistId),
    { ...pageQuery, timeColumn: 'featuredEntries.addedAt', idColumn: 'featuredEntries.trackId' },
  );
  return loadTrackPage(dependencies, viewerId, page);
}
