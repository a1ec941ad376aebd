import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/text.tsx';
import { color, radius, spacing } from '../../ui/tokens.ts';

interface InsightCardProps {
  title: string;
  trailing?: ReactNode;
  children: ReactNode;
}

export function InsightCard({ title, trailing, children }: InsightCardProps): ReactNode {
  return (
    <View style={styles.card}>
      <View style={styles.header}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {trailing}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.gutter,
    borderRadius: radius.card,
    backgroundColor: color.surface,
  },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
