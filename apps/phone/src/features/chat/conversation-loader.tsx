import type { Conversation, ConversationSummary } from '@music-discovery/contract';
import { useQueryClient } from '@tanstack/react-query';
import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { describeError, isUnavailableError } from '../../api/describe-error.ts';
import { EmptyState } from '../../ui/empty-state.tsx';
import { ErrorState } from '../../ui/error-state.tsx';
import { RowPlaceholders } from '../../ui/row-placeholders.tsx';
import { ScreenHeader } from '../../ui/screen-header.tsx';
import { Screen } from '../../ui/screen.tsx';
import { spacing } from '../../ui/tokens.ts';
import { UnsentMessage } from './unsent-message.tsx';
import { findCachedSummary, useConversation } from './use-inbox.ts';
import { useUnsentMessages } from './use-outbox.ts';

export interface ConversationProps {
  conversation: Conversation;
}

export interface ConversationSummaryProps {
  conversation: ConversationSummary & Partial<Conversation>;
}

interface ConversationLoaderProps {
  content: ComponentType<ConversationProps>;
  /** Shown with the Inbox's copy until the conversation loads, so that it opens at once and offline. */
  summaryContent?: ComponentType<ConversationSummaryProps>;
}

/** Shows `content` for the route's conversation, or its loading, error or unavailable state. */
export function ConversationLoader({
  content: Content,
  summaryContent: SummaryContent,
}: ConversationLoaderProps): ReactNode {
  const { conversationId } = useLocalSearchParams<{ conversationId: string }>();
  const { data: conversation, error, refetch } = useConversation(conversationId);
  const summary = findCachedSummary(useQueryClient(), conversationId);

  if (isUnavailableError(error)) {
    return (
      <StatusScreen>
        <UnavailableConversation conversationId={conversationId} />
      </StatusScreen>
    );
  }
  if (conversation) return <Content key={conversationId} conversation={conversation} />;
  if (summary && SummaryContent) return <SummaryContent key={conversationId} conversation={summary} />;
  return (
    <StatusScreen>
      {error ? (
        <ErrorState message="Can't load this chat" description={describeError(error)} onRetry={refetch} />
      ) : (
        <RowPlaceholders thumbnail="avatar" />
      )}
    </StatusScreen>
  );
}

/** Lists the unsent messages, so that the user can still copy or delete them. */
function UnavailableConversation({ conversationId }: { conversationId: string }): ReactNode {
  const unsentMessages = useUnsentMessages(conversationId);

  return (
    <ScrollView contentContainerStyle={styles.unavailable}>
      <EmptyState title="Chat unavailable" message="This chat has ended, or you're no longer in it." />
      {unsentMessages.map((message) => (
        <UnsentMessage key={message.id} message={message} />
      ))}
    </ScrollView>
  );
}

function StatusScreen({ children }: { children: ReactNode }): ReactNode {
  const router = useRouter();

  return (
    <Screen>
      <ScreenHeader onBack={router.back} />
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  unavailable: { flexGrow: 1, padding: spacing.gutter },
});
