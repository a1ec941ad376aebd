import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE EXTENSION IF NOT EXISTS pg_trgm;
    CREATE EXTENSION IF NOT EXISTS unaccent;

    -- NFKD converts full-width forms, separates accents, and splits Hangul syllables into the letters that
    -- are typed. unaccent converts letters that have no decomposition, such as ø and ß. The ICU collation
    -- makes lower() independent of the database's locale.
    CREATE FUNCTION fold_letters(input text) RETURNS text IMMUTABLE PARALLEL SAFE
    RETURN replace(lower(unaccent(normalize(input, NFKD)) COLLATE "und-x-icu"), 'ς', 'σ');

    -- Also removes apostrophes, remaining accents and invisible characters, and collapses white space.
    CREATE FUNCTION normalize_search_text(input text) RETURNS text IMMUTABLE PARALLEL SAFE
    RETURN btrim(regexp_replace(
      regexp_replace(fold_letters(input), '[''\\u0300-\\u036f\\u200b-\\u200f\\u202a-\\u202e\\ufe0f]', '', 'g'),
      '\\s+', ' ', 'g'
    ));

    -- With the "C" collation, one B-tree serves both a prefix search and ORDER BY.
    ALTER TABLE users
      ADD search_name text COLLATE "C" GENERATED ALWAYS AS (normalize_search_text(display_name)) STORED,
      ADD search_text text COLLATE "C"
        GENERATED ALWAYS AS (handle || ' ' || normalize_search_text(display_name)) STORED;
    CREATE INDEX ON users (search_name, id);
    CREATE INDEX ON users (search_text, id);
    CREATE INDEX ON users USING gin (search_text gin_trgm_ops) WITH (fastupdate = off);

    ALTER TABLE tracks
      ADD search_title text COLLATE "C" GENERATED ALWAYS AS (normalize_search_text(title)) STORED;
    CREATE INDEX ON tracks (search_title, id) WHERE state = 'published';
    CREATE INDEX ON tracks USING gin (search_title gin_trgm_ops) WITH (fastupdate = off)
      WHERE state = 'published';

    -- A copy of the artist's search_text, so that one index finds "artist title" however common each word is.
    ALTER TABLE tracks ADD search_artist text COLLATE "C";
    CREATE INDEX ON tracks USING gin ((search_title || ' ' || search_artist) gin_trgm_ops)
      WITH (fastupdate = off) WHERE state = 'published';

    -- For suggested users and open calls.
    CREATE INDEX ON users (created_at, id);
    CREATE INDEX ON users USING gin (roles) WITH (fastupdate = off);
    CREATE INDEX ON tracks (published_at, id) WHERE state = 'published' AND looking_for IS NOT NULL;
    CREATE INDEX ON tracks (looking_for, published_at, id) WHERE state = 'published' AND looking_for IS NOT NULL;
  `.execute(database);
}
