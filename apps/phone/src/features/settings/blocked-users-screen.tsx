import { endpoints, type UserSummary } from '@music-discovery/contract';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { describeError } from '../../api/describe-error.ts';
import { PagedListView } from '../../lists/paged-list-view.tsx';
import { usePagedList } from '../../lists/use-paged-list.ts';
import { StackHeader } from '../../navigation/stack-header.tsx';
import { useUserServices } from '../../session/session-context.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { Screen } from '../../ui/screen.tsx';
import { useShowToast } from '../../ui/toast.tsx';
import { UserActionRow } from './user-action-row.tsx';

export function BlockedUsersScreen(): ReactNode {
  const { api, queryClient } = useUserServices();
  const showToast = useShowToast();
  const blockedUsers = usePagedList(['blockedUsers'], (cursor) =>
    api.callEndpoint(endpoints.listBlockedUsers, { query: { cursor } }),
  );
  const {
    mutate: unblockUser,
    isPending,
    variables: pendingUser,
  } = useMutation({
    mutationFn: (user: UserSummary) =>
      api.callEndpoint(endpoints.unblockUser, { params: { userId: user.id } }),
    onSuccess: (_, user) => {
      showToast({ message: `${user.displayName} is unblocked` });
      // A block affects every list.
      return queryClient.invalidateQueries();
    },
    onError: (error) => showToast({ message: `That wasn't saved. ${describeError(error)}` }),
  });

  return (
    <Screen>
      <StackHeader title="Blocked users" offlineMessage="Unblocking needs a connection." />
      <PagedListView
        list={blockedUsers}
        keyExtractor={(user) => user.id}
        renderItem={({ item: user }) => (
          <UserActionRow
            user={user}
            actionLabel="Unblock"
            isLoading={isPending && pendingUser.id === user.id}
            onAction={() => unblockUser(user)}
          />
        )}
        placeholderThumbnail="avatar"
        errorMessage="Can't load blocked users"
        emptyState={
          <EmptyState
            title="Nobody is blocked"
            message="Block someone from their profile, and you stop seeing each other."
          />
        }
      />
    </Screen>
  );
}
