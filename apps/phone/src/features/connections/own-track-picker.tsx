import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useUserServices } from '../../session/session-context.tsx';
import { CoverArt } from '../../ui/cover-art.tsx';
import { FieldLabel } from '../../ui/field-label.tsx';
import { Pressable } from '../../ui/pressable.tsx';
import { SelectionMark } from '../../ui/selection-mark.tsx';
import { Text } from '../../ui/text.tsx';
import { spacing } from '../../ui/tokens.ts';
import { useTrack } from '../tracks/use-track.ts';
import { useUserTracks } from '../tracks/use-user-tracks.ts';

const coverSize = 88;

interface OwnTrackPickerProps {
  selectedId: string | null;
  onSelectedIdChange: (trackId: string | null) => void;
}

/** Picks one of the user's published tracks, or none. Renders nothing for a user without tracks. */
export function OwnTrackPicker({ selectedId, onSelectedIdChange }: OwnTrackPickerProps): ReactNode {
  const tracks = useUserTracks(useUserServices().viewerId);
  if (!tracks.items?.length) return null;

  return (
    <View style={styles.picker}>
      <FieldLabel label="Add one of your songs" hint="Optional" />
      <FlatList
        horizontal
        data={tracks.items}
        keyExtractor={(trackId) => trackId}
        renderItem={({ item: trackId }) => (
          <TrackOption
            trackId={trackId}
            isSelected={trackId === selectedId}
            onPress={() => onSelectedIdChange(trackId === selectedId ? null : trackId)}
          />
        )}
        onEndReached={tracks.loadNextPage}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.list}
        contentContainerStyle={styles.options}
      />
    </View>
  );
}

interface TrackOptionProps {
  trackId: string;
  isSelected: boolean;
  onPress: () => void;
}

function TrackOption({ trackId, isSelected, onPress }: TrackOptionProps): ReactNode {
  const track = useTrack(trackId, ({ title, thumbnailUrl }) => ({ title, thumbnailUrl }));
  if (!track) return null;

  return (
    <Pressable
      role="checkbox"
      accessibilityLabel={track.title}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.option}
    >
      <CoverArt url={track.thumbnailUrl} size={coverSize} />
      <Text variant="caption" color={isSelected ? 'accent' : 'textPrimary'} numberOfLines={1}>
        {track.title}
      </Text>
      {isSelected && (
        <View style={styles.check}>
          <SelectionMark isSelected />
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.sm, paddingTop: spacing.gutter },
  list: { marginHorizontal: -spacing.gutter },
  options: { gap: spacing.md, paddingHorizontal: spacing.gutter },
  option: { gap: spacing.xs, width: coverSize },
  check: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
