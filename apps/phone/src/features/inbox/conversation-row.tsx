import type { ConversationSummary } from '@music-discovery/contract';
import { useRouter } from 'expo-router';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUserServices } from '../../session/session-context.tsx';
import { CountBadge } from '../../ui/count-badge.tsx';
import { CoverArt } from '../../ui/cover-art.tsx';
import { OverlappingAvatars } from '../../ui/overlapping-avatars.tsx';
import { Pressable } from '../../ui/pressable.tsx';
import { Text } from '../../ui/text.tsx';
import { color, size, spacing } from '../../ui/tokens.ts';
import { formatConversationTitle, formatInboxTime, formatPreview } from '../chat/chat-format.ts';
import { isFailedMessage, type OutgoingMessage } from '../chat/outbox.ts';
import { useUnsentMessages } from '../chat/use-outbox.ts';

function formatUnsentPreview(unsentMessages: OutgoingMessage[]): string | undefined {
  if (unsentMessages.some(isFailedMessage)) return 'Message not sent';
  const lastMessage = unsentMessages.at(-1);
  return lastMessage && `Sending: ${lastMessage.body || 'a song'}`;
}

export function ConversationRow({ conversation }: { conversation: ConversationSummary }): ReactNode {
  const router = useRouter();
  const { viewerId } = useUserServices();
  const { id, isMuted, lastActivityAt, lastMessage, previewMembers, unreadCount } = conversation;
  const isUnread = unreadCount > 0;
  const title = formatConversationTitle(conversation);
  const unsentMessages = useUnsentMessages(id);
  const preview = formatUnsentPreview(unsentMessages) ?? formatPreview(conversation, viewerId);
  const previewColor = isUnread ? 'textPrimary' : 'textSecondary';
  const time = formatInboxTime(lastActivityAt);
  const details = [isUnread && `${unreadCount} unread`, isMuted && 'Muted', preview, time];

  return (
    <Pressable
      accessibilityLabel={title}
      aria-valuetext={details.filter(Boolean).join(', ')}
      onPress={() => router.navigate(`/conversations/${id}`)}
      style={styles.row}
    >
      <OverlappingAvatars users={previewMembers} />
      <View style={styles.lines}>
        <View style={styles.line}>
          <Text variant="bodyStrong" numberOfLines={1} style={styles.flexible}>
            {title}
          </Text>
          {isMuted && <BellOff size={size.iconInline} color={color.textSecondary} />}
          <Text variant="caption" color={isUnread ? 'accent' : 'textSecondary'}>
            {time}
          </Text>
        </View>
        <View style={styles.line}>
          {unsentMessages.length === 0 && lastMessage?.track && (
            <CoverArt url={lastMessage.track.thumbnailUrl} size={20} />
          )}
          <Text
            variant={isUnread ? 'label' : 'caption'}
            color={unsentMessages.some(isFailedMessage) ? 'danger' : previewColor}
            numberOfLines={1}
            style={styles.flexible}
          >
            {preview}
          </Text>
          <CountBadge count={unreadCount} />
        </View>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
  lines: { flex: 1, gap: spacing.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  flexible: { flex: 1 },
});
