import Music from 'lucide-react-native/icons/music';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { RemoteImage } from './remote-image.tsx';
import { color, opacity, radius, size } from './tokens.ts';
import { VinylDisc } from './vinyl-disc.tsx';

const discToCoverRatio = 0.94;
const pausedOverhangRatio = 0.85;
const discSlideDurationMs = 450;

interface CoverArtProps {
  /** Without it, a placeholder is drawn. */
  url: string | null | undefined;
  size?: number;
  /** Marks a track that can't be played now. */
  isDimmed?: boolean;
  /** A vinyl disc behind the cover. It adds `overhang` points of width, and slides out and rotates while `isPlaying`. */
  disc?: { overhang: number; isPlaying: boolean };
}

function getCornerRadius(coverSize: number): number {
  if (coverSize < 100) return Math.min(radius.thumbnail, coverSize / 5);
  return coverSize < 260 ? radius.field : radius.card;
}

/** Hidden from screen readers, because the title is always beside it. */
export function CoverArt({
  url,
  size: coverSize = size.thumbnail,
  isDimmed = false,
  disc,
}: CoverArtProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  const overhangRatio = disc?.isPlaying || isMotionReduced ? 1 : pausedOverhangRatio;

  return (
    <View aria-hidden style={[{ width: coverSize + (disc?.overhang ?? 0) }, isDimmed && styles.dimmed]}>
      {disc && (
        <Animated.View
          style={[
            styles.disc,
            {
              width: coverSize,
              // A percentage, so that a change of `size` does not start the transition.
              transform: [{ translateX: `${(100 * overhangRatio * disc.overhang) / coverSize}%` }],
              transitionProperty: 'transform',
              transitionDuration: discSlideDurationMs,
            },
          ]}
        >
          <VinylDisc labelUrl={url} diameter={coverSize * discToCoverRatio} isRotating={disc.isPlaying} />
        </Animated.View>
      )}
      <View
        style={[
          styles.cover,
          { width: coverSize, height: coverSize, borderRadius: getCornerRadius(coverSize) },
        ]}
      >
        {url ? (
          <RemoteImage
            source={url}
            recyclingKey={url}
            cachePolicy="memory-disk"
            style={StyleSheet.absoluteFill}
          />
        ) : (
          <Music size={coverSize * 0.4} color={color.outline} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: color.surfaceRaised,
  },
  disc: { position: 'absolute', height: '100%', alignItems: 'flex-end', justifyContent: 'center' },
  dimmed: { opacity: opacity.disabled },
});
