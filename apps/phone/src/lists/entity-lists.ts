import type { Track, UserSummary } from '@music-discovery/contract';
import { useQueryClient, type QueryClient, type QueryKey } from '@tanstack/react-query';
import { cacheTracks, cacheUsers } from '../api/entity-cache.ts';
import { usePagedList, type LoadPage, type PagedList } from './use-paged-list.ts';

function createIdPageLoader<Entity>(
  queryClient: QueryClient,
  loadPage: LoadPage<Entity>,
  cacheEntities: (queryClient: QueryClient, entities: Entity[], requestTimeMs: number) => string[],
): LoadPage<string> {
  return async (cursor) => {
    const requestTimeMs = Date.now();
    const { items, nextCursor } = await loadPage(cursor);
    return { items: cacheEntities(queryClient, items, requestTimeMs), nextCursor };
  };
}

/** A list of track ids. Each row reads its track with `useTrack`. */
export function useTrackList(queryKey: QueryKey, loadPage: LoadPage<Track>): PagedList<string> {
  return usePagedList(queryKey, createIdPageLoader(useQueryClient(), loadPage, cacheTracks));
}

/** A list of user ids. Each row reads its user with `useUser`. */
export function useUserList(queryKey: QueryKey, loadPage: LoadPage<UserSummary>): PagedList<string> {
  return usePagedList(queryKey, createIdPageLoader(useQueryClient(), loadPage, cacheUsers));
}
