import { mapValues, pickBy } from 'es-toolkit';
import { z } from 'zod';
import {
  androidAppConfigSchema,
  apnsConfigSchema,
  appleConfigSchema,
  fcmConfigSchema,
  googleConfigSchema,
  iosAppConfigSchema,
  s3ConfigSchema,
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

const optionalGroupSchemas = {
  androidApp: androidAppConfigSchema,
  apns: apnsConfigSchema,
  apple: appleConfigSchema,
  fcm: fcmConfigSchema,
  google: googleConfigSchema,
  iosApp: iosAppConfigSchema,
};

type OptionalGroups = {
  [Name in keyof typeof optionalGroupSchemas]?: z.output<(typeof optionalGroupSchemas)[Name]>;
};

export type Config = z.output<typeof environmentSchema> & MediaStoreConfig & OptionalGroups;

/** An empty variable counts as unset. */
function omitEmptyVariables(environment: NodeJS.ProcessEnv): NodeJS.ProcessEnv {
  return pickBy(environment, Boolean);
}

/** Throws one `StartupError` that names every variable that is missing or invalid in any of `schemas`. */
function requireValidEnvironment(schemas: z.ZodType[], environment: NodeJS.ProcessEnv): void {
  const variables = omitEmptyVariables(environment);
  const messages = schemas
    .flatMap((schema) => schema.safeParse(variables).error?.issues ?? [])
    .map(({ path, message }) => {
      const name = String(path[0]);
      return name in variables ? `${name} ${message}` : `${name} is required`;
    });
  if (messages.length > 0) throw new StartupError(`Invalid configuration: ${messages.join('; ')}`);
}

export function parseEnvironment<Schema extends z.ZodType>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): z.output<Schema> {
  requireValidEnvironment([schema], environment);
  return schema.parse(omitEmptyVariables(environment));
}

/** Setting one of a group's variables enables the group, which makes the others required. */
function isGroupEnabled(schema: z.ZodObject, environment: NodeJS.ProcessEnv): boolean {
  return Object.keys(schema.shape).some((name) => environment[name]);
}

export function readConfig(environment: NodeJS.ProcessEnv): Config {
  const mediaStoreSchema = isGroupEnabled(s3ConfigSchema, environment)
    ? s3ConfigSchema
    : fileStoreConfigSchema;
  const groupSchemas = Object.values(optionalGroupSchemas).filter((schema) =>
    isGroupEnabled(schema, environment),
  );
  requireValidEnvironment([environmentSchema, mediaStoreSchema, ...groupSchemas], environment);

  const groups = mapValues(optionalGroupSchemas, (schema) =>
    groupSchemas.includes(schema) ? parseEnvironment(schema, environment) : undefined,
  );
  return {
    ...parseEnvironment(environmentSchema, environment),
    ...parseEnvironment(mediaStoreSchema, environment),
    ...(groups as OptionalGroups),
  };
}

/** For commands that need no other configuration. */
export function readDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseEnvironment(databaseEnvironmentSchema, environment).DATABASE_URL;
}
