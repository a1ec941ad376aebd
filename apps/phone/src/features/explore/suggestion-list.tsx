import { genreLabels, roleLabels, type Role, type SuggestionReason } from '@music-discovery/contract';
import type { ReactNode } from 'react';
import { PagedListView, type PagedListViewProps } from '../../lists/paged-list-view.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { pluralizeNoun } from '../../ui/format.ts';
import { UserRow } from '../users/user-row.tsx';
import type { Suggestion } from './explore-lists.ts';

function describeReason(reason: SuggestionReason): string {
  switch (reason.kind) {
    case 'top8_matches':
      return `${reason.trackCount} Top 8 ${reason.trackCount === 1 ? 'match' : 'matches'}`;
    case 'shared_likes':
      return `${reason.trackCount} shared ${pluralizeNoun(reason.trackCount, 'like')}`;
    case 'followed_by':
      return `Followed by ${reason.follower.displayName}`;
    case 'chart_artist':
      return `On the ${genreLabels[reason.genre]} chart`;
    case 'same_genre':
      return `Also into ${genreLabels[reason.genre]}`;
    case 'role':
      return roleLabels[reason.role];
    case 'new_user':
      return 'New here';
  }
}

interface SuggestionListProps extends Pick<
  PagedListViewProps<Suggestion>,
  'list' | 'ListHeaderComponent' | 'refetchHeader'
> {
  /** The role that `list` is filtered by. */
  role: Role | undefined;
}

export function SuggestionList({ role, ...listViewProps }: SuggestionListProps): ReactNode {
  return (
    <PagedListView
      {...listViewProps}
      errorMessage="Can't load suggestions"
      emptyState={
        <EmptyState
          title={role ? `No ${role}s to suggest yet` : 'No one to suggest yet'}
          message="People you already follow aren't listed here. Search to find anyone by name."
        />
      }
      placeholderThumbnail="avatar"
      keyboardDismissMode="on-drag"
      keyExtractor={({ userId }) => userId}
      renderItem={({ item }) => (
        <UserRow userId={item.userId} shownRole={role} detail={describeReason(item.reason)} />
      )}
    />
  );
}
