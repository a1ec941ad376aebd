import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pressable, type PressableProps } from '../../ui/pressable.tsx';
import { Text } from '../../ui/text.tsx';
import { color, size, spacing } from '../../ui/tokens.ts';

export const trackActionIconSize = 26;

type TrackActionButtonProps = Omit<PressableProps, 'accessibilityLabel' | 'style'> & {
  label: string;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  /** Pass `children` instead for a custom icon. */
  icon?: LucideIcon;
  isActive?: boolean;
};

/** An icon above a label, for the action rows of Discover and Song. */
export function TrackActionButton({
  label,
  accessibilityLabel,
  icon: Icon,
  isActive = false,
  children,
  ...pressableProps
}: TrackActionButtonProps): ReactNode {
  const contentColor = isActive ? 'accent' : 'textPrimary';

  return (
    <Pressable {...pressableProps} accessibilityLabel={accessibilityLabel ?? label} style={styles.button}>
      <View style={styles.icon}>{Icon ? <Icon size={24} color={color[contentColor]} /> : children}</View>
      <Text variant="micro" color={contentColor} numberOfLines={1}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    width: 56,
    minWidth: size.touchTarget,
    minHeight: size.buttonLarge,
  },
  icon: { height: trackActionIconSize, justifyContent: 'center' },
});
