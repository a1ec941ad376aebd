import cors from '@fastify/cors';
import { createApp } from '@music-discovery/server/src/app.ts';
import {
  closeDependencies,
  openDependencies,
  type Adapters,
  type Dependencies,
} from '@music-discovery/server/src/dependencies.ts';
import { createJobHandlers } from '@music-discovery/server/src/job-handlers.ts';
import { createDevAdapters } from './create-dev-adapters.ts';
import { getPublicAddress } from './network.ts';
import { loadSecretKey } from './secret-key.ts';

export interface DevStorage {
  /** A migrated database. */
  databaseUrl: string;
  /** Holds the media files and the secret key. */
  dataDirectory: string;
}

interface DevServerOptions extends DevStorage {
  host: string;
  port: number;
  adapterOverrides?: Partial<Adapters>;
}

export interface DevServer {
  baseUrl: string;
  dependencies: Dependencies;
  close: () => Promise<void>;
}

/** Runs the API and the worker in this process, with the development adapters. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const { databaseUrl, dataDirectory, host, port, adapterOverrides } = options;
  const baseUrl = `http://${getPublicAddress(host)}:${port}`;
  const config = {
    DATABASE_URL: databaseUrl,
    PUBLIC_BASE_URL: baseUrl,
    SECRET_KEY: loadSecretKey(dataDirectory),
    TRUSTED_PROXIES: [],
  };
  const adapters = { ...createDevAdapters(dataDirectory), ...adapterOverrides };
  const dependencies = await openDependencies('worker', config, adapters);
  await dependencies.jobQueue.startWorkers(createJobHandlers(dependencies));

  const app = await createApp(dependencies);
  // The browser preview is served from Expo's port. A phone needs no CORS.
  await app.register(cors, {
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['retry-after'],
  });
  await app.listen({ host, port });

  async function close(): Promise<void> {
    await app.close();
    await closeDependencies(dependencies);
  }

  return { baseUrl, dependencies, close };
}
