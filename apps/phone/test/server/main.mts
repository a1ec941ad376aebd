import { findFreePort } from '../../../../dev/server/network.ts';
import { createApp } from '../../../server/src/app.ts';
import { closeDependencies, openDependencies } from '../../../server/src/dependencies.ts';
import { createTestAdapters, createTestConfig } from '../../../server/test/test-adapters.ts';
import { createTestDatabase, dropTestDatabase } from '../../../server/test/test-database.ts';
import { createCommands } from './commands.mts';
import { OffsetClock } from './offset-clock.mts';

// The real API and workers, plus one route through which a screen test runs the set-up commands.

const testDatabase = await createTestDatabase();
const port = await findFreePort();
const baseUrl = `http://127.0.0.1:${port}`;
const dependencies = await openDependencies(
  'worker',
  { ...createTestConfig(testDatabase.url), PUBLIC_BASE_URL: baseUrl },
  { ...createTestAdapters(), clock: new OffsetClock() },
);
const { commands, jobHandlers } = createCommands(dependencies);
await dependencies.jobQueue.startWorkers(jobHandlers);

const app = await createApp(dependencies);
app.post('/test-commands/:name', async ({ params, body }) => {
  try {
    return { result: await commands[params.name](...body) };
  } catch (error) {
    return { errorStack: error.stack };
  }
});
// Babel can block a Jest worker for minutes, after which it would reuse a connection that was closed as idle.
app.server.keepAliveTimeout = 0;
app.server.timeout = 0;
await app.listen({ host: '127.0.0.1', port });
process.send(baseUrl);

process.once('disconnect', async () => {
  await app.close();
  await closeDependencies(dependencies);
  await dropTestDatabase(testDatabase.name);
});
