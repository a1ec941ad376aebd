import { test as baseTest, inject } from 'vitest';
import { createApp } from '../src/app.ts';
import { closeDependencies, openDependencies } from '../src/dependencies.ts';
import { createSession } from '../src/features/auth/sessions.ts';
import { createJobHandlers } from '../src/job-handlers.ts';
import { JobQueue } from '../src/jobs/job-queue.ts';
import { createUser } from './factories.ts';
import { createTestAdapters, createTestConfig } from './test-adapters.ts';
import { createInjectedFetch, createTestClient } from './test-client.ts';
import { createTestDatabase, deleteAllRows, dropTestDatabase } from './test-database.ts';
import { runQueuedJobs } from './test-jobs.ts';

/** Every test starts with empty tables and new adapters. A fixture is created only if the test names it. */
export const test = baseTest.extend({
  databaseUrl: [
    async ({}, use) => {
      const { name, url } = await createTestDatabase(inject('templateDatabaseName'));
      await use(url);
      await dropTestDatabase(name);
    },
    { scope: 'worker' },
  ],

  dependencies: async ({ databaseUrl }, use) => {
    const dependencies = await openDependencies('api', createTestConfig(databaseUrl), createTestAdapters());
    await deleteAllRows(dependencies.database);
    await use(dependencies);
    await closeDependencies(dependencies);
  },
  clock: ({ dependencies }, use) => use(dependencies.clock),
  database: ({ dependencies }, use) => use(dependencies.database),
  mailer: ({ dependencies }, use) => use(dependencies.mailer),
  mediaStore: ({ dependencies }, use) => use(dependencies.mediaStore),
  pushSender: ({ dependencies }, use) => use(dependencies.pushSenders.ios),

  jobHandlers: ({ dependencies }, use) => use(createJobHandlers(dependencies)),
  runJobs: ({ database, jobHandlers }, use) => use(() => runQueuedJobs(database, jobHandlers)),

  /** For a test of pg-boss's own scheduling and retries, which `runJobs` bypasses. */
  workerQueue: async ({ databaseUrl, dependencies }, use) => {
    const workerQueue = new JobQueue('worker', databaseUrl, dependencies.logger, dependencies.metrics);
    await workerQueue.start();
    await use(workerQueue);
    await workerQueue.stop();
  },

  app: async ({ dependencies }, use) => {
    const app = await createApp(dependencies);
    await use(app);
    await app.close();
  },
  /** The address of `app`, for a test that needs a real connection. */
  baseUrl: async ({ app }, use) => use(await app.listen({ host: '127.0.0.1', port: 0 })),
  fetch: ({ app }, use) => use(createInjectedFetch(app)),
  anonymousClient: ({ fetch }, use) => use(createTestClient({ fetch })),

  /** Creates a user from `overrides`, and returns that row with `accessToken` and a signed-in `client`. */
  createSignedInUser: ({ dependencies, fetch }, use) =>
    use(async (overrides) => {
      const user = await createUser(dependencies.database, overrides);
      const accessToken = await createSession(dependencies, user.id);
      return { ...user, accessToken, client: createTestClient({ fetch, accessToken }) };
    }),

  // Signed-in users. Only `curator` differs from the others, whose names state their role in a test.
  viewer: async ({ createSignedInUser }, use) => use(await createSignedInUser()),
  otherUser: async ({ createSignedInUser }, use) => use(await createSignedInUser()),
  artist: async ({ createSignedInUser }, use) => use(await createSignedInUser()),
  listener: async ({ createSignedInUser }, use) => use(await createSignedInUser()),
  curator: async ({ createSignedInUser }, use) => use(await createSignedInUser({ isCurator: true })),
});
