import { endpoints, type Role, type SuggestionReason } from '@music-discovery/contract';
import { cacheUsers } from '../../api/entity-cache.ts';
import { useTrackList, useUserList } from '../../lists/entity-lists.ts';
import { usePagedList, type PagedList } from '../../lists/use-paged-list.ts';
import { useUserServices } from '../../session/session-context.tsx';

export interface Suggestion {
  userId: string;
  reason: SuggestionReason;
}

/** `role` is the role that a track is looking for. */
export function useOpenCalls(role: Role | undefined): PagedList<string> {
  const { api } = useUserServices();
  return useTrackList(['openCalls', { role }], (cursor) =>
    api.callEndpoint(endpoints.listOpenCalls, { query: { role, cursor } }),
  );
}

export function useSuggestions(role: Role | undefined): PagedList<Suggestion> {
  const { api, queryClient } = useUserServices();
  const list = usePagedList(['suggestedUsers', { role }], async (cursor) => {
    const requestTimeMs = Date.now();
    const { items, nextCursor } = await api.callEndpoint(endpoints.listSuggestedUsers, {
      query: { role, cursor },
    });
    const users = items.map(({ user }) => user);
    cacheUsers(queryClient, users, requestTimeMs);
    return { items: items.map(({ user, reason }) => ({ userId: user.id, reason })), nextCursor };
  });

  // A follow changes the ranking, so a later page can repeat a user.
  const items = list.items?.filter(
    ({ userId }, index, suggestions) => suggestions.findIndex((other) => other.userId === userId) === index,
  );
  return { ...list, items };
}

export function useUserSearch(query: string, role: Role | undefined): PagedList<string> {
  const { api } = useUserServices();
  return useUserList(['userSearch', { query, role }], (cursor) =>
    api.callEndpoint(endpoints.searchUsers, { query: { query, role, cursor } }),
  );
}
