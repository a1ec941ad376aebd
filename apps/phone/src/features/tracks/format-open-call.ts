import type { Role } from '@music-discovery/contract';

/** "Looking for a vocalist", "Looking for an engineer". */
export function formatOpenCall(role: Role): string {
  return `Looking for ${/^[aeiou]/.test(role) ? 'an' : 'a'} ${role}`;
}
