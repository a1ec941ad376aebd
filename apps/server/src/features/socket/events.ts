import type { UpdateFrame } from '@music-discovery/contract';
import { chunk } from 'es-toolkit';
import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';

export const eventChannel = 'socket_events';

/** A NOTIFY payload holds 8,000 bytes, and a user id takes 39. */
const maxUserIdsPerEvent = 150;

export interface StoredMessage {
  conversationId: string;
  sequenceNumber: number;
  memberIds: string[];
}

export interface MessageStoredEvent extends StoredMessage {
  type: 'message-stored';
  /** Identifies a process that delivers the message without waiting for this event. */
  originId?: string;
}

/** Closes the open sockets of a session that has ended, or of a suspended or deleted user. */
export interface RevokedAccess {
  userId: string;
  /** Omitted for all of the user's sessions. */
  sessionId?: string;
}

/** Sent between API processes through PostgreSQL. Events carry ids and no content. */
export type SocketEvent =
  | MessageStoredEvent
  | { type: 'update'; userIds: string[]; frame: UpdateFrame }
  | ({ type: 'access-revoked' } & RevokedAccess);

/**
 * Reaches every API process. In a transaction it does so at the commit, and PostgreSQL runs such commits
 * one at a time, so a frequent event must be published after its transaction.
 */
export async function publishEvent(database: Database, event: SocketEvent): Promise<void> {
  await sql`SELECT pg_notify(${eventChannel}, ${JSON.stringify(event)})`.execute(database);
}

/** Sends `frame` to the open sockets of `userIds`. */
export async function publishUpdate(
  database: Database,
  userIds: string[],
  frame: UpdateFrame,
): Promise<void> {
  for (const userIdChunk of chunk(userIds, maxUserIdsPerEvent)) {
    await publishEvent(database, { type: 'update', userIds: userIdChunk, frame });
  }
}
