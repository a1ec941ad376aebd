import { limits } from '@music-discovery/contract';
import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { playHaptic } from '../../ui/haptics.ts';
import { Pressable } from '../../ui/pressable.tsx';
import { Text } from '../../ui/text.tsx';
import { color, durationMs, maxFontScale, radius, size, spacing, typography } from '../../ui/tokens.ts';
import { useTop8Actions } from '../top8/top8-context.tsx';
import { EditorRow, rankColumnWidth } from './editor-row.tsx';

const slotIndexes = Array.from({ length: limits.maxTop8Count }, (_, index) => index);
const rowTextHeight = typography.bodyStrong.lineHeight + typography.caption.lineHeight;

/** The eight slots: a sortable row for each track, then the empty ones. */
export function EditorList({ trackIds }: { trackIds: string[] }): ReactNode {
  const { moveTrack } = useTop8Actions();
  const { fontScale } = useWindowDimensions();
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const [dropIndex, setDropIndex] = useState<number | null>(null);
  // The ranks are a separate column, so both columns need the same fixed row height.
  const rowHeight = Math.max(
    size.row,
    Math.ceil(rowTextHeight * Math.min(fontScale, maxFontScale.body)) + spacing.md,
  );

  return (
    <Animated.ScrollView ref={scrollViewRef}>
      <View aria-hidden style={styles.rankColumn}>
        {slotIndexes.map((index) => (
          <View key={index} style={[styles.rank, { height: rowHeight }]}>
            <Text variant="heading" color={index === dropIndex ? 'accent' : 'textPrimary'} isTabular>
              {index + 1}
            </Text>
          </View>
        ))}
      </View>
      <Sortable.Grid
        data={trackIds}
        renderItem={({ item, index }) => (
          <EditorRow trackId={item} index={index} trackCount={trackIds.length} height={rowHeight} />
        )}
        scrollableRef={scrollViewRef}
        customHandle
        dragActivationDelay={0}
        dragActivationFailOffset={size.touchTarget}
        enableActiveItemSnap={false}
        overDrag="vertical"
        activeItemScale={1}
        inactiveItemOpacity={1}
        activationAnimationDuration={durationMs.shift}
        dropAnimationDuration={durationMs.shift}
        onDragStart={({ fromIndex }) => {
          setDropIndex(fromIndex);
          playHaptic('selection');
        }}
        onOrderChange={({ toIndex }) => {
          setDropIndex(toIndex);
          playHaptic('selection');
        }}
        onDragEnd={({ data, fromIndex, toIndex }) => {
          setDropIndex(null);
          const draggedId = data[toIndex];
          if (draggedId && toIndex !== fromIndex) moveTrack(draggedId, toIndex);
        }}
      />
      {slotIndexes.slice(trackIds.length).map((index) => (
        <EmptySlot key={index} height={rowHeight} isNext={index === trackIds.length} />
      ))}
    </Animated.ScrollView>
  );
}

/** Positions are contiguous, so only the next slot can be filled. */
function EmptySlot({ height, isNext }: { height: number; isNext: boolean }): ReactNode {
  const router = useRouter();

  if (!isNext) {
    return (
      <View style={[styles.emptySlot, { height }]}>
        <View style={styles.emptyCover} />
      </View>
    );
  }

  return (
    <Pressable
      accessibilityLabel="Add a song"
      onPress={() => router.navigate('/top8/add')}
      style={[styles.emptySlot, { height }]}
    >
      <View style={styles.emptyCover}>
        <Plus size={size.icon} color={color.accent} />
      </View>
      <Text variant="bodyStrong">Add a song</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  rankColumn: { position: 'absolute', width: rankColumnWidth, paddingLeft: spacing.xs },
  rank: { alignItems: 'center', justifyContent: 'center' },
  emptySlot: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingLeft: rankColumnWidth },
  emptyCover: {
    alignItems: 'center',
    justifyContent: 'center',
    width: size.thumbnail,
    height: size.thumbnail,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: color.outline,
    borderRadius: radius.thumbnail,
  },
});
