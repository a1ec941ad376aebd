import type { TrackInsights } from '@music-discovery/contract';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Heart from 'lucide-react-native/icons/heart';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount, formatPercentage } from '../../ui/format.ts';
import { StarBadge } from '../../ui/star-badge.tsx';
import { Text } from '../../ui/text.tsx';
import { color, spacing } from '../../ui/tokens.ts';
import { InsightCard } from './insight-card.tsx';

const iconProps = { size: 16, color: color.textPrimary, fill: color.textPrimary };

/** The rest of the row is for the count beside the longest bar. */
const maxBarPercent = 76;

export function FunnelCard({ funnel }: Pick<TrackInsights, 'funnel'>): ReactNode {
  const steps = [
    { label: 'Burst', count: funnel.burstCount, icon: <AudioLines {...iconProps} /> },
    { label: 'Full play', count: funnel.fullPlayCount, icon: <Play {...iconProps} /> },
    { label: 'Like', count: funnel.likeCount, icon: <Heart {...iconProps} /> },
    {
      label: 'Top 8',
      count: funnel.top8Count,
      icon: <StarBadge size={iconProps.size} color="textPrimary" />,
    },
  ];

  return (
    <InsightCard title="From Burst to Top 8">
      {steps.map(({ label, count, icon }, stepIndex) => {
        const fraction = count / Math.max(funnel.burstCount, 1);
        return (
          <View
            key={label}
            accessible
            accessibilityLabel={`${label}: ${count}, ${formatPercentage(fraction)}`}
            style={styles.row}
          >
            {icon}
            <Text variant="label" style={styles.label}>
              {label}
            </Text>
            <View style={styles.barArea}>
              <View
                style={[
                  styles.bar,
                  stepIndex === 0 && styles.firstBar,
                  { width: `${fraction * maxBarPercent}%` },
                ]}
              />
              <Text variant="label" isTabular>
                {formatCount(count)}
              </Text>
            </View>
            <Text variant="caption" color="textSecondary" align="right" isTabular style={styles.percentage}>
              {formatPercentage(fraction)}
            </Text>
          </View>
        );
      })}
    </InsightCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { width: '22%' },
  barArea: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  bar: { flexShrink: 1, minWidth: 2, height: 26, borderRadius: 6, backgroundColor: color.surfaceInverse },
  firstBar: { backgroundColor: color.accent },
  percentage: { minWidth: 38 },
});
