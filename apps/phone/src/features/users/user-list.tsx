import type { Role } from '@music-discovery/contract';
import type { ReactNode } from 'react';
import { PagedListView, type PagedListViewProps } from '../../lists/paged-list-view.tsx';
import { UserRow } from './user-row.tsx';

interface UserListProps extends Omit<PagedListViewProps<string>, 'renderItem' | 'errorMessage'> {
  shownRole?: Role;
}

export function UserList({ shownRole, ...listViewProps }: UserListProps): ReactNode {
  return (
    <PagedListView
      {...listViewProps}
      errorMessage="Can't load these people"
      placeholderThumbnail="avatar"
      keyExtractor={(userId) => userId}
      renderItem={({ item: userId }) => <UserRow userId={userId} shownRole={shownRole} />}
    />
  );
}
