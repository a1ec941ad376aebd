/** The query keys of chat and connections. One prefix lets `ChatConnection` refresh them all. */
export const chatKeys = {
  all: ['chat'] as const,
  /** The prefix of the two queries that every new message changes. */
  inbox: ['chat', 'inbox'] as const,
  inboxCounts: ['chat', 'inbox', 'counts'] as const,
  conversations: ['chat', 'inbox', 'conversations'] as const,
  conversation: (conversationId: string) => ['chat', 'conversation', conversationId] as const,
  messages: (conversationId: string) => ['chat', 'messages', conversationId] as const,
  connections: ['chat', 'connections'] as const,
  connectionStatus: (userId: string) => ['chat', 'connectionStatus', userId] as const,
  requests: (direction: 'incoming' | 'outgoing') => ['chat', 'requests', direction] as const,
};
