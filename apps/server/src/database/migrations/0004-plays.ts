import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE plays (
      user_id uuid NOT NULL REFERENCES users,
      id uuid NOT NULL,
      sequence_number bigint GENERATED ALWAYS AS IDENTITY,
      track_id uuid NOT NULL REFERENCES tracks ON DELETE CASCADE,
      kind text NOT NULL CHECK (kind IN ('burst', 'full')),
      burst_start_ms integer,
      listened_ms integer NOT NULL,
      skipped boolean NOT NULL,
      created_at timestamptz(3) NOT NULL,
      PRIMARY KEY (user_id, id)
    );
    CREATE INDEX ON plays (track_id, user_id);

    CREATE TABLE listening_history (
      user_id uuid NOT NULL REFERENCES users,
      track_id uuid NOT NULL REFERENCES tracks ON DELETE CASCADE,
      last_counted_at timestamptz(3),
      last_burst_at timestamptz(3),
      is_last_burst_skipped boolean NOT NULL DEFAULT false,
      has_full_play boolean NOT NULL DEFAULT false,
      PRIMARY KEY (user_id, track_id)
    );
    CREATE INDEX ON listening_history (user_id, is_last_burst_skipped, last_burst_at);
    CREATE INDEX ON listening_history (track_id);
  `.execute(database);
}
