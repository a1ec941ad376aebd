import { endpoints, type UserSummary } from '@music-discovery/contract';
import type { ReactNode } from 'react';
import { usePagedList } from '../../lists/use-paged-list.ts';
import { StackHeader } from '../../navigation/stack-header.tsx';
import { useUserServices } from '../../session/session-context.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { formatInlineName } from '../../ui/format.ts';
import { Screen } from '../../ui/screen.tsx';
import { useShowToast } from '../../ui/toast.tsx';
import { UserActionList } from './user-action-list.tsx';

export function BlockedUsersScreen(): ReactNode {
  const { api, queryClient } = useUserServices();
  const showToast = useShowToast();
  const blockedUsers = usePagedList(['blockedUsers'], (cursor) =>
    api.callEndpoint(endpoints.listBlockedUsers, { query: { cursor } }),
  );

  async function unblockUser(user: UserSummary): Promise<void> {
    await api.callEndpoint(endpoints.unblockUser, { params: { userId: user.id } });
    showToast({ message: `${formatInlineName(user.displayName)} is unblocked` });
    // A block affects every list.
    await queryClient.invalidateQueries();
  }

  return (
    <Screen>
      <StackHeader title="Blocked users" offlineMessage="Unblocking needs a connection." />
      <UserActionList
        list={blockedUsers}
        action={{ label: 'Unblock', applyToUser: unblockUser }}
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
