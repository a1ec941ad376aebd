import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StackHeader } from '../../navigation/stack-header.tsx';
import { useUserServices } from '../../session/session-context.tsx';
import { Screen } from '../../ui/screen.tsx';
import { UserList } from '../users/user-list.tsx';
import { ProfileEmptyState } from './profile-empty-state.tsx';
import { useFollowList } from './use-follow-list.ts';

export function FollowersScreen(): ReactNode {
  return <FollowListScreen title="Followers" kind="followers" />;
}

export function FolloweesScreen(): ReactNode {
  return <FollowListScreen title="Following" kind="followees" />;
}

function FollowListScreen({ title, kind }: { title: string; kind: 'followers' | 'followees' }): ReactNode {
  const { userId } = useLocalSearchParams<{ userId: string }>();
  const { viewerId } = useUserServices();
  const list = useFollowList(userId, kind);

  return (
    <Screen>
      <StackHeader title={title} offlineMessage="Follows will sync later." />
      <UserList list={list} emptyState={<ProfileEmptyState listName={kind} isOwn={userId === viewerId} />} />
    </Screen>
  );
}
