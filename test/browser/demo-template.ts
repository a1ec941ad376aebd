import { sql } from 'kysely';
import { createHash } from 'node:crypto';
import { existsSync, globSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runWithDatabase } from '../../apps/server/src/database/database.ts';
import { serverUrl } from '../../apps/server/test/test-database.ts';
import { loadDemoData } from '../../dev/server/demo/load-demo-data.ts';
import { prepareDatabase } from '../../dev/server/prepare-database.ts';

const databaseName = 'music_discovery_screenshots';
const dataDirectory = path.join(tmpdir(), databaseName);
const rootDirectory = path.join(import.meta.dirname, '../..');
const sourcePatterns = ['dev/server/demo/**/*.*', 'apps/server/src/database/migrations/*'];

/** Includes the date, because the demo's times are relative to its load. */
function calculateCacheKey() {
  const hash = createHash('sha256').update(new Date().toDateString());
  for (const sourcePath of globSync(sourcePatterns, { cwd: rootDirectory }).sort()) {
    hash.update(readFileSync(path.join(rootDirectory, sourcePath)));
  }
  return hash.digest('hex');
}

async function hasTemplateDatabase(connection) {
  const { rows } = await sql`SELECT 1 FROM pg_database WHERE datname = ${databaseName}`.execute(connection);
  return rows.length > 0;
}

async function replaceTemplate(connection) {
  await sql`DROP DATABASE IF EXISTS ${sql.id(databaseName)}`.execute(connection);
  rmSync(dataDirectory, { recursive: true, force: true });
  mkdirSync(dataDirectory);

  const url = new URL(serverUrl);
  url.pathname = databaseName;
  await prepareDatabase(url.href);
  await loadDemoData({ databaseUrl: url.href, dataDirectory });
}

/** Returns a database and a directory with the demo data. Loading transcodes every track, so both are cached. */
export async function prepareDemoTemplate() {
  const markerPath = path.join(dataDirectory, `loaded-${calculateCacheKey()}`);
  await runWithDatabase(serverUrl, (database) =>
    database.connection().execute(async (connection) => {
      // A concurrent run waits for this one's load. Closing the connection releases the lock.
      await sql`SELECT pg_advisory_lock(hashtext(${databaseName}))`.execute(connection);
      if (existsSync(markerPath) && (await hasTemplateDatabase(connection))) return;
      await replaceTemplate(connection);
      writeFileSync(markerPath, '');
    }),
  );
  return { databaseName, dataDirectory };
}
