import { endpoints } from '@music-discovery/contract';
import { queryKeys } from '../../api/query-keys.ts';
import { applyPendingChanges } from '../../lists/apply-pending-changes.ts';
import { useTrackList } from '../../lists/entity-lists.ts';
import type { PagedList } from '../../lists/use-paged-list.ts';
import { usePendingLikes } from '../../offline/pending-writes.ts';
import { useUserServices } from '../../session/session-context.tsx';

/** A user's likes, newest first. The viewer's own have their pending writes applied. */
export function useLikedTracks(userId: string): PagedList<string> {
  const { api, viewerId } = useUserServices();
  const pendingLikes = usePendingLikes();
  const list = useTrackList(queryKeys.likedTracks(userId), (cursor) =>
    api.callEndpoint(endpoints.listLikedTracks, { params: { userId }, query: { cursor } }),
  );

  if (userId !== viewerId) return list;
  const changes = pendingLikes.map((write) => ({ id: write.trackId, isIncluded: write.isLiked }));
  return applyPendingChanges(list, changes);
}
