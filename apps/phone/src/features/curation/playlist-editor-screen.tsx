import { endpoints } from '@music-discovery/contract';
import { useQuery } from '@tanstack/react-query';
import { Redirect, useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeError } from '../../api/describe-error.ts';
import { StackHeader } from '../../navigation/stack-header.tsx';
import { useCurrentUser, useUserServices } from '../../session/session-context.tsx';
import { ConfirmationSheet } from '../../ui/confirmation-sheet.tsx';
import { ErrorState } from '../../ui/error-state.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { RowGroup } from '../../ui/row-group.tsx';
import { RowPlaceholders } from '../../ui/row-placeholders.tsx';
import { Screen } from '../../ui/screen.tsx';
import { SwitchRow } from '../../ui/switch-row.tsx';
import { spacing } from '../../ui/tokens.ts';
import { PlaylistTitleSheet } from './playlist-title-sheet.tsx';
import { PlaylistTracks } from './playlist-tracks.tsx';
import { playlistsQueryKey, usePlaylistMutation } from './use-playlist-mutation.ts';

export function PlaylistEditorScreen(): ReactNode {
  const { playlistId } = useLocalSearchParams<{ playlistId: string }>();
  const { isCurator } = useCurrentUser();
  const { api } = useUserServices();
  const [isRenaming, setIsRenaming] = useState(false);
  const {
    data: playlist,
    error,
    refetch,
  } = useQuery({
    queryKey: [...playlistsQueryKey, playlistId],
    queryFn: () => api.callEndpoint(endpoints.getFeaturedPlaylist, { params: { playlistId } }),
  });
  if (!isCurator) return <Redirect href="/" />;

  if (!playlist) {
    return (
      <Screen>
        <StackHeader title="Playlist" offlineMessage="Curation needs a connection." />
        {error ? (
          <ErrorState
            message="Can't load this playlist"
            description={describeError(error)}
            onRetry={refetch}
          />
        ) : (
          <RowPlaceholders />
        )}
      </Screen>
    );
  }

  async function renamePlaylist(title: string): Promise<void> {
    await api.callEndpoint(endpoints.updateFeaturedPlaylist, { params: { playlistId }, body: { title } });
    await refetch();
  }

  return (
    <Screen>
      <StackHeader
        title={playlist.title}
        offlineMessage="Curation needs a connection."
        actions={
          <IconButton
            icon={Pencil}
            accessibilityLabel="Rename playlist"
            onPress={() => setIsRenaming(true)}
          />
        }
      />
      <ActiveSwitch playlistId={playlistId} isActive={playlist.active} />
      <PlaylistTracks playlistId={playlistId} />
      <PlaylistTitleSheet
        currentTitle={playlist.title}
        isOpen={isRenaming}
        onClose={() => setIsRenaming(false)}
        saveTitle={renamePlaylist}
      />
    </Screen>
  );
}

function ActiveSwitch({ playlistId, isActive }: { playlistId: string; isActive: boolean }): ReactNode {
  const { api } = useUserServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate: setActive, isPending } = usePlaylistMutation((active: boolean) =>
    api.callEndpoint(endpoints.updateFeaturedPlaylist, { params: { playlistId }, body: { active } }),
  );

  return (
    <View style={styles.switch}>
      <RowGroup>
        <SwitchRow
          label="Active"
          description={
            isActive ? 'Pinned first in Genres for everyone' : 'Only curators can see this playlist'
          }
          value={isActive}
          disabled={isPending}
          onValueChange={(active) => (active ? setIsConfirming(true) : setActive(false))}
        />
      </RowGroup>
      <ConfirmationSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Make this playlist active?"
        message="It replaces the current featured playlist, and its artists are told that they were selected."
        confirmLabel="Make active"
        onConfirm={() => setActive(true)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  switch: { paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
});
