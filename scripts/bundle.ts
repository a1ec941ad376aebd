// Exports the production bundles to apps/phone/dist, and checks their content and size.
import { execSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { findDevelopmentFiles } from './development-files.ts';

const platforms = ['ios', 'android'] as const;
const maxBytecodeMegabytes = 8;
const projectDirectory = path.resolve(import.meta.dirname, '../apps/phone');
const outputDirectory = path.join(projectDirectory, 'dist');

interface ExportMetadata {
  fileMetadata: Record<(typeof platforms)[number], { bundle: string }>;
}

function readOutputJson<Content>(relativePath: string): Content {
  return JSON.parse(readFileSync(path.join(outputDirectory, relativePath), 'utf8')) as Content;
}

function reportFailure(message: string): void {
  console.error(message);
  process.exitCode = 1;
}

execSync('expo export --source-maps', { cwd: projectDirectory, stdio: 'inherit' });

const { fileMetadata } = readOutputJson<ExportMetadata>('metadata.json');
for (const platform of platforms) {
  const bundlePath = fileMetadata[platform].bundle;

  const megabytes = statSync(path.join(outputDirectory, bundlePath)).size / 1e6;
  console.log(`${platform}: ${megabytes.toFixed(2)} MB of bytecode`);
  if (megabytes > maxBytecodeMegabytes)
    reportFailure(`${platform}: bytecode exceeds ${maxBytecodeMegabytes} MB`);

  const { sources } = readOutputJson<{ sources: string[] }>(`${bundlePath}.map`);
  for (const sourcePath of findDevelopmentFiles(sources)) {
    reportFailure(`${platform}: the production bundle contains ${sourcePath}`);
  }
}
