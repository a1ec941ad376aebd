import type { Conversation } from '@music-discovery/contract';
import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';
import { describeError, hasErrorCode } from '../../api/describe-error.ts';
import { EmptyState } from '../../ui/empty-state.tsx';
import { ErrorState } from '../../ui/error-state.tsx';
import { RowPlaceholders } from '../../ui/row-placeholders.tsx';
import { ScreenHeader } from '../../ui/screen-header.tsx';
import { Screen } from '../../ui/screen.tsx';
import { useConversation } from './use-inbox.ts';

export interface ConversationProps {
  conversation: Conversation;
}

/** Shows `content` for the route's conversation, or a screen that says why it cannot. */
export function ConversationLoader({
  content: Content,
}: {
  content: ComponentType<ConversationProps>;
}): ReactNode {
  const router = useRouter();
  const { conversationId } = useLocalSearchParams<{ conversationId: string }>();
  const { data: conversation, error, refetch } = useConversation(conversationId);
  const isUnavailable = hasErrorCode(error, 'not_found') || hasErrorCode(error, 'invalid_input');
  if (conversation && !isUnavailable) return <Content key={conversation.id} conversation={conversation} />;

  function renderStatus(): ReactNode {
    if (isUnavailable)
      return <EmptyState title="Chat unavailable" message="You're no longer in this chat." />;
    if (!error) return <RowPlaceholders thumbnail="avatar" />;
    return <ErrorState message="Can't load this chat" description={describeError(error)} onRetry={refetch} />;
  }

  return (
    <Screen>
      <ScreenHeader onBack={router.back} />
      {renderStatus()}
    </Screen>
  );
}
