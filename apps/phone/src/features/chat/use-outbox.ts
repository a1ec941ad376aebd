import { useStore } from 'zustand';
import { useDependencies } from '../../dependencies.ts';
import { useUserServices } from '../../session/session-context.tsx';
import type { FailedMessage, MessageContent, OutgoingMessage } from './outbox.ts';

/** A conversation's failed messages, then its queued ones, each oldest first. */
export function useUnsentMessages(conversationId: string): (OutgoingMessage | FailedMessage)[] {
  const { outbox } = useUserServices().chat;
  const failedMessages = useStore(outbox.store, (state) => state.failedMessages);
  const queuedMessages = useStore(outbox.queue.store, (state) => state.writes);
  return [...failedMessages, ...queuedMessages].filter(
    (message) => message.conversationId === conversationId,
  );
}

/** Returns a function that queues a message and returns its id. */
export function useSendMessage(conversationId: string): (content: MessageContent) => string {
  const { createUuid } = useDependencies();
  const { chat, pushRegistration } = useUserServices();

  return (content) => {
    const id = createUuid();
    chat.outbox.queue.enqueueWrite({ ...content, id, conversationId });
    void pushRegistration.requestPermissionOnce();
    return id;
  };
}
