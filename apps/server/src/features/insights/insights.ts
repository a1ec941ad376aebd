import { limits, type TrackInsights } from '@music-discovery/contract';
import { maxBy, range, sumBy } from 'es-toolkit';
import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { requireOwnTrack } from '../tracks/own-track.ts';
import type { ViewerAndTrack } from '../visibility/visibility.ts';

export type InsightDependencies = Pick<Dependencies, 'database'>;

type Totals = Pick<TrackInsights, 'listenerCount' | 'funnel'>;

/** `listenerCount` listeners heard `listenedSeconds` whole seconds of their first Burst. */
interface HistogramBin {
  listenedSeconds: number;
  listenerCount: number;
}

const burstSeconds = range(1, limits.burstDurationMs / 1000 + 1);

async function getTotals(database: Database, trackId: string): Promise<Totals> {
  const { listenerCount, ...funnel } = await database
    .selectFrom('listeningHistory as history')
    .leftJoin('likes', (join) =>
      join.onRef('likes.userId', '=', 'history.userId').on('likes.trackId', '=', trackId),
    )
    .leftJoin('top8Entries as top8', (join) =>
      join.onRef('top8.userId', '=', 'history.userId').on('top8.trackId', '=', trackId),
    )
    .select([
      sql<number>`count(*) FILTER (WHERE last_burst_at IS NOT NULL OR has_full_play)::integer`.as(
        'listenerCount',
      ),
      sql<number>`count(last_burst_at)::integer`.as('burstCount'),
      sql<number>`count(last_burst_at) FILTER (WHERE has_full_play)::integer`.as('fullPlayCount'),
      sql<number>`count(last_burst_at) FILTER (WHERE likes.user_id IS NOT NULL)::integer`.as('likeCount'),
      sql<number>`count(last_burst_at) FILTER (WHERE top8.user_id IS NOT NULL)::integer`.as('top8Count'),
    ])
    .where('history.trackId', '=', trackId)
    .executeTakeFirstOrThrow();
  return { listenerCount, funnel };
}

function getFirstBurstHistogram(
  database: Database,
  trackId: string,
  burstStartMs: number,
): Promise<HistogramBin[]> {
  const firstBursts = database
    .selectFrom('plays')
    .distinctOn('userId')
    .select(sql<number>`listened_ms / 1000`.as('listenedSeconds'))
    .where('trackId', '=', trackId)
    .where('burstStartMs', '=', burstStartMs)
    .orderBy('userId')
    .orderBy('sequenceNumber');
  return database
    .selectFrom(firstBursts.as('firstBursts'))
    .select(['listenedSeconds', sql<number>`count(*)::integer`.as('listenerCount')])
    .groupBy('listenedSeconds')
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
  const { burstStartMs } = await requireOwnTrack(database, { viewerId, trackId });
  const [totals, histogram] = await Promise.all([
    getTotals(database, trackId),
    getFirstBurstHistogram(database, trackId, burstStartMs),
  ]);
  return { ...totals, ...calculateRetention(histogram) };
}
