import { endpoints, type ApiClient, type Track } from '@music-discovery/contract';
import { useQueries, useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { hasErrorCode } from '../../api/describe-error.ts';
import { queryKeys } from '../../api/query-keys.ts';
import { useUserServices } from '../../session/session-context.tsx';

const processingPollIntervalMs = 500;

/** For a screen that shows one track. It refetches when it opens, and while the track is processing. */
export function createTrackQueryOptions<Selection = Track>(
  api: ApiClient,
  trackId: string,
): UseQueryOptions<Track, Error, Selection> {
  return {
    queryKey: queryKeys.track(trackId),
    queryFn: () => api.callEndpoint(endpoints.getTrack, { params: { trackId } }),
    refetchInterval: ({ state: { data: track, error } }) =>
      track?.state === 'processing' && !hasErrorCode(error, 'not_found') && processingPollIntervalMs,
  };
}

/**
 * Reads fields of a track that a list has cached, and requests the track only if it is missing.
 * The caller re-renders only when the selected fields change.
 */
export function useTrack<Selection = Track>(
  trackId: string,
  selectFields?: (track: Track) => Selection,
): Selection | undefined {
  const { api } = useUserServices();
  return useQuery({
    ...createTrackQueryOptions<Selection>(api, trackId),
    enabled: (query) => query.state.data === undefined,
    select: selectFields,
  }).data;
}

/** Observes the cache entries of `trackIds` without requesting any. */
export function useCachedTracks(trackIds: string[]): (Track | undefined)[] {
  const { api } = useUserServices();
  return useQueries({
    queries: trackIds.map((trackId) => ({ ...createTrackQueryOptions(api, trackId), enabled: false })),
    combine: (results) => results.map((result) => result.data),
  });
}
