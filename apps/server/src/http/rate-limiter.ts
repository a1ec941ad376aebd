import { ApiError } from '@music-discovery/contract';
import { secondsInDay, secondsInHour, secondsInMinute } from 'date-fns/constants';
import { mapValues } from 'es-toolkit';
import type pg from 'pg';
import { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { signText } from '../signing-keys.ts';

interface RateLimit {
  maxCount: number;
  windowSeconds: number;
  /** `database` is exact across processes and costs a write per check. `memory` counts per process. */
  storage: 'database' | 'memory';
}

const rateLimits = {
  emailCodesPerAddressHour: { maxCount: 5, windowSeconds: secondsInHour, storage: 'database' },
  emailCodesPerAddressDay: { maxCount: 20, windowSeconds: secondsInDay, storage: 'database' },
  emailCodesPerIpAddress: { maxCount: 200, windowSeconds: secondsInHour, storage: 'database' },
  socialSignInsPerIpAddress: { maxCount: 200, windowSeconds: secondsInHour, storage: 'database' },
  uploads: { maxCount: 200, windowSeconds: secondsInDay, storage: 'database' },
  connectionRequests: { maxCount: 50, windowSeconds: secondsInDay, storage: 'database' },
  reports: { maxCount: 50, windowSeconds: secondsInDay, storage: 'database' },
  messages: { maxCount: 120, windowSeconds: secondsInMinute, storage: 'memory' },
} satisfies Record<string, RateLimit>;

type RateLimitName = keyof typeof rateLimits;

export interface RateLimiter {
  /** Counts one use by `subject`, a user id or an address. Throws `rate_limited` past the limit. */
  consumeLimit: (limitName: RateLimitName, subject: string) => Promise<void>;
  /** Subtracts one use, after an operation that failed and had no effect. */
  refundLimit: (limitName: RateLimitName, subject: string) => Promise<void>;
}

export function createRateLimiter(connectionPool: pg.Pool, signingKey: Buffer): RateLimiter {
  const limiters = mapValues(rateLimits, ({ maxCount, windowSeconds, storage }, limitName) => {
    const options = { keyPrefix: limitName, points: maxCount, duration: windowSeconds };
    return storage === 'memory'
      ? new RateLimiterMemory(options)
      : new RateLimiterPostgres({
          ...options,
          storeClient: connectionPool,
          storeType: 'pool',
          tableName: 'rate_limits',
          tableCreated: true,
        });
  });

  async function consumeLimit(limitName: RateLimitName, subject: string): Promise<void> {
    try {
      // The key is an HMAC, so that `rate_limits` stores no email or IP address.
      await limiters[limitName].consume(signText(signingKey, subject));
    } catch (error) {
      if (!(error instanceof RateLimiterRes)) throw error;
      const { maxCount, windowSeconds } = rateLimits[limitName];
      throw new ApiError('rate_limited', `${limitName} is limited to ${maxCount} in ${windowSeconds} s`, {
        retryAfterSeconds: Math.max(1, Math.ceil(error.msBeforeNext / 1000)),
      });
    }
  }

  async function refundLimit(limitName: RateLimitName, subject: string): Promise<void> {
    await limiters[limitName].reward(signText(signingKey, subject));
  }

  return { consumeLimit, refundLimit };
}
