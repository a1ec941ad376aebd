import type { PushToken } from '@music-discovery/contract';
import { matchAnyId } from '../../database/id-lists.ts';
import type { Dependencies } from '../../dependencies.ts';
import { buildNotification } from './build-notification.ts';
import type { PushJob } from './push-event.ts';
import { selectRecipientTokens } from './push-recipients.ts';
import type { PushNotification, PushResult, PushSenders } from './push-sender.ts';

type PushDependencies = Pick<Dependencies, 'clock' | 'database' | 'jobQueue' | 'logger' | 'pushSenders'>;

/** The delay before each retry. FCM requires at least a minute after a 429. */
const retryDelaysSeconds = [60, 300, 900];

async function sendToDevice(
  pushSenders: PushSenders,
  { platform, token }: PushToken,
  notification: PushNotification,
): Promise<PushResult> {
  const pushSender = pushSenders[platform];
  if (!pushSender) return { outcome: 'rejected', reason: `No push sender is configured for ${platform}` };
  try {
    return await pushSender.sendPush(token, notification);
  } catch (error) {
    return { outcome: 'retryable', reason: String(error) };
  }
}

async function handlePushResult(
  { database, jobQueue, logger }: PushDependencies,
  { event, recipientIds, retryCount }: PushJob,
  { platform, token, sessionId }: PushToken & { sessionId: string },
  result: PushResult,
): Promise<void> {
  if (result.outcome === 'delivered') return;
  if (result.outcome === 'unregistered') {
    await database.deleteFrom('pushTokens').where('token', '=', token).execute();
    return;
  }

  logger.warn({ type: event.type, platform, retryCount, ...result }, 'Push was not delivered');
  const retryDelaySeconds = retryDelaysSeconds[retryCount];
  if (result.outcome === 'retryable' && retryDelaySeconds !== undefined) {
    // The retry is a new job for this device alone, so the other devices are not notified twice.
    await jobQueue.enqueueJob(
      database,
      'send-push',
      { event, recipientIds, sessionId, retryCount: retryCount + 1 },
      { startAfter: Math.max(retryDelaySeconds, result.retryAfterSeconds ?? 0) },
    );
  }
}

/** Checks each recipient again, because a block, a setting or a sign-out can come after the enqueue. */
export async function sendPush(dependencies: PushDependencies, job: PushJob): Promise<void> {
  const { clock, database, pushSenders } = dependencies;
  const notification = await buildNotification(database, job.event);
  if (!notification) return;

  const devices = await selectRecipientTokens(database, job.event)
    .select(['platform', 'token', 'sessionId'])
    .where('users.id', '=', matchAnyId(job.recipientIds))
    .where('sessions.expiresAt', '>', clock.getNow())
    .execute();
  const pendingDevices = devices.filter(({ sessionId }) => !job.sessionId || sessionId === job.sessionId);
  await Promise.all(
    pendingDevices.map(async (device) => {
      const result = await sendToDevice(pushSenders, device, notification);
      await handlePushResult(dependencies, job, device, result);
    }),
  );
}
