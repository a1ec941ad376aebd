import { endpoints, type ApiClient, type Message, type Page } from '@music-discovery/contract';
import type { QueryClient } from '@tanstack/react-query';
import { cacheTracks } from '../../api/entity-cache.ts';
import { chatKeys } from './chat-keys.ts';

const pageSize = 50;

/** The newest messages of a conversation, newest first. `nextCursor` leads to older ones. */
type MessageHistory = Page<Message>;

interface HistoryContext {
  api: ApiClient;
  queryClient: QueryClient;
}

function getCachedHistory(queryClient: QueryClient, conversationId: string): MessageHistory {
  return queryClient.getQueryData(chatKeys.messages(conversationId)) ?? { items: [], nextCursor: null };
}

function mergeMessages(messages: Message[], otherMessages: Message[]): Message[] {
  const messagesById = new Map([...messages, ...otherMessages].map((message) => [message.id, message]));
  return [...messagesById.values()].sort((a, b) => b.sequenceNumber - a.sequenceNumber);
}

async function loadPage(
  { api, queryClient }: HistoryContext,
  conversationId: string,
  cursor?: string,
): Promise<MessageHistory> {
  const requestTimeMs = Date.now();
  const page = await api.callEndpoint(endpoints.listMessages, {
    params: { conversationId },
    query: { limit: pageSize, cursor },
  });
  const tracks = page.items.flatMap((message) => message.track ?? []);
  cacheTracks(queryClient, tracks, requestTimeMs);
  return page;
}

/** Reloads as many messages as are cached, so that erased and hidden ones are removed from the cache. */
export async function loadHistory(context: HistoryContext, conversationId: string): Promise<MessageHistory> {
  const { queryClient } = context;
  const cachedIds = new Set(getCachedHistory(queryClient, conversationId).items.map((message) => message.id));
  let history = await loadPage(context, conversationId);
  while (history.nextCursor !== null && history.items.length < cachedIds.size) {
    const page = await loadPage(context, conversationId, history.nextCursor);
    history = { ...page, items: [...history.items, ...page.items] };
  }

  // These arrived on the socket during the requests, and can be newer than the first page.
  const liveMessages = getCachedHistory(queryClient, conversationId).items.filter(
    ({ id }) => !cachedIds.has(id),
  );
  return { ...history, items: mergeMessages(liveMessages, history.items) };
}

export async function loadOlderMessages(context: HistoryContext, conversationId: string): Promise<void> {
  const { queryClient } = context;
  const { nextCursor } = getCachedHistory(queryClient, conversationId);
  if (nextCursor === null) return;
  const page = await loadPage(context, conversationId, nextCursor);

  const history = getCachedHistory(queryClient, conversationId);
  // After a refetch the history can end elsewhere, and the page would leave a gap.
  if (history.nextCursor !== nextCursor) return loadOlderMessages(context, conversationId);
  queryClient.setQueryData(chatKeys.messages(conversationId), {
    ...page,
    items: mergeMessages(history.items, page.items),
  });
}

/** Bounds the history of a chat that is not open. The refetch that opens it restores the cursor. */
export function trimHistory(queryClient: QueryClient, conversationId: string): void {
  const { items } = getCachedHistory(queryClient, conversationId);
  if (items.length <= pageSize) return;
  queryClient.setQueryData(chatKeys.messages(conversationId), {
    items: items.slice(0, pageSize),
    nextCursor: null,
  });
}

export function addLiveMessage(queryClient: QueryClient, message: Message): void {
  const { conversationId, sequenceNumber, track } = message;
  const queryKey = chatKeys.messages(conversationId);
  const query = queryClient.getQueryCache().find({ queryKey });
  if (!query) return;

  const history = getCachedHistory(queryClient, conversationId);
  if (track) cacheTracks(queryClient, [track]);
  queryClient.setQueryData(queryKey, { ...history, items: mergeMessages(history.items, [message]) });
  if (!query.isActive()) trimHistory(queryClient, conversationId);

  // A gap in `sequenceNumber` is a missed message or one that a block hides. Only a refetch distinguishes them.
  const hasGap = sequenceNumber > (history.items[0]?.sequenceNumber ?? 0) + 1;
  if (hasGap) void queryClient.invalidateQueries({ queryKey });
}
