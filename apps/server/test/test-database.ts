import { retry } from 'es-toolkit';
import { sql } from 'kysely';
import { randomBytes } from 'node:crypto';
import { runWithDatabase, type Database } from '../src/database/database.ts';
import { migrateDatabase } from '../src/database/migrate.ts';

export const serverUrl =
  process.env.TEST_DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/postgres';

export interface TestDatabase {
  name: string;
  url: string;
}

/** Creates a migrated database with a random name. Copying `templateName` is faster than migrating. */
export async function createTestDatabase(templateName?: string): Promise<TestDatabase> {
  const name = `music_discovery_test_${randomBytes(6).toString('hex')}`;
  await runWithDatabase(serverUrl, (database) =>
    sql`CREATE DATABASE ${sql.id(name)} TEMPLATE ${sql.id(templateName ?? 'template0')}`.execute(database),
  );

  const url = new URL(serverUrl);
  url.pathname = name;
  if (templateName === undefined) await migrateDatabase(url.href);
  return { name, url: url.href };
}

export async function dropTestDatabase(name: string): Promise<void> {
  await runWithDatabase(serverUrl, (database) =>
    sql`DROP DATABASE ${sql.id(name)} WITH (FORCE)`.execute(database),
  );
}

/** Empties every application table and the job queue. */
export async function deleteAllRows(database: Database): Promise<void> {
  const { rows } = await sql<{ name: string }>`
    SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public' AND tablename NOT LIKE 'kysely%'
  `.execute(database);
  // Foreign keys are checked at the end of a statement, so one statement needs no table order.
  const deletions = rows.map(
    ({ name }) => sql`${sql.id(`deleted_${name}`)} AS (DELETE FROM ${sql.id(name)})`,
  );
  const statement = sql`WITH ${sql.join(deletions)} DELETE FROM pgboss.job`;
  // A job of the previous test can commit a row meanwhile, which fails that check.
  await retry(() => statement.execute(database), { retries: 3 });
}
