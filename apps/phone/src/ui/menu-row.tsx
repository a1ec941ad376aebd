import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Pressable, type PressableProps } from './pressable.tsx';
import { RowLabel } from './row-label.tsx';
import { Text } from './text.tsx';
import { color, opacity, size, spacing } from './tokens.ts';

type MenuRowProps = Omit<PressableProps, 'accessibilityLabel' | 'children' | 'style'> & {
  label: string;
  description?: string;
  /** The current choice, shown at the right edge. */
  value?: string;
  icon?: LucideIcon;
  /** Defaults to a chevron. Pass null for a row that opens nothing. */
  trailingIcon?: LucideIcon | null;
  trailing?: ReactNode;
  isDestructive?: boolean;
};

export function MenuRow({
  label,
  description,
  value,
  icon: Icon,
  trailingIcon: TrailingIcon = ChevronRight,
  trailing,
  isDestructive = false,
  ...pressableProps
}: MenuRowProps): ReactNode {
  const contentColor = isDestructive ? 'danger' : 'textPrimary';

  return (
    <Pressable
      {...pressableProps}
      accessibilityLabel={label}
      accessibilityHint={description}
      aria-valuetext={value}
      style={[styles.row, pressableProps.disabled && styles.disabled]}
    >
      {Icon && <Icon size={size.icon} color={color[contentColor]} />}
      <RowLabel label={label} description={description} color={contentColor} />
      {value !== undefined && (
        <Text variant="label" align="right" numberOfLines={2} style={styles.value}>
          {value}
        </Text>
      )}
      {TrailingIcon && <TrailingIcon size={size.iconSmall} color={color.textPrimary} />}
      {trailing}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: size.buttonLarge,
    paddingVertical: 14,
  },
  disabled: { opacity: opacity.disabled },
  value: { maxWidth: '40%', marginRight: -spacing.sm },
});
