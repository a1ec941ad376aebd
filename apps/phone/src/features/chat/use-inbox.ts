import { endpoints, type Conversation, type ConversationSummary, type Page } from '@music-discovery/contract';
import { useQuery, type InfiniteData, type QueryClient, type UseQueryResult } from '@tanstack/react-query';
import { cacheUsers } from '../../api/entity-cache.ts';
import { usePagedList, type PagedList } from '../../lists/use-paged-list.ts';
import { useUserServices } from '../../session/session-context.tsx';
import { chatKeys } from './chat-keys.ts';

export function useInboxCounts(): { incomingRequestCount: number; unreadMessageCount: number } {
  const { api } = useUserServices();
  const { data } = useQuery({
    queryKey: chatKeys.inboxCounts,
    queryFn: () => api.callEndpoint(endpoints.getInboxCounts, {}),
  });
  return data ?? { incomingRequestCount: 0, unreadMessageCount: 0 };
}

export function useConversations(): PagedList<ConversationSummary> {
  const { api } = useUserServices();
  return usePagedList(chatKeys.conversations, (cursor) =>
    api.callEndpoint(endpoints.listConversations, { query: { cursor } }),
  );
}

export function findCachedSummary(
  queryClient: QueryClient,
  conversationId: string,
): ConversationSummary | undefined {
  const inbox = queryClient.getQueryData<InfiniteData<Page<ConversationSummary>>>(chatKeys.conversations);
  return inbox?.pages.flatMap((page) => page.items).find((summary) => summary.id === conversationId);
}

export function useConversation(conversationId: string): UseQueryResult<Conversation> {
  const { api, queryClient } = useUserServices();
  return useQuery({
    queryKey: chatKeys.conversation(conversationId),
    queryFn: async () => {
      const requestTimeMs = Date.now();
      const conversation = await api.callEndpoint(endpoints.getConversation, { params: { conversationId } });
      cacheUsers(queryClient, conversation.members, requestTimeMs);
      return conversation;
    },
  });
}
