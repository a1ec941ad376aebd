import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OfflineBanner } from '../../offline/offline-banner.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Text } from '../../ui/text.tsx';
import { spacing } from '../../ui/tokens.ts';
import { ConversationLoader, type ConversationSummaryProps } from '../chat/conversation-loader.tsx';
import { ConnectButton } from '../connections/connect-button.tsx';
import { ChatHeader } from './chat-header.tsx';
import { Composer } from './composer.tsx';
import { MessageList } from './message-list.tsx';

export function ChatScreen(): ReactNode {
  return <ConversationLoader content={Chat} summaryContent={Chat} />;
}

function Chat({ conversation }: ConversationSummaryProps): ReactNode {
  const insets = useSafeAreaInsets();

  return (
    <Screen>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={insets.top} style={styles.flexible}>
        <ChatHeader conversation={conversation} />
        <OfflineBanner message="Messages will be sent when you reconnect." style={styles.banner} />
        <View style={styles.flexible}>
          <MessageList conversation={conversation} />
        </View>
        {conversation.isReadOnly ? (
          <ReadOnlyNotice conversation={conversation} />
        ) : (
          <Composer conversationId={conversation.id} />
        )}
      </KeyboardAvoidingView>
    </Screen>
  );
}

function ReadOnlyNotice({ conversation }: ConversationSummaryProps): ReactNode {
  const [peer] = conversation.previewMembers;

  return (
    <View style={styles.notice}>
      <Text variant="caption" color="textSecondary" style={styles.flexible}>
        You're no longer connected, so you can't send messages here.
      </Text>
      {peer && <ConnectButton user={peer} />}
    </View>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  banner: { marginTop: spacing.sm },
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
});
