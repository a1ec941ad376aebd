import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE plays (
      user_id uuid NOT NULL REFERENCES users,
      id uuid NOT NULL,
      track_id uuid NOT NULL REFERENCES tracks ON DELETE CASCADE,
      kind text NOT NULL CHECK (kind IN ('burst', 'full')),
      first_burst_start_ms integer,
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

    CREATE TABLE track_funnels (
      track_id uuid PRIMARY KEY REFERENCES tracks ON DELETE CASCADE,
      listener_count integer NOT NULL,
      burst_count integer NOT NULL,
      full_play_count integer NOT NULL,
      like_count integer NOT NULL,
      top8_count integer NOT NULL
    );

    CREATE TABLE first_burst_bins (
      track_id uuid NOT NULL REFERENCES tracks ON DELETE CASCADE,
      burst_start_ms integer NOT NULL,
      listened_seconds integer NOT NULL,
      listener_count integer NOT NULL,
      PRIMARY KEY (track_id, burst_start_ms, listened_seconds)
    );
  `.execute(database);
}
