import { z } from 'zod';

export const pushEventTypes = [
  'follow.new',
  'connect.request',
  'connect.accepted',
  'message.new',
  'track.featured',
] as const;

export const pushEventTypeSchema = z.enum(pushEventTypes);

export type PushEventType = z.output<typeof pushEventTypeSchema>;
