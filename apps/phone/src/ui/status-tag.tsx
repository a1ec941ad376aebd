import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text.tsx';
import { color, radius, size, spacing } from './tokens.ts';

const variantColors = {
  neutral: { background: 'surfaceRaised', content: 'textSecondary' },
  accent: { background: 'accent', content: 'onAccent' },
  danger: { background: 'surfaceRaised', content: 'danger' },
} as const;

interface StatusTagProps {
  label: string;
  variant?: keyof typeof variantColors;
  icon?: LucideIcon;
}

export function StatusTag({ label, variant = 'neutral', icon: Icon }: StatusTagProps): ReactNode {
  const { background, content } = variantColors[variant];

  return (
    <View style={[styles.tag, { backgroundColor: color[background] }]}>
      {Icon && <Icon size={size.iconInline} color={color[content]} />}
      <Text variant="micro" color={content} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 5,
    borderRadius: radius.thumbnail,
  },
  label: { flexShrink: 1 },
});
