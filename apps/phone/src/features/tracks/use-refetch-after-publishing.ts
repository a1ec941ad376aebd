import type { Track } from '@music-discovery/contract';
import { useMutationState, useQueries } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useUserServices } from '../../session/session-context.tsx';
import { createTrackQueryOptions } from './use-track.ts';

/** Marks a mutation that results in a `Track` whose processing has started. */
export const publishMutationKey = ['publishTrack'];

/** Polls the tracks that the user has published until they are processed, whichever screen is open. */
export function useRefetchAfterPublishing(): void {
  const { api, queryClient } = useUserServices();
  const trackIds = useMutationState({
    filters: { mutationKey: publishMutationKey, status: 'success' },
    select: (mutation) => (mutation.state.data as Track).id,
  });
  const publishedCount = useQueries({
    queries: [...new Set(trackIds)].map((trackId) => createTrackQueryOptions(api, trackId)),
    combine: (results) => results.filter(({ data }) => data?.state === 'published').length,
  });

  useEffect(() => {
    // Any list can include the new track.
    if (publishedCount > 0) void queryClient.invalidateQueries();
  }, [publishedCount, queryClient]);
}
