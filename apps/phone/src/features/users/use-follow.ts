import { usePendingFollow } from '../../offline/pending-writes.ts';
import { useUserServices } from '../../session/session-context.tsx';
import { useUser } from './use-user.ts';

interface FollowState {
  isFollowed: boolean;
  toggleFollow: () => void;
}

/** The server's follow state with the user's pending write applied. */
export function useFollow(userId: string): FollowState {
  const { pushRegistration, writeQueue } = useUserServices();
  const user = useUser(userId);
  const pendingFollow = usePendingFollow(userId);
  const isFollowed = pendingFollow?.isFollowed ?? user?.isFollowed ?? false;

  function toggleFollow(): void {
    writeQueue.enqueueWrite({ kind: 'follow', userId, isFollowed: !isFollowed });
    if (!isFollowed) void pushRegistration.requestPermissionOnce();
  }

  return { isFollowed, toggleFollow };
}
