import { sql, type RawBuilder } from 'kysely';
import { selectBlockedUserIds } from '../visibility/visibility.ts';

// These fragments belong in a query on `messages`.

/** JSON is parsed faster than a PostgreSQL array. */
function selectMemberIds(condition: RawBuilder<unknown>): RawBuilder<string[]> {
  return sql`to_json(ARRAY(
    SELECT user_id::text FROM members WHERE conversation_id = messages.conversation_id AND ${condition}
  ))`;
}

export const memberIds = selectMemberIds(sql`true`);

/** The members who can see the message, the sender included. */
export const recipientIds = selectMemberIds(sql`
  joined_sequence_number < messages.sequence_number
  AND user_id NOT IN ${selectBlockedUserIds(sql.ref('messages.senderId'))}
`);

const isUnmutedPeer = sql`NOT is_muted AND user_id <> messages.sender_id`;

const hasPushToken = sql`(
  SELECT true FROM sessions JOIN push_tokens ON session_id = sessions.id
  WHERE sessions.user_id = members.user_id LIMIT 1
)`;

/** The other members who have not muted the conversation. Null if none of them has a push token. */
export const pushRecipientIds = sql<string[] | null>`(
  SELECT ${selectMemberIds(isUnmutedPeer)} FROM members
  WHERE conversation_id = messages.conversation_id AND ${isUnmutedPeer} AND ${hasPushToken} LIMIT 1
)`;
