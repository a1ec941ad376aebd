import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { MessageRow } from '../../database/tables/chat.ts';
import type { MessageDelivery } from './message-frames.ts';

type NewMessage = Omit<MessageRow, 'sequenceNumber'>;

export interface AppendedMessage extends MessageDelivery {
  memberIds: string[];
  /** The other recipients who have not muted the conversation. Null if none of them has a push token. */
  pushRecipientIds: string[] | null;
}

/**
 * Stores `message` with its conversation's next sequence number.
 * Returns null if its id is taken, the sender is not a member, or the conversation is read-only.
 */
export async function appendMessage(
  database: Database,
  message: NewMessage,
): Promise<AppendedMessage | null> {
  const { id, conversationId, senderId, body, trackId, sentAt } = message;
  const { rows } = await sql<{ result: Omit<AppendedMessage, keyof NewMessage> | null }>`
    SELECT append_message(${id}, ${conversationId}, ${senderId}, ${body}, ${trackId}, ${sentAt}) AS result
  `.execute(database);
  const result = rows[0]?.result;
  return result ? { ...message, ...result } : null;
}
