import { createFileMediaStore } from '@music-discovery/server/src/adapters/file-media-store.ts';
import { systemClock } from '@music-discovery/server/src/clock.ts';
import type { Adapters } from '@music-discovery/server/src/dependencies.ts';
import path from 'node:path';
import { pino } from 'pino';
import { PinoPretty } from 'pino-pretty';
import { consoleMailer } from './console-mailer.ts';
import { consolePushSender } from './console-push-sender.ts';
import { fakeSocialSignIn } from './fake-social-sign-in.ts';

export function createDevAdapters(dataDirectory: string): Adapters {
  return {
    clock: systemClock,
    logger: pino({ level: 'warn' }, PinoPretty({ ignore: 'pid,hostname', sync: true })),
    mailer: consoleMailer,
    mediaStore: createFileMediaStore(path.join(dataDirectory, 'media')),
    pushSenders: { android: consolePushSender, ios: consolePushSender },
    socialSignIn: fakeSocialSignIn,
  };
}
