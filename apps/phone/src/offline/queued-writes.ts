import {
  endpoints,
  type ApiClient,
  type PlayReport,
  type Profile,
  type UserSummary,
} from '@music-discovery/contract';
import type { QueryClient } from '@tanstack/react-query';
import { cacheTracks, cacheUsers } from '../api/entity-cache.ts';
import { queryKeys } from '../api/query-keys.ts';

export type LikeWrite = { kind: 'like'; trackId: string; isLiked: boolean };
export type FollowWrite = { kind: 'follow'; userId: string; isFollowed: boolean };
export type Top8Write = { kind: 'top8'; trackIds: string[] };
type PlayWrite = { kind: 'play'; playId: string; report: PlayReport };

/** Each write carries its target state, not a change, so that a retry cannot undo it. */
export type QueuedWrite = LikeWrite | FollowWrite | Top8Write | PlayWrite;

interface WriteContext {
  api: ApiClient;
  queryClient: QueryClient;
  viewerId: string;
}

export function getWriteKey(write: QueuedWrite): string {
  switch (write.kind) {
    case 'like':
      return `like:${write.trackId}`;
    case 'follow':
      return `follow:${write.userId}`;
    case 'top8':
      return 'top8';
    case 'play':
      return `play:${write.playId}`;
  }
}

async function sendLike(
  { api, queryClient, viewerId }: WriteContext,
  { trackId, isLiked }: LikeWrite,
): Promise<void> {
  const endpoint = isLiked ? endpoints.likeTrack : endpoints.unlikeTrack;
  const track = await api.callEndpoint(endpoint, { params: { trackId } });
  await queryClient.cancelQueries({ queryKey: queryKeys.track(trackId) });
  cacheTracks(queryClient, [track]);
  await queryClient.invalidateQueries({ queryKey: queryKeys.likedTracks(viewerId) });
}

async function sendFollow(
  { api, queryClient, viewerId }: WriteContext,
  { userId, isFollowed }: FollowWrite,
): Promise<void> {
  const endpoint = isFollowed ? endpoints.followUser : endpoints.unfollowUser;
  const profile = await api.callEndpoint(endpoint, { params: { userId } });
  await queryClient.cancelQueries({ queryKey: queryKeys.profile(userId) });
  const wasFollowed = queryClient.getQueryData<UserSummary>(queryKeys.user(userId))?.isFollowed ?? false;
  const countChange = Number(isFollowed) - Number(wasFollowed);
  cacheUsers(queryClient, [profile]);
  queryClient.setQueryData(queryKeys.profile(userId), profile);
  queryClient.setQueryData<Profile>(
    queryKeys.profile(viewerId),
    (ownProfile) => ownProfile && { ...ownProfile, followingCount: ownProfile.followingCount + countChange },
  );

  const staleKeys = [queryKeys.profile(viewerId), queryKeys.followers(userId), queryKeys.followingTracks];
  for (const queryKey of staleKeys) void queryClient.invalidateQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey: queryKeys.followees(viewerId) });
}

async function sendTop8(
  { api, queryClient, viewerId }: WriteContext,
  { trackIds }: Top8Write,
): Promise<void> {
  const { items } = await api.callEndpoint(endpoints.setTop8, { body: { trackIds } });
  await queryClient.cancelQueries({ queryKey: queryKeys.top8(viewerId) });
  const previousIds = queryClient.getQueryData<string[]>(queryKeys.top8(viewerId)) ?? [];
  queryClient.setQueryData(queryKeys.top8(viewerId), cacheTracks(queryClient, items));
  // The response has no new `top8Count` for a track that left the list.
  const removedIds = previousIds.filter((trackId) => !trackIds.includes(trackId));
  for (const trackId of removedIds)
    void queryClient.invalidateQueries({ queryKey: queryKeys.track(trackId) });
}

/**
 * Updates the cache before it resolves, so that no screen flickers when the pending write is removed.
 * A running query for the same data is cancelled, because its response would restore the earlier state.
 */
export function sendWrite(context: WriteContext, write: QueuedWrite): Promise<void> {
  switch (write.kind) {
    case 'like':
      return sendLike(context, write);
    case 'follow':
      return sendFollow(context, write);
    case 'top8':
      return sendTop8(context, write);
    case 'play':
      return context.api.callEndpoint(endpoints.recordPlay, {
        params: { playId: write.playId },
        body: write.report,
      });
  }
}
