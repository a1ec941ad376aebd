import { range, retry } from 'es-toolkit';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { connectUsers, postMessage, readMessages } from '../chat-fixtures.ts';
import { listCounterMismatches } from '../counters.ts';
import { createTrackIds } from '../factories.ts';
import { generateImage } from '../media-generators.ts';
import { test } from './fixtures.ts';

/** Any error but a 503 fails the test. */
function retryWhileUnavailable(sendRequest) {
  return retry(sendRequest, { delay: 100, shouldRetry: (error) => error.status === 503 });
}

/** Ends the sessions of the API and worker, as a restart of PostgreSQL does. */
function terminateSessions(database) {
  return sql`
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND application_name = 'deployment'
  `.execute(database);
}

test('returns 503 while the database is down', async ({ artist, deployment }) => {
  const request = deployment.databaseProxy.runDuringOutage(() => artist.client.getCurrentUser());

  await expect(request).rejects.toMatchObject({ status: 503, message: 'The database is unavailable' });
});

test('returns 503 when the database stops responding', async ({ deployment, fetch, onTestFinished }) => {
  await expect.poll(() => fetch('/health')).toHaveProperty('status', 200);

  deployment.databaseProxy.stallConnections();
  onTestFinished(() => deployment.databaseProxy.destroyConnections());

  expect((await fetch('/health')).status).toBe(503);
});

test('serves metrics while the database is down', async ({ api, deployment }) => {
  const readMemory = () => api.readMetric('process_resident_memory_bytes');

  expect(await deployment.databaseProxy.runDuringOutage(readMemory)).toBeGreaterThan(0);
});

test.for([
  ['PostgreSQL terminates sessions', ({ database }) => terminateSessions(database)],
  ['the network drops connections', ({ deployment }) => deployment.databaseProxy.destroyConnections()],
])(
  'stores each write once when %s under load',
  async ([, injectFault], { createSignedInUser, database, deployment, recipient }) => {
    const users = await Promise.all(range(8).map(() => createSignedInUser()));
    const conversationIds = await Promise.all(users.map((user) => connectUsers(user, recipient)));
    const trackIds = await createTrackIds(database, 4);

    for (const trackId of trackIds) {
      const writes = users.flatMap((user, index) => {
        const message = { id: randomUUID(), trackId };
        return [
          retryWhileUnavailable(() => postMessage(user, conversationIds[index], message)),
          retryWhileUnavailable(() => user.client.likeTrack({ params: { trackId } })),
        ];
      });
      await Promise.race(writes);
      await Promise.all([injectFault({ database, deployment }), ...writes]);
    }

    for (const conversationId of conversationIds) {
      const messages = await retryWhileUnavailable(() => readMessages(recipient, conversationId));
      expect(messages.map((message) => message.trackId)).toEqual(trackIds);
    }
    const tracks = await database.selectFrom('tracks').select('likeCount').execute();
    expect(tracks).toEqual(trackIds.map(() => ({ likeCount: users.length })));
    expect(await listCounterMismatches(database)).toEqual([]);
  },
);

test('a worker runs jobs again after an outage', async ({ createUpload, deployment }) => {
  const worker = await deployment.startWorker();
  await deployment.databaseProxy.runDuringOutage(() => worker.waitForLogEntry('Job queue error'));

  const upload = await createUpload('cover', await generateImage());
  await upload.sendFile();

  await expect.poll(upload.getState).toBe('ready');
});

test('a worker polls for jobs again after its connections stop responding', async ({
  artist,
  dependencies: { database, jobQueue },
  deployment,
}) => {
  const event = { type: 'follow.new', actorId: artist.id, targetId: artist.id };
  const selectJobStates = sql`SELECT state FROM pgboss.job WHERE name = 'send-push'`;
  await deployment.startWorker();
  deployment.databaseProxy.stallConnections();

  await jobQueue.enqueueJob(database, 'send-push', { event, recipientIds: [], retryCount: 0 });

  await expect
    .poll(() => selectJobStates.execute(database))
    .toMatchObject({ rows: [{ state: 'completed' }] });
});
