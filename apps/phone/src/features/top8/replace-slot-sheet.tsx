import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BottomSheet } from '../../ui/bottom-sheet.tsx';
import { Pressable } from '../../ui/pressable.tsx';
import { StarBadge } from '../../ui/star-badge.tsx';
import { Text } from '../../ui/text.tsx';
import { color, radius, size, spacing } from '../../ui/tokens.ts';
import { TrackSummary, useTrackSummary } from './track-summary.tsx';

interface ReplaceSlotSheetProps {
  newTrackId: string;
  slotTrackIds: string[];
  isOpen: boolean;
  /** Also called before `onReplace`. */
  onClose: () => void;
  onReplace: (oldTrackId: string) => void;
}

export function ReplaceSlotSheet({
  newTrackId,
  slotTrackIds,
  isOpen,
  onClose,
  onReplace,
}: ReplaceSlotSheetProps): ReactNode {
  const newTrack = useTrackSummary(newTrackId);

  function handlePress(oldTrackId: string): void {
    onClose();
    onReplace(oldTrackId);
  }

  return (
    <BottomSheet isOpen={isOpen} onClose={onClose} title="Your Top 8 is full">
      <View style={styles.newTrack}>
        <TrackSummary track={newTrack} />
        <StarBadge size={32} />
      </View>
      <Text color="textSecondary" style={styles.question}>
        Which song should it replace?
      </Text>
      {slotTrackIds.map((trackId, index) => (
        <SlotRow key={trackId} trackId={trackId} rank={index + 1} onPress={() => handlePress(trackId)} />
      ))}
    </BottomSheet>
  );
}

function SlotRow({
  trackId,
  rank,
  onPress,
}: {
  trackId: string;
  rank: number;
  onPress: () => void;
}): ReactNode {
  const track = useTrackSummary(trackId);

  return (
    <Pressable
      accessibilityLabel={`Replace number ${rank}, ${track.title}`}
      onPress={onPress}
      style={styles.slot}
    >
      <Text variant="heading" align="center" isTabular style={styles.rank}>
        {rank}
      </Text>
      <TrackSummary track={track} coverSize={size.touchTarget} />
      <ArrowLeftRight size={size.iconSmall} color={color.textSecondary} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  newTrack: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    paddingRight: spacing.gutter,
    borderRadius: radius.card,
    backgroundColor: color.accentSurface,
  },
  question: { marginTop: spacing.gutter, marginBottom: spacing.xs },
  slot: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 6 },
  rank: { minWidth: 22 },
});
