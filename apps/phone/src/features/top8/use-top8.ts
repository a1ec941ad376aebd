import { endpoints } from '@music-discovery/contract';
import { useQuery } from '@tanstack/react-query';
import { cacheTracks } from '../../api/entity-cache.ts';
import { queryKeys } from '../../api/query-keys.ts';
import { usePendingTop8 } from '../../offline/pending-writes.ts';
import { useUserServices } from '../../session/session-context.tsx';
import type { UserServices } from '../../session/user-services.ts';

export interface Top8 {
  /** In rank order. Undefined until the list is loaded or restored. */
  trackIds: string[] | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

/** A user's Top 8. The viewer's own has their pending write applied. */
export function useTop8(userId: string, { refetchOnMount = true } = {}): Top8 {
  const { api, queryClient, viewerId } = useUserServices();
  const pendingWrite = usePendingTop8();
  const { data, error, refetch } = useQuery({
    queryKey: queryKeys.top8(userId),
    queryFn: async () => {
      const requestTimeMs = Date.now();
      const { items } = await api.callEndpoint(endpoints.listTop8Tracks, { params: { userId }, query: {} });
      return cacheTracks(queryClient, items, requestTimeMs);
    },
    refetchOnMount,
  });

  return { trackIds: userId === viewerId && pendingWrite ? pendingWrite.trackIds : data, error, refetch };
}

/** The viewer's Top 8 at the time of the call, for a callback that outlives its render, such as Undo. */
export function getOwnTop8TrackIds({
  queryClient,
  viewerId,
  writeQueue,
}: UserServices): string[] | undefined {
  const pendingWrite = writeQueue.store.getState().writes.find((write) => write.kind === 'top8');
  return pendingWrite?.trackIds ?? queryClient.getQueryData<string[]>(queryKeys.top8(viewerId));
}
