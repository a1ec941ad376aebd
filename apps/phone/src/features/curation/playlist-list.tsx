import { endpoints, limits, type FeaturedPlaylist } from '@music-discovery/contract';
import { useRouter } from 'expo-router';
import Award from 'lucide-react-native/icons/award';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDependencies } from '../../dependencies.ts';
import { NameSheet } from '../../forms/name-sheet.tsx';
import { PagedListView } from '../../lists/paged-list-view.tsx';
import { usePagedList } from '../../lists/use-paged-list.ts';
import { useUserServices } from '../../session/session-context.tsx';
import { Button } from '../../ui/button.tsx';
import { CoverArt } from '../../ui/cover-art.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { pluralizeNoun } from '../../ui/format.ts';
import { Pressable } from '../../ui/pressable.tsx';
import { RowLabel } from '../../ui/row-label.tsx';
import { StatusTag } from '../../ui/status-tag.tsx';
import { size, spacing } from '../../ui/tokens.ts';
import { playlistsQueryKey } from './use-playlist-mutation.ts';

export function PlaylistList(): ReactNode {
  const router = useRouter();
  const { api } = useUserServices();
  const { createUuid } = useDependencies();
  const [isCreating, setIsCreating] = useState(false);
  // A retry after a lost response sends the same id, so it creates no second playlist.
  const [newPlaylistId, setNewPlaylistId] = useState(() => createUuid());
  const playlists = usePagedList([...playlistsQueryKey, 'list'], (cursor) =>
    api.callEndpoint(endpoints.listFeaturedPlaylists, { query: { cursor } }),
  );

  function openPlaylist({ id }: FeaturedPlaylist): void {
    router.navigate(`/curation/playlists/${id}`);
  }

  async function createPlaylist(title: string): Promise<void> {
    const body = { id: newPlaylistId, title, active: false };
    openPlaylist(await api.callEndpoint(endpoints.createFeaturedPlaylist, { body }));
    setNewPlaylistId(createUuid());
  }

  return (
    <>
      <Button label="New playlist" icon={Plus} onPress={() => setIsCreating(true)} style={styles.button} />
      <PagedListView
        list={playlists}
        keyExtractor={(playlist) => playlist.id}
        renderItem={({ item: playlist }) => (
          <PlaylistRow playlist={playlist} onPress={() => openPlaylist(playlist)} />
        )}
        errorMessage="Can't load playlists"
        emptyState={
          <EmptyState title="No playlists yet" message="Create one, add songs, then make it active." />
        }
      />
      <NameSheet
        isOpen={isCreating}
        onClose={() => setIsCreating(false)}
        title="Name the playlist"
        label="Title"
        placeholder="Spring Showcase Finalists"
        maxLength={limits.maxTitleLength}
        saveName={createPlaylist}
      />
    </>
  );
}

function PlaylistRow({ playlist, onPress }: { playlist: FeaturedPlaylist; onPress: () => void }): ReactNode {
  const { title, active, trackCount, thumbnailUrls } = playlist;
  const description = `${trackCount} ${pluralizeNoun(trackCount, 'song')}`;

  return (
    <Pressable
      accessibilityLabel={title}
      aria-valuetext={active ? `${description}, active` : description}
      onPress={onPress}
      style={styles.row}
    >
      <CoverArt url={thumbnailUrls[0]} />
      <RowLabel label={title} description={description} />
      <View>{active && <StatusTag label="Active" icon={Award} variant="accent" />}</View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { marginHorizontal: spacing.gutter, marginVertical: spacing.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: size.row,
    paddingHorizontal: spacing.gutter,
  },
});
