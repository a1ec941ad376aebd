import { sql } from 'kysely';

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
