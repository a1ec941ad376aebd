import type { PostgresPool, PostgresPoolClient } from 'kysely';
import type pg from 'pg';

/** Each connection keeps the plans of its prepared statements in memory until it closes. */
const maxStatementCount = 500;

/**
 * Matches what `selectAll` and `returningAll` compile to. A prepared statement fails once its result columns
 * change, so a migration that adds a column would break these in the processes that are still running.
 */
const wildcardPattern = /(select |returning |, |"\.)\*/;

/**
 * Runs Kysely's queries as named prepared statements, so that a connection parses each one once and can reuse
 * its plan. Planning takes longer than running most of this server's queries.
 */
export function enablePreparedStatements(connectionPool: pg.Pool): PostgresPool {
  const namesByText = new Map<string, string>();

  function getStatementName(text: string): string | undefined {
    if (!namesByText.has(text) && namesByText.size < maxStatementCount && !wildcardPattern.test(text)) {
      namesByText.set(text, `statement_${namesByText.size}`);
    }
    return namesByText.get(text);
  }

  async function connect(): Promise<PostgresPoolClient> {
    const client = await connectionPool.connect();
    const runQuery = (text: string, values: unknown[]): unknown =>
      // Text without parameters can hold several statements, which cannot be prepared.
      client.query({ text, values, name: values.length > 0 ? getStatementName(text) : undefined });
    return {
      // Kysely's other overload is for cursors, which this server does not use.
      query: runQuery as PostgresPoolClient['query'],
      release: (shouldDestroy) => client.release(shouldDestroy),
    };
  }

  return { connect, end: () => connectionPool.end(), options: connectionPool.options };
}
