import { endpoints } from '@music-discovery/contract';
import { useTrackList } from '../../lists/entity-lists.ts';
import type { PagedList } from '../../lists/use-paged-list.ts';
import { useUserServices } from '../../session/session-context.tsx';

export function useTrackSearch(query: string): PagedList<string> {
  const { api } = useUserServices();
  return useTrackList(['trackSearch', { query }], (cursor) =>
    api.callEndpoint(endpoints.searchTracks, { query: { query, cursor } }),
  );
}
