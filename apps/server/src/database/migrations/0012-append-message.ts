import { sql, type Kysely } from 'kysely';

/**
 * Storing a message is a function, because that takes one round trip, reuses its query plans, and reads the
 * members after it has the conversation's lock. `appendMessage` describes its result.
 */
export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE FUNCTION append_message(
      new_id uuid,
      new_conversation_id uuid,
      new_sender_id uuid,
      new_body text,
      new_track_id uuid,
      new_sent_at timestamptz
    ) RETURNS json LANGUAGE plpgsql AS $$
    DECLARE
      sender record;
      new_sequence_number integer;
      blocked_ids uuid[];
      member_ids uuid[];
      recipient_ids uuid[];
      unmuted_ids uuid[];
    BEGIN
      -- Waits for a running account deletion, which would otherwise miss this message.
      SELECT display_name, avatar_upload_id INTO sender
      FROM users WHERE id = new_sender_id AND is_active FOR SHARE;
      IF NOT FOUND THEN RETURN NULL; END IF;

      PERFORM FROM conversations WHERE id = new_conversation_id FOR NO KEY UPDATE;
      SELECT coalesce(max(sequence_number), 0) + 1 INTO new_sequence_number
      FROM messages WHERE conversation_id = new_conversation_id;

      INSERT INTO messages (id, conversation_id, sequence_number, sender_id, body, track_id, sent_at)
      SELECT new_id, conversation_id, new_sequence_number, user_id, new_body, new_track_id, new_sent_at
      FROM members
      WHERE conversation_id = new_conversation_id AND user_id = new_sender_id AND (
        peer_id IS NULL
        OR EXISTS (SELECT FROM connections WHERE user_id = members.user_id AND peer_id = members.peer_id)
      )
      ON CONFLICT (id) DO NOTHING;
      IF NOT FOUND THEN RETURN NULL; END IF;

      blocked_ids := ARRAY(
        SELECT blocked_id FROM blocks WHERE blocker_id = new_sender_id
        UNION ALL
        SELECT blocker_id FROM blocks WHERE blocked_id = new_sender_id
      );
      SELECT
        array_agg(user_id),
        array_agg(user_id) FILTER (WHERE user_id <> ALL (blocked_ids)),
        array_agg(user_id) FILTER (WHERE user_id <> ALL (blocked_ids) AND user_id <> new_sender_id AND NOT is_muted)
      INTO member_ids, recipient_ids, unmuted_ids
      FROM members WHERE conversation_id = new_conversation_id;

      PERFORM FROM sessions
      WHERE user_id = ANY (unmuted_ids) AND (SELECT true FROM push_tokens WHERE session_id = sessions.id) LIMIT 1;
      RETURN json_build_object(
        'sequenceNumber', new_sequence_number,
        'displayName', sender.display_name,
        'avatarUploadId', sender.avatar_upload_id,
        'memberIds', member_ids,
        'recipientIds', recipient_ids,
        'pushRecipientIds', CASE WHEN FOUND THEN unmuted_ids END
      );
    END
    $$;
  `.execute(database);
}
