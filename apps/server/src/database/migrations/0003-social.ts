import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE likes (
      user_id uuid NOT NULL REFERENCES users,
      track_id uuid NOT NULL REFERENCES tracks ON DELETE CASCADE,
      created_at timestamptz(3) NOT NULL,
      PRIMARY KEY (user_id, track_id)
    );
    CREATE INDEX ON likes (user_id, created_at, track_id);
    CREATE INDEX ON likes (track_id, created_at, user_id);

    CREATE TABLE top8_entries (
      user_id uuid NOT NULL REFERENCES users,
      track_id uuid NOT NULL REFERENCES tracks ON DELETE CASCADE,
      position smallint NOT NULL CHECK (position BETWEEN 1 AND 8),
      created_at timestamptz(3) NOT NULL,
      PRIMARY KEY (user_id, track_id),
      UNIQUE (user_id, position) DEFERRABLE
    );
    CREATE INDEX ON top8_entries (track_id, created_at, user_id);

    CREATE TABLE follows (
      follower_id uuid NOT NULL REFERENCES users,
      followee_id uuid NOT NULL REFERENCES users CHECK (followee_id <> follower_id),
      created_at timestamptz(3) NOT NULL,
      PRIMARY KEY (follower_id, followee_id)
    );
    CREATE INDEX ON follows (follower_id, created_at, followee_id);
    CREATE INDEX ON follows (followee_id, created_at, follower_id);

    CREATE TABLE blocks (
      blocker_id uuid NOT NULL REFERENCES users,
      blocked_id uuid NOT NULL REFERENCES users CHECK (blocked_id <> blocker_id),
      created_at timestamptz(3) NOT NULL,
      PRIMARY KEY (blocker_id, blocked_id)
    );
    CREATE INDEX ON blocks (blocked_id, blocker_id);

    CREATE INDEX ON tracks (genre, score DESC, published_at DESC, id DESC) WHERE state = 'published';

    CREATE TABLE featured_playlists (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      title text NOT NULL,
      active boolean NOT NULL,
      created_at timestamptz(3) NOT NULL
    );
    CREATE UNIQUE INDEX ON featured_playlists (active) WHERE active;

    CREATE TABLE featured_entries (
      playlist_id uuid NOT NULL REFERENCES featured_playlists,
      track_id uuid NOT NULL REFERENCES tracks ON DELETE CASCADE,
      added_at timestamptz(3) NOT NULL,
      PRIMARY KEY (track_id, playlist_id)
    );
    CREATE INDEX ON featured_entries (playlist_id, added_at, track_id);
  `.execute(database);
}
