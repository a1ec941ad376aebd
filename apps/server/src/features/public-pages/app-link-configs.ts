import { z } from 'zod';

// The optional groups of environment variables. Each enables one association file.

export const iosAppConfigSchema = z.object({
  IOS_APP_ID: z.string().regex(/^[A-Z\d]{10}\.[\w.-]+$/, 'must be a team id, a dot and a bundle id'),
});

export type IosAppConfig = z.output<typeof iosAppConfigSchema>;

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

export type AndroidAppConfig = z.output<typeof androidAppConfigSchema>;
