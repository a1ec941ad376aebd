import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text.tsx';
import { color, radius } from './tokens.ts';

const maxDisplayedCount = 99;

interface CountBadgeProps {
  count: number;
  /** 'dark' is for an accent background. */
  variant?: 'accent' | 'dark';
}

/** Renders nothing for a `count` of 0. The parent supplies the accessibility label. */
export function CountBadge({ count, variant = 'accent' }: CountBadgeProps): ReactNode {
  if (count === 0) return null;

  return (
    <View style={[styles.badge, styles[variant]]}>
      <Text variant="micro" color={variant === 'accent' ? 'onAccent' : 'textPrimary'} numberOfLines={1}>
        {count > maxDisplayedCount ? `${maxDisplayedCount}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    minWidth: 18,
    paddingHorizontal: 5,
    paddingVertical: 2,
    borderRadius: radius.full,
  },
  accent: { backgroundColor: color.accent },
  dark: { backgroundColor: color.background },
});
