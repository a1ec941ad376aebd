import { usePendingLike } from '../../offline/pending-writes.ts';
import { useUserServices } from '../../session/session-context.tsx';
import { useTrack } from './use-track.ts';

interface LikeState {
  isLiked: boolean;
  likeCount: number;
  toggleLike: () => void;
}

/** The server's like state with the user's pending write applied. */
export function useLike(trackId: string): LikeState {
  const { recordEvent, writeQueue } = useUserServices();
  const track = useTrack(trackId, ({ id, genre, isLiked, likeCount }) => ({ id, genre, isLiked, likeCount }));
  const pendingLike = usePendingLike(trackId);
  const isLiked = pendingLike?.isLiked ?? track?.isLiked ?? false;
  const otherUsersLikeCount = track ? track.likeCount - Number(track.isLiked) : 0;

  function toggleLike(): void {
    writeQueue.enqueueWrite({ kind: 'like', trackId, isLiked: !isLiked });
    if (track && !isLiked) recordEvent('like', track);
  }

  return { isLiked, likeCount: otherUsersLikeCount + Number(isLiked), toggleLike };
}
