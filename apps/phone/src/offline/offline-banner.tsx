import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Text } from '../ui/text.tsx';
import { color, radius, spacing } from '../ui/tokens.ts';
import { useIsOnline } from './use-is-online.ts';

interface OfflineBannerProps {
  /** The effect of being offline on this screen. */
  message?: string;
  style?: ViewStyle;
}

/** Renders nothing while the phone is online. */
export function OfflineBanner({
  message = 'Likes and Top 8 changes will sync later.',
  style,
}: OfflineBannerProps): ReactNode {
  const isOnline = useIsOnline();
  if (isOnline) return null;

  return (
    <View accessible role="alert" aria-live="polite" style={[styles.banner, style]}>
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
