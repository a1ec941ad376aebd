import { runWithDatabase } from '@music-discovery/server/src/database/database.ts';
import { migrateDatabase } from '@music-discovery/server/src/database/migrate.ts';
import { sql } from 'kysely';

/** Creates the database that `databaseUrl` names if it does not exist, and applies pending migrations. */
export async function prepareDatabase(databaseUrl: string): Promise<void> {
  const maintenanceUrl = new URL(databaseUrl);
  const databaseName = decodeURIComponent(maintenanceUrl.pathname.slice(1));
  maintenanceUrl.pathname = 'postgres';

  await runWithDatabase(maintenanceUrl.href, async (database) => {
    const { rows } = await sql`SELECT 1 FROM pg_database WHERE datname = ${databaseName}`.execute(database);
    if (rows.length === 0) await sql`CREATE DATABASE ${sql.id(databaseName)}`.execute(database);
  });
  await migrateDatabase(databaseUrl);
}
