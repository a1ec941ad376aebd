import { execSync } from 'node:child_process';
import { availableParallelism } from 'node:os';
import path from 'node:path';

const projectDirectory = path.join(import.meta.dirname, '../../dev/phone');

export const webExportDirectory = path.join(projectDirectory, 'dist');
export const exportedApiPort = 3000;

export function exportWebApp() {
  // Metro's default would use only one of two cores.
  execSync(`npx expo export --platform web --no-minify --max-workers ${availableParallelism()}`, {
    cwd: projectDirectory,
    encoding: 'utf8',
    env: { ...process.env, NODE_ENV: 'production', EXPO_PUBLIC_API_PORT: String(exportedApiPort) },
  });
}
