import type { Profile } from '@music-discovery/contract';
import { useQueries } from '@tanstack/react-query';
import { usePendingFollows } from '../../offline/pending-writes.ts';
import { useUserServices } from '../../session/session-context.tsx';
import { useFollow } from '../users/use-follow.ts';
import { createUserQueryOptions } from '../users/use-user.ts';

/** The counts of `profile` with the viewer's pending writes applied. */
export function useFollowCounts(profile: Profile): Pick<Profile, 'followerCount' | 'followingCount'> {
  const { api, viewerId } = useUserServices();
  const { isFollowed } = useFollow(profile.id);
  const pendingFollows = usePendingFollows();
  const ownWrites = profile.id === viewerId ? pendingFollows : [];
  const targets = useQueries({
    queries: ownWrites.map((write) => createUserQueryOptions(api, write.userId)),
  });

  // A pending write can repeat the server's state, as after a follow and an unfollow.
  const savedFollowCount = targets.filter((target) => target.data?.isFollowed).length;
  const pendingFollowCount = ownWrites.filter((write) => write.isFollowed).length;
  return {
    followerCount: profile.followerCount - Number(profile.isFollowed) + Number(isFollowed),
    followingCount: profile.followingCount - savedFollowCount + pendingFollowCount,
  };
}
