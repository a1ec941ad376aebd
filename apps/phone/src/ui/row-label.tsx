import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text.tsx';
import type { ColorName } from './tokens.ts';

interface RowLabelProps {
  label: string;
  description?: string;
  color?: ColorName;
  /** Applies to `label` and to `description`. */
  numberOfLines?: number;
}

/** The text of a `MenuRow` or a `SwitchRow`. */
export function RowLabel({ label, description, color, numberOfLines }: RowLabelProps): ReactNode {
  return (
    <View style={styles.column}>
      <Text variant="bodyStrong" color={color} numberOfLines={numberOfLines}>
        {label}
      </Text>
      {description !== undefined && (
        <Text variant="caption" color="textSecondary" numberOfLines={numberOfLines}>
          {description}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
});
