import { sql } from 'kysely';
import { createHash } from 'node:crypto';
import { existsSync, globSync, mkdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runWithDatabase } from '../../apps/server/src/database/database.ts';
import { dropTestDatabase, serverUrl } from '../../apps/server/test/test-database.ts';
import { isDemoDataNeeded, loadDemoData } from '../../dev/server/demo/load-demo-data.ts';
import { prepareDatabase } from '../../dev/server/prepare-database.ts';

const namePrefix = 'music_discovery_demo_';
const rootDirectory = path.join(import.meta.dirname, '../..');
const sourcePatterns = ['dev/server/demo/**/*.*', 'apps/server/src/database/migrations/*'];

function hashSources() {
  const hash = createHash('sha256');
  for (const sourcePath of globSync(sourcePatterns, { cwd: rootDirectory }).sort()) {
    hash.update(readFileSync(path.join(rootDirectory, sourcePath)));
  }
  return hash.digest('hex').slice(0, 12);
}

function getDataDirectory(databaseName) {
  return path.join(tmpdir(), databaseName);
}

/** Deletes the templates of earlier days, whose times are stale, and those whose files are gone. */
async function deleteStaleTemplates(connection, currentDayPrefix) {
  const { rows } = await sql`SELECT datname AS name FROM pg_database WHERE datname ^@ ${namePrefix}`.execute(
    connection,
  );
  for (const { name } of rows) {
    if (name.startsWith(currentDayPrefix) && existsSync(getDataDirectory(name))) continue;
    await dropTestDatabase(name);
    rmSync(getDataDirectory(name), { recursive: true, force: true });
  }
}

/**
 * Returns a database and a directory that hold the demo data. Loading transcodes every track, so the result
 * is reused until the day, the demo data or a migration changes.
 */
export async function prepareDemoTemplate() {
  const currentDayPrefix = namePrefix + new Date().toISOString().slice(0, 10).replaceAll('-', '');
  const databaseName = `${currentDayPrefix}_${hashSources()}`;
  const dataDirectory = getDataDirectory(databaseName);
  const url = new URL(serverUrl);
  url.pathname = databaseName;

  await runWithDatabase(serverUrl, (database) =>
    database.connection().execute(async (connection) => {
      // A concurrent run waits for this one's load. Closing the connection releases the lock.
      await sql`SELECT pg_advisory_lock(hashtext(${databaseName}))`.execute(connection);
      await deleteStaleTemplates(connection, currentDayPrefix);
      mkdirSync(dataDirectory, { recursive: true });
      await prepareDatabase(url.href);
      if (await isDemoDataNeeded(url.href)) await loadDemoData({ databaseUrl: url.href, dataDirectory });
    }),
  );
  return { databaseName, dataDirectory };
}
