import { z } from 'zod';
import { limits } from '../limits.ts';
import { createTextSchema, idSchema, timestampSchema } from '../text.ts';
import { userSummarySchema } from './profiles.ts';
import { trackSchema } from './tracks.ts';

/** An erased message has neither `body` nor `trackId`. */
export const messageSchema = z.object({
  id: idSchema,
  conversationId: idSchema,
  /** Orders the messages of a conversation. Those that are hidden from the caller leave gaps. */
  sequenceNumber: z.int(),
  senderId: idSchema,
  sender: userSummarySchema.pick({ displayName: true, avatarUrl: true }),
  body: z.string().nullable(),
  trackId: idSchema.nullable(),
  /** Null despite a `trackId` if the track is removed or hidden from the caller. */
  track: trackSchema.nullable(),
  sentAt: timestampSchema,
});

export type Message = z.output<typeof messageSchema>;

/** The app generates `id`, which is the idempotency key. */
export const messageInputSchema = z
  .object({
    id: idSchema,
    body: createTextSchema(0, limits.maxMessageLength).nullish(),
    trackId: idSchema.nullish(),
  })
  .refine(({ body, trackId }) => Boolean(body) || Boolean(trackId), 'must contain body or trackId');

export type MessageInput = z.output<typeof messageInputSchema>;
