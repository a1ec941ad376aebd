import { pino } from 'pino';
import { FakeClock } from './fake-clock.ts';
import { InMemoryMailer } from './in-memory-mailer.ts';
import { InMemoryMediaStore } from './in-memory-media-store.ts';

export function createTestAdapters() {
  return {
    clock: new FakeClock(),
    logger: pino({ level: process.env.TEST_LOG_LEVEL ?? 'silent' }),
    mailer: new InMemoryMailer(),
    mediaStore: new InMemoryMediaStore(),
  };
}

export function createTestConfig(databaseUrl: string) {
  return {
    DATABASE_URL: databaseUrl,
    PUBLIC_BASE_URL: 'https://music.test',
    SECRET_KEY: 'test-secret-key-with-32-characters',
    TRUSTED_PROXIES: [],
  };
}
