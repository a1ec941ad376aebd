import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/text.tsx';
import { color, spacing } from '../../ui/tokens.ts';

export function ExplicitBadge(): ReactNode {
  return (
    <View accessible role="img" accessibilityLabel="Explicit" style={styles.badge}>
      <Text variant="micro" color="onAccent">
        E
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: spacing.xs, borderRadius: 3, backgroundColor: color.textSecondary },
});
