import { sql, type RawBuilder } from 'kysely';
import { isUniqueViolation, type Database } from '../../database/database.ts';
import type { MessageRow } from '../../database/tables/chat.ts';
import { isReadOnly } from './chat-visibility.ts';
import { memberIds, pushRecipientIds, recipientIds } from './message-audience.ts';
import type { MessageDelivery } from './message-frames.ts';

type NewMessage = Omit<MessageRow, 'sequenceNumber'>;

export interface AppendedMessage extends MessageDelivery {
  memberIds: string[];
  pushRecipientIds: string[] | null;
}

type InsertedRow = Omit<AppendedMessage, keyof NewMessage> & { isAudienceCurrent: boolean };

const audienceColumns = [
  memberIds.as('memberIds'),
  recipientIds.as('recipientIds'),
  pushRecipientIds.as('pushRecipientIds'),
];

/**
 * One statement, so that the conversation's row lock is not held across a round trip.
 * The sender's lock waits for a running account deletion, which would otherwise miss this message.
 */
function buildInsertQuery({
  id,
  conversationId,
  senderId,
  body,
  trackId,
  sentAt,
}: NewMessage): RawBuilder<InsertedRow> {
  return sql`
    WITH sender AS (
      SELECT display_name, avatar_upload_id FROM users JOIN members ON user_id = users.id
      WHERE users.id = ${senderId} AND is_active AND conversation_id = ${conversationId} AND NOT (${isReadOnly})
      FOR SHARE OF users
    ), conversation AS (
      UPDATE conversations SET last_sequence_number = last_sequence_number + 1
      WHERE id = ${conversationId} AND EXISTS (SELECT FROM sender)
      RETURNING
        last_sequence_number,
        group_version = (SELECT group_version FROM conversations WHERE id = ${conversationId}) AS is_audience_current
    ), message AS (
      INSERT INTO messages (id, conversation_id, sequence_number, sender_id, body, track_id, sent_at)
      SELECT ${id}, ${conversationId}, last_sequence_number, ${senderId}, ${body}, ${trackId}, ${sentAt}
      FROM conversation
      RETURNING conversation_id, sequence_number, sender_id
    )
    SELECT sequence_number, display_name, avatar_upload_id, is_audience_current, ${sql.join(audienceColumns)}
    FROM message AS messages, sender, conversation
  `;
}

async function insertMessage(database: Database, message: NewMessage): Promise<InsertedRow | undefined> {
  try {
    const { rows } = await buildInsertQuery(message).execute(database);
    return rows[0];
  } catch (error) {
    // ON CONFLICT DO NOTHING would leave a gap in the sequence numbers.
    if (isUniqueViolation(error, 'messages_pkey')) return undefined;
    throw error;
  }
}

/**
 * Stores `message` with its conversation's next sequence number.
 * Returns null if its id is taken, the sender is not a member, or the conversation is read-only.
 */
export async function appendMessage(
  database: Database,
  message: NewMessage,
): Promise<AppendedMessage | null> {
  const row = await insertMessage(database, message);
  if (!row) return null;
  if (row.isAudienceCurrent) return { ...message, ...row };

  // The statement waited for an edit of the group, and its snapshot has the members from before that edit.
  const audience = await database
    .selectFrom('messages')
    .select(audienceColumns)
    .where('id', '=', message.id)
    .executeTakeFirstOrThrow();
  return { ...message, ...row, ...audience };
}
