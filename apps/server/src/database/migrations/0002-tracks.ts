import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE uploads (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      owner_id uuid NOT NULL REFERENCES users,
      kind text NOT NULL CHECK (kind IN ('audio', 'cover', 'avatar')),
      state text NOT NULL CHECK (state IN ('pending', 'processing', 'ready', 'rejected')),
      file_name text NOT NULL,
      size_bytes integer NOT NULL,
      original_key text,
      error_code text,
      created_at timestamptz(3) NOT NULL,
      expired_at timestamptz(3)
    );
    CREATE INDEX ON uploads (owner_id);

    CREATE TABLE audio_analyses (
      upload_id uuid PRIMARY KEY REFERENCES uploads,
      duration_ms integer NOT NULL,
      suggested_burst_start_ms integer NOT NULL,
      waveform_peaks bytea NOT NULL,
      loudness_profile bytea NOT NULL
    );

    ALTER TABLE users ADD FOREIGN KEY (avatar_upload_id) REFERENCES uploads;
    CREATE INDEX ON users (avatar_upload_id);

    CREATE TABLE tracks (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      artist_id uuid NOT NULL REFERENCES users,
      title text NOT NULL,
      genre text NOT NULL,
      explicit boolean NOT NULL,
      looking_for text,
      is_share_video_enabled boolean NOT NULL DEFAULT true,
      audio_upload_id uuid NOT NULL UNIQUE REFERENCES uploads,
      cover_upload_id uuid NOT NULL REFERENCES uploads,
      duration_ms integer NOT NULL,
      burst_start_ms integer NOT NULL CHECK (burst_start_ms BETWEEN 0 AND duration_ms - 15000),
      served_burst_start_ms integer,
      waveform_peaks bytea NOT NULL,
      burst_peaks bytea NOT NULL,
      state text NOT NULL CHECK (state IN ('draft', 'processing', 'published', 'failed', 'removed')),
      play_count integer NOT NULL DEFAULT 0,
      like_count integer NOT NULL DEFAULT 0,
      top8_count integer NOT NULL DEFAULT 0,
      impression_count integer NOT NULL DEFAULT 0,
      score double precision NOT NULL DEFAULT 0,
      created_at timestamptz(3) NOT NULL,
      published_at timestamptz(3),
      removed_at timestamptz(3),
      removal_reason text CHECK (removal_reason IN ('copyright', 'offensive', 'spam')),
      deleted_at timestamptz(3),
      expired_at timestamptz(3)
    );
    CREATE INDEX ON tracks (artist_id, (published_at IS NULL), created_at, id);
    CREATE INDEX ON tracks (artist_id, published_at, id) WHERE state = 'published';
    CREATE INDEX ON tracks (cover_upload_id);

    CREATE TABLE expired_directories (key text PRIMARY KEY);
  `.execute(database);
}
