import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE identities (
      provider text NOT NULL,
      subject text NOT NULL,
      user_id uuid NOT NULL REFERENCES users,
      refresh_token text,
      PRIMARY KEY (provider, subject)
    );
    CREATE INDEX ON identities (user_id);

    CREATE TABLE authorization_requests (
      state uuid PRIMARY KEY,
      provider text NOT NULL,
      nonce text NOT NULL,
      code_verifier text NOT NULL,
      app_code_challenge text NOT NULL,
      app_redirect_url text NOT NULL,
      expires_at timestamptz(3) NOT NULL
    );

    CREATE TABLE social_codes (
      code_hash text PRIMARY KEY,
      app_code_challenge text NOT NULL,
      provider text NOT NULL,
      subject text NOT NULL,
      email text,
      is_email_authoritative boolean NOT NULL,
      display_name text,
      refresh_token text,
      expires_at timestamptz(3) NOT NULL
    );
  `.execute(database);
}
