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

export function HiddenArtistsScreen(): ReactNode {
  const { api } = useUserServices();
  const showToast = useShowToast();
  const hiddenArtists = usePagedList(['hiddenArtists'], (cursor) =>
    api.callEndpoint(endpoints.listHiddenArtists, { query: { cursor } }),
  );

  async function unhideArtist(artist: UserSummary): Promise<void> {
    await api.callEndpoint(endpoints.unhideArtist, { params: { userId: artist.id } });
    showToast({ message: `${formatInlineName(artist.displayName)} is back in Discover` });
    await hiddenArtists.refetch();
  }

  return (
    <Screen>
      <StackHeader title="Hidden artists" offlineMessage="Unhiding needs a connection." />
      <UserActionList
        list={hiddenArtists}
        action={{ label: 'Unhide', applyToUser: unhideArtist }}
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
