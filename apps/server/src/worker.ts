import closeWithGrace from 'close-with-grace';
import { createAdapters } from './adapters/create-adapters.ts';
import { readConfig } from './config.ts';
import { requireMigratedDatabase } from './database/migrate.ts';
import { closeDependencies, openDependencies } from './dependencies.ts';
import { requireFfmpeg } from './features/media/ffmpeg.ts';
import { deleteOrphanedDirectories } from './features/media/temporary-directory.ts';
import { createJobHandlers } from './job-handlers.ts';
import { runEntryPoint } from './run-entry-point.ts';

await runEntryPoint(async () => {
  const config = readConfig(process.env);
  await requireFfmpeg();
  await deleteOrphanedDirectories();
  await requireMigratedDatabase(config.DATABASE_URL);
  const dependencies = await openDependencies('worker', config, createAdapters(config));
  await dependencies.jobQueue.startWorkers(createJobHandlers(dependencies));
  dependencies.logger.info('Worker started');

  closeWithGrace({ logger: dependencies.logger }, async ({ err }) => {
    if (err) dependencies.logger.fatal({ err }, 'Uncaught error');
    await closeDependencies(dependencies);
  });
});
