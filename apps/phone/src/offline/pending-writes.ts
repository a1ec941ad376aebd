import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useUserServices } from '../session/session-context.tsx';
import type { FollowWrite, LikeWrite, QueuedWrite, Top8Write } from './queued-writes.ts';

/** Re-renders only when the selection changes, not for every queued play. */
function usePendingWrites<Selection>(selectWrites: (writes: QueuedWrite[]) => Selection): Selection {
  const { writeQueue } = useUserServices();
  return useStore(
    writeQueue.store,
    useShallow((state) => selectWrites(state.writes)),
  );
}

export function usePendingLikes(): LikeWrite[] {
  return usePendingWrites((writes) => writes.filter((write) => write.kind === 'like'));
}

export function usePendingLike(trackId: string): LikeWrite | undefined {
  return usePendingWrites((writes) =>
    writes.filter((write) => write.kind === 'like').find((write) => write.trackId === trackId),
  );
}

export function usePendingFollows(): FollowWrite[] {
  return usePendingWrites((writes) => writes.filter((write) => write.kind === 'follow'));
}

export function usePendingFollow(userId: string): FollowWrite | undefined {
  return usePendingWrites((writes) =>
    writes.filter((write) => write.kind === 'follow').find((write) => write.userId === userId),
  );
}

export function usePendingTop8(): Top8Write | undefined {
  return usePendingWrites((writes) => writes.find((write) => write.kind === 'top8'));
}
