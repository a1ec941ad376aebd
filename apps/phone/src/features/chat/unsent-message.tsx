import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../offline/use-is-online.ts';
import { useUserServices } from '../../session/session-context.tsx';
import { Button } from '../../ui/button.tsx';
import { Text } from '../../ui/text.tsx';
import { color, spacing } from '../../ui/tokens.ts';
import { formatSendFailure } from './chat-format.ts';
import { MessageBubble } from './message-bubble.tsx';
import { isFailedMessage, type FailedMessage, type OutgoingMessage } from './outbox.ts';
import { TrackCard } from './track-card.tsx';
import { useCopyMessage } from './use-copy-message.ts';

export function UnsentMessage({ message }: { message: OutgoingMessage }): ReactNode {
  const copyMessage = useCopyMessage();
  const { body, trackId } = message;

  return (
    <View style={styles.parts}>
      {body !== '' && (
        <MessageBubble
          body={body}
          senderName={null}
          hasTail={trackId === null}
          onLongPress={() => copyMessage(body)}
        />
      )}
      {trackId !== null && <TrackCard trackId={trackId} />}
      {isFailedMessage(message) ? <FailedStatus message={message} /> : <PendingStatus />}
    </View>
  );
}

function PendingStatus(): ReactNode {
  const isOnline = useIsOnline();

  return (
    <View style={styles.status}>
      <Clock size={12} color={color.textSecondary} />
      <Text variant="micro" color="textSecondary">
        {isOnline ? 'Sending…' : 'Waiting for a connection'}
      </Text>
    </View>
  );
}

function FailedStatus({ message }: { message: FailedMessage }): ReactNode {
  const { outbox } = useUserServices().chat;

  return (
    <>
      <Text role="alert" variant="caption" color="danger" align="right">
        {formatSendFailure(message.errorCode)}
      </Text>
      <View style={styles.buttons}>
        <Button label="Delete" variant="text" onPress={() => outbox.deleteFailedMessage(message.id)} />
        <Button label="Retry" variant="secondary" onPress={() => outbox.retryFailedMessage(message)} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  parts: { alignItems: 'flex-end', gap: spacing.xs, paddingTop: spacing.xs },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingHorizontal: spacing.xs },
  buttons: { flexDirection: 'row', gap: spacing.gutter },
});
