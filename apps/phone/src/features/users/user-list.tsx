import type { ReactNode } from 'react';
import { PagedListView, type PagedListViewProps } from '../../lists/paged-list-view.tsx';
import { UserRow } from './user-row.tsx';

type UserListProps = Omit<PagedListViewProps<string>, 'renderItem' | 'errorMessage'>;

export function UserList(props: UserListProps): ReactNode {
  return (
    <PagedListView
      {...props}
      errorMessage="Can't load these people"
      placeholderThumbnail="avatar"
      keyExtractor={(userId) => userId}
      renderItem={({ item: userId }) => <UserRow userId={userId} />}
    />
  );
}
