import { limits, type TrackInsights } from '@music-discovery/contract';
import type { ReactNode } from 'react';
import { formatPercentage } from '../../ui/format.ts';
import { Text } from '../../ui/text.tsx';
import { InsightCard } from './insight-card.tsx';
import { RetentionChart } from './retention-chart.tsx';

const title = 'Who keeps listening';

export function RetentionCard({ insights }: { insights: TrackInsights }): ReactNode {
  const { burstRetention, biggestDropSecond, retentionListenerCount } = insights;

  if (!burstRetention) {
    return (
      <InsightCard title={title}>
        <Text color="textSecondary">
          The curve appears once {limits.minRetentionListenerCount} people have heard this Burst:{' '}
          {retentionListenerCount} so far. Moving the Burst starts a new curve.
        </Text>
      </InsightCard>
    );
  }

  return (
    <InsightCard
      title={title}
      trailing={
        <Text variant="caption" color="textSecondary">
          <Text variant="label">{formatPercentage(burstRetention.at(-1) ?? 0)}</Text> finish
        </Text>
      }
    >
      <RetentionChart burstRetention={burstRetention} biggestDropSecond={biggestDropSecond} />
    </InsightCard>
  );
}
