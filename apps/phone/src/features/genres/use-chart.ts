import {
  endpoints,
  type ApiClient,
  type FeaturedPlaylist,
  type Genre,
  type Page,
  type Track,
} from '@music-discovery/contract';
import { useQuery, type QueryKey } from '@tanstack/react-query';
import { useTrackList } from '../../lists/entity-lists.ts';
import type { PagedList } from '../../lists/use-paged-list.ts';
import { useUserServices } from '../../session/session-context.tsx';

/** A genre's ranking, or the active featured playlist. */
export type ChartName = Genre | 'featured';

function createActivePlaylistQueryOptions(api: ApiClient): {
  queryKey: QueryKey;
  queryFn: () => Promise<{ playlist: FeaturedPlaylist | null }>;
} {
  return {
    queryKey: ['activeFeaturedPlaylist'],
    queryFn: () => api.callEndpoint(endpoints.getActiveFeaturedPlaylist, {}),
  };
}

export function useChartTracks(chartName: ChartName): PagedList<string> {
  const { api, queryClient } = useUserServices();

  async function loadFeaturedPage(cursor: string | undefined): Promise<Page<Track>> {
    const { playlist } = await queryClient.query(createActivePlaylistQueryOptions(api));
    if (!playlist) return { items: [], nextCursor: null };
    return api.callEndpoint(endpoints.listFeaturedTracks, {
      params: { playlistId: playlist.id },
      query: { cursor },
    });
  }

  return useTrackList(['chart', chartName], (cursor) =>
    chartName === 'featured'
      ? loadFeaturedPage(cursor)
      : api.callEndpoint(endpoints.listGenreTracks, { params: { genre: chartName }, query: { cursor } }),
  );
}

/** The title of the playlist that `useChartTracks` loaded. */
export function useFeaturedTitle(): string | undefined {
  const { api } = useUserServices();
  return useQuery({ ...createActivePlaylistQueryOptions(api), enabled: false }).data?.playlist?.title;
}
