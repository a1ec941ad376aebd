import { fromKysely, PgBoss, type Job, type SendOptions } from 'pg-boss';
import type { Logger } from 'pino';
import type { Database, ProcessRole } from '../database/database.ts';
import {
  defaultQueueOptions,
  queueNames,
  queues,
  type JobHandlers,
  type JobPayloads,
  type QueueName,
} from './queues.ts';

/** How long `stop` waits for running jobs before it hands them back for a retry. */
const stopTimeoutMs = 8000;

export class JobQueue {
  readonly #boss: PgBoss;
  readonly #logger: Logger;

  constructor(processRole: ProcessRole, databaseUrl: string, logger: Logger) {
    const isWorker = processRole === 'worker';
    this.#logger = logger;
    this.#boss = new PgBoss({
      connectionString: databaseUrl,
      max: isWorker ? 4 : 1,
      migrate: false,
      supervise: isWorker,
      schedule: isWorker,
      useListenNotify: isWorker,
      superviseIntervalSeconds: 2,
      monitorIntervalSeconds: 2,
    });
    this.#boss.on('error', (error) => logger.error({ err: error }, 'Job queue error'));
  }

  async start(): Promise<void> {
    await this.#boss.start();
  }

  async stop(): Promise<void> {
    await this.#boss.stop({ timeout: stopTimeoutMs });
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
      try {
        await handleJob(job.data);
      } catch (error) {
        this.#logger.error(
          { err: error, queueName, jobId: job.id, retryCount: job.retryCount },
          'Job failed',
        );
        throw error;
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

/** Creates or upgrades pg-boss's schema, and creates the queues that do not exist. */
export async function migrateJobQueue(databaseUrl: string): Promise<void> {
  const boss = new PgBoss({ connectionString: databaseUrl, max: 2, supervise: false, schedule: false });
  await boss.start();
  try {
    for (const queueName of queueNames) {
      await boss.createQueue(queueName, { ...defaultQueueOptions, ...queues[queueName].queueOptions });
    }
  } finally {
    await boss.stop();
  }
}
