import type { Track } from '@music-discovery/contract';
import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { clamp } from 'react-native-reanimated';
import { Logo } from '../../ui/logo.tsx';
import { Text } from '../../ui/text.tsx';
import { color, getTranslucentBackground, radius, spacing } from '../../ui/tokens.ts';
import { Waveform } from '../../ui/waveform.tsx';

const frameSize = { width: 207, height: 368 };
const minScale = 0.4;

/** The window height that the rest of the sheet and the safe areas need. */
const reservedHeight = 400;

/** A miniature of the share video. */
export function ShareVideoPreview({ track }: { track: Track }): ReactNode {
  const { height: windowHeight } = useWindowDimensions();
  const scale = clamp((windowHeight - reservedHeight) / frameSize.height, minScale, 1);

  return (
    <View
      accessible
      role="img"
      accessibilityLabel={`Video of ${track.title} by ${track.artist.displayName}`}
      style={[styles.preview, { height: frameSize.height * scale }]}
    >
      <View aria-hidden style={[styles.frame, { transform: [{ scale }] }]}>
        <Image source={track.thumbnailUrl} blurRadius={spacing.section} style={styles.backdrop} />
        <LinearGradient
          colors={[
            getTranslucentBackground(0.35),
            getTranslucentBackground(0.65),
            getTranslucentBackground(0.75),
          ]}
          style={StyleSheet.absoluteFill}
        />
        <Image source={track.coverUrl} style={styles.cover} />
        <View>
          <Text variant="heading" align="center" numberOfLines={2} allowFontScaling={false}>
            {track.title}
          </Text>
          <Text variant="caption" align="center" numberOfLines={1} allowFontScaling={false}>
            {track.artist.displayName}
          </Text>
        </View>
        <Waveform peaks={track.burstPeaks} height={36} highlightedRange={{ start: 0, end: 0.6 }} />
        <View style={styles.footer}>
          <Logo size={20} />
          <Text variant="micro" allowFontScaling={false}>
            Music Discovery Social
          </Text>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { alignItems: 'center', justifyContent: 'center' },
  frame: {
    ...frameSize,
    justifyContent: 'space-between',
    padding: spacing.lg,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: color.surfaceRaised,
  },
  backdrop: { position: 'absolute', inset: -spacing.section },
  cover: { width: '100%', aspectRatio: 1, borderRadius: radius.thumbnail },
  footer: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
});
