import { ApiError, type ReportInput, type ReportStatus } from '@music-discovery/contract';
import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { requireVisibleMessage } from '../chat/chat-visibility.ts';
import {
  createTrackNotFoundError,
  requireVisibleUser,
  selectAvailableTracks,
} from '../visibility/visibility.ts';

/** Throws `not_found` unless `viewerId` can see the target. */
async function getReportedUserId(
  database: Database,
  viewerId: string,
  { trackId, messageId, userId }: ReportInput,
): Promise<string> {
  if (trackId !== undefined) {
    const track = await selectAvailableTracks(database, viewerId)
      .select('tracks.artistId')
      .where('tracks.id', '=', trackId)
      .executeTakeFirstOrThrow(() => createTrackNotFoundError(trackId));
    return track.artistId;
  }
  if (messageId !== undefined) {
    const message = await requireVisibleMessage(database, { viewerId, messageId });
    return message.senderId;
  }
  if (userId !== undefined) {
    await requireVisibleUser(database, { viewerId, userId });
    return userId;
  }
  throw new ApiError('invalid_input', 'One of trackId, messageId and userId is required');
}

export async function createReport(
  { clock, database, rateLimiter }: Pick<Dependencies, 'clock' | 'database' | 'rateLimiter'>,
  viewerId: string,
  input: ReportInput,
): Promise<ReportStatus> {
  await rateLimiter.consumeLimit('reports', viewerId);
  const userId = await getReportedUserId(database, viewerId, input);
  return database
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
}
