import type { IdentityProviderName } from '@music-discovery/contract';
import type { Queue, WorkOptions } from 'pg-boss';
import type { PushJob } from '../features/push/push-event.ts';

type NoPayload = Record<string, never>;

/** A payload holds ids. Its handler reloads the rows, rechecks their state, and is safe to repeat. */
export interface JobPayloads {
  'build-feed-model': NoPayload;
  'delete-expired-credentials': NoPayload;
  'delete-expired-media': NoPayload;
  'fail-upload': { uploadId: string };
  'process-audio': { uploadId: string };
  'process-image': { uploadId: string };
  'fail-burst': { trackId: string; burstStartMs: number };
  'cut-burst': { trackId: string; burstStartMs: number };
  'render-share-video': { trackId: string; version: string };
  /** Holds the token itself, because the identity's row is deleted with the account. */
  'revoke-refresh-token': { provider: IdentityProviderName; refreshToken: string };
  'send-push': PushJob;
  'update-genre-scores': NoPayload;
}

export type QueueName = keyof JobPayloads;

export type JobHandlers = { [Name in QueueName]: (payload: JobPayloads[Name]) => Promise<void> };

interface QueueDefinition {
  /** Overrides `defaultQueueOptions`. `npm run migrate` stores them in the database. */
  queueOptions?: Omit<Queue, 'name'>;
  workOptions?: WorkOptions;
  /** In UTC. Each occurrence creates one job, however many workers there are. */
  cronSchedule?: string;
}

export const defaultQueueOptions = {
  // With a heartbeat, the job of a killed worker is retried within 20 s instead of after its expiry.
  heartbeatSeconds: 10,
  // NOTIFY wakes the workers for a new or retried job, so an idle worker polls only every 30 s.
  notify: true,
  retryLimit: 2,
  retryDelay: 1,
  retryBackoff: true,
};

/** The retries span at least 15 s, so a restart of the database or the media store fails no upload. */
const mediaQueueOptions = { retryLimit: 4 };

/** If a dead letter job exhausted its retries, its upload or track would stay `processing`. */
const deadLetterQueueOptions = { retryLimit: 15 };

/** Each queue has its own workers, so a backlog in one never delays another. */
export const queues: Record<QueueName, QueueDefinition> = {
  'build-feed-model': {
    queueOptions: { policy: 'exclusive', expireInSeconds: 3 * 3600 },
    cronSchedule: '40 * * * *',
  },
  'delete-expired-credentials': { cronSchedule: '20 * * * *' },
  'delete-expired-media': { cronSchedule: '50 * * * *' },
  // A dead letter queue receives the jobs that have exhausted their retries. It must be listed first.
  'fail-upload': { queueOptions: deadLetterQueueOptions },
  'process-audio': {
    queueOptions: { ...mediaQueueOptions, deadLetter: 'fail-upload' },
    workOptions: { localConcurrency: 2 },
  },
  'process-image': {
    queueOptions: { ...mediaQueueOptions, deadLetter: 'fail-upload' },
  },
  'fail-burst': { queueOptions: deadLetterQueueOptions },
  'cut-burst': {
    queueOptions: { ...mediaQueueOptions, deadLetter: 'fail-burst' },
    workOptions: { localConcurrency: 2 },
  },
  'render-share-video': {},
  'revoke-refresh-token': { queueOptions: { retryLimit: 10, retryDelay: 60, deleteAfterSeconds: 3600 } },
  'send-push': {
    // Repeating a job would notify its devices again, so the handler enqueues its own retries.
    // The queue is polled, because PostgreSQL commits the transactions that call NOTIFY one at a time.
    queueOptions: { notify: false, retryLimit: 0, deleteAfterSeconds: 3600 },
    workOptions: { pollingIntervalSeconds: 1, batchSize: 50 },
  },
  'update-genre-scores': { queueOptions: { policy: 'exclusive' }, cronSchedule: '0 * * * *' },
};

export const queueNames = Object.keys(queues) as QueueName[];
