import { spawn, type ChildProcess } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';
import type { DevConfig } from './dev-config.ts';
import { getPublicAddress, loopbackAddress } from './network.ts';

const projectDirectory = path.join(import.meta.dirname, '../phone');

/** Expo inherits the terminal, so its QR code and keyboard commands work. */
export function startExpo({ HOST, PORT, EXPO_PORT }: DevConfig): ChildProcess {
  const cliPath = createRequire(path.join(projectDirectory, 'package.json')).resolve('expo/bin/cli');
  const hostType = HOST === loopbackAddress ? 'localhost' : 'lan';
  return spawn(
    process.execPath,
    [cliPath, 'start', '--go', '--host', hostType, '--port', String(EXPO_PORT)],
    {
      cwd: projectDirectory,
      stdio: 'inherit',
      env: {
        ...process.env,
        EXPO_PUBLIC_API_PORT: String(PORT),
        REACT_NATIVE_PACKAGER_HOSTNAME: getPublicAddress(HOST),
      },
    },
  );
}
