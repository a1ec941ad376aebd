import { z } from 'zod';
import {
  androidAppConfigSchema,
  iosAppConfigSchema,
  type AndroidAppConfig,
  type IosAppConfig,
} from './features/public-pages/app-link-configs.ts';
import {
  apnsConfigSchema,
  appleConfigSchema,
  fcmConfigSchema,
  googleConfigSchema,
  s3ConfigSchema,
  type ApnsConfig,
  type AppleConfig,
  type FcmConfig,
  type GoogleConfig,
  type S3Config,
} from './service-configs.ts';

/** A start-up failure that the operator can fix. Entry points print its message without a stack trace. */
export class StartupError extends Error {}

const databaseEnvironmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
});

const originSchema = z
  .url({ protocol: /^https?$/, error: 'must be an http or https origin' })
  .transform((text) => new URL(text))
  .refine((url) => url.href === `${url.origin}/`, 'must be an origin without a path')
  .transform((url) => url.origin);

const addressListSchema = z
  .string()
  .transform((text) => text.split(',').map((address) => address.trim()))
  .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must list IP addresses or ranges')));

const logLevelSchema = z
  .string()
  .toLowerCase()
  .pipe(
    z.enum(
      ['trace', 'debug', 'info', 'warn', 'error', 'fatal', 'silent'],
      'must be a level such as info or warn',
    ),
  );

const portSchema = z.coerce.number('must be a port number').int().min(0).max(65535);

const environmentSchema = databaseEnvironmentSchema.extend({
  PUBLIC_BASE_URL: originSchema,
  SECRET_KEY: z.string().min(32, 'must have at least 32 characters'),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string(),
  HOST: z.string().default('127.0.0.1'),
  PORT: portSchema.default(3000),
  TRUSTED_PROXIES: addressListSchema.default([]),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: portSchema.optional(),
  LOG_LEVEL: logLevelSchema.default('info'),
});

const fileStoreConfigSchema = z.object({ MEDIA_DIRECTORY: z.string() });

type MediaStoreConfig = z.output<typeof fileStoreConfigSchema> | S3Config;

interface OptionalGroups {
  androidApp?: AndroidAppConfig;
  apns?: ApnsConfig;
  apple?: AppleConfig;
  fcm?: FcmConfig;
  google?: GoogleConfig;
  iosApp?: IosAppConfig;
}

export type Config = z.output<typeof environmentSchema> & MediaStoreConfig & OptionalGroups;

export function parseEnvironment<Schema extends z.ZodType>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): z.output<Schema> {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(variables);
  if (result.success) return result.data;

  const problems = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return name in variables ? `${name} ${message}` : `${name} is required`;
  });
  throw new StartupError(`Invalid configuration: ${problems.join('; ')}`);
}

/** Setting one of a group's variables enables the group, which makes the others required. */
function isGroupEnabled(schema: z.ZodObject, environment: NodeJS.ProcessEnv): boolean {
  return Object.keys(schema.shape).some((name) => environment[name]);
}

function parseOptionalGroup<Schema extends z.ZodObject>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): z.output<Schema> | undefined {
  return isGroupEnabled(schema, environment) ? parseEnvironment(schema, environment) : undefined;
}

export function readConfig(environment: NodeJS.ProcessEnv): Config {
  const mediaStoreSchema = isGroupEnabled(s3ConfigSchema, environment)
    ? s3ConfigSchema
    : fileStoreConfigSchema;
  return {
    ...parseEnvironment(environmentSchema.and(mediaStoreSchema), environment),
    androidApp: parseOptionalGroup(androidAppConfigSchema, environment),
    apns: parseOptionalGroup(apnsConfigSchema, environment),
    apple: parseOptionalGroup(appleConfigSchema, environment),
    fcm: parseOptionalGroup(fcmConfigSchema, environment),
    google: parseOptionalGroup(googleConfigSchema, environment),
    iosApp: parseOptionalGroup(iosAppConfigSchema, environment),
  };
}

/** For commands that need no other configuration. */
export function readDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseEnvironment(databaseEnvironmentSchema, environment).DATABASE_URL;
}
