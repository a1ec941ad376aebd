import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { color, radius, spacing } from './tokens.ts';

const dividerWidth = 1;

interface RowGroupProps {
  children: ReactNode;
}

/** A card of `MenuRow` and `SwitchRow` elements, with a divider between them. */
export function RowGroup({ children }: RowGroupProps): ReactNode {
  return (
    <View style={styles.card}>
      <View style={styles.rows}>
        {Children.map(children, (row) => row && <View style={styles.row}>{row}</View>)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    paddingHorizontal: spacing.gutter,
    borderRadius: radius.card,
    backgroundColor: color.surface,
  },
  // Moves the first row's divider outside the card, which clips it.
  rows: { marginTop: -dividerWidth },
  row: { borderTopWidth: dividerWidth, borderTopColor: color.divider },
});
