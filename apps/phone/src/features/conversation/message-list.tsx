import { useEffect, useRef, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { describeError } from '../../api/describe-error.ts';
import { EmptyState } from '../../ui/empty-state.tsx';
import { ErrorState } from '../../ui/error-state.tsx';
import { SkeletonGroup } from '../../ui/skeleton-group.tsx';
import { Skeleton } from '../../ui/skeleton.tsx';
import { radius, spacing } from '../../ui/tokens.ts';
import type { ConversationSummaryProps } from '../chat/conversation-loader.tsx';
import { UnsentMessage } from '../chat/unsent-message.tsx';
import { useUnsentMessages } from '../chat/use-outbox.ts';
import { buildMessageRows, type MessageRow } from './message-rows.ts';
import { SentMessage } from './sent-message.tsx';
import { useMarkRead, useMessages } from './use-messages.ts';

/** New messages scroll into view only within this distance of the newest one, not while reading history. */
const visibleContentPosition = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

export function MessageList({ conversation }: ConversationSummaryProps): ReactNode {
  const listRef = useRef<FlatList<MessageRow>>(null);
  const { messages, error, refetch, hasOlderPage, olderPageError, loadOlderPage } = useMessages(
    conversation.id,
  );
  const unsentMessages = useUnsentMessages(conversation.id);
  useMarkRead(conversation.id, messages);

  const lastUnsentId = unsentMessages.at(-1)?.id;
  useEffect(() => {
    if (lastUnsentId) listRef.current?.scrollToOffset({ offset: 0 });
  }, [lastUnsentId]);

  const rows = buildMessageRows(messages ?? [], unsentMessages);

  /** Shown above the oldest message. */
  function renderStatus(): ReactNode {
    if (!messages && error) {
      return (
        <ErrorState message="Can't load messages" description={describeError(error)} onRetry={refetch} />
      );
    }
    if (hasOlderPage && olderPageError)
      return <ErrorState message="Can't load earlier messages" onRetry={loadOlderPage} />;
    if (!messages || hasOlderPage) return <MessagePlaceholders />;
    if (rows.length > 0 || conversation.isReadOnly) return null;
    return <EmptyState title="No messages yet" message="Say hello, or open with a song." />;
  }

  return (
    <FlatList
      ref={listRef}
      accessibilityLabel="Messages"
      inverted
      data={rows}
      keyExtractor={(row) => row.message.id}
      renderItem={({ item: row }) =>
        row.kind === 'sent' ? (
          <SentMessage {...row} isGroup={conversation.kind === 'group'} />
        ) : (
          <UnsentMessage message={row.message} />
        )
      }
      ListFooterComponent={<View>{renderStatus()}</View>}
      onEndReached={loadOlderPage}
      initialNumToRender={16}
      maintainVisibleContentPosition={visibleContentPosition}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

function MessagePlaceholders(): ReactNode {
  return (
    <SkeletonGroup style={styles.placeholders}>
      <Skeleton width="58%" height={42} borderRadius={radius.sheet} />
      <View style={styles.ownPlaceholder}>
        <Skeleton width="44%" height={42} borderRadius={radius.sheet} />
      </View>
      <Skeleton width="70%" height={42} borderRadius={radius.sheet} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  placeholders: { gap: spacing.sm, paddingVertical: spacing.sm },
  ownPlaceholder: { alignItems: 'flex-end' },
});
