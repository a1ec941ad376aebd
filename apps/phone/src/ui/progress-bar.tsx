import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';
import { color, durationMs, radius } from './tokens.ts';

interface ProgressBarProps {
  accessibilityLabel: string;
  /** From 0 to 1. Omit it when progress is not measured. */
  fraction?: number;
}

export function ProgressBar({ accessibilityLabel, fraction }: ProgressBarProps): ReactNode {
  const isMotionReduced = useReducedMotion();

  if (fraction === undefined) {
    return (
      <View
        accessible
        role="progressbar"
        accessibilityLabel={accessibilityLabel}
        aria-busy
        style={styles.track}
      >
        <Animated.View style={[styles.fill, isMotionReduced ? animations.pulse : animations.slide]} />
      </View>
    );
  }

  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      accessibilityLabel={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <Animated.View style={[styles.fill, animations.grow, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 4, overflow: 'hidden', borderRadius: radius.full, backgroundColor: color.controlFill },
  fill: { height: '100%', borderRadius: radius.full, backgroundColor: color.accent },
});

const animations = css.create({
  grow: { transitionProperty: 'width', transitionDuration: durationMs.shift },
  slide: {
    width: '40%',
    animationName: {
      from: { transform: [{ translateX: '-100%' }] },
      to: { transform: [{ translateX: '250%' }] },
    },
    animationDuration: 1400,
    animationIterationCount: 'infinite',
    animationTimingFunction: 'ease-in-out',
  },
  pulse: {
    animationName: { from: { opacity: 0.2 }, to: { opacity: 0.6 } },
    animationDuration: 900,
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
  },
});
