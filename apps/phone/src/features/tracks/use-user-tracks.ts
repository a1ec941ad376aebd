import { endpoints } from '@music-discovery/contract';
import { queryKeys } from '../../api/query-keys.ts';
import { useTrackList } from '../../lists/entity-lists.ts';
import type { PagedList } from '../../lists/use-paged-list.ts';
import { useUserServices } from '../../session/session-context.tsx';

/** A user's published tracks, newest first. */
export function useUserTracks(userId: string): PagedList<string> {
  const { api } = useUserServices();
  return useTrackList(queryKeys.userTracks(userId), (cursor) =>
    api.callEndpoint(endpoints.listUserTracks, { params: { userId }, query: { cursor } }),
  );
}
