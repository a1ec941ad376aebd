import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SearchField, useSearchQuery } from '../../lists/search-field.tsx';
import { SheetList } from '../../lists/sheet-list.tsx';
import type { PagedList } from '../../lists/use-paged-list.ts';
import { useUserServices } from '../../session/session-context.tsx';
import { BottomSheet } from '../../ui/bottom-sheet.tsx';
import { SegmentedTabs } from '../../ui/segmented-tabs.tsx';
import { spacing } from '../../ui/tokens.ts';
import { TrackRow } from '../track-lists/track-row.tsx';
import { useLikedTracks } from '../tracks/use-liked-tracks.ts';
import { useTrackSearch } from '../tracks/use-track-search.ts';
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
  const { query, input } = useSearchQuery();

  return (
    <>
      <View style={styles.fullWidth}>
        <SearchField label="Search songs" {...input} />
      </View>
      {query === '' ? <Library onPick={onPick} /> : <SearchResults query={query} onPick={onPick} />}
    </>
  );
}

function Library({ onPick }: PickerProps): ReactNode {
  const { viewerId } = useUserServices();
  const [tab, setTab] = useState<'liked' | 'own'>('liked');
  const lists = { liked: useLikedTracks(viewerId), own: useUserTracks(viewerId) };

  return (
    <>
      <View style={[styles.fullWidth, styles.tabs]}>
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
  fullWidth: { marginHorizontal: -spacing.gutter },
  tabs: { marginBottom: spacing.sm },
});
