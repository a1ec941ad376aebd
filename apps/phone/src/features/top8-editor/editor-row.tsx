import GripVertical from 'lucide-react-native/icons/grip-vertical';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import {
  AccessibilityInfo,
  StyleSheet,
  useWindowDimensions,
  View,
  type AccessibilityActionEvent,
} from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { useAnimatedStyle, useReducedMotion, type SharedValue } from 'react-native-reanimated';
import Sortable, { useItemContext } from 'react-native-sortables';
import { Text } from '../../ui/text.tsx';
import { color, radius, size, spacing } from '../../ui/tokens.ts';
import { useTop8Actions } from '../top8/top8-context.tsx';
import { TrackSummary, useTrackSummary } from '../top8/track-summary.tsx';

/** The left padding of each row, for the rank column that does not move during a drag. */
export const rankColumnWidth = 50;

const removeActionWidth = 76;
const draggedTiltDegrees = -1.5;

interface EditorRowProps {
  trackId: string;
  index: number;
  trackCount: number;
  height: number;
}

export function EditorRow({ trackId, index, trackCount, height }: EditorRowProps): ReactNode {
  const { moveTrack, removeTrack } = useTop8Actions();
  const track = useTrackSummary(trackId);
  const [isSwiping, setIsSwiping] = useState(false);
  const tiltDegrees = useReducedMotion() ? 0 : draggedTiltDegrees;
  const { activationAnimationProgress: dragProgress } = useItemContext();
  const tiltStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${dragProgress.value * tiltDegrees}deg` }],
  }));
  const cardStyle = useAnimatedStyle(() => ({ opacity: dragProgress.value }));

  const moveActions = [
    { name: 'moveUp', label: 'Move up', targetIndex: index - 1 },
    { name: 'moveDown', label: 'Move down', targetIndex: index + 1 },
    { name: 'moveToTop', label: 'Move to top', targetIndex: 0 },
  ].filter(({ targetIndex }) => targetIndex !== index && targetIndex >= 0 && targetIndex < trackCount);

  function handleAccessibilityAction({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    if (actionName === 'remove') return removeTrack(trackId);
    const moveAction = moveActions.find(({ name }) => name === actionName);
    if (!moveAction) return;
    moveTrack(trackId, moveAction.targetIndex);
    AccessibilityInfo.announceForAccessibility(`${track.title} is now number ${moveAction.targetIndex + 1}`);
  }

  return (
    <Animated.View style={tiltStyle}>
      <ReanimatedSwipeable
        rightThreshold={removeActionWidth}
        renderRightActions={(_, translation) => <RemoveAction translation={translation} />}
        onSwipeableOpenStartDrag={() => setIsSwiping(true)}
        onSwipeableClose={() => setIsSwiping(false)}
        onSwipeableWillOpen={() => removeTrack(trackId)}
      >
        <View
          accessible
          accessibilityLabel={`Number ${index + 1}, ${track.title} by ${track.artistName}`}
          accessibilityActions={[
            ...moveActions.map(({ name, label }) => ({ name, label })),
            { name: 'remove', label: 'Remove' },
          ]}
          onAccessibilityAction={handleAccessibilityAction}
          style={[styles.row, { height }, isSwiping && styles.swipedRow]}
        >
          <Animated.View style={[styles.draggedCard, cardStyle]} />
          <TrackSummary track={track} />
          <Sortable.Handle style={[styles.handle, { height }]}>
            <GripVertical size={size.icon} color={color.textSecondary} />
          </Sortable.Handle>
        </View>
      </ReanimatedSwipeable>
    </Animated.View>
  );
}

/** Follows the row's right edge, because a row at rest is transparent and would not cover it. */
function RemoveAction({ translation }: { translation: SharedValue<number> }): ReactNode {
  const { width } = useWindowDimensions();
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: removeActionWidth + translation.get() }],
  }));

  return (
    <Animated.View aria-hidden style={[styles.removeAction, slideStyle]}>
      <View style={[styles.removeBackground, { width }]} />
      <Trash2 size={size.icon} color={color.onAccent} />
      <Text variant="micro" color="onAccent">
        Remove
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: rankColumnWidth },
  swipedRow: { backgroundColor: color.surface },
  draggedCard: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: rankColumnWidth - spacing.sm,
    right: spacing.sm,
    borderWidth: 2,
    borderColor: color.accent,
    borderRadius: radius.card,
    backgroundColor: color.surfaceRaised,
  },
  handle: { width: removeActionWidth, alignItems: 'center', justifyContent: 'center' },
  removeAction: { width: removeActionWidth, alignItems: 'center', justifyContent: 'center', gap: 2 },
  removeBackground: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    zIndex: -1,
    backgroundColor: color.danger,
  },
});
