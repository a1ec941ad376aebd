import { z } from 'zod';
import type { EndpointTable } from '../endpoint.ts';
import { limits } from '../limits.ts';
import { idSchema } from '../text.ts';

export const pushEventTypes = [
  'follow.new',
  'connect.request',
  'connect.accepted',
  'message.new',
  'track.featured',
] as const;

export const pushEventTypeSchema = z.enum(pushEventTypes);

export type PushEventType = z.output<typeof pushEventTypeSchema>;

/**
 * The custom data of a notification. `targetId` is the actor's id for `follow.new` and `connect.accepted`,
 * the request's for `connect.request`, the conversation's for `message.new` and the track's for
 * `track.featured`.
 */
export const pushPayloadSchema = z.object({
  type: pushEventTypeSchema,
  actorHandle: z.string(),
  targetId: idSchema,
});

export type PushPayload = z.output<typeof pushPayloadSchema>;

/** The app creates this channel, and the server names it in every FCM message. */
export const androidChannelId = 'activity';

const tokenSchema = z.string().max(limits.maxPushTokenLength);

const pushTokenSchema = z.discriminatedUnion('platform', [
  z.object({ platform: z.literal('ios'), token: tokenSchema.regex(/^[0-9a-f]+$/i, 'must be hexadecimal') }),
  z.object({
    platform: z.literal('android'),
    token: tokenSchema.regex(/^[!-~]+$/, 'must be printable ASCII'),
  }),
]);

export type PushToken = z.output<typeof pushTokenSchema>;

export const pushEndpoints = {
  setPushToken: {
    method: 'PUT',
    path: '/auth/sessions/current/push-token',
    summary: "Registers the device's APNs or FCM token until the current session ends",
    access: 'session',
    body: pushTokenSchema,
  },
} as const satisfies EndpointTable;
