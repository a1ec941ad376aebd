import { sql } from 'kysely';
import { vi } from 'vitest';

/** Resolves once `queryCount` queries are waiting for a lock. */
export function waitForBlockedQueries(database, queryCount = 1) {
  const blockedQueries = sql`
    SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'
  `;
  return vi.waitUntil(async () => (await blockedQueries.execute(database)).rows.length >= queryCount, {
    timeout: 30_000,
  });
}
