import { endpoints, type Conversation, type ConversationSummary } from '@music-discovery/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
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

export function useConversation(conversationId: string): UseQueryResult<Conversation> {
  const { api } = useUserServices();
  return useQuery({
    queryKey: chatKeys.conversation(conversationId),
    queryFn: () => api.callEndpoint(endpoints.getConversation, { params: { conversationId } }),
  });
}
