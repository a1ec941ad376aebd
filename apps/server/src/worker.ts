import { createAdapters } from './adapters/create-adapters.ts';
import { readConfig } from './config.ts';
import { requireMigratedDatabase } from './database/migrate.ts';
import { closeDependencies, openDependencies } from './dependencies.ts';
import { requireFfmpeg } from './features/media/ffmpeg.ts';
import { deleteOrphanedDirectories } from './features/media/temporary-directory.ts';
import { createJobHandlers } from './job-handlers.ts';
import { startMetricsServer } from './monitoring/metrics-server.ts';
import { runEntryPoint } from './run-entry-point.ts';
import { registerShutdown } from './shutdown.ts';

await runEntryPoint(async () => {
  const config = readConfig(process.env);
  await requireFfmpeg();
  await deleteOrphanedDirectories();
  await requireMigratedDatabase(config.DATABASE_URL);
  const dependencies = await openDependencies('worker', config, createAdapters(config));
  await startMetricsServer(dependencies, config);
  await dependencies.jobQueue.startWorkers(createJobHandlers(dependencies));

  registerShutdown(dependencies.logger, async () => {
    await closeDependencies(dependencies);
    // A job that exceeded the drain timeout has not deleted its directory.
    await deleteOrphanedDirectories();
  });
  dependencies.logger.info('Worker started');
});
