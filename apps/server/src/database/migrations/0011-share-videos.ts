import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE share_videos (
      track_id uuid NOT NULL REFERENCES tracks ON DELETE CASCADE,
      version text NOT NULL,
      state text NOT NULL CHECK (state IN ('rendering', 'ready', 'failed')),
      updated_at timestamptz(3) NOT NULL,
      PRIMARY KEY (track_id, version)
    );
  `.execute(database);
}
