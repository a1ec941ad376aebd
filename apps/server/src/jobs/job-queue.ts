import { omit } from 'es-toolkit';
import type { PoolConfig } from 'pg';
import { fromKysely, PgBoss, type Job, type SendOptions } from 'pg-boss';
import type { Logger } from 'pino';
import type { Database, ProcessRole } from '../database/database.ts';
import type { Metrics } from '../monitoring/metrics.ts';
import { drainTimeoutMs } from '../shutdown.ts';
import {
  defaultQueueOptions,
  queueNames,
  queues,
  type JobHandlers,
  type JobPayloads,
  type QueueName,
} from './queues.ts';

export class JobQueue {
  readonly #boss: PgBoss;
  readonly #logger: Logger;
  readonly #metrics: Metrics;

  constructor(processRole: ProcessRole, databaseUrl: string, logger: Logger, metrics: Metrics) {
    const isWorker = processRole === 'worker';
    this.#logger = logger;
    this.#metrics = metrics;
    const poolConfig: PoolConfig = {
      connectionString: databaseUrl,
      max: isWorker ? 4 : 1,
      // A database host that fails closes no connection, so without this a worker would stop polling.
      query_timeout: 20_000,
    };
    this.#boss = new PgBoss({
      ...poolConfig,
      migrate: false,
      supervise: isWorker,
      schedule: isWorker,
      useListenNotify: isWorker,
      // Each supervision pass detects missed heartbeats, because the monitor interval is the shorter one.
      superviseIntervalSeconds: 6,
      monitorIntervalSeconds: 5,
      monitorVacuum: false,
      // No job depends on another.
      flowIntervalSeconds: 3600,
    });
    this.#boss.on('error', (error) => logger.error({ err: error }, 'Job queue error'));
  }

  async start(): Promise<void> {
    await this.#boss.start();
  }

  /** A job that is still running after `drainTimeoutMs` is requeued. */
  async stop(): Promise<void> {
    await this.#boss.stop({ timeout: drainTimeoutMs });
  }

  /** The job exists only if `transaction` commits. */
  async enqueueJob<Name extends QueueName>(
    transaction: Database,
    queueName: Name,
    payload: JobPayloads[Name],
    options?: SendOptions,
  ): Promise<void> {
    await this.#boss.send(queueName, payload, { ...options, db: fromKysely(transaction) });
  }

  /** Runs the jobs of each queue that `handlers` names, and registers that queue's schedule. */
  async startWorkers(handlers: Partial<JobHandlers>): Promise<void> {
    for (const queueName of queueNames) await this.#startWorker(queueName, handlers);
  }

  async #startWorker<Name extends QueueName>(queueName: Name, handlers: Partial<JobHandlers>): Promise<void> {
    const handleJob: JobHandlers[Name] | undefined = handlers[queueName];
    if (!handleJob) return;

    const { workOptions, cronSchedule } = queues[queueName];
    const runJob = async (job: Job<JobPayloads[Name]>): Promise<void> => {
      const stopTimer = this.#metrics.jobDuration.startTimer({ queue: queueName });
      try {
        await handleJob(job.data);
      } catch (error) {
        this.#metrics.jobFailures.inc({ queue: queueName });
        this.#logger.error(
          { err: error, queueName, jobId: job.id, retryCount: job.retryCount },
          'Job failed',
        );
        throw error;
      } finally {
        stopTimer();
      }
    };
    await this.#boss.work<JobPayloads[Name]>(
      queueName,
      { burstWhenBatchFull: true, ...workOptions },
      (jobs) => Promise.all(jobs.map(runJob)),
    );
    if (cronSchedule) await this.#boss.schedule(queueName, cronSchedule, {});
  }
}

/** Creates or upgrades pg-boss's schema and the queues. */
export async function migrateJobQueue(databaseUrl: string): Promise<void> {
  const boss = new PgBoss({ connectionString: databaseUrl, max: 2, supervise: false, schedule: false });
  await boss.start();
  try {
    for (const queueName of queueNames) {
      const options = { ...defaultQueueOptions, ...queues[queueName].queueOptions };
      await boss.createQueue(queueName, options);
      // `createQueue` leaves an existing queue as it is. A queue's policy cannot be changed.
      await boss.updateQueue(queueName, omit(options, ['policy']));
    }
  } finally {
    await boss.stop();
  }
}
