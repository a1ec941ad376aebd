import type { PushEventType } from '@music-discovery/contract';
import type { Database } from '../../database/database.ts';
import { matchAnyId } from '../../database/id-lists.ts';
import type { JobQueue } from '../../jobs/job-queue.ts';
import type { PushEvent } from './push-event.ts';
import { selectRecipientTokens } from './push-recipients.ts';

type PushRequest = PushEvent & { recipientIds: string[] };

interface Recipient {
  recipientId: string;
}

/** An actor can repeat these without the recipient's consent, so only the first one notifies. */
const oncePerActorTypes: PushEventType[] = ['follow.new', 'connect.request'];

/** Records the event for each of `recipients`, and returns those who had no such record. */
function recordFirstNotification(
  transaction: Database,
  { type, actorId }: PushEvent,
  recipients: Recipient[],
): Promise<Recipient[]> {
  return transaction
    .insertInto('pushHistory')
    .values(recipients.map(({ recipientId }) => ({ recipientId, actorId, type })))
    .onConflict((conflict) => conflict.doNothing())
    .returning('recipientId')
    .execute();
}

/** For a caller that already knows that a recipient has a device. The worker applies blocks and settings. */
export async function enqueuePushJob(
  jobQueue: JobQueue,
  transaction: Database,
  { recipientIds, ...event }: PushRequest,
): Promise<void> {
  if (recipientIds.length === 0) return;
  await jobQueue.enqueueJob(transaction, 'send-push', { event, recipientIds, retryCount: 0 });
}

/**
 * Enqueues one job for all of the recipients' devices, or none if no device is to be notified.
 * A worker sends it, so a slow or failing push service has no effect on the caller.
 */
export async function enqueuePush(
  jobQueue: JobQueue,
  transaction: Database,
  request: PushRequest,
): Promise<void> {
  let recipients = await selectRecipientTokens(transaction, request)
    .select('users.id as recipientId')
    .distinct()
    .where('users.id', '=', matchAnyId(request.recipientIds))
    .execute();
  if (recipients.length > 0 && oncePerActorTypes.includes(request.type)) {
    recipients = await recordFirstNotification(transaction, request, recipients);
  }
  const recipientIds = recipients.map((recipient) => recipient.recipientId);
  await enqueuePushJob(jobQueue, transaction, { ...request, recipientIds });
}
