import { useRouter } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CountBadge } from '../../ui/count-badge.tsx';
import { MenuRow } from '../../ui/menu-row.tsx';
import { OverlappingAvatars } from '../../ui/overlapping-avatars.tsx';
import { Pressable } from '../../ui/pressable.tsx';
import { RowGroup } from '../../ui/row-group.tsx';
import { Text } from '../../ui/text.tsx';
import { color, maxFontScale, radius, size, spacing } from '../../ui/tokens.ts';
import { useIsNarrowWindow } from '../../ui/use-is-narrow-window.ts';
import { formatNameList, formatShortName } from '../chat/chat-format.ts';
import { useInboxCounts } from '../chat/use-inbox.ts';
import { useConnectionRequests } from '../connections/use-connections.ts';

function formatSenders(displayNames: string[]): string {
  const names = displayNames.slice(0, 2).map(formatShortName);
  if (displayNames.length > names.length) names.push('others');
  return `${formatNameList(names)} ${names.length === 1 ? 'wants' : 'want'} to connect`;
}

/** The Inbox's link to Connections. It is highlighted while requests are pending. */
export function ConnectionsCard(): ReactNode {
  const router = useRouter();
  const isNarrow = useIsNarrowWindow();
  const { incomingRequestCount } = useInboxCounts();
  const senders = useConnectionRequests('incoming').items?.map((request) => request.user) ?? [];

  if (senders.length === 0) {
    return (
      <View style={styles.margin}>
        <RowGroup>
          <MenuRow
            label="Connections"
            icon={UsersRound}
            onPress={() => router.navigate('/connections?tab=connected')}
          />
        </RowGroup>
      </View>
    );
  }

  const summary = formatSenders(senders.map((sender) => sender.displayName));
  return (
    <Pressable
      accessibilityLabel="Connection requests"
      aria-valuetext={summary}
      onPress={() => router.navigate('/connections')}
      style={[styles.card, styles.margin]}
    >
      <OverlappingAvatars
        users={senders}
        size={40}
        layout={isNarrow ? 'diagonal' : 'row'}
        ringColor="accent"
      />
      <View style={styles.lines}>
        <Text variant="bodyStrong" color="onAccent" maxFontSizeMultiplier={maxFontScale.label}>
          Connection requests
        </Text>
        <Text variant="caption" color="onAccent" numberOfLines={2}>
          {summary}
        </Text>
      </View>
      <CountBadge count={incomingRequestCount} variant="dark" />
      <ChevronRight size={size.iconSmall} color={color.onAccent} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  margin: { marginHorizontal: spacing.gutter, marginBottom: spacing.md },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 72,
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: color.accent,
  },
  lines: { flex: 1, marginLeft: spacing.sm },
});
