import type { Database } from '../../database/database.ts';
import { lockViewer } from '../../database/row-locks.ts';
import type { Dependencies } from '../../dependencies.ts';
import { requireAvailableTrack, type ViewerAndTrack } from '../visibility/visibility.ts';

export async function dislikeTrack(
  { clock, database }: Pick<Dependencies, 'clock' | 'database'>,
  { viewerId, trackId }: ViewerAndTrack,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    await lockViewer(transaction, viewerId);
    await requireAvailableTrack(transaction, { viewerId, trackId });
    await transaction
      .insertInto('dislikes')
      .values({ userId: viewerId, trackId, createdAt: clock.getNow() })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  });
}

export async function undoTrackDislike(
  database: Database,
  { viewerId, trackId }: ViewerAndTrack,
): Promise<void> {
  await database
    .deleteFrom('dislikes')
    .where('userId', '=', viewerId)
    .where('trackId', '=', trackId)
    .execute();
}
