import { sql } from 'kysely';

/**
 * Whether the effect of a `reports` row can be undone. A suspension always can, an erased message never can,
 * and a removal can while the track's files exist and its owner has not deleted it.
 */
export const canUndoColumn = sql<boolean>`(
  reports.state = 'upheld' AND reports.message_id IS NULL AND (
    reports.track_id IS NULL
    OR EXISTS (SELECT FROM tracks WHERE id = reports.track_id AND deleted_at IS NULL AND expired_at IS NULL)
  )
)`.as('canUndo');
