import type { PlayReport } from '@music-discovery/contract';
import type { Database } from '../../database/database.ts';
import { selectLockedUserId } from '../../database/row-locks.ts';
import type { Dependencies } from '../../dependencies.ts';
import { adjustFunnelCounts } from '../insights/funnel-counts.ts';
import { updateFirstBurstBins } from '../insights/retention-counts.ts';
import { createTrackNotFoundError, selectAvailableTracks } from '../visibility/visibility.ts';
import { applyPlayReport, type ListeningHistory, type Play, type PlayOutcome } from './play-rules.ts';

export type PlayDependencies = Pick<Dependencies, 'clock' | 'database'>;

const emptyHistory: ListeningHistory = {
  lastCountedAt: null,
  lastBurstAt: null,
  isLastBurstSkipped: false,
  hasFullPlay: false,
};

function findPlay(transaction: Database, userId: string, playId: string): Promise<Play | undefined> {
  return transaction
    .selectFrom('plays')
    .select(['userId', 'id', 'trackId', 'kind', 'firstBurstStartMs', 'listenedMs', 'skipped', 'createdAt'])
    .where('userId', '=', userId)
    .where('id', '=', playId)
    .executeTakeFirst();
}

function findHistory(
  transaction: Database,
  userId: string,
  trackId: string,
): Promise<ListeningHistory | undefined> {
  return transaction
    .selectFrom('listeningHistory')
    .select(['lastCountedAt', 'lastBurstAt', 'isLastBurstSkipped', 'hasFullPlay'])
    .where('userId', '=', userId)
    .where('trackId', '=', trackId)
    .executeTakeFirst();
}

/** Returns a play as it is before its first report. `burstStartMs` is the start of the served clip. */
async function buildNewPlay(
  transaction: Database,
  fields: Pick<Play, 'userId' | 'id' | 'trackId' | 'kind' | 'createdAt'>,
  burstStartMs: number | null,
  history: ListeningHistory,
): Promise<Play> {
  const play = { ...fields, firstBurstStartMs: null, listenedMs: 0, skipped: false };
  if (play.kind === 'full') return play;
  if (history.lastBurstAt === null) return { ...play, firstBurstStartMs: burstStartMs };

  const firstBurst = await transaction
    .selectFrom('plays')
    .select('id')
    .where('trackId', '=', play.trackId)
    .where('userId', '=', play.userId)
    .where('firstBurstStartMs', '=', burstStartMs)
    .executeTakeFirst();
  return firstBurst ? play : { ...play, firstBurstStartMs: burstStartMs };
}

async function updateTrackCounts(
  transaction: Database,
  { play, isCounted, isFirstBurst }: PlayOutcome,
): Promise<void> {
  if (!isCounted && !isFirstBurst) return;
  await transaction
    .updateTable('tracks')
    .set((eb) => ({
      playCount: eb('playCount', '+', isCounted ? 1 : 0),
      impressionCount: eb('impressionCount', '+', isFirstBurst ? 1 : 0),
    }))
    .where('id', '=', play.trackId)
    .execute();
}

async function savePlayAndHistory(transaction: Database, { play, history }: PlayOutcome): Promise<void> {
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
}

export async function recordPlay(
  { clock, database }: PlayDependencies,
  { viewerId: userId, playId, ...report }: { viewerId: string; playId: string } & PlayReport,
): Promise<void> {
  const { trackId, kind } = report;
  await database.transaction().execute(async (transaction) => {
    // The lock on the listener's row serializes their reports, so concurrent duplicates count once.
    const { artistId, durationMs, burstStartMs } = await selectAvailableTracks(transaction, userId)
      .select(['tracks.artistId', 'tracks.durationMs', 'tracks.servedBurstStartMs as burstStartMs'])
      .where('tracks.id', '=', trackId)
      .where((eb) => eb.exists(selectLockedUserId(transaction, userId)))
      .executeTakeFirstOrThrow(() => createTrackNotFoundError(trackId));
    if (artistId === userId) return;

    const storedPlay = await findPlay(transaction, userId, playId);
    // A repeat cannot move a play to another track or kind.
    if (storedPlay && (storedPlay.trackId !== trackId || storedPlay.kind !== kind)) return;

    const now = clock.getNow();
    const storedHistory = await findHistory(transaction, userId, trackId);
    const history = storedHistory ?? emptyHistory;
    const playFields = { userId, id: playId, trackId, kind, createdAt: now };
    const play = storedPlay ?? (await buildNewPlay(transaction, playFields, burstStartMs, history));
    const outcome = applyPlayReport(report, { play, history, trackDurationMs: durationMs, now });

    const listener = { userId, trackIds: [trackId] };
    await updateTrackCounts(transaction, outcome);
    if (outcome.isFunnelStep && storedHistory) await adjustFunnelCounts(transaction, listener, -1);
    await savePlayAndHistory(transaction, outcome);
    if (outcome.isFunnelStep) await adjustFunnelCounts(transaction, listener, 1);
    await updateFirstBurstBins(transaction, outcome.play, storedPlay?.listenedMs);
  });
}
