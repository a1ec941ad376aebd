import { z } from 'zod';
import type { EndpointTable } from '../endpoint.ts';
import { limits } from '../limits.ts';
import { createPageSchema, pageQuerySchema } from '../pagination.ts';
import { createNameSchema, idSchema, removeDuplicates, timestampSchema } from '../text.ts';
import { messageInputSchema, messageSchema } from './messages.ts';
import { userSummarySchema } from './profiles.ts';

const conversationSummarySchema = z.object({
  id: idSchema,
  kind: z.enum(['direct', 'group']),
  /** Null for a direct conversation. */
  name: z.string().nullable(),
  /** The two longest-standing members other than the caller. */
  previewMembers: z.array(userSummarySchema),
  isMuted: z.boolean(),
  /** True for a direct conversation whose members are no longer connected. */
  isReadOnly: z.boolean(),
  /** At most `limits.maxUnreadCount`. */
  unreadCount: z.int(),
  lastMessage: messageSchema.nullable(),
  /** When `lastMessage` was sent or, without one, when the caller joined. */
  lastActivityAt: timestampSchema,
});

export type ConversationSummary = z.output<typeof conversationSummarySchema>;

const conversationSchema = conversationSummarySchema.extend({
  /** The member who can rename a group and remove members. Null for a direct conversation. */
  ownerId: idSchema.nullable(),
  /** Every member, the caller included, longest-standing first. */
  memberIds: z.array(idSchema),
  /** The members that the caller can see. */
  members: z.array(userSummarySchema),
});

export type Conversation = z.output<typeof conversationSchema>;

export const groupNameSchema = createNameSchema(limits.maxGroupNameLength);

const otherMemberIdsSchema = z
  .array(idSchema)
  .overwrite(removeDuplicates)
  .max(limits.maxGroupMemberCount - 1);

const conversationInputSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('direct'), memberIds: z.tuple([idSchema]) }),
  z.object({
    kind: z.literal('group'),
    /** The idempotency key: a repeat returns the existing group unchanged. */
    id: idSchema.optional(),
    memberIds: otherMemberIdsSchema.min(limits.minGroupMemberCount - 1),
    name: groupNameSchema,
  }),
]);

export const sequenceNumberSchema = z.int32().min(0);

const conversationParamsSchema = z.object({ conversationId: idSchema });

export const conversationEndpoints = {
  getInboxCounts: {
    method: 'GET',
    path: '/me/inbox-counts',
    summary: 'Counts incoming connection requests, and unread messages outside muted conversations',
    access: 'profile',
    response: z.object({ incomingRequestCount: z.int(), unreadMessageCount: z.int() }),
  },
  listConversations: {
    method: 'GET',
    path: '/conversations',
    summary: "Lists the caller's conversations, most recently active first",
    access: 'profile',
    query: pageQuerySchema,
    response: createPageSchema(conversationSummarySchema),
  },
  createConversation: {
    method: 'POST',
    path: '/conversations',
    summary: "Creates a group of the caller's connections, or returns the direct conversation with one",
    access: 'profile',
    body: conversationInputSchema,
    response: conversationSchema,
  },
  getConversation: {
    method: 'GET',
    path: '/conversations/:conversationId',
    summary: 'Returns a conversation with its members',
    access: 'profile',
    params: conversationParamsSchema,
    response: conversationSchema,
  },
  renameGroup: {
    method: 'PATCH',
    path: '/conversations/:conversationId',
    summary: 'Renames a group that the caller owns',
    access: 'profile',
    params: conversationParamsSchema,
    body: z.object({ name: groupNameSchema }),
  },
  addGroupMembers: {
    method: 'POST',
    path: '/conversations/:conversationId/members',
    summary: "Adds some of the caller's connections to a group",
    access: 'profile',
    params: conversationParamsSchema,
    body: z.object({ memberIds: otherMemberIdsSchema.min(1) }),
  },
  removeGroupMember: {
    method: 'DELETE',
    path: '/conversations/:conversationId/members/:userId',
    summary: 'Leaves a group, or removes another member from a group that the caller owns',
    access: 'profile',
    params: conversationParamsSchema.extend({ userId: idSchema }),
  },
  muteConversation: {
    method: 'PUT',
    path: '/conversations/:conversationId/mute',
    summary: "Stops a conversation's push notifications for the caller",
    access: 'profile',
    params: conversationParamsSchema,
  },
  unmuteConversation: {
    method: 'DELETE',
    path: '/conversations/:conversationId/mute',
    summary: "Resumes a conversation's push notifications for the caller",
    access: 'profile',
    params: conversationParamsSchema,
  },
  markConversationRead: {
    method: 'PUT',
    path: '/conversations/:conversationId/read',
    summary: 'Marks the messages up to a sequence number as read',
    access: 'profile',
    params: conversationParamsSchema,
    body: z.object({ sequenceNumber: sequenceNumberSchema }),
  },
  listMessages: {
    method: 'GET',
    path: '/conversations/:conversationId/messages',
    summary: 'Lists messages, newest first',
    access: 'profile',
    params: conversationParamsSchema,
    query: pageQuerySchema.extend({
      afterSequenceNumber: z.coerce.number<number>().pipe(sequenceNumberSchema).default(0),
    }),
    response: createPageSchema(messageSchema),
  },
  sendMessage: {
    method: 'POST',
    path: '/conversations/:conversationId/messages',
    summary: 'Sends a message. A repeat with the same id returns the stored message',
    access: 'profile',
    params: conversationParamsSchema,
    body: messageInputSchema,
    response: messageSchema,
  },
} as const satisfies EndpointTable;
