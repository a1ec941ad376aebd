import { limits } from '@music-discovery/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../ui/format.ts';
import { Text } from '../../ui/text.tsx';
import { color, radius, spacing } from '../../ui/tokens.ts';

const { targetListenerCount } = limits;
const dotsPerRow = 25;

export function ListenerProgress({ listenerCount }: { listenerCount: number }): ReactNode {
  return (
    <View style={styles.section}>
      <Text role="heading" variant="display">
        Heard by{' '}
        <Text variant="display" color="accent">
          {formatCount(listenerCount)}
        </Text>
        {listenerCount < targetListenerCount
          ? ` of your first ${targetListenerCount} listeners`
          : ' listeners'}
      </Text>
      <View aria-hidden style={styles.dots}>
        {Array.from({ length: targetListenerCount }, (_, dotIndex) => (
          <View key={dotIndex} style={styles.cell}>
            <View style={[styles.dot, dotIndex < listenerCount && styles.filledDot]} />
          </View>
        ))}
      </View>
      <Text variant="caption" color="textSecondary">
        New tracks get extra room in Discover for 72 hours.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginBottom: spacing.xs },
  dots: { flexDirection: 'row', flexWrap: 'wrap' },
  // Slightly under an equal share, so that rounding never wraps the last dot of a row.
  cell: { width: `${99.9 / dotsPerRow}%`, aspectRatio: 1, padding: 1.25 },
  dot: { flex: 1, borderWidth: 1.5, borderColor: color.outline, borderRadius: radius.full },
  filledDot: { borderColor: color.accent, backgroundColor: color.accent },
});
