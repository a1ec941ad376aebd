import type { Role } from '@music-discovery/contract';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { describeError } from '../../api/describe-error.ts';
import type { PagedList } from '../../lists/use-paged-list.ts';
import { EmptyState } from '../../ui/empty-state.tsx';
import { ErrorState } from '../../ui/error-state.tsx';
import { RowPlaceholders } from '../../ui/row-placeholders.tsx';
import { SectionHeader } from '../../ui/section-header.tsx';
import { TrackList } from '../track-lists/track-list.tsx';
import { useTrackSearch } from '../tracks/use-track-search.ts';
import { UserList } from '../users/user-list.tsx';
import { UserRow } from '../users/user-row.tsx';
import { useUserSearch } from './explore-lists.ts';

const maxUserRowCount = 3;

/** The first `maxUserRowCount` users, then all tracks. */
export function SearchResults({ query }: { query: string }): ReactNode {
  const users = useUserSearch(query, undefined);
  const tracks = useTrackSearch(query);

  return (
    <TrackList
      list={tracks}
      keyboardDismissMode="on-drag"
      refetchHeader={users.refetch}
      emptyState={<>{users.items?.length === 0 && <NoResultsState title={`Nothing matches “${query}”`} />}</>}
      ListHeaderComponent={
        <>
          <UserSection query={query} users={users} />
          {tracks.items?.length !== 0 && <SectionHeader title="Songs" />}
        </>
      }
    />
  );
}

export function UserSearchResults({ query, role }: { query: string; role: Role | undefined }): ReactNode {
  const users = useUserSearch(query, role);

  return (
    <UserList
      list={users}
      shownRole={role}
      keyboardDismissMode="on-drag"
      emptyState={
        <NoResultsState title={role ? `No ${role} matches “${query}”` : `Nobody matches “${query}”`} />
      }
    />
  );
}

function UserSection({
  query,
  users: { items, error, refetch },
}: {
  query: string;
  users: PagedList<string>;
}): ReactNode {
  const router = useRouter();
  if (items?.length === 0) return null;

  const seeAllAction = {
    label: 'See all',
    onPress: () => router.navigate({ pathname: '/explore/people', params: { query } }),
  };

  function renderRows(): ReactNode {
    if (items)
      return items.slice(0, maxUserRowCount).map((userId) => <UserRow key={userId} userId={userId} />);
    if (error)
      return (
        <ErrorState message="Can't search for people" description={describeError(error)} onRetry={refetch} />
      );
    return <RowPlaceholders thumbnail="avatar" rowCount={maxUserRowCount} />;
  }

  return (
    <>
      <SectionHeader
        title="People"
        action={items && items.length > maxUserRowCount ? seeAllAction : undefined}
      />
      {renderRows()}
    </>
  );
}

function NoResultsState({ title }: { title: string }): ReactNode {
  return <EmptyState title={title} message="Check the spelling, or try part of a name." />;
}
