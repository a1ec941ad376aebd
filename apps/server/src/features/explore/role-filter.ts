import type { Role } from '@music-discovery/contract';
import { sql, type RawBuilder } from 'kysely';

/**
 * A condition on `users`. Without `role` it matches everyone.
 * As a literal, `role` tells the planner how common it is, which decides between the indexes.
 */
export function matchRole(role: Role | undefined): RawBuilder<boolean> {
  return role ? sql<boolean>`users.roles @> ARRAY[${sql.lit(role)}]` : sql.lit(true);
}
