import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from './format.ts';
import { Pressable } from './pressable.tsx';
import { Text } from './text.tsx';
import { type ColorName, size, spacing, typography } from './tokens.ts';

const touchPadding = (size.touchTarget - typography.heading.lineHeight) / 2;

interface Stat {
  count: number;
  /** The unit, already in singular or plural: "plays". */
  label: string;
  onPress?: () => void;
}

interface StatsRowProps {
  stats: readonly Stat[];
  labelColor?: ColorName;
}

export function StatsRow({ stats, labelColor = 'textSecondary' }: StatsRowProps): ReactNode {
  return (
    <View style={styles.row}>
      {stats.map((stat) => (
        <StatItem key={stat.label} {...stat} labelColor={labelColor} />
      ))}
    </View>
  );
}

function StatItem({ count, label, onPress, labelColor }: Stat & { labelColor: ColorName }): ReactNode {
  const accessibilityLabel = `${formatCount(count)} ${label}`;
  const content = (
    <>
      <Text variant="heading">{formatCount(count)}</Text>
      <Text variant="caption" color={labelColor}>
        {label}
      </Text>
    </>
  );

  return onPress ? (
    <Pressable
      accessibilityLabel={accessibilityLabel}
      onPress={() => onPress()}
      style={[styles.stat, styles.touchTarget]}
    >
      {content}
    </Pressable>
  ) : (
    <View accessible accessibilityLabel={accessibilityLabel} style={styles.stat}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
  stat: { flexDirection: 'row', alignItems: 'baseline', gap: 5 },
  touchTarget: { marginVertical: -touchPadding, paddingVertical: touchPadding },
});
