import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { CoverBackdrop } from './cover-backdrop.tsx';

const backdropHeight = 400;
const fadeDistance = 160;

interface FadingBackdrop {
  backdrop: ReactNode;
  setScrollOffset: (offset: number) => void;
}

/** A `CoverBackdrop` that fades as a list scrolls over it, so that the rows keep their contrast. */
export function useFadingBackdrop(url: string | null | undefined): FadingBackdrop {
  const scrollOffset = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), [0, fadeDistance], [1, 0], 'clamp'),
  }));

  return {
    backdrop: (
      <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
        <CoverBackdrop url={url} height={backdropHeight} />
      </Animated.View>
    ),
    setScrollOffset: (offset) => scrollOffset.set(offset),
  };
}
