import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDuration } from '../../ui/format.ts';
import { Text } from '../../ui/text.tsx';

const intervalCount = 3;

export function TimeAxis({ startMs, endMs }: { startMs: number; endMs: number }): ReactNode {
  return (
    <View aria-hidden style={styles.axis}>
      {Array.from({ length: intervalCount + 1 }, (_, tickIndex) => (
        <Text key={tickIndex} variant="micro" color="textSecondary" isTabular>
          {formatDuration(startMs + ((endMs - startMs) * tickIndex) / intervalCount)}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
});
