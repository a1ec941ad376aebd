import type { Page, PageQuery, Track } from '@music-discovery/contract';
import { selectIdPage } from '../../database/pagination.ts';
import { requireVisibleUser, selectVisibleTracks, type ViewerAndUser } from '../visibility/visibility.ts';
import { loadTrackPage, type TrackDependencies } from './load-tracks.ts';

export async function listUserTracks(
  dependencies: TrackDependencies,
  { viewerId, userId, ...pageQuery }: ViewerAndUser & PageQuery,
): Promise<Page<Track>> {
  const { database } = dependencies;
  await requireVisibleUser(database, { viewerId, userId });
  const tracks = selectVisibleTracks(database, viewerId).where('tracks.artistId', '=', userId);
  const idPage = await selectIdPage(tracks, {
    timeColumn: 'tracks.publishedAt',
    idColumn: 'tracks.id',
    ...pageQuery,
  });
  return loadTrackPage(dependencies, viewerId, idPage);
}
