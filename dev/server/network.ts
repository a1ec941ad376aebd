import { StartupError } from '@music-discovery/server/src/config.ts';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { networkInterfaces } from 'node:os';

export const allInterfacesAddress = '0.0.0.0';
export const loopbackAddress = '127.0.0.1';

/** Interfaces of containers, virtual machines and VPNs, which a phone on the LAN cannot reach. */
const virtualInterfacePattern = /^(br-|bridge|docker|tailscale|u?tun|vboxnet|veth|virbr|vmnet|vmware|wg)/i;

/** The address at which a phone reaches a server that listens on `host`. */
export function getPublicAddress(host: string, interfaces = networkInterfaces()): string {
  if (host !== allInterfacesAddress) return host;
  const lanInterface = Object.entries(interfaces)
    .filter(([name]) => !virtualInterfacePattern.test(name))
    .flatMap(([, addresses]) => addresses ?? [])
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  return lanInterface?.address ?? loopbackAddress;
}

/** Listens on `port` and closes it again. Returns the port, which the system chooses if `port` is 0. */
async function probePort(host: string, port: number): Promise<number> {
  await using server = createServer().listen(port, host);
  await once(server, 'listening');
  return (server.address() as AddressInfo).port;
}

export function findFreePort(): Promise<number> {
  return probePort(loopbackAddress, 0);
}

export async function requireFreePort(host: string, port: number, variableName: string): Promise<void> {
  await probePort(host, port).catch((error: NodeJS.ErrnoException) => {
    throw new StartupError(
      error.code === 'EADDRINUSE'
        ? `Port ${port} is in use: stop the process that listens on it, or set ${variableName}`
        : `Cannot listen on HOST ${host} and ${variableName} ${port}: ${error.code}`,
    );
  });
}
