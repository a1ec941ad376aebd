import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text.tsx';
import { color, radius, spacing } from './tokens.ts';

interface OfflineBannerProps {
  /** What being offline means on this screen. */
  message?: string;
}

export function OfflineBanner({
  message = 'Likes and Top 8 changes will sync later.',
}: OfflineBannerProps): ReactNode {
  return (
    <View accessible role="alert" aria-live="polite" style={styles.banner}>
      <WifiOff size={20} color={color.onAccent} />
      <View style={styles.text}>
        <Text variant="label" color="onAccent">
          You're offline
        </Text>
        <Text variant="caption" color="onAccent">
          {message}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.gutter,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 10,
    borderRadius: radius.card,
    backgroundColor: color.surfaceInverse,
  },
  text: { flex: 1 },
});
