import { ApiError, type ReportState, type ReportStatus } from '@music-discovery/contract';
import { sql, type Selectable } from 'kysely';
import type { Database } from '../../database/database.ts';
import { lockTracks, lockUsers } from '../../database/row-locks.ts';
import type { Tables } from '../../database/tables.ts';
import type { Dependencies } from '../../dependencies.ts';
import { deleteUserSessions } from '../auth/sessions.ts';
import { eraseMessage } from '../chat/erase-message.ts';
import { removeTracks, restoreTrack } from '../tracks/remove-tracks.ts';

type ReportRow = Selectable<Tables['reports']> & { canUndo: boolean };

interface Resolution {
  viewerId: string;
  reportId: string;
  state: 'upheld' | 'dismissed';
  expectedState?: ReportState;
}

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

/** The locks serialize the resolutions of one target with each other and with its deletion. */
async function lockAndGetReport(transaction: Database, reportId: string): Promise<ReportRow> {
  const query = transaction.selectFrom('reports').where('id', '=', reportId);
  const createNotFoundError = (): ApiError => new ApiError('not_found', `Report ${reportId} was not found`);
  const { userId, trackId } = await query
    .select(['userId', 'trackId'])
    .executeTakeFirstOrThrow(createNotFoundError);
  await lockUsers(transaction, [userId]);
  if (trackId !== null) await lockTracks(transaction, [trackId]);
  return query.selectAll().select(canUndoColumn).executeTakeFirstOrThrow(createNotFoundError);
}

async function enforceReport(
  transaction: Database,
  report: ReportRow,
  curatorId: string,
  now: Date,
): Promise<void> {
  const { trackId, messageId, userId, reason } = report;
  if (trackId !== null) {
    await removeTracks(transaction, { trackIds: [trackId], removedAt: now, removalReason: reason });
  } else if (messageId !== null) {
    await eraseMessage(transaction, messageId);
  } else {
    if (userId === curatorId) {
      throw new ApiError('forbidden', `Curator ${curatorId} cannot suspend their own account`);
    }
    await transaction.updateTable('users').set({ suspendedAt: now }).where('id', '=', userId).execute();
    await deleteUserSessions(transaction, userId);
  }
}

async function undoReport(transaction: Database, { id, trackId, userId, canUndo }: ReportRow): Promise<void> {
  if (!canUndo) throw new ApiError('undo_unavailable', `The content of report ${id} is permanently deleted`);

  if (trackId === null) {
    await transaction.updateTable('users').set({ suspendedAt: null }).where('id', '=', userId).execute();
  } else {
    await restoreTrack(transaction, trackId);
  }
}

export async function resolveReport(
  { clock, database }: Pick<Dependencies, 'clock' | 'database'>,
  { viewerId, reportId, state, expectedState }: Resolution,
): Promise<ReportStatus> {
  const now = clock.getNow();
  await database.transaction().execute(async (transaction) => {
    const report = await lockAndGetReport(transaction, reportId);
    if (report.state === state) return;
    if (expectedState && report.state !== expectedState) {
      throw new ApiError(
        'report_already_resolved',
        `Report ${reportId} has state ${report.state}, but expectedState is ${expectedState}`,
      );
    }

    const updateTargetReports = transaction
      .updateTable('reports')
      .set({ state, resolvedAt: now })
      .where('userId', '=', report.userId)
      .where('trackId', 'is not distinct from', report.trackId)
      .where('messageId', 'is not distinct from', report.messageId);
    if (state === 'upheld') {
      await enforceReport(transaction, report, viewerId, now);
      await updateTargetReports.where((eb) => eb.or({ id: reportId, state: 'open' })).execute();
    } else if (report.state === 'upheld') {
      await undoReport(transaction, report);
      await updateTargetReports.where('state', '=', 'upheld').execute();
    } else {
      // Reports with another reason stay open, because the curator has not reviewed that reason.
      await updateTargetReports.where('state', '=', 'open').where('reason', '=', report.reason).execute();
    }
  });
  return { id: reportId, state };
}
