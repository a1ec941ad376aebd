import { ApiError, type ReportInput, type ReportStatus } from '@music-discovery/contract';
import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';
import { lockViewerAndUser } from '../../database/row-locks.ts';
import type { Dependencies } from '../../dependencies.ts';
import { requireVisibleMessage } from '../chat/chat-visibility.ts';
import { requireAvailableTrack, requireVisibleUser } from '../visibility/visibility.ts';

/** Throws `not_found` for a track or message that `viewerId` cannot see. */
async function getReportedUserId(
  database: Database,
  viewerId: string,
  { trackId, messageId, userId }: ReportInput,
): Promise<string> {
  if (trackId !== undefined) {
    const track = await requireAvailableTrack(database, { viewerId, trackId });
    return track.artistId;
  }
  if (messageId !== undefined) {
    const message = await requireVisibleMessage(database, { viewerId, messageId });
    return message.senderId;
  }
  if (userId !== undefined) return userId;
  throw new ApiError('invalid_input', 'One of trackId, messageId and userId is required');
}

export async function createReport(
  { clock, database, rateLimiter }: Pick<Dependencies, 'clock' | 'database' | 'rateLimiter'>,
  { viewerId, ...input }: ReportInput & { viewerId: string },
): Promise<ReportStatus> {
  await rateLimiter.consumeLimit('reports', viewerId);
  const userId = await getReportedUserId(database, viewerId, input);
  return database.transaction().execute(async (transaction) => {
    // Waits for a running deletion of the reported account, which would otherwise miss this report.
    await lockViewerAndUser(transaction, { viewerId, userId });
    await requireVisibleUser(transaction, { viewerId, userId });
    return transaction
      .insertInto('reports')
      .values({ ...input, userId, reporterId: viewerId, state: 'open', createdAt: clock.getNow() })
      .onConflict((conflict) =>
        conflict
          .columns(['reporterId', 'userId', 'trackId', 'messageId'])
          .where('state', '=', sql.lit('open'))
          .doUpdateSet({ reason: input.reason }),
      )
      .returning(['id', 'state'])
      .executeTakeFirstOrThrow();
  });
}
