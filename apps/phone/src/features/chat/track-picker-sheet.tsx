import { endpoints, limits } from '@music-discovery/contract';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { queryKeys } from '../../api/query-keys.ts';
import { useDebouncedValue } from '../../api/use-debounced-value.ts';
import { useTrackList } from '../../lists/entity-lists.ts';
import type { PagedList } from '../../lists/use-paged-list.ts';
import { useUserServices } from '../../session/session-context.tsx';
import { BottomSheet } from '../../ui/bottom-sheet.tsx';
import { SegmentedTabs } from '../../ui/segmented-tabs.tsx';
import { TextField } from '../../ui/text-field.tsx';
import { spacing } from '../../ui/tokens.ts';
import { TrackRow } from '../tracks/track-row.tsx';
import { SheetList } from './sheet-list.tsx';

type Library = 'likedTracks' | 'userTracks';

const libraryTabs = [
  { value: 'likedTracks', label: 'Liked songs' },
  { value: 'userTracks', label: 'Your tracks' },
] as const;

const libraryEndpoints = { likedTracks: endpoints.listLikedTracks, userTracks: endpoints.listUserTracks };

/** The search results for `searchText`, or `library` while it is empty. */
function usePickerTracks(library: Library, searchText: string): PagedList<string> {
  const { api, viewerId } = useUserServices();
  return useTrackList(
    searchText ? ['trackPickerSearch', searchText] : queryKeys[library](viewerId),
    (cursor) =>
      searchText
        ? api.callEndpoint(endpoints.searchTracks, { query: { query: searchText, cursor } })
        : api.callEndpoint(libraryEndpoints[library], { params: { userId: viewerId }, query: { cursor } }),
  );
}

interface TrackPickerSheetProps {
  isOpen: boolean;
  onClose: () => void;
  onPick: (trackId: string) => void;
}

export function TrackPickerSheet({ isOpen, onClose, onPick }: TrackPickerSheetProps): ReactNode {
  function pickTrack(trackId: string): void {
    onClose();
    onPick(trackId);
  }

  return (
    <BottomSheet isOpen={isOpen} onClose={onClose} title="Attach a song">
      <TrackPicker onPick={pickTrack} />
    </BottomSheet>
  );
}

function TrackPicker({ onPick }: Pick<TrackPickerSheetProps, 'onPick'>): ReactNode {
  const [library, setLibrary] = useState<Library>('likedTracks');
  const [text, setText] = useState('');
  const searchText = useDebouncedValue(text.trim());
  const tracks = usePickerTracks(library, searchText);

  return (
    <View style={styles.picker}>
      <TextField
        label="Search songs"
        isLabelHidden
        placeholder="Search songs"
        shape="pill"
        icon={Search}
        autoCorrect={false}
        returnKeyType="search"
        maxLength={limits.maxSearchQueryLength}
        value={text}
        onChangeText={setText}
      />
      {searchText === '' && (
        <View style={styles.tabs}>
          <SegmentedTabs tabs={libraryTabs} value={library} onValueChange={setLibrary} />
        </View>
      )}
      <SheetList
        list={tracks}
        renderItem={(trackId) => (
          <TrackRow key={trackId} trackId={trackId} trailing={null} onPress={() => onPick(trackId)} />
        )}
        emptyMessage={
          searchText
            ? 'No songs match. Try another title or artist.'
            : 'Nothing here yet. Search for any song.'
        }
        errorMessage="Can't load these songs"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.sm },
  tabs: { marginHorizontal: -spacing.gutter },
});
