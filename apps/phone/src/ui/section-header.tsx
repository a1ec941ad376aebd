import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pressable } from './pressable.tsx';
import { Text } from './text.tsx';
import { size, spacing } from './tokens.ts';

interface SectionHeaderProps {
  title: string;
  leading?: ReactNode;
  /** A text button such as "See all". */
  action?: { label: string; onPress: () => void };
  trailing?: ReactNode;
}

export function SectionHeader({ title, leading, action, trailing }: SectionHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      {leading}
      <Text role="heading" variant="heading" numberOfLines={2} style={styles.title}>
        {title}
      </Text>
      {action && (
        <Pressable
          accessibilityLabel={`${action.label}: ${title}`}
          onPress={() => action.onPress()}
          style={styles.action}
        >
          <Text variant="label" color="textSecondary">
            {action.label}
          </Text>
        </Pressable>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: size.touchTarget,
    paddingHorizontal: spacing.gutter,
  },
  title: { flex: 1 },
  action: {
    minWidth: size.touchTarget,
    minHeight: size.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
