import type { ApiClient } from '@music-discovery/contract';
import type { QueryClient, QueryKey } from '@tanstack/react-query';
import type { Dependencies } from '../../dependencies.ts';
import type { KeyValueStorage } from '../../offline/stored-value.ts';
import { ChatConnection } from './chat-connection.ts';
import { chatKeys } from './chat-keys.ts';
import { addLiveMessage } from './message-history.ts';
import { Outbox } from './outbox.ts';

/** The messages and read marks within this time share one refetch of the Inbox. */
const inboxRefreshDelayMs = 750;

interface ChatSession {
  api: ApiClient;
  getAccessToken: () => string;
  queryClient: QueryClient;
  storage: KeyValueStorage;
}

export interface ChatServices {
  connection: ChatConnection;
  outbox: Outbox;
  /** Refetches the chat and connection queries that are on screen, and marks the others as stale. */
  refreshChat: () => Promise<void>;
  scheduleInboxRefresh: () => void;
  stopChat: () => void;
}

export function createChatServices(
  { apiBaseUrl, createWebSocket, deviceStatus }: Dependencies,
  { api, getAccessToken, queryClient, storage }: ChatSession,
): ChatServices {
  let inboxTimeoutId: ReturnType<typeof setTimeout> | undefined;

  async function refreshQueries(queryKey: QueryKey): Promise<void> {
    // An invalidation alone would keep a query's first request, whose response can predate the change.
    await queryClient.cancelQueries({ queryKey });
    await queryClient.invalidateQueries({ queryKey });
  }

  function scheduleInboxRefresh(): void {
    inboxTimeoutId ??= setTimeout(() => {
      inboxTimeoutId = undefined;
      void refreshQueries(chatKeys.inbox);
    }, inboxRefreshDelayMs);
  }

  const refreshChat = (): Promise<void> => refreshQueries(chatKeys.all);
  const connection = new ChatConnection({
    api,
    apiBaseUrl,
    createWebSocket,
    deviceStatus,
    getAccessToken,
    onMessage: (message) => {
      addLiveMessage(queryClient, message);
      scheduleInboxRefresh();
    },
    onStale: () => {
      void refreshChat();
      // The network can recover while the phone stays online, and the backoff alone would wait up to 60 s.
      void outbox.queue.flushWrites();
    },
  });
  const outbox: Outbox = new Outbox({
    deviceStatus,
    storage,
    sendMessage: ({ conversationId, ...message }) => connection.sendMessage(conversationId, message),
  });

  function stopChat(): void {
    outbox.stop();
    connection.stop();
    clearTimeout(inboxTimeoutId);
  }

  return { connection, outbox, refreshChat, scheduleInboxRefresh, stopChat };
}
