import type { Logger } from 'pino';
import type { Clock } from './clock.ts';
import type { Config } from './config.ts';
import {
  createConnectionPool,
  createDatabase,
  type Database,
  type ProcessRole,
} from './database/database.ts';
import type { Mailer } from './features/auth/mailer.ts';
import type { MediaStore } from './features/media/media-store.ts';
import type { PushSenders } from './features/push/push-sender.ts';
import type { SocialSignIn } from './features/social-sign-in/identity-provider.ts';
import { createRateLimiter, type RateLimiter } from './http/rate-limiter.ts';
import { JobQueue } from './jobs/job-queue.ts';
import { createMetrics, type Metrics } from './monitoring/metrics.ts';
import { deriveSigningKeys, type SigningKeys } from './signing-keys.ts';

/** Injected by the entry point. Production, development and tests each have their own. */
export interface Adapters {
  clock: Clock;
  logger: Logger;
  mailer: Mailer;
  mediaStore: MediaStore;
  pushSenders: PushSenders;
  socialSignIn: SocialSignIn;
}

export type ServerConfig = Pick<
  Config,
  'DATABASE_URL' | 'PUBLIC_BASE_URL' | 'SECRET_KEY' | 'TRUSTED_PROXIES' | 'androidApp' | 'iosApp'
>;

export interface Dependencies extends Adapters {
  config: ServerConfig;
  database: Database;
  jobQueue: JobQueue;
  metrics: Metrics;
  rateLimiter: RateLimiter;
  signingKeys: SigningKeys;
}

export async function openDependencies(
  processRole: ProcessRole,
  config: ServerConfig,
  adapters: Adapters,
): Promise<Dependencies> {
  const signingKeys = await deriveSigningKeys(config.SECRET_KEY);
  const connectionPool = createConnectionPool(processRole, config.DATABASE_URL, adapters.logger);
  const metrics = createMetrics();
  const jobQueue = new JobQueue(processRole, config.DATABASE_URL, adapters.logger, metrics);
  await jobQueue.start();
  return {
    ...adapters,
    config,
    database: createDatabase(connectionPool),
    jobQueue,
    metrics,
    rateLimiter: createRateLimiter(connectionPool, signingKeys.rateLimit),
    signingKeys,
  };
}

export async function closeDependencies({ database, jobQueue }: Dependencies): Promise<void> {
  await jobQueue.stop();
  await database.destroy();
}
