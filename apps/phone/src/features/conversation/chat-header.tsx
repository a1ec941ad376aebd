import { useRouter } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUserServices } from '../../session/session-context.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { OverlappingAvatars } from '../../ui/overlapping-avatars.tsx';
import { Text } from '../../ui/text.tsx';
import { color, size, spacing } from '../../ui/tokens.ts';
import { formatConversationTitle, formatNameList, formatShortName } from '../chat/chat-format.ts';
import type { ConversationSummaryProps } from '../chat/conversation-loader.tsx';

function formatSubtitle(
  { kind, members, previewMembers }: ConversationSummaryProps['conversation'],
  viewerId: string,
): string {
  if (kind === 'direct') return previewMembers.map((member) => `@${member.handle}`).join();
  if (!members) return 'Group';
  const names = members
    .filter((member) => member.id !== viewerId)
    .map((member) => formatShortName(member.displayName));
  return names.length > 0 ? formatNameList([...names, 'you']) : 'Only you';
}

export function ChatHeader({ conversation }: ConversationSummaryProps): ReactNode {
  const router = useRouter();
  const { viewerId } = useUserServices();

  return (
    <View style={styles.header}>
      <IconButton icon={ChevronLeft} accessibilityLabel="Back" onPress={() => router.back()} />
      <OverlappingAvatars users={conversation.previewMembers} size={size.touchTarget} />
      <View style={styles.lines}>
        <Text role="heading" variant="bodyStrong" numberOfLines={1}>
          {formatConversationTitle(conversation)}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {formatSubtitle(conversation, viewerId)}
        </Text>
      </View>
      <IconButton
        icon={Ellipsis}
        accessibilityLabel="Chat settings"
        onPress={() => router.navigate(`/conversations/${conversation.id}/settings`)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: color.divider,
  },
  lines: { flex: 1 },
});
