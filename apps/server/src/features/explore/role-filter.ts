import type { Role } from '@music-discovery/contract';
import { sql, type RawBuilder } from 'kysely';

/** A condition on `users`. Without `role` it matches everyone. */
export function matchRole(role: Role | undefined): RawBuilder<boolean> {
  return role ? sql<boolean>`users.roles @> ${[role]}` : sql.lit(true);
}
