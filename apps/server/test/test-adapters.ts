import { appSignInUrl } from '@music-discovery/contract';
import { pino } from 'pino';
import { FakeClock } from './fake-clock.ts';
import { InMemoryMailer } from './in-memory-mailer.ts';
import { InMemoryMediaStore } from './in-memory-media-store.ts';
import { InMemoryPushSender } from './in-memory-push-sender.ts';

export function createTestAdapters() {
  const pushSender = new InMemoryPushSender();
  return {
    clock: new FakeClock(),
    logger: pino({ level: process.env.TEST_LOG_LEVEL ?? 'silent' }),
    mailer: new InMemoryMailer(),
    mediaStore: new InMemoryMediaStore(),
    pushSenders: { ios: pushSender, android: pushSender },
    socialSignIn: { providers: {}, isAppRedirectUrl: (url: string) => url === appSignInUrl },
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
