import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE users (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      email text UNIQUE,
      handle text UNIQUE,
      display_name text NOT NULL DEFAULT '',
      bio text NOT NULL DEFAULT '',
      genres text[] NOT NULL DEFAULT '{}',
      roles text[] NOT NULL DEFAULT '{}',
      links jsonb NOT NULL DEFAULT '[]',
      avatar_upload_id uuid,
      follower_count integer NOT NULL DEFAULT 0,
      following_count integer NOT NULL DEFAULT 0,
      is_curator boolean NOT NULL DEFAULT false,
      is_explicit_hidden boolean NOT NULL DEFAULT false,
      is_analytics_enabled boolean NOT NULL DEFAULT true,
      disabled_push_events text[] NOT NULL DEFAULT '{}',
      created_at timestamptz(3) NOT NULL,
      suspended_at timestamptz(3),
      deleted_at timestamptz(3),
      is_active boolean NOT NULL
        GENERATED ALWAYS AS (handle IS NOT NULL AND suspended_at IS NULL AND deleted_at IS NULL) STORED
    );

    CREATE TABLE sessions (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      user_id uuid NOT NULL REFERENCES users,
      expires_at timestamptz(3) NOT NULL
    );
    CREATE INDEX ON sessions (user_id);
    CREATE INDEX ON sessions (expires_at);

    CREATE TABLE email_codes (
      email text PRIMARY KEY,
      code_hmac text NOT NULL,
      attempt_count integer NOT NULL,
      expires_at timestamptz(3) NOT NULL
    );

    -- rate-limiter-flexible defines these columns.
    CREATE TABLE rate_limits (
      key varchar(255) PRIMARY KEY,
      points integer NOT NULL DEFAULT 0,
      expire bigint
    );
  `.execute(database);
}
