import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text.tsx';
import { spacing } from './tokens.ts';

interface FieldLabelProps {
  label: string;
  /** A rule or a counter at the right edge, such as "Optional" or "13 / 80". */
  hint?: string;
}

export function FieldLabel({ label, hint }: FieldLabelProps): ReactNode {
  return (
    <View style={styles.row}>
      <Text variant="label">{label}</Text>
      {hint !== undefined && (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.md },
});
