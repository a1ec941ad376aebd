import { createAdapters } from './adapters/create-adapters.ts';
import { createApp } from './app.ts';
import { readConfig } from './config.ts';
import { requireMigratedDatabase } from './database/migrate.ts';
import { closeDependencies, openDependencies } from './dependencies.ts';
import { startMetricsServer } from './monitoring/metrics-server.ts';
import { runEntryPoint } from './run-entry-point.ts';
import { drainApp, registerShutdown } from './shutdown.ts';

await runEntryPoint(async () => {
  const config = readConfig(process.env);
  await requireMigratedDatabase(config.DATABASE_URL);
  const dependencies = await openDependencies('api', config, createAdapters(config));
  await startMetricsServer(dependencies, config);
  const app = await createApp(dependencies);
  const origin = await app.listen({ host: config.HOST, port: config.PORT });

  registerShutdown(dependencies.logger, async () => {
    await drainApp(app);
    await closeDependencies(dependencies);
  });
  dependencies.logger.info({ origin }, 'API started');
});
