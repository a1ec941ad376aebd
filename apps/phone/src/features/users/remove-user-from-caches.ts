import type { Track } from '@music-discovery/contract';
import type { Query, QueryClient } from '@tanstack/react-query';
import type { UserServices } from '../../session/user-services.ts';

function listCachedTrackIds(queryClient: QueryClient, artistId: string): string[] {
  return queryClient
    .getQueriesData<Track>({ queryKey: ['track'] })
    .flatMap(([, track]) => (track?.artist.id === artistId ? [track.id] : []));
}

/** Ids are UUIDs, so a text search finds them in a query of any shape. */
function containsAnyId(query: Query, ids: string[]): boolean {
  const json = JSON.stringify([query.queryKey, query.state.data]);
  return ids.some((id) => json.includes(id));
}

/**
 * Removes a blocked user and their tracks from every cache. Queries that contain their ids are reset, because an
 * invalidated query keeps its data, and would show it again offline.
 */
export function removeUserFromCaches({ playback, queryClient }: UserServices, userId: string): void {
  const trackIds = listCachedTrackIds(queryClient, userId);

  // A card by another artist can name one of the tracks, in "Because you liked".
  const referringTrackIds = playback.discoverFeed.queue.store
    .getState()
    .items.filter(({ reason }) => reason.kind === 'liked_track' && trackIds.includes(reason.track.id))
    .map(({ track }) => track.id);
  playback.removeTracks((track) => track.artist.id === userId);
  playback.discoverFeed.queue.removeTracks((track) => referringTrackIds.includes(track.id));

  void queryClient.resetQueries({ predicate: (query) => containsAnyId(query, [userId, ...trackIds]) });
  // Counts and the list of blocked users change too.
  void queryClient.invalidateQueries();
}
