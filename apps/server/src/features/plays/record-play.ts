import type { PlayReport } from '@music-discovery/contract';
import type { Database } from '../../database/database.ts';
import { selectLockedUserId } from '../../database/row-locks.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createTrackNotFoundError, selectAvailableTracks } from '../visibility/visibility.ts';
import { applyPlayReport, type History, type Play, type PlayOutcome } from './play-rules.ts';

export type PlayDependencies = Pick<Dependencies, 'clock' | 'database'>;

const emptyHistory: History = {
  lastCountedAt: null,
  lastBurstAt: null,
  isLastBurstSkipped: false,
  hasFullPlay: false,
};

function findPlay(transaction: Database, userId: string, playId: string): Promise<Play | undefined> {
  return transaction
    .selectFrom('plays')
    .select(['userId', 'id', 'trackId', 'kind', 'burstStartMs', 'listenedMs', 'skipped', 'createdAt'])
    .where('userId', '=', userId)
    .where('id', '=', playId)
    .executeTakeFirst();
}

async function getHistory(transaction: Database, userId: string, trackId: string): Promise<History> {
  const history = await transaction
    .selectFrom('listeningHistory')
    .select(['lastCountedAt', 'lastBurstAt', 'isLastBurstSkipped', 'hasFullPlay'])
    .where('userId', '=', userId)
    .where('trackId', '=', trackId)
    .executeTakeFirst();
  return history ?? emptyHistory;
}

async function saveOutcome(
  transaction: Database,
  { play, history, isCounted, isFirstBurst }: PlayOutcome,
): Promise<void> {
  const { userId, trackId, listenedMs, skipped } = play;
  await transaction
    .with('savedPlay', (query) =>
      query
        .insertInto('plays')
        .values(play)
        .onConflict((conflict) => conflict.columns(['userId', 'id']).doUpdateSet({ listenedMs, skipped })),
    )
    .insertInto('listeningHistory')
    .values({ userId, trackId, ...history })
    .onConflict((conflict) => conflict.columns(['userId', 'trackId']).doUpdateSet(history))
    .execute();
  if (!isCounted && !isFirstBurst) return;

  await transaction
    .updateTable('tracks')
    .set((eb) => ({
      playCount: eb('playCount', '+', isCounted ? 1 : 0),
      impressionCount: eb('impressionCount', '+', isFirstBurst ? 1 : 0),
    }))
    .where('id', '=', trackId)
    .execute();
}

export async function recordPlay(
  { clock, database }: PlayDependencies,
  { viewerId, playId, ...report }: { viewerId: string; playId: string } & PlayReport,
): Promise<void> {
  const { trackId, kind } = report;
  await database.transaction().execute(async (transaction) => {
    // The lock on the listener's row serializes their reports, so concurrent duplicates count once.
    const track = await selectAvailableTracks(transaction, viewerId)
      .select(['tracks.artistId', 'tracks.durationMs', 'tracks.servedBurstStartMs'])
      .where('tracks.id', '=', trackId)
      .where((eb) => eb.exists(selectLockedUserId(transaction, viewerId)))
      .executeTakeFirstOrThrow(() => createTrackNotFoundError(trackId));
    if (track.artistId === viewerId) return;

    const now = clock.getNow();
    const play = (await findPlay(transaction, viewerId, playId)) ?? {
      userId: viewerId,
      id: playId,
      trackId,
      kind,
      burstStartMs: kind === 'burst' ? track.servedBurstStartMs : null,
      listenedMs: 0,
      skipped: false,
      createdAt: now,
    };
    // A repeat cannot move a play to another track or kind.
    if (play.trackId !== trackId || play.kind !== kind) return;

    const history = await getHistory(transaction, viewerId, trackId);
    const outcome = applyPlayReport(report, { play, history, trackDurationMs: track.durationMs, now });
    await saveOutcome(transaction, outcome);
  });
}
