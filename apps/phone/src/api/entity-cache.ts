import type { Track, UserSummary } from '@music-discovery/contract';
import type { QueryClient, QueryKey } from '@tanstack/react-query';
import { queryKeys } from './query-keys.ts';

/** A slow list response must not overwrite the result of a write that finished in the meantime. */
function setEntryUnlessNewer(
  queryClient: QueryClient,
  queryKey: QueryKey,
  data: unknown,
  requestTimeMs: number,
): void {
  const updateTimeMs = queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0;
  if (updateTimeMs <= requestTimeMs) queryClient.setQueryData(queryKey, data, { updatedAt: requestTimeMs });
}

/** Stores each user in its one cache entry, and returns the ids. A read passes the time it was requested. */
export function cacheUsers(
  queryClient: QueryClient,
  users: UserSummary[],
  requestTimeMs = Date.now(),
): string[] {
  for (const user of users) setEntryUnlessNewer(queryClient, queryKeys.user(user.id), user, requestTimeMs);
  return users.map((user) => user.id);
}

/** `cacheUsers` for tracks and their artists. */
export function cacheTracks(queryClient: QueryClient, tracks: Track[], requestTimeMs = Date.now()): string[] {
  for (const track of tracks) {
    setEntryUnlessNewer(queryClient, queryKeys.track(track.id), track, requestTimeMs);
    cacheUsers(queryClient, [track.artist], requestTimeMs);
  }
  return tracks.map((track) => track.id);
}
