import { endpoints } from '@music-discovery/contract';
import { queryKeys } from '../../api/query-keys.ts';
import { useTrackList } from '../../lists/entity-lists.ts';
import type { PagedList } from '../../lists/use-paged-list.ts';
import { usePendingLikes } from '../../offline/pending-writes.ts';
import type { LikeWrite } from '../../offline/queued-writes.ts';
import { useUserServices } from '../../session/session-context.tsx';

/** `writes` are oldest first, and `trackIds` newest first. */
function applyPendingLikes(trackIds: string[] | undefined, writes: LikeWrite[]): string[] | undefined {
  const unchangedIds = trackIds?.filter((trackId) => writes.every((write) => write.trackId !== trackId));
  const addedIds = writes.filter((write) => write.isLiked).map((write) => write.trackId);
  return addedIds.length === 0 ? unchangedIds : [...addedIds.reverse(), ...(unchangedIds ?? [])];
}

/** A user's likes, newest first. The viewer's own have their pending writes applied. */
export function useLikedTracks(userId: string): PagedList<string> {
  const { api, viewerId } = useUserServices();
  const pendingLikes = usePendingLikes();
  const list = useTrackList(queryKeys.likedTracks(userId), (cursor) =>
    api.callEndpoint(endpoints.listLikedTracks, { params: { userId }, query: { cursor } }),
  );

  return userId === viewerId ? { ...list, items: applyPendingLikes(list.items, pendingLikes) } : list;
}
