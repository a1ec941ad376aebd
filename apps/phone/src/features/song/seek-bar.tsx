import { useCallback, type ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { formatDuration } from '../../ui/format.ts';
import { Text } from '../../ui/text.tsx';
import { color, radius, spacing } from '../../ui/tokens.ts';
import { Waveform } from '../../ui/waveform.tsx';
import type { PlaybackState } from '../playback/playback-state.ts';
import { usePlaybackProgress } from '../playback/use-playback-progress.ts';
import { selectListTrackId, usePlaybackState } from '../playback/use-playback.ts';
import { calculateBurstRange } from '../tracks/burst-range.ts';
import { BurstLabel } from './burst-label.tsx';
import type { StaticTrackFields } from './static-track-fields.ts';

const accessibilityStepMs = 10_000;
const thumbSize = 12;

interface SeekBarProps {
  track: StaticTrackFields;
  onSeek: (positionMs: number) => void;
}

/** The position in the full track, also while only its Burst is playing. */
function getPositionMs(state: PlaybackState, track: StaticTrackFields): number {
  if (selectListTrackId(state) !== track.id) return 0;
  return state.positionMs + (state.nowPlaying?.kind === 'burst' ? track.burstStartMs : 0);
}

export function SeekBar({ track, onSeek }: SeekBarProps): ReactNode {
  const { durationMs, burstStartMs } = track;
  const elapsedMs = usePlaybackState((state) => Math.floor(getPositionMs(state, track) / 1000) * 1000);
  const isBuffering = usePlaybackState(
    (state) => selectListTrackId(state) === track.id && state.status === 'buffering',
  );
  const playedFraction = usePlaybackProgress(
    useCallback((state) => getPositionMs(state, track) / track.durationMs, [track]),
  );
  const width = useSharedValue(0);
  const draggedFraction = useSharedValue<number | null>(null);
  const progress = useDerivedValue(() => draggedFraction.get() ?? playedFraction.get());
  const playheadStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: clamp(progress.get(), 0, 1) * width.get() }],
  }));

  function getFractionAt(x: number): number {
    'worklet';
    return clamp(x / width.get(), 0, 1);
  }

  function seekToFraction(fraction: number): void {
    onSeek(Math.round(fraction * durationMs));
    draggedFraction.set(null);
  }

  const panGesture = usePanGesture({
    activeOffsetX: [-spacing.xs, spacing.xs],
    failOffsetY: [-spacing.sm, spacing.sm],
    onUpdate: (event) => {
      draggedFraction.set(getFractionAt(event.x));
    },
    onDeactivate: (event) => {
      if (event.canceled) draggedFraction.set(null);
      else scheduleOnRN(seekToFraction, getFractionAt(event.x));
    },
  });
  const tapGesture = useTapGesture({
    onActivate: (event) => {
      scheduleOnRN(seekToFraction, getFractionAt(event.x));
    },
  });
  const gesture = useCompetingGestures(panGesture, tapGesture);

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const stepMs = nativeEvent.actionName === 'increment' ? accessibilityStepMs : -accessibilityStepMs;
    onSeek(clamp(elapsedMs + stepMs, 0, durationMs));
  }

  const burstRange = calculateBurstRange(track);

  return (
    <View
      accessible
      // iOS gives `role="slider"` no trait, so VoiceOver could not adjust it.
      accessibilityRole="adjustable"
      accessibilityLabel="Position"
      accessibilityHint={`The Burst starts at ${formatDuration(burstStartMs)}`}
      aria-valuetext={`${formatDuration(elapsedMs)} of ${formatDuration(durationMs)}`}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={handleAccessibilityAction}
    >
      <BurstLabel centerFraction={(burstRange.start + burstRange.end) / 2} />
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          style={styles.waveform}
          onLayout={(event) => width.set(event.nativeEvent.layout.width)}
        >
          <View
            style={[
              styles.burstRange,
              { left: `${burstRange.start * 100}%`, right: `${(1 - burstRange.end) * 100}%` },
            ]}
          />
          <Waveform
            peaks={track.waveformPeaks}
            height={52}
            progress={progress}
            progressColor="textPrimary"
            highlightedRange={burstRange}
          />
          <Animated.View style={[styles.playhead, playheadStyle]}>
            <View style={styles.thumb} />
          </Animated.View>
        </View>
      </GestureDetector>
      <View style={styles.times}>
        <Text variant="caption" isTabular>
          {formatDuration(elapsedMs)}
        </Text>
        {isBuffering && (
          <Text variant="caption" color="textSecondary">
            Loading…
          </Text>
        )}
        <Text variant="caption" color="textSecondary" isTabular>
          {formatDuration(durationMs)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  waveform: { paddingVertical: 6 },
  burstRange: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderRadius: radius.thumbnail,
    backgroundColor: color.accentSurface,
  },
  playhead: {
    position: 'absolute',
    top: 2,
    bottom: 0,
    left: -1,
    width: 2,
    alignItems: 'center',
    backgroundColor: color.textPrimary,
  },
  thumb: {
    position: 'absolute',
    bottom: -2,
    width: thumbSize,
    height: thumbSize,
    borderRadius: radius.full,
    backgroundColor: color.textPrimary,
  },
  times: { flexDirection: 'row', justifyContent: 'space-between', marginTop: 2 },
});
