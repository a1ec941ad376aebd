import { sql, type UpdateObject } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { Tables } from '../../database/tables.ts';
import { createConversationNotFoundError, type ViewerAndConversation } from './chat-visibility.ts';
import { selectLastSequenceNumber } from './members.ts';

async function updateMembership(
  database: Database,
  { viewerId, conversationId }: ViewerAndConversation,
  changes: UpdateObject<Tables, 'members'>,
): Promise<void> {
  await database
    .updateTable('members')
    .set(changes)
    .where('conversationId', '=', conversationId)
    .where('userId', '=', viewerId)
    .returning('userId')
    .executeTakeFirstOrThrow(() => createConversationNotFoundError(conversationId));
}

export function setConversationMuted(
  database: Database,
  { isMuted, ...membership }: ViewerAndConversation & { isMuted: boolean },
): Promise<void> {
  return updateMembership(database, membership, { isMuted });
}

/** `lastReadSequenceNumber` never decreases, and never exceeds the last message's sequence number. */
export function markConversationRead(
  database: Database,
  { sequenceNumber, ...membership }: ViewerAndConversation & { sequenceNumber: number },
): Promise<void> {
  const lastSequenceNumber = selectLastSequenceNumber(membership.conversationId);
  return updateMembership(database, membership, {
    lastReadSequenceNumber: sql`greatest(
      last_read_sequence_number, least(${sequenceNumber}, ${lastSequenceNumber})
    )`,
  });
}
