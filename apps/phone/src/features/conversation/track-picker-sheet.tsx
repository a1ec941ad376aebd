import { limits } from '@music-discovery/contract';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDebouncedValue } from '../../api/use-debounced-value.ts';
import { SheetList } from '../../lists/sheet-list.tsx';
import type { PagedList } from '../../lists/use-paged-list.ts';
import { useUserServices } from '../../session/session-context.tsx';
import { BottomSheet } from '../../ui/bottom-sheet.tsx';
import { SegmentedTabs } from '../../ui/segmented-tabs.tsx';
import { TextField } from '../../ui/text-field.tsx';
import { spacing } from '../../ui/tokens.ts';
import { useTrackSearch } from '../explore/explore-lists.ts';
import { TrackRow } from '../tracks/track-row.tsx';
import { useLikedTracks } from '../tracks/use-liked-tracks.ts';
import { useUserTracks } from '../tracks/use-user-tracks.ts';

const libraryTabs = [
  { value: 'liked', label: 'Liked songs' },
  { value: 'own', label: 'Your tracks' },
] as const;

interface PickerProps {
  onPick: (trackId: string) => void;
}

interface TrackPickerSheetProps extends PickerProps {
  isOpen: boolean;
  onClose: () => void;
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

function TrackPicker({ onPick }: PickerProps): ReactNode {
  const [text, setText] = useState('');
  const query = useDebouncedValue(text.trim());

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
      {query === '' ? <Library onPick={onPick} /> : <SearchResults query={query} onPick={onPick} />}
    </View>
  );
}

function Library({ onPick }: PickerProps): ReactNode {
  const { viewerId } = useUserServices();
  const [tab, setTab] = useState<'liked' | 'own'>('liked');
  const lists = { liked: useLikedTracks(viewerId), own: useUserTracks(viewerId) };

  return (
    <>
      <View style={styles.tabs}>
        <SegmentedTabs tabs={libraryTabs} value={tab} onValueChange={setTab} />
      </View>
      <TrackOptions list={lists[tab]} emptyMessage="Nothing here yet. Search for any song." onPick={onPick} />
    </>
  );
}

function SearchResults({ query, onPick }: PickerProps & { query: string }): ReactNode {
  const list = useTrackSearch(query);
  return (
    <TrackOptions list={list} emptyMessage="No songs match. Try another title or artist." onPick={onPick} />
  );
}

interface TrackOptionsProps extends PickerProps {
  list: PagedList<string>;
  emptyMessage: string;
}

function TrackOptions({ list, emptyMessage, onPick }: TrackOptionsProps): ReactNode {
  return (
    <SheetList
      list={list}
      renderItem={(trackId) => (
        <TrackRow key={trackId} trackId={trackId} trailing={null} onPress={() => onPick(trackId)} />
      )}
      emptyMessage={emptyMessage}
      errorMessage="Can't load these songs"
    />
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.sm },
  tabs: { marginHorizontal: -spacing.gutter },
});
