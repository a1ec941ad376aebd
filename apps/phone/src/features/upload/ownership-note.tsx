import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/text.tsx';
import { color, spacing } from '../../ui/tokens.ts';

export function OwnershipNote(): ReactNode {
  return (
    <View style={styles.row}>
      <ShieldCheck size={16} color={color.textSecondary} />
      <Text variant="caption" color="textSecondary" style={styles.text}>
        Your music stays yours. Edit or remove it any time.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  text: { flexShrink: 1 },
});
