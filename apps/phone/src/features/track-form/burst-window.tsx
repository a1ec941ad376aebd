import { getMaxBurstStartMs, limits, type UploadAudio } from '@music-discovery/contract';
import ChevronsLeftRight from 'lucide-react-native/icons/chevrons-left-right';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { formatDuration } from '../../ui/format.ts';
import { playHaptic } from '../../ui/haptics.ts';
import { color, radius, size, spacing } from '../../ui/tokens.ts';
import { Waveform } from '../../ui/waveform.tsx';
import { calculateBurstRange } from '../tracks/burst-range.ts';
import { TimeAxis } from './time-axis.tsx';

const windowHeight = 96;
const waveformHeight = 68;

interface BurstWindowProps {
  audio: UploadAudio;
  burstStartMs: number;
  /** Called for each whole second that a drag passes. */
  onDrag: (burstStartMs: number) => void;
  onDrop: (burstStartMs: number) => void;
  onStep: (secondCount: number) => void;
}

function truncateToSecond(timeMs: number): number {
  'worklet';
  return Math.floor(timeMs / 1000) * 1000;
}

/** The whole track's waveform, with a 15 s window that follows a drag or jumps to a tap. */
export function BurstWindow({ audio, burstStartMs, onDrag, onDrop, onStep }: BurstWindowProps): ReactNode {
  const { durationMs } = audio;
  const { burstDurationMs } = limits;
  const maxStartMs = getMaxBurstStartMs(durationMs);
  const trackWidth = useSharedValue(0);
  const windowStartMs = useSharedValue(burstStartMs);
  const isDragging = useSharedValue(false);
  const windowStyle = useAnimatedStyle(() => ({
    width: (burstDurationMs / durationMs) * trackWidth.get(),
    transform: [{ translateX: (windowStartMs.get() / durationMs) * trackWidth.get() }],
  }));

  useEffect(() => {
    if (!isDragging.get()) windowStartMs.set(burstStartMs);
  }, [burstStartMs, isDragging, windowStartMs]);

  function reportDraggedSecond(startMs: number): void {
    playHaptic('selection');
    onDrag(startMs);
  }

  const panGesture = usePanGesture({
    activeOffsetX: [-spacing.xs, spacing.xs],
    failOffsetY: [-spacing.sm, spacing.sm],
    onActivate: () => {
      isDragging.set(true);
    },
    onUpdate: ({ changeX }) => {
      const previousStartMs = windowStartMs.get();
      const startMs = clamp(previousStartMs + (changeX / trackWidth.get()) * durationMs, 0, maxStartMs);
      windowStartMs.set(startMs);
      if (truncateToSecond(startMs) !== truncateToSecond(previousStartMs)) {
        scheduleOnRN(reportDraggedSecond, truncateToSecond(startMs));
      }
    },
    onDeactivate: () => {
      isDragging.set(false);
      windowStartMs.set(truncateToSecond(windowStartMs.get()));
      scheduleOnRN(onDrop, windowStartMs.get());
    },
  });
  const tapGesture = useTapGesture({
    onActivate: ({ x }) => {
      scheduleOnRN(onDrop, truncateToSecond((x / trackWidth.get()) * durationMs - burstDurationMs / 2));
    },
  });
  const gesture = useCompetingGestures(panGesture, tapGesture);

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        accessibilityRole="adjustable"
        accessibilityLabel="Burst start"
        aria-valuetext={formatDuration(burstStartMs)}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) => onStep(nativeEvent.actionName === 'increment' ? 1 : -1)}
        onLayout={({ nativeEvent }) => trackWidth.set(nativeEvent.layout.width)}
        style={styles.area}
      >
        <View style={styles.waveform}>
          <Waveform
            peaks={audio.waveformPeaks}
            height={waveformHeight}
            highlightedRange={calculateBurstRange({ burstStartMs, durationMs })}
          />
        </View>
        <TimeAxis startMs={0} endMs={durationMs} />
        <Animated.View style={[styles.window, windowStyle]}>
          <View style={styles.frame} />
          <View style={styles.handle}>
            <ChevronsLeftRight size={size.iconSmall} color={color.onAccent} strokeWidth={3} />
          </View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  area: { gap: 6, paddingBottom: spacing.sm },
  waveform: { height: windowHeight, justifyContent: 'center' },
  window: { position: 'absolute', top: 0, left: 0, alignItems: 'center' },
  frame: {
    alignSelf: 'stretch',
    height: windowHeight,
    borderWidth: 2,
    borderColor: color.accent,
    borderRadius: radius.thumbnail,
  },
  handle: {
    width: 48,
    height: 28,
    marginTop: -2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: color.accent,
  },
});
