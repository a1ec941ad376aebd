import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE INDEX ON tracks (published_at) WHERE state = 'published';

    CREATE TABLE dislikes (
      user_id uuid NOT NULL REFERENCES users,
      track_id uuid NOT NULL REFERENCES tracks ON DELETE CASCADE,
      created_at timestamptz(3) NOT NULL,
      PRIMARY KEY (track_id, user_id)
    );
    CREATE INDEX ON dislikes (user_id, created_at);

    CREATE TABLE hidden_artists (
      user_id uuid NOT NULL REFERENCES users,
      artist_id uuid NOT NULL REFERENCES users CHECK (artist_id <> user_id),
      created_at timestamptz(3) NOT NULL,
      PRIMARY KEY (artist_id, user_id)
    );
    CREATE INDEX ON hidden_artists (user_id, created_at, artist_id);

    CREATE TABLE feed_models (
      id integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
      mean_genre_shares jsonb NOT NULL,
      is_complete boolean NOT NULL DEFAULT false
    );

    CREATE TABLE feed_model_tracks (
      model_id integer NOT NULL REFERENCES feed_models ON DELETE CASCADE,
      track_id uuid NOT NULL,
      model_index integer NOT NULL,
      neighbour_indexes bytea NOT NULL,
      neighbour_weights bytea NOT NULL,
      confidence real NOT NULL,
      factors bytea NOT NULL,
      PRIMARY KEY (track_id, model_id),
      UNIQUE (model_index, model_id) INCLUDE (track_id)
    );

    CREATE TABLE feed_model_users (
      model_id integer NOT NULL REFERENCES feed_models ON DELETE CASCADE,
      user_id uuid NOT NULL,
      taste_direction bytea,
      confidence real,
      factors bytea,
      PRIMARY KEY (user_id, model_id)
    );
  `.execute(database);
}
