import type { PushEventType } from '@music-discovery/contract';
import type { NotNull } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { PushEvent } from './push-event.ts';
import type { PushNotification } from './push-sender.ts';

const bodies: Record<PushEventType, string> = {
  'follow.new': 'Started following you',
  'connect.request': 'Wants to connect with you',
  'connect.accepted': 'Accepted your request. You can message each other now.',
  'message.new': 'Sent you a message',
  'track.featured': 'Selected your track for the featured playlist',
};

export async function buildNotification(
  database: Database,
  { type, actorId, targetId }: PushEvent,
): Promise<PushNotification | undefined> {
  const actor = await database
    .selectFrom('users')
    .select(['handle', 'displayName'])
    .where('id', '=', actorId)
    .where('isActive', '=', true)
    .$narrowType<{ handle: NotNull }>()
    .executeTakeFirst();
  if (!actor) return undefined;
  return {
    title: actor.displayName,
    body: bodies[type],
    payload: { type, actorHandle: actor.handle, targetId },
  };
}
