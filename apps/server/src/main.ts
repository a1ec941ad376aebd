import closeWithGrace from 'close-with-grace';
import { createAdapters } from './adapters/create-adapters.ts';
import { createApp } from './app.ts';
import { readConfig } from './config.ts';
import { requireMigratedDatabase } from './database/migrate.ts';
import { closeDependencies, openDependencies } from './dependencies.ts';
import { runEntryPoint } from './run-entry-point.ts';

await runEntryPoint(async () => {
  const config = readConfig(process.env);
  await requireMigratedDatabase(config.DATABASE_URL);
  const dependencies = await openDependencies('api', config, createAdapters(config));
  const app = await createApp(dependencies);
  await app.listen({ host: config.HOST, port: config.PORT });

  closeWithGrace({ logger: dependencies.logger }, async ({ err }) => {
    if (err) dependencies.logger.fatal({ err }, 'Uncaught error');
    await app.close();
    await closeDependencies(dependencies);
  });
});
