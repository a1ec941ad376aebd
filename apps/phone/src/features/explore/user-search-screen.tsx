import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StackHeader } from '../../navigation/stack-header.tsx';
import { Screen } from '../../ui/screen.tsx';
import { RoleFilter, useRoleFilter } from './role-filter.tsx';
import { UserSearchResults } from './search-results.tsx';

export function UserSearchScreen(): ReactNode {
  const { query = '' } = useLocalSearchParams<{ query?: string }>();
  const { role, onRoleChange } = useRoleFilter();

  return (
    <Screen>
      <StackHeader title={`“${query}”`} offlineMessage="Search needs a connection." />
      <RoleFilter role={role} onRoleChange={onRoleChange} />
      <UserSearchResults key={role} query={query} role={role} />
    </Screen>
  );
}
