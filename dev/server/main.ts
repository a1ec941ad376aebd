import { StartupError } from '@music-discovery/server/src/config.ts';
import { requireFfmpeg } from '@music-discovery/server/src/features/media/ffmpeg.ts';
import { runEntryPoint } from '@music-discovery/server/src/run-entry-point.ts';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { getDemoEmail } from './demo/catalogue.ts';
import { isDemoDataNeeded, loadDemoData } from './demo/load-demo-data.ts';
import { readDevConfig } from './dev-config.ts';
import { requireFreePort } from './network.ts';
import { prepareDatabase } from './prepare-database.ts';
import { startDevServer } from './start-dev-server.ts';
import { startExpo } from './start-expo.ts';

await runEntryPoint(async () => {
  const config = readDevConfig(process.env);
  const storage = {
    databaseUrl: config.DATABASE_URL,
    dataDirectory: path.join(import.meta.dirname, '.data'),
  };
  await requireFfmpeg();
  await requireFreePort(config.HOST, config.PORT, 'PORT');
  await requireFreePort(config.HOST, config.EXPO_PORT, 'EXPO_PORT');

  await prepareDatabase(storage.databaseUrl);
  if (await isDemoDataNeeded(storage.databaseUrl)) {
    console.log('Publishing the demo catalogue. This happens once.');
    await loadDemoData(storage);
  } else if (!existsSync(storage.dataDirectory)) {
    throw new StartupError(
      'The database has accounts, but their files are not in dev/server/.data: drop the database, or set DATABASE_URL to a new one',
    );
  }

  const server = await startDevServer({ ...storage, host: config.HOST, port: config.PORT });
  console.log(`API and worker are running at ${server.baseUrl}`);
  console.log(`Sign in as ${getDemoEmail('mika')} or with any other address. Codes appear here.`);

  // Expo reads Ctrl-C from the terminal itself, so its exit is what stops the server.
  const expoProcess = startExpo(config);
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expoProcess.kill(signal));
  await once(expoProcess, 'exit');
  await server.close();
  process.exitCode = expoProcess.exitCode ?? 0;
});
