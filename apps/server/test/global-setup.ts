import { createTestDatabase, dropTestDatabase } from './test-database.ts';

export async function setup(project) {
  const { name } = await createTestDatabase();
  project.provide('templateDatabaseName', name);
  return () => dropTestDatabase(name);
}
