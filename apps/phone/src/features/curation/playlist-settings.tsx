import { endpoints, limits, type FeaturedPlaylist } from '@music-discovery/contract';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { NameSheet } from '../../forms/name-sheet.tsx';
import { useUserServices } from '../../session/session-context.tsx';
import { ConfirmationSheet } from '../../ui/confirmation-sheet.tsx';
import { MenuRow } from '../../ui/menu-row.tsx';
import { RowGroup } from '../../ui/row-group.tsx';
import { SwitchRow } from '../../ui/switch-row.tsx';
import { spacing } from '../../ui/tokens.ts';
import { playlistsQueryKey, usePlaylistMutation } from './use-playlist-mutation.ts';

export function PlaylistSettings({ playlist }: { playlist: FeaturedPlaylist }): ReactNode {
  const { api, queryClient } = useUserServices();
  const [openSheet, setOpenSheet] = useState<'rename' | 'activate' | null>(null);
  const params = { playlistId: playlist.id };
  const { mutate: setActive, isPending } = usePlaylistMutation((active: boolean) =>
    api.callEndpoint(endpoints.updateFeaturedPlaylist, { params, body: { active } }),
  );

  async function renamePlaylist(title: string): Promise<void> {
    await api.callEndpoint(endpoints.updateFeaturedPlaylist, { params, body: { title } });
    await queryClient.invalidateQueries({ queryKey: playlistsQueryKey });
  }

  return (
    <View style={styles.settings}>
      <RowGroup>
        <MenuRow
          label={playlist.title}
          description="Rename"
          trailingIcon={Pencil}
          onPress={() => setOpenSheet('rename')}
        />
        <SwitchRow
          label="Active"
          description={
            playlist.active ? 'Pinned first in Genres for everyone' : 'Only curators can see this playlist'
          }
          value={playlist.active}
          disabled={isPending}
          onValueChange={(active) => (active ? setOpenSheet('activate') : setActive(false))}
        />
      </RowGroup>
      <NameSheet
        isOpen={openSheet === 'rename'}
        onClose={() => setOpenSheet(null)}
        title="Rename playlist"
        label="Title"
        maxLength={limits.maxTitleLength}
        savedName={playlist.title}
        saveName={renamePlaylist}
      />
      <ConfirmationSheet
        isOpen={openSheet === 'activate'}
        onClose={() => setOpenSheet(null)}
        title="Make this playlist active?"
        message="It replaces the current featured playlist, and its artists are told that they were selected."
        confirmLabel="Make active"
        onConfirm={() => setActive(true)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  settings: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});
