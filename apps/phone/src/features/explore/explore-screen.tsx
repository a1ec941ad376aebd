import type { ReactNode } from 'react';
import { SearchField, useSearchQuery } from '../../lists/search-field.tsx';
import { StackHeader } from '../../navigation/stack-header.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Recommendations } from './recommendations.tsx';
import { RoleFilter, useRoleFilter } from './role-filter.tsx';
import { SearchResults, UserSearchResults } from './search-results.tsx';

export function ExploreScreen(): ReactNode {
  const { query, input } = useSearchQuery();
  const { role, onRoleChange } = useRoleFilter();

  /** The keys return a list to its top when the query or the role changes. */
  function renderContent(): ReactNode {
    if (query === '') return <Recommendations key={role} role={role} />;
    if (role) return <UserSearchResults key={`${role}:${query}`} query={query} role={role} />;
    return <SearchResults key={query} query={query} />;
  }

  return (
    <Screen>
      <StackHeader title="Explore" offlineMessage="Search needs a connection." />
      <SearchField label="Search people and songs" {...input} />
      <RoleFilter role={role} onRoleChange={onRoleChange} />
      {renderContent()}
    </Screen>
  );
}
