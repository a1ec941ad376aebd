import { z } from 'zod';
import { apiPathPrefix } from '../endpoint.ts';
import type { ErrorCode } from '../errors.ts';
import { idSchema } from '../text.ts';
import { messageInputSchema, type Message } from './messages.ts';

export const socketPath = `${apiPathPrefix}/socket`;

export const socketCloseCodes = {
  serverShutdown: 1001,
  /** The server cannot deliver messages at present. */
  tryAgainLater: 1013,
  /** The session is invalid or has ended. */
  unauthenticated: 4401,
  authenticationTimeout: 4408,
} as const;

const roomPrefix = 'conv:';

export function formatRoom(conversationId: string): string {
  return roomPrefix + conversationId;
}

/** Returns the conversation id of `room`. */
export function parseRoom(room: string): string {
  return room.slice(roomPrefix.length);
}

const roomSchema = z
  .string()
  .toLowerCase()
  .refine(
    (room) => room.startsWith(roomPrefix) && idSchema.safeParse(parseRoom(room)).success,
    `must be "${roomPrefix}" and a conversation id`,
  );

export const clientFrameSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('authenticate'), accessToken: z.string() }),
  z.object({ type: z.literal('message.send'), room: roomSchema, message: messageInputSchema }),
  z.object({ type: z.literal('ping') }),
]);

export type ClientFrame = z.output<typeof clientFrameSchema>;

/** Invalidates data that the app has cached. */
export type UpdateFrame =
  /** The conversation's name or members changed, or one of its messages was erased. */
  | { type: 'conversation.updated'; room: string }
  /** One of the user's connections or connection requests changed. */
  | { type: 'connections.updated' };

export type ServerFrame =
  | { type: 'authenticated' }
  | { type: 'pong' }
  | { type: 'message.new'; room: string; message: Message }
  | { type: 'error'; code: ErrorCode; message: string; messageId?: string; retryAfterSeconds?: number }
  | UpdateFrame;
