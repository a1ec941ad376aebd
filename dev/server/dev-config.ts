import { parseEnvironment } from '@music-discovery/server/src/config.ts';
import { z } from 'zod';
import { allInterfacesAddress, loopbackAddress } from './network.ts';

const portSchema = z.coerce.number('must be a port number').int().min(1).max(65535);

const devEnvironmentSchema = z.object({
  DATABASE_URL: z
    .url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// URL', abort: true })
    .refine((url) => new URL(url).pathname.length > 1, 'must name a database')
    .default('postgres://postgres:postgres@localhost:5432/music_discovery_dev'),
  HOST: z
    .string()
    .overwrite((host) => (host === 'localhost' ? loopbackAddress : host))
    .check(z.ipv4('must be an IPv4 address'))
    .default(allInterfacesAddress),
  PORT: portSchema.default(3000),
  EXPO_PORT: portSchema.default(8081),
});

export type DevConfig = z.output<typeof devEnvironmentSchema>;

export function readDevConfig(environment: NodeJS.ProcessEnv): DevConfig {
  return parseEnvironment(devEnvironmentSchema, environment);
}
