import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE push_tokens (
      token text PRIMARY KEY,
      platform text NOT NULL CHECK (platform IN ('ios', 'android')),
      session_id uuid NOT NULL UNIQUE REFERENCES sessions ON DELETE CASCADE
    );

    CREATE TABLE push_history (
      recipient_id uuid NOT NULL REFERENCES users,
      actor_id uuid NOT NULL REFERENCES users,
      type text NOT NULL,
      PRIMARY KEY (recipient_id, actor_id, type)
    );
    CREATE INDEX ON push_history (actor_id);
  `.execute(database);
}
