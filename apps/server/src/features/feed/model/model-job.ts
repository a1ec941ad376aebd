import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import type { Dependencies } from '../../../dependencies.ts';

/** Builds the model in a worker thread, so that this process's other jobs and its heartbeats keep running. */
export async function runFeedModelJob({ config }: Pick<Dependencies, 'config'>): Promise<void> {
  const thread = new Worker(new URL('./build-model-thread.ts', import.meta.url), {
    workerData: { databaseUrl: config.DATABASE_URL },
    // Each solve allocates temporary typed arrays. The default size lets hundreds of MB of them accumulate.
    resourceLimits: { maxYoungGenerationSizeMb: 16 },
  });
  // `once` rejects if the thread emits `error`.
  await once(thread, 'exit');
}
