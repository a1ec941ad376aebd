import { execSync } from 'node:child_process';
import path from 'node:path';

const projectDirectory = path.join(import.meta.dirname, '../../dev/phone');

export const webExportDirectory = path.join(projectDirectory, 'dist');
export const exportedApiPort = 3000;

export function exportWebApp() {
  execSync('npx expo export --platform web --no-minify', {
    cwd: projectDirectory,
    encoding: 'utf8',
    env: { ...process.env, NODE_ENV: 'production', EXPO_PUBLIC_API_PORT: String(exportedApiPort) },
  });
}
