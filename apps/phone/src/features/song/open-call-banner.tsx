import type { Role } from '@music-discovery/contract';
import MicVocal from 'lucide-react-native/icons/mic-vocal';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUserServices } from '../../session/session-context.tsx';
import { Text } from '../../ui/text.tsx';
import { color, radius, size, spacing } from '../../ui/tokens.ts';
import { ConnectButton } from '../connections/connect-button.tsx';
import { formatOpenCall } from '../tracks/format-open-call.ts';
import type { StaticTrackFields } from './static-track-fields.ts';

interface OpenCallBannerProps {
  role: Role;
  artist: StaticTrackFields['artist'];
}

export function OpenCallBanner({ role, artist }: OpenCallBannerProps): ReactNode {
  const { viewerId } = useUserServices();

  return (
    <View style={styles.card}>
      <MicVocal size={size.iconSmall} color={color.textPrimary} />
      <Text variant="label" style={styles.label}>
        {formatOpenCall(role)}
      </Text>
      {artist.id !== viewerId && <ConnectButton user={artist} variant="outline" />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: size.touchTarget,
    padding: spacing.sm,
    paddingLeft: spacing.gutter,
    borderRadius: radius.card,
    backgroundColor: color.controlFill,
  },
  label: { flex: 1 },
});
