import { sql } from 'kysely';
import { expect } from 'vitest';
import { createUser } from '../../test/factories.ts';
import { test } from '../../test/fixtures.ts';

test('prepares a repeated query once', async ({ database }) => {
  const statements = await database.connection().execute(async (connection) => {
    for (const handle of ['mika', 'wren']) {
      await connection.selectFrom('users').select('bio').where('handle', '=', handle).execute();
    }
    return sql`
      SELECT (generic_plans + custom_plans)::integer AS execution_count
      FROM pg_prepared_statements WHERE statement LIKE 'select "bio"%'
    `.execute(connection);
  });

  expect(statements.rows).toEqual([{ executionCount: 2 }]);
});

test('repeats a query for all columns after a migration adds one', async ({ database }) => {
  const { id } = await createUser(database);
  const transaction = await database.startTransaction().execute();
  const query = transaction.selectFrom('users').selectAll().where('id', '=', id);
  await query.execute();

  await sql`ALTER TABLE users ADD added_column integer DEFAULT 1`.execute(transaction);
  const user = await query.executeTakeFirst().finally(() => transaction.rollback().execute());

  expect(user).toMatchObject({ id, addedColumn: 1 });
});
