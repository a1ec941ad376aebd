import { appSignInUrl } from '@music-discovery/contract';
import { systemClock } from '../clock.ts';
import type { Config } from '../config.ts';
import type { Adapters } from '../dependencies.ts';
import { createLogger } from '../monitoring/logger.ts';
import { createApnsPushSender } from './apns-push-sender.ts';
import { createAppleIdentityProvider } from './apple-identity-provider.ts';
import { createFcmPushSender } from './fcm-push-sender.ts';
import { createFileMediaStore } from './file-media-store.ts';
import { createGoogleIdentityProvider } from './google-identity-provider.ts';
import { createS3MediaStore } from './s3-media-store.ts';
import { createSmtpMailer } from './smtp-mailer.ts';

export function createAdapters(config: Config): Adapters {
  return {
    clock: systemClock,
    logger: createLogger(config.LOG_LEVEL),
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    mediaStore:
      'S3_BUCKET' in config ? createS3MediaStore(config) : createFileMediaStore(config.MEDIA_DIRECTORY),
    pushSenders: {
      android: config.fcm && createFcmPushSender(config.fcm, systemClock),
      ios: config.apns && createApnsPushSender(config.apns),
    },
    socialSignIn: {
      providers: {
        apple: config.apple && createAppleIdentityProvider(config.apple),
        google: config.google && createGoogleIdentityProvider(config.google),
      },
      isAppRedirectUrl: (url) => url === appSignInUrl,
    },
  };
}
