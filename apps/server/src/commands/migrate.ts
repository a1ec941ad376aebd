import { readDatabaseUrl } from '../config.ts';
import { migrateDatabase } from '../database/migrate.ts';
import { runEntryPoint } from '../run-entry-point.ts';

await runEntryPoint(async () => {
  const migrationNames = await migrateDatabase(readDatabaseUrl(process.env));
  for (const migrationName of migrationNames) console.log(`Applied ${migrationName}`);
  console.log('The database is up to date');
});
