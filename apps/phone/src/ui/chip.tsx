import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pressable, type PressableProps } from './pressable.tsx';
import { Text } from './text.tsx';
import { color, opacity, radius, size, spacing } from './tokens.ts';

type ChipProps = Pick<PressableProps, 'onPress' | 'onLayout' | 'disabled'> & {
  label: string;
  isSelected?: boolean;
  /** 'checkbox' and 'radio' are for forms, and 'tab' is for a filter above a list. */
  role?: 'button' | 'checkbox' | 'radio' | 'tab';
  icon?: LucideIcon;
};

/** A 36 pt pill in a 44 pt touch target, so wrapped rows of chips need no row gap. */
export function Chip({
  label,
  isSelected = false,
  role = 'button',
  icon: Icon,
  ...pressableProps
}: ChipProps): ReactNode {
  const isCheckable = role === 'checkbox' || role === 'radio';

  return (
    <Pressable
      {...pressableProps}
      role={role}
      accessibilityLabel={label}
      aria-checked={isCheckable ? isSelected : undefined}
      aria-selected={isCheckable ? undefined : isSelected}
      style={[styles.touchTarget, pressableProps.disabled && styles.disabled]}
    >
      <View style={[styles.pill, isSelected && styles.selectedPill]}>
        {Icon && <Icon size={size.iconSmall} color={isSelected ? color.onAccent : color.accent} />}
        <Text variant="label" color={isSelected ? 'onAccent' : 'textPrimary'} numberOfLines={1}>
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minWidth: size.touchTarget, paddingVertical: spacing.xs },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: 14,
    borderRadius: radius.full,
    backgroundColor: color.controlFill,
  },
  selectedPill: { backgroundColor: color.surfaceInverse },
  disabled: { opacity: opacity.disabled },
});
