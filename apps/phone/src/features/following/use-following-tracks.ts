import { endpoints } from '@music-discovery/contract';
import { queryKeys } from '../../api/query-keys.ts';
import { useTrackList } from '../../lists/entity-lists.ts';
import type { PagedList } from '../../lists/use-paged-list.ts';
import { useUserServices } from '../../session/session-context.tsx';

export function useFollowingTracks(): PagedList<string> {
  const { api } = useUserServices();
  return useTrackList(queryKeys.followingTracks, (cursor) =>
    api.callEndpoint(endpoints.listFollowingTracks, { query: { cursor } }),
  );
}
