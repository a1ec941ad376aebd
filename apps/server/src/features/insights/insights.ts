import { limits, type TrackInsights } from '@music-discovery/contract';
import { maxBy, range, sumBy } from 'es-toolkit';
import type { Database } from '../../database/database.ts';
import type { Tables } from '../../database/tables.ts';
import type { Dependencies } from '../../dependencies.ts';
import { requireOwnTrack } from '../tracks/own-track.ts';
import { createTrackNotFoundError, type ViewerAndTrack } from '../visibility/visibility.ts';

export type InsightDependencies = Pick<Dependencies, 'database'>;

type Totals = Pick<TrackInsights, 'listenerCount' | 'funnel'>;

type HistogramBin = Pick<Tables['firstBurstBins'], 'listenedSeconds' | 'listenerCount'>;

const burstSeconds = range(1, limits.burstDurationMs / 1000 + 1);

const emptyFunnel = { listenerCount: 0, burstCount: 0, fullPlayCount: 0, likeCount: 0, top8Count: 0 };

async function getTotals(database: Database, trackId: string): Promise<Totals> {
  const row = await database
    .selectFrom('trackFunnels')
    .select(['listenerCount', 'burstCount', 'fullPlayCount', 'likeCount', 'top8Count'])
    .where('trackId', '=', trackId)
    .executeTakeFirst();
  const { listenerCount, ...funnel } = row ?? emptyFunnel;
  return { listenerCount, funnel };
}

function getFirstBurstHistogram(
  database: Database,
  trackId: string,
  burstStartMs: number,
): Promise<HistogramBin[]> {
  return database
    .selectFrom('firstBurstBins')
    .select(['listenedSeconds', 'listenerCount'])
    .where('trackId', '=', trackId)
    .where('burstStartMs', '=', burstStartMs)
    .execute();
}

function calculateRetention(histogram: HistogramBin[]): Omit<TrackInsights, keyof Totals> {
  const countListenersAt = (second: number): number =>
    sumBy(histogram, (bin) => (bin.listenedSeconds >= second ? bin.listenerCount : 0));
  const getDropAt = (second: number): number => countListenersAt(second - 1) - countListenersAt(second);

  const retentionListenerCount = countListenersAt(0);
  if (retentionListenerCount < limits.minRetentionListenerCount) {
    return { retentionListenerCount, burstRetention: null, biggestDropSecond: null };
  }
  const dropSeconds = burstSeconds.filter((second) => getDropAt(second) > 0);
  return {
    retentionListenerCount,
    burstRetention: burstSeconds.map((second) => countListenersAt(second) / retentionListenerCount),
    biggestDropSecond: maxBy(dropSeconds, getDropAt) ?? null,
  };
}

export async function getTrackInsights(
  { database }: InsightDependencies,
  { viewerId, trackId }: ViewerAndTrack,
): Promise<TrackInsights> {
  const { burstStartMs, deletedAt } = await requireOwnTrack(database, { viewerId, trackId });
  if (deletedAt !== null) throw createTrackNotFoundError(trackId);

  const [totals, histogram] = await Promise.all([
    getTotals(database, trackId),
    getFirstBurstHistogram(database, trackId, burstStartMs),
  ]);
  return { ...totals, ...calculateRetention(histogram) };
}
