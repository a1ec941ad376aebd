import { endpoints } from '@music-discovery/contract';
import { queryKeys } from '../../api/query-keys.ts';
import { useUserList } from '../../lists/entity-lists.ts';
import type { PagedList } from '../../lists/use-paged-list.ts';
import { useUserServices } from '../../session/session-context.tsx';

const listEndpoints = { followers: endpoints.listFollowers, followees: endpoints.listFollowees };

export function useFollowList(userId: string, kind: keyof typeof listEndpoints): PagedList<string> {
  const { api } = useUserServices();
  return useUserList(queryKeys[kind](userId), (cursor) =>
    api.callEndpoint(listEndpoints[kind], { params: { userId }, query: { cursor } }),
  );
}
