import { test as baseTest, inject } from 'vitest';
import { createApp } from '../src/app.ts';
import { closeDependencies, openDependencies } from '../src/dependencies.ts';
import { createSession } from '../src/features/auth/sessions.ts';
import { createJobHandlers } from '../src/job-handlers.ts';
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

  app: async ({ dependencies }, use) => {
    const app = await createApp(dependencies);
    await use(app);
    await app.close();
  },
  fetch: ({ app }, use) => use(createInjectedFetch(app)),
  anonymousClient: ({ fetch }, use) => use(createTestClient({ fetch })),

  /** Creates a user from `overrides`, and returns that row with `accessToken` and a signed-in `client`. */
  createSignedInUser: ({ dependencies, fetch }, use) =>
    use(async (overrides) => {
      const user = await createUser(dependencies.database, overrides);
      const accessToken = await createSession(dependencies, user.id);
      return { ...user, accessToken, client: createTestClient({ fetch, accessToken }) };
    }),
});
