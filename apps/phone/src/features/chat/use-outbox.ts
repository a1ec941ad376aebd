import { useRouter } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useDependencies } from '../../dependencies.ts';
import { useUserServices } from '../../session/session-context.tsx';
import { useShowToast } from '../../ui/toast.tsx';
import type { MessageContent, OutgoingMessage } from './outbox.ts';

/** A conversation's failed messages, then its queued ones, each oldest first. */
export function useUnsentMessages(conversationId: string): OutgoingMessage[] {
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

/** A queued message can be rejected long after the user has left its chat. */
export function useFailedMessageToasts(): void {
  const router = useRouter();
  const showToast = useShowToast();
  const { outbox } = useUserServices().chat;

  useEffect(
    () =>
      outbox.store.subscribe(({ failedMessages }, previousState) => {
        const message = failedMessages.at(-1);
        if (!message || previousState.failedMessages.includes(message)) return;
        showToast({
          message: "A message wasn't sent.",
          action: {
            label: 'Open chat',
            onPress: () => router.navigate(`/conversations/${message.conversationId}`),
          },
        });
      }),
    [outbox, router, showToast],
  );
}
