import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE connection_requests (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      from_id uuid NOT NULL REFERENCES users,
      to_id uuid NOT NULL REFERENCES users CHECK (to_id <> from_id),
      state text NOT NULL CHECK (state IN ('pending', 'accepted', 'declined', 'cancelled')),
      note text,
      track_id uuid,
      created_at timestamptz(3) NOT NULL,
      declined_at timestamptz(3)
    );
    CREATE UNIQUE INDEX ON connection_requests (least(from_id, to_id), greatest(from_id, to_id))
      WHERE state = 'pending';
    CREATE INDEX ON connection_requests (from_id, to_id);
    CREATE INDEX ON connection_requests (from_id, created_at, id) WHERE state = 'pending';
    CREATE INDEX ON connection_requests (to_id, state, created_at, id);

    -- A connection is two rows, one for each side.
    CREATE TABLE connections (
      user_id uuid NOT NULL REFERENCES users,
      peer_id uuid NOT NULL REFERENCES users,
      created_at timestamptz(3) NOT NULL,
      PRIMARY KEY (peer_id, user_id)
    );
    CREATE INDEX ON connections (user_id, created_at, peer_id);

    CREATE TABLE conversations (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      kind text NOT NULL CHECK (kind IN ('direct', 'group')),
      name text,
      last_sequence_number integer NOT NULL DEFAULT 0,
      group_version integer NOT NULL DEFAULT 0,
      created_at timestamptz(3) NOT NULL
    );

    CREATE TABLE members (
      conversation_id uuid NOT NULL REFERENCES conversations,
      user_id uuid NOT NULL REFERENCES users,
      peer_id uuid REFERENCES users,
      join_order bigint GENERATED ALWAYS AS IDENTITY,
      joined_sequence_number integer NOT NULL DEFAULT 0,
      last_read_sequence_number integer NOT NULL DEFAULT 0,
      is_muted boolean NOT NULL DEFAULT false,
      created_at timestamptz(3) NOT NULL,
      PRIMARY KEY (conversation_id, user_id),
      UNIQUE (conversation_id, join_order),
      UNIQUE (user_id, peer_id)
    );

    -- track_id has no foreign key, so that a message outlives its track as "Song unavailable".
    CREATE TABLE messages (
      id uuid PRIMARY KEY,
      conversation_id uuid NOT NULL REFERENCES conversations,
      sequence_number integer NOT NULL,
      sender_id uuid NOT NULL REFERENCES users,
      body text,
      track_id uuid,
      sent_at timestamptz(3) NOT NULL,
      UNIQUE (conversation_id, sequence_number)
    );
    CREATE INDEX ON messages (sender_id);
  `.execute(database);
}
