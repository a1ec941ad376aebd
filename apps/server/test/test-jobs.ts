import { sql } from 'kysely';
import { vi } from 'vitest';

export async function listQueuedJobs(database) {
  const { rows } = await sql`SELECT id, name, data FROM pgboss.job ORDER BY created_on`.execute(database);
  return rows;
}

/** Runs each queued job once, and the jobs that those enqueue. Rejects if a handler does. */
export async function runQueuedJobs(database, jobHandlers) {
  let [job] = await listQueuedJobs(database);
  while (job) {
    await sql`DELETE FROM pgboss.job WHERE id = ${job.id}`.execute(database);
    await jobHandlers[job.name](job.data);
    [job] = await listQueuedJobs(database);
  }
}

/** Has pg-boss run the failing job of `queueName` with no retries left, then runs its dead letter job. */
export async function runFinalAttempt({ database, jobHandlers, workerQueue }, queueName) {
  await sql`UPDATE pgboss.job SET retry_limit = 0`.execute(database);
  await workerQueue.startWorkers({ [queueName]: jobHandlers[queueName] });
  const findDeadLetterJob = async () =>
    (await listQueuedJobs(database)).find((job) => job.name !== queueName);
  const deadLetterJob = await vi.waitUntil(findDeadLetterJob, { timeout: 30_000 });
  await jobHandlers[deadLetterJob.name](deadLetterJob.data);
}
