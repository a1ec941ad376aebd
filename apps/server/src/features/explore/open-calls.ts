import type { Page, PageQuery, Role, Track } from '@music-discovery/contract';
import { selectIdPage } from '../../database/pagination.ts';
import { loadTrackPage, type TrackDependencies } from '../tracks/load-tracks.ts';
import { selectVisibleTracks } from '../visibility/visibility.ts';

export async function listOpenCalls(
  dependencies: TrackDependencies,
  { viewerId, role, ...pageQuery }: { viewerId: string; role?: Role } & PageQuery,
): Promise<Page<Track>> {
  let openCalls = selectVisibleTracks(dependencies.database, viewerId)
    .where('tracks.lookingFor', 'is not', null)
    .where('tracks.artistId', '!=', viewerId);
  if (role) openCalls = openCalls.where('tracks.lookingFor', '=', role);

  const idPage = await selectIdPage(openCalls, {
    timeColumn: 'tracks.publishedAt',
    idColumn: 'tracks.id',
    ...pageQuery,
  });
  return loadTrackPage(dependencies, viewerId, idPage);
}
