import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RemoteImage } from './remote-image.tsx';
import { color, durationMs, getTranslucentBackground } from './tokens.ts';

const blurRadius = 48;

interface CoverBackdropProps {
  /** A URL, or an imported image. A change crossfades. */
  url: string | number | null | undefined;
  /** Defaults to the height of the parent. */
  height?: number;
}

/** A blurred cover that fades into the background. `textSecondary` has enough contrast only in its lower half. */
export function CoverBackdrop({ url, height }: CoverBackdropProps): ReactNode {
  return (
    <View aria-hidden style={[styles.backdrop, { height: height ?? '100%' }]}>
      <RemoteImage
        source={url}
        blurRadius={blurRadius}
        transition={durationMs.crossfade}
        style={styles.image}
      />
      <LinearGradient
        colors={[getTranslucentBackground(0.62), getTranslucentBackground(0.8), color.background]}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', top: 0, left: 0, right: 0, overflow: 'hidden', pointerEvents: 'none' },
  // The blur fades the image's edges, so they are placed outside the clipped area.
  image: { position: 'absolute', inset: -blurRadius },
});
