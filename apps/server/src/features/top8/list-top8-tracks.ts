import type { Page, PageQuery, Track } from '@music-discovery/contract';
import { slicePage } from '../../database/pagination.ts';
import { loadTrackPage, type TrackDependencies } from '../tracks/load-tracks.ts';
import { requireVisibleUser, selectVisibleTracks, type ViewerAndUser } from '../visibility/visibility.ts';

export async function listTop8Tracks(
  dependencies: TrackDependencies,
  { viewerId, userId, ...pageQuery }: ViewerAndUser & PageQuery,
): Promise<Page<Track>> {
  const { database } = dependencies;
  await requireVisibleUser(database, { viewerId, userId });
  const entries = await selectVisibleTracks(database, viewerId)
    .innerJoin('top8Entries', 'top8Entries.trackId', 'tracks.id')
    .select('top8Entries.trackId')
    .where('top8Entries.userId', '=', userId)
    .orderBy('top8Entries.position')
    .execute();
  const trackIds = entries.map((entry) => entry.trackId);
  return loadTrackPage(dependencies, viewerId, slicePage(trackIds, pageQuery));
}
