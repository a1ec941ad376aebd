// The entry point of the thread that `runFeedModelJob` starts.

import { workerData } from 'node:worker_threads';
import { z } from 'zod';
import { runWithDatabase } from '../../../database/database.ts';
import { buildFeedModel } from './build-model.ts';

const { databaseUrl } = z.object({ databaseUrl: z.string() }).parse(workerData);
await runWithDatabase(databaseUrl, buildFeedModel);
