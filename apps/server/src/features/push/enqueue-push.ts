import type { PushEventType } from '@music-discovery/contract';
import type { Database } from '../../database/database.ts';
import { matchAnyId } from '../../database/id-lists.ts';
import type { JobQueue } from '../../jobs/job-queue.ts';
import type { PushEvent } from './push-event.ts';
import { selectRecipientTokens } from './push-recipients.ts';

interface RecipientSession {
  recipientId: string;
  sessionId: string;
}

/** An actor can repeat these without the recipient's consent, so only the first one notifies. */
const oncePerActorTypes: PushEventType[] = ['follow.new', 'connect.request'];

/** Records the event for each recipient, and returns the sessions of those who had no such record. */
async function recordFirstNotification(
  transaction: Database,
  { type, actorId }: PushEvent,
  sessions: RecipientSession[],
): Promise<RecipientSession[]> {
  const insertedRows = await transaction
    .insertInto('pushHistory')
    .values(sessions.map(({ recipientId }) => ({ recipientId, actorId, type })))
    .onConflict((conflict) => conflict.doNothing())
    .returning('recipientId')
    .execute();
  return sessions.filter((session) => insertedRows.some((row) => row.recipientId === session.recipientId));
}

/**
 * Enqueues one job for all of the recipients' devices, or none if no device is to be notified.
 * A worker sends it, so a slow or failing push service has no effect on the caller.
 */
export async function enqueuePush(
  jobQueue: JobQueue,
  transaction: Database,
  { recipientIds, ...event }: PushEvent & { recipientIds: readonly string[] },
): Promise<void> {
  if (recipientIds.length === 0) return;

  let sessions = await selectRecipientTokens(transaction, event)
    .select(['users.id as recipientId', 'pushTokens.sessionId'])
    .where('users.id', '=', matchAnyId(recipientIds))
    .execute();
  if (sessions.length > 0 && oncePerActorTypes.includes(event.type)) {
    sessions = await recordFirstNotification(transaction, event, sessions);
  }
  if (sessions.length === 0) return;

  const sessionIds = sessions.map((session) => session.sessionId);
  await jobQueue.enqueueJob(transaction, 'send-push', { event, sessionIds, retryCount: 0 });
}
