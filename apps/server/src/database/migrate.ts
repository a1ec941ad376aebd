import { FileMigrationProvider, Migrator } from 'kysely/migration';
import fs from 'node:fs/promises';
import path from 'node:path';
import { StartupError } from '../config.ts';
import { migrateJobQueue } from '../jobs/job-queue.ts';
import { runWithDatabase, type Database } from './database.ts';

function createMigrator(database: Database): Migrator {
  const migrationDirectory = path.join(import.meta.dirname, 'migrations');
  return new Migrator({
    db: database.withoutPlugins(),
    provider: new FileMigrationProvider({ fs, path, migrationFolder: migrationDirectory }),
  });
}

/** Applies the pending migrations in one transaction, and returns their names. */
export async function migrateDatabase(databaseUrl: string): Promise<string[]> {
  const { error, results = [] } = await runWithDatabase(databaseUrl, (database) =>
    createMigrator(database).migrateToLatest(),
  );
  if (error) throw new Error('A migration failed, and none was applied', { cause: error });
  await migrateJobQueue(databaseUrl);
  return results.map((result) => result.migrationName);
}

export async function requireMigratedDatabase(databaseUrl: string): Promise<void> {
  const migrations = await runWithDatabase(databaseUrl, (database) =>
    createMigrator(database).getMigrations(),
  );
  const pendingMigration = migrations.find((migration) => !migration.executedAt);
  if (pendingMigration) {
    throw new StartupError(`Migration ${pendingMigration.name} is pending; run "npm run migrate"`);
  }
}
