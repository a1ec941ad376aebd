import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE reports (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      reporter_id uuid NOT NULL REFERENCES users,
      user_id uuid NOT NULL REFERENCES users,
      track_id uuid REFERENCES tracks ON DELETE CASCADE,
      message_id uuid REFERENCES messages CHECK (track_id IS NULL OR message_id IS NULL),
      reason text NOT NULL CHECK (reason IN ('copyright', 'offensive', 'spam')),
      state text NOT NULL CHECK (state IN ('open', 'upheld', 'dismissed')),
      created_at timestamptz(3) NOT NULL,
      resolved_at timestamptz(3)
    );
    CREATE UNIQUE INDEX ON reports (reporter_id, user_id, track_id, message_id) NULLS NOT DISTINCT
      WHERE state = 'open';
    CREATE INDEX ON reports (user_id);
    CREATE INDEX ON reports (track_id);
    CREATE INDEX ON reports (created_at, id) WHERE state = 'open';
    CREATE INDEX ON reports (state, resolved_at, id);
  `.execute(database);
}
