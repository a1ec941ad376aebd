import type { Page, Track } from '@music-discovery/contract';
import { loadTracks, type TrackDependencies } from '../tracks/load-tracks.ts';
import { requireVisibleUser, selectVisibleTracks, type ViewerAndUser } from '../visibility/visibility.ts';

export async function listTop8Tracks(
  dependencies: TrackDependencies,
  { viewerId, userId }: ViewerAndUser,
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
  return { items: await loadTracks(dependencies, viewerId, trackIds), nextCursor: null };
}
