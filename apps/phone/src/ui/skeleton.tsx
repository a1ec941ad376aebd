import type { ReactNode } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, { css } from 'react-native-reanimated';
import { color, radius } from './tokens.ts';

interface SkeletonProps {
  width?: DimensionValue;
  height: DimensionValue;
  borderRadius?: number;
}

/** A pulsing block with the dimensions of content that is loading. */
export function Skeleton({
  width = '100%',
  height,
  borderRadius = radius.thumbnail,
}: SkeletonProps): ReactNode {
  return <Animated.View style={[styles.skeleton, { width, height, borderRadius }]} />;
}

const styles = css.create({
  skeleton: {
    backgroundColor: color.controlFill,
    animationName: { from: { opacity: 1 }, to: { opacity: 0.45 } },
    animationDuration: 800,
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
    animationTimingFunction: 'ease-in-out',
  },
});
