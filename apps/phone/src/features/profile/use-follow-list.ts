import { endpoints } from '@music-discovery/contract';
import { queryKeys } from '../../api/query-keys.ts';
import { applyPendingChanges } from '../../lists/apply-pending-changes.ts';
import { useUserList } from '../../lists/entity-lists.ts';
import type { PagedList } from '../../lists/use-paged-list.ts';
import { usePendingFollows } from '../../offline/pending-writes.ts';
import { useUserServices } from '../../session/session-context.tsx';

const listEndpoints = { followers: endpoints.listFollowers, followees: endpoints.listFollowees };

/** Newest first. The viewer's own followees have their pending writes applied. */
export function useFollowList(userId: string, kind: keyof typeof listEndpoints): PagedList<string> {
  const { api, viewerId } = useUserServices();
  const pendingFollows = usePendingFollows();
  const list = useUserList(queryKeys[kind](userId), (cursor) =>
    api.callEndpoint(listEndpoints[kind], { params: { userId }, query: { cursor } }),
  );

  if (userId !== viewerId || kind !== 'followees') return list;
  const changes = pendingFollows.map((write) => ({ id: write.userId, isIncluded: write.isFollowed }));
  return applyPendingChanges(list, changes);
}
