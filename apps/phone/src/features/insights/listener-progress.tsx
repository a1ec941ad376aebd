import { limits } from '@music-discovery/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { formatCount } from '../../ui/format.ts';
import { Text } from '../../ui/text.tsx';
import { color, spacing } from '../../ui/tokens.ts';

const { targetListenerCount } = limits;
const dotsPerRow = 25;
const rowCount = targetListenerCount / dotsPerRow;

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
      <ListenerDots filledCount={listenerCount} />
      <Text variant="caption" color="textSecondary">
        New tracks get extra room in Discover for 72 hours.
      </Text>
    </View>
  );
}

/** Each dot has one square unit of the view box. */
function ListenerDots({ filledCount }: { filledCount: number }): ReactNode {
  return (
    <View aria-hidden style={styles.dots}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${dotsPerRow} ${rowCount}`}>
        {Array.from({ length: targetListenerCount }, (_, dotIndex) => (
          <Circle
            key={dotIndex}
            cx={(dotIndex % dotsPerRow) + 0.5}
            cy={Math.floor(dotIndex / dotsPerRow) + 0.5}
            r={0.35}
            strokeWidth={0.1}
            stroke={dotIndex < filledCount ? color.accent : color.outline}
            fill={dotIndex < filledCount ? color.accent : 'none'}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginBottom: spacing.xs },
  dots: { width: '100%', aspectRatio: dotsPerRow / rowCount },
});
