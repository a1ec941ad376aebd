import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/text.tsx';
import { color, radius } from '../../ui/tokens.ts';

const labelWidth = 50;
/** Keeps the label on the screen when the Burst is at either end of a long track. */
const edgeFraction = 0.05;

/** The tag above the seek bar, centred on `centerFraction` of its width. */
export function BurstLabel({ centerFraction }: { centerFraction: number }): ReactNode {
  const leftFraction = Math.min(Math.max(centerFraction, edgeFraction), 1 - edgeFraction);

  return (
    <View style={[styles.label, { left: `${leftFraction * 100}%` }]}>
      <Text variant="micro" color="onAccent" align="center" numberOfLines={1}>
        Burst
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    width: labelWidth,
    marginLeft: -labelWidth / 2,
    paddingVertical: 2,
    borderRadius: radius.full,
    backgroundColor: color.accent,
  },
});
