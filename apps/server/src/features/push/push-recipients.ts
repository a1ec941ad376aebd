import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { Tables } from '../../database/tables.ts';
import { selectVisibleUsers } from '../visibility/visibility.ts';
import type { PushEvent } from './push-event.ts';

/** The push tokens of users other than the actor who have `type` enabled and no block with the actor. */
export function selectRecipientTokens(
  database: Database,
  { type, actorId }: PushEvent,
): SelectQueryBuilder<Tables, 'pushTokens' | 'sessions' | 'users', object> {
  return selectVisibleUsers(database, actorId)
    .innerJoin('sessions', 'sessions.userId', 'users.id')
    .innerJoin('pushTokens', 'pushTokens.sessionId', 'sessions.id')
    .where('users.id', '<>', actorId)
    .where(sql<boolean>`${type} <> ALL (users.disabled_push_events)`);
}
