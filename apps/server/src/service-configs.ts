import { createPrivateKey, type KeyObject } from 'node:crypto';
import { z } from 'zod';

// The optional groups of environment variables. Each enables one adapter or one association file.

const httpsOriginSchema = z
  .url({ protocol: /^https$/, error: 'must be an https origin' })
  .transform((text) => new URL(text).origin);

function parsePrivateKey(text: string): KeyObject | undefined {
  try {
    // Service-account files and many .env files write a line break as `\n`.
    return createPrivateKey(text.replaceAll('\\n', '\n'));
  } catch {
    return undefined;
  }
}

function createPrivateKeySchema(keyType: 'ec' | 'rsa'): z.ZodType<KeyObject, string> {
  return z.string().transform((text, context) => {
    const privateKey = parsePrivateKey(text);
    if (privateKey?.asymmetricKeyType === keyType) return privateKey;
    context.addIssue(`must be the PEM text of an ${keyType.toUpperCase()} private key`);
    return z.NEVER;
  });
}

export const apnsConfigSchema = z.object({
  APNS_BUNDLE_ID: z.string(),
  APNS_TEAM_ID: z.string(),
  APNS_KEY_ID: z.string(),
  APNS_PRIVATE_KEY: createPrivateKeySchema('ec'),
  APNS_URL: httpsOriginSchema.default('https://api.push.apple.com'),
});

export type ApnsConfig = z.output<typeof apnsConfigSchema>;

export const fcmConfigSchema = z.object({
  FCM_PROJECT_ID: z.string(),
  FCM_CLIENT_EMAIL: z.string(),
  FCM_PRIVATE_KEY: createPrivateKeySchema('rsa'),
  FCM_URL: httpsOriginSchema.default('https://fcm.googleapis.com'),
  FCM_TOKEN_URL: z
    .url({ protocol: /^https$/, error: 'must be an https URL' })
    .default('https://oauth2.googleapis.com/token'),
});

export type FcmConfig = z.output<typeof fcmConfigSchema>;

export const googleConfigSchema = z.object({
  GOOGLE_CLIENT_ID: z.string(),
  GOOGLE_CLIENT_SECRET: z.string(),
  GOOGLE_ISSUER_URL: httpsOriginSchema.default('https://accounts.google.com'),
});

export type GoogleConfig = z.output<typeof googleConfigSchema>;

export const appleConfigSchema = z.object({
  APPLE_CLIENT_ID: z.string(),
  APPLE_TEAM_ID: z.string(),
  APPLE_KEY_ID: z.string(),
  APPLE_PRIVATE_KEY: createPrivateKeySchema('ec'),
  APPLE_ISSUER_URL: httpsOriginSchema.default('https://appleid.apple.com'),
});

export type AppleConfig = z.output<typeof appleConfigSchema>;

export const s3ConfigSchema = z.object({
  S3_BUCKET: z.string(),
  S3_ACCESS_KEY_ID: z.string(),
  S3_SECRET_ACCESS_KEY: z.string(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ENDPOINT: z.url({ protocol: /^https?$/, error: 'must be an http or https URL' }).optional(),
});

export type S3Config = z.output<typeof s3ConfigSchema>;

export const iosAppConfigSchema = z.object({
  IOS_APP_ID: z.string().regex(/^[A-Z\d]{10}\.[\w.-]+$/, 'must be a team id, a dot and a bundle id'),
});

const fingerprintSchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^([\dA-F]{2}:){31}[\dA-F]{2}$/, 'must list SHA-256 fingerprints in the form AB:CD:…');

export const androidAppConfigSchema = z.object({
  ANDROID_PACKAGE_NAME: z.string(),
  ANDROID_CERTIFICATE_FINGERPRINTS: z
    .string()
    .transform((text) => text.split(','))
    .pipe(z.array(fingerprintSchema)),
});
