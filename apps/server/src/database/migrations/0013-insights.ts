import { sql, type Kysely } from 'kysely';

/**
 * Triggers keep the counts behind Insights, so reading them costs the same for a hit as for a new track.
 * A track's counts change only under that track's row lock, so they add nothing to the lock order.
 * `deletePlays` subtracts the plays of a deleted account.
 */
export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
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

    -- Counts a user's first Burst and first full play of a track.
    CREATE FUNCTION count_funnel_listener() RETURNS trigger LANGUAGE plpgsql AS $$
    DECLARE
      had_burst boolean := OLD.last_burst_at IS NOT NULL;
      has_burst boolean := NEW.last_burst_at IS NOT NULL;
      had_full_play boolean := OLD.has_full_play IS TRUE;
      is_first_burst boolean := has_burst AND NOT had_burst;
    BEGIN
      IF has_burst = had_burst AND NEW.has_full_play = had_full_play THEN RETURN NULL; END IF;

      PERFORM FROM tracks WHERE id = NEW.track_id FOR NO KEY UPDATE;
      INSERT INTO track_funnels AS funnel
        (track_id, listener_count, burst_count, full_play_count, like_count, top8_count)
      VALUES (
        NEW.track_id,
        (NOT had_burst AND NOT had_full_play)::integer,
        is_first_burst::integer,
        (has_burst AND NEW.has_full_play)::integer,
        (SELECT count(*) FROM likes WHERE is_first_burst AND user_id = NEW.user_id AND track_id = NEW.track_id),
        (SELECT count(*) FROM top8_entries WHERE is_first_burst AND user_id = NEW.user_id AND track_id = NEW.track_id)
      )
      ON CONFLICT (track_id) DO UPDATE SET
        listener_count = funnel.listener_count + excluded.listener_count,
        burst_count = funnel.burst_count + excluded.burst_count,
        full_play_count = funnel.full_play_count + excluded.full_play_count,
        like_count = funnel.like_count + excluded.like_count,
        top8_count = funnel.top8_count + excluded.top8_count;
      RETURN NULL;
    END $$;
    CREATE TRIGGER count_funnel_listener AFTER INSERT OR UPDATE ON listening_history
      FOR EACH ROW EXECUTE FUNCTION count_funnel_listener();

    -- Counts a like or Top 8 entry of a user who has heard the Burst. Each writer has locked the track by now.
    CREATE FUNCTION count_funnel_step() RETURNS trigger LANGUAGE plpgsql AS $$
    DECLARE
      step record := coalesce(NEW, OLD);
      increment integer := CASE TG_OP WHEN 'INSERT' THEN 1 ELSE -1 END;
    BEGIN
      UPDATE track_funnels SET
        like_count = like_count + CASE TG_TABLE_NAME WHEN 'likes' THEN increment ELSE 0 END,
        top8_count = top8_count + CASE TG_TABLE_NAME WHEN 'top8_entries' THEN increment ELSE 0 END
      WHERE track_id = (
        SELECT track_id FROM listening_history
        WHERE user_id = step.user_id AND track_id = step.track_id AND last_burst_at IS NOT NULL
      );
      RETURN NULL;
    END $$;
    CREATE TRIGGER count_funnel_step AFTER INSERT OR DELETE ON likes
      FOR EACH ROW EXECUTE FUNCTION count_funnel_step();
    CREATE TRIGGER count_funnel_step AFTER INSERT OR DELETE ON top8_entries
      FOR EACH ROW EXECUTE FUNCTION count_funnel_step();

    -- Puts a user's first Burst at one start into the bin of its length, and moves it after a later report.
    CREATE FUNCTION count_first_burst() RETURNS trigger LANGUAGE plpgsql AS $$
    DECLARE
      old_seconds integer := OLD.listened_ms / 1000;
      new_seconds integer := NEW.listened_ms / 1000;
    BEGIN
      IF new_seconds = old_seconds OR EXISTS (
        SELECT FROM plays
        WHERE track_id = NEW.track_id AND user_id = NEW.user_id AND burst_start_ms = NEW.burst_start_ms
          AND sequence_number < NEW.sequence_number
      ) THEN RETURN NULL; END IF;

      PERFORM FROM tracks WHERE id = NEW.track_id FOR NO KEY UPDATE;
      UPDATE first_burst_bins SET listener_count = listener_count - 1
      WHERE track_id = NEW.track_id AND burst_start_ms = NEW.burst_start_ms AND listened_seconds = old_seconds;
      INSERT INTO first_burst_bins AS bin (track_id, burst_start_ms, listened_seconds, listener_count)
      VALUES (NEW.track_id, NEW.burst_start_ms, new_seconds, 1)
      ON CONFLICT (track_id, burst_start_ms, listened_seconds)
        DO UPDATE SET listener_count = bin.listener_count + 1;
      RETURN NULL;
    END $$;
    CREATE TRIGGER count_first_burst AFTER INSERT OR UPDATE ON plays
      FOR EACH ROW WHEN (NEW.burst_start_ms IS NOT NULL) EXECUTE FUNCTION count_first_burst();
  `.execute(database);
}
