import { pino } from 'pino';
import { systemClock } from '../clock.ts';
import type { Config } from '../config.ts';
import type { Adapters } from '../dependencies.ts';
import { createFileMediaStore } from './file-media-store.ts';
import { createSmtpMailer } from './smtp-mailer.ts';

export function createAdapters(config: Config): Adapters {
  return {
    clock: systemClock,
    logger: pino(),
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    mediaStore: createFileMediaStore(config.MEDIA_DIRECTORY),
    pushSenders: {},
  };
}
