import type { ConversationSummary } from '@music-discovery/contract';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SheetList } from '../../lists/sheet-list.tsx';
import { useIsOnline } from '../../offline/use-is-online.ts';
import { useUserServices } from '../../session/session-context.tsx';
import { BottomSheet } from '../../ui/bottom-sheet.tsx';
import { Button } from '../../ui/button.tsx';
import { InlineError } from '../../ui/inline-error.tsx';
import { OverlappingAvatars } from '../../ui/overlapping-avatars.tsx';
import { Text } from '../../ui/text.tsx';
import { color, size, spacing } from '../../ui/tokens.ts';
import { useAnnouncement } from '../../ui/use-announcement.ts';
import { formatConversationTitle, formatSendFailure } from './chat-format.ts';
import { isFailedMessage } from './outbox.ts';
import { useConversations } from './use-inbox.ts';
import { useSendMessage, useUnsentMessages } from './use-outbox.ts';

interface SendInChatSheetProps {
  trackId: string;
  isOpen: boolean;
  onClose: () => void;
}

/** Remains open after a send, so that one track can be sent to several conversations. */
export function SendInChatSheet({ trackId, isOpen, onClose }: SendInChatSheetProps): ReactNode {
  return (
    <BottomSheet isOpen={isOpen} onClose={onClose} title="Send in chat">
      <RecipientList trackId={trackId} />
    </BottomSheet>
  );
}

/** Keeps the initial order, because a send moves its conversation to the start of `conversations`. */
function useStableOrder(conversations: ConversationSummary[] | undefined): ConversationSummary[] | undefined {
  const [orderedIds, setOrderedIds] = useState<string[]>([]);
  const newIds = conversations?.map(({ id }) => id).filter((id) => !orderedIds.includes(id)) ?? [];
  if (newIds.length > 0) setOrderedIds([...orderedIds, ...newIds]);
  return (
    conversations && [...conversations].sort((a, b) => orderedIds.indexOf(a.id) - orderedIds.indexOf(b.id))
  );
}

function RecipientList({ trackId }: { trackId: string }): ReactNode {
  const conversations = useConversations();
  const items = useStableOrder(conversations.items?.filter((conversation) => !conversation.isReadOnly));

  return (
    <SheetList
      list={{ ...conversations, items }}
      renderItem={(conversation) => (
        <RecipientRow key={conversation.id} conversation={conversation} trackId={trackId} />
      )}
      emptyMessage="No chats yet. Tap Connect on someone's profile to start one."
      errorMessage="Can't load your chats"
    />
  );
}

function RecipientRow({
  conversation,
  trackId,
}: {
  conversation: ConversationSummary;
  trackId: string;
}): ReactNode {
  const { outbox } = useUserServices().chat;
  const sendMessage = useSendMessage(conversation.id);
  const [messageId, setMessageId] = useState<string>();
  const unsentMessage = useUnsentMessages(conversation.id).find((message) => message.id === messageId);
  const failedMessage = unsentMessage && isFailedMessage(unsentMessage) ? unsentMessage : undefined;
  const title = formatConversationTitle(conversation);

  return (
    <View style={styles.row}>
      <OverlappingAvatars users={conversation.previewMembers} size={size.touchTarget} ringColor="surface" />
      <View style={styles.lines}>
        <Text variant="bodyStrong" numberOfLines={1}>
          {title}
        </Text>
        <InlineError message={failedMessage && formatSendFailure(failedMessage.errorCode)} />
      </View>
      {messageId === undefined && (
        <Button
          label="Send"
          variant="secondary"
          accessibilityLabel={`Send to ${title}`}
          onPress={() => setMessageId(sendMessage({ body: '', trackId }))}
        />
      )}
      {messageId !== undefined && !failedMessage && <SendStatus isSent={!unsentMessage} />}
      {failedMessage && (
        <Button label="Retry" variant="secondary" onPress={() => outbox.retryFailedMessage(failedMessage)} />
      )}
    </View>
  );
}

function SendStatus({ isSent }: { isSent: boolean }): ReactNode {
  const pendingText = useIsOnline() ? 'Sending…' : 'Will send';
  const statusText = isSent ? 'Sent' : pendingText;
  const Icon = isSent ? Check : Clock;
  const colorName = isSent ? 'accent' : 'textSecondary';
  useAnnouncement(statusText);

  return (
    <View style={styles.status}>
      <Icon size={size.iconSmall} color={color[colorName]} />
      <Text variant="label" color={colorName}>
        {statusText}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 60,
    paddingHorizontal: spacing.gutter,
  },
  lines: { flex: 1 },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingHorizontal: spacing.sm },
});
