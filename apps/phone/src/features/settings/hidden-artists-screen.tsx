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

export function HiddenArtistsScreen(): ReactNode {
  const { api } = useUserServices();
  const showToast = useShowToast();
  const hiddenArtists = usePagedList(['hiddenArtists'], (cursor) =>
    api.callEndpoint(endpoints.listHiddenArtists, { query: { cursor } }),
  );
  const {
    mutate: unhideArtist,
    isPending,
    variables: pendingArtist,
  } = useMutation({
    mutationFn: (artist: UserSummary) =>
      api.callEndpoint(endpoints.unhideArtist, { params: { userId: artist.id } }),
    onSuccess: (_, artist) => {
      showToast({ message: `${artist.displayName} is back in Discover` });
      return hiddenArtists.refetch();
    },
    onError: (error) => showToast({ message: `That wasn't saved. ${describeError(error)}` }),
  });

  return (
    <Screen>
      <StackHeader title="Hidden artists" offlineMessage="Unhiding needs a connection." />
      <PagedListView
        list={hiddenArtists}
        keyExtractor={(artist) => artist.id}
        renderItem={({ item: artist }) => (
          <UserActionRow
            user={artist}
            actionLabel="Unhide"
            isLoading={isPending && pendingArtist.id === artist.id}
            onAction={() => unhideArtist(artist)}
          />
        )}
        placeholderThumbnail="avatar"
        errorMessage="Can't load hidden artists"
        emptyState={
          <EmptyState
            title="No hidden artists"
            message="Artists that you hide in Discover are listed here."
          />
        }
      />
    </Screen>
  );
}
