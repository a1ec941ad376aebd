import type { ReactNode } from 'react';
import { StackHeader } from '../../navigation/stack-header.tsx';
import { Screen } from '../../ui/screen.tsx';
import { useSuggestions } from './explore-lists.ts';
import { RoleFilter, useRoleFilter } from './role-filter.tsx';
import { SuggestionList } from './suggestion-list.tsx';

export function SuggestionsScreen(): ReactNode {
  const { role, onRoleChange } = useRoleFilter();
  const list = useSuggestions(role);

  return (
    <Screen>
      <StackHeader title="People to follow" offlineMessage="Follows will sync later." />
      <RoleFilter role={role} onRoleChange={onRoleChange} />
      <SuggestionList key={role} list={list} role={role} />
    </Screen>
  );
}
