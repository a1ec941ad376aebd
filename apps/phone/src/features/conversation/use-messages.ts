import { endpoints, type Message } from '@music-discovery/contract';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { NetworkError } from '../../api/api-client.ts';
import { useIsOnlineInForeground } from '../../offline/use-is-online.ts';
import { useUserServices } from '../../session/session-context.tsx';
import { chatKeys } from '../chat/chat-keys.ts';
import { loadHistory, loadOlderMessages, trimHistory } from '../chat/message-history.ts';

const maxMarkReadRetryCount = 3;

interface MessagesQuery {
  /** Newest first. Undefined until they are loaded or restored. */
  messages: Message[] | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
  hasOlderPage: boolean;
  olderPageError: Error | null;
  loadOlderPage: () => void;
}

export function useMessages(conversationId: string): MessagesQuery {
  const { api, queryClient } = useUserServices();
  const { data, error, refetch } = useQuery({
    queryKey: chatKeys.messages(conversationId),
    queryFn: () => loadHistory({ api, queryClient }, conversationId),
  });
  const olderPageMutation = useMutation({
    mutationFn: () => loadOlderMessages({ api, queryClient }, conversationId),
  });
  useEffect(() => () => trimHistory(queryClient, conversationId), [conversationId, queryClient]);

  return {
    messages: data?.items,
    error,
    refetch,
    hasOlderPage: Boolean(data?.nextCursor),
    olderPageError: olderPageMutation.error,
    loadOlderPage: () => {
      if (!olderPageMutation.isPending) olderPageMutation.mutate();
    },
  };
}

/** Marks `messages` as read while the screen is focused and the app is in the foreground. */
export function useMarkRead(conversationId: string, messages: Message[] | undefined): void {
  const { api, chat, viewerId } = useUserServices();
  const isFocused = useIsFocused();
  const canSendRequest = useIsOnlineInForeground();
  const lastSequenceNumber = messages?.find((message) => message.senderId !== viewerId)?.sequenceNumber;
  const { mutate: markRead } = useMutation({
    mutationFn: (sequenceNumber: number) =>
      api.callEndpoint(endpoints.markConversationRead, {
        params: { conversationId },
        body: { sequenceNumber },
      }),
    retry: (failureCount, error) => error instanceof NetworkError && failureCount < maxMarkReadRetryCount,
    onSuccess: chat.scheduleInboxRefresh,
  });

  useEffect(() => {
    if (isFocused && canSendRequest && lastSequenceNumber !== undefined) markRead(lastSequenceNumber);
  }, [canSendRequest, isFocused, lastSequenceNumber, markRead]);
}
