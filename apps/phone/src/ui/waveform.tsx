import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { clamp, type DerivedValue, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { color, type ColorName } from './tokens.ts';
import { calculateBarLevels } from './waveform-bars.ts';

const barGap = 2;

interface WaveformProps {
  peaks: readonly number[];
  height: number;
  barWidth?: number;
  barColor?: ColorName;
  /** The played fraction, from 0 to 1. It is read on the UI thread and causes no render. */
  progress?: DerivedValue<number>;
  progressColor?: ColorName;
  /** Bars in this range, in fractions of the width, are always drawn in the accent colour. */
  highlightedRange?: { start: number; end: number };
}

/** Fills the width of its parent, which supplies the gestures and the accessibility role. */
export function Waveform({
  peaks,
  height,
  barWidth = 3,
  barColor = 'waveformInactive',
  progress,
  progressColor = 'accent',
  highlightedRange,
}: WaveformProps): ReactNode {
  const [width, setWidth] = useState(0);
  const barCount = Math.floor((width + barGap) / (barWidth + barGap));
  const barPaths = calculateBarLevels(peaks, barCount).map((level, barIndex) => {
    const centerX = ((barIndex + 0.5) * width) / barCount;
    // The round caps add `barWidth` to the length.
    const length = Math.max(1, level * (height - barWidth));
    return `M${centerX.toFixed(1)} ${((height - length) / 2).toFixed(1)}v${length.toFixed(1)}`;
  });

  function renderBars(paths: string[], colorName: ColorName): ReactNode {
    return (
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        <Path d={paths.join('')} stroke={color[colorName]} strokeWidth={barWidth} strokeLinecap="round" />
      </Svg>
    );
  }

  return (
    <View
      style={[styles.waveform, { height }]}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {renderBars(barPaths, barColor)}
      {progress && (
        <ProgressClip progress={progress} width={width}>
          {renderBars(barPaths, progressColor)}
        </ProgressClip>
      )}
      {highlightedRange &&
        renderBars(
          barPaths.slice(
            Math.round(highlightedRange.start * barCount),
            Math.ceil(highlightedRange.end * barCount),
          ),
          'accent',
        )}
    </View>
  );
}

interface ProgressClipProps {
  progress: DerivedValue<number>;
  width: number;
  children: ReactNode;
}

/** Shows the left `progress` of `children`. Two opposite translations need no layout pass, unlike a width. */
function ProgressClip({ progress, width, children }: ProgressClipProps): ReactNode {
  const clipStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (clamp(progress.get(), 0, 1) - 1) * width }],
  }));
  const contentStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (1 - clamp(progress.get(), 0, 1)) * width }],
  }));

  return (
    <Animated.View style={[styles.clip, clipStyle]}>
      <Animated.View style={[StyleSheet.absoluteFill, contentStyle]}>{children}</Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  waveform: { width: '100%', pointerEvents: 'none' },
  clip: { position: 'absolute', inset: 0, overflow: 'hidden' },
});
