import { createUser } from '@music-discovery/server/test/factories.ts';
import { test } from '@music-discovery/server/test/fixtures.ts';
import { expect } from 'vitest';
import { isDemoDataNeeded } from './demo/load-demo-data.ts';

test('an empty database needs the demo data', async ({ dependencies }) => {
  expect(await isDemoDataNeeded(dependencies.config.DATABASE_URL)).toBe(true);
});

test('a database with an account does not need the demo data', async ({ database, databaseUrl }) => {
  await createUser(database);

  expect(await isDemoDataNeeded(databaseUrl)).toBe(false);
});

test('a database with an interrupted load needs the demo data', async ({ database, databaseUrl }) => {
  await createUser(database);
  await database.schema.createSchema('demo_load_in_progress').execute();

  const isNeeded = await isDemoDataNeeded(databaseUrl);

  await database.schema.dropSchema('demo_load_in_progress').execute();
  expect(isNeeded).toBe(true);
});
