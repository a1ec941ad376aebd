import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FieldLabel } from './field-label.tsx';
import { spacing } from './tokens.ts';

interface ChipGroupProps {
  label: string;
  hint?: string;
  children: ReactNode;
}

/** A form field of `Chip` elements that wrap. */
export function ChipGroup({ label, hint, children }: ChipGroupProps): ReactNode {
  return (
    <View style={styles.group}>
      <FieldLabel label={label} hint={hint} />
      <View style={styles.chips}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
