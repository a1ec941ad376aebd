import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import type { Dependencies } from '../../../dependencies.ts';

/** Builds the model in a worker thread, so that this process's other jobs and its heartbeats keep running. */
export async function runFeedModelJob({ config }: Pick<Dependencies, 'config'>): Promise<void> {
  const thread = new Worker(new URL('./build-model-thread.ts', import.meta.url), {
    workerData: { databaseUrl: config.DATABASE_URL },
    // Each solve leaves a few typed arrays behind. With the default size, hundreds of MB of them await
    // collection.
    resourceLimits: { maxYoungGenerationSizeMb: 16 },
  });
  // `once` rejects if the thread emits `error`.
  await once(thread, 'exit');
}
