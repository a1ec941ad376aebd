import { endpoints } from '@music-discovery/contract';
import { useQuery } from '@tanstack/react-query';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { describeError } from '../../api/describe-error.ts';
import { StackHeader } from '../../navigation/stack-header.tsx';
import { useCurrentUser, useUserServices } from '../../session/session-context.tsx';
import { ErrorState } from '../../ui/error-state.tsx';
import { RowPlaceholders } from '../../ui/row-placeholders.tsx';
import { Screen } from '../../ui/screen.tsx';
import { PlaylistSettings } from './playlist-settings.tsx';
import { PlaylistTracks } from './playlist-tracks.tsx';
import { playlistsQueryKey } from './use-playlist-mutation.ts';

export function PlaylistEditorScreen(): ReactNode {
  const { playlistId } = useLocalSearchParams<{ playlistId: string }>();
  const { isCurator } = useCurrentUser();
  if (!isCurator) return <Redirect href="/" />;

  return (
    <Screen>
      <StackHeader title="Edit playlist" offlineMessage="Curation needs a connection." />
      <PlaylistEditor playlistId={playlistId} />
    </Screen>
  );
}

function PlaylistEditor({ playlistId }: { playlistId: string }): ReactNode {
  const { api } = useUserServices();
  const {
    data: playlist,
    error,
    refetch,
  } = useQuery({
    queryKey: [...playlistsQueryKey, playlistId],
    queryFn: () => api.callEndpoint(endpoints.getFeaturedPlaylist, { params: { playlistId } }),
  });

  if (playlist)
    return <PlaylistTracks playlistId={playlistId} header={<PlaylistSettings playlist={playlist} />} />;
  if (error)
    return (
      <ErrorState message="Can't load this playlist" description={describeError(error)} onRetry={refetch} />
    );
  return <RowPlaceholders />;
}
