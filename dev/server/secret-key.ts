import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

/** Generates the key on first use and keeps it in `dataDirectory`, so that sessions survive a restart. */
export function loadSecretKey(dataDirectory: string): string {
  const filePath = path.join(dataDirectory, 'secret-key');
  if (!existsSync(filePath)) {
    mkdirSync(dataDirectory, { recursive: true });
    writeFileSync(filePath, randomBytes(32).toString('hex'), { mode: 0o600 });
  }
  return readFileSync(filePath, 'utf8');
}
