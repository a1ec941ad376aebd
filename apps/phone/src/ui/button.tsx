import type { LucideProps } from 'lucide-react-native';
import type { ComponentType, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Pressable, type PressableProps } from './pressable.tsx';
import { Text } from './text.tsx';
import { color, type ColorName, maxFontScale, opacity, radius, size, spacing } from './tokens.ts';

type ButtonVariant = 'primary' | 'secondary' | 'outline' | 'inverse' | 'danger' | 'text';

const contentColors: Record<ButtonVariant, ColorName> = {
  primary: 'onAccent',
  secondary: 'textPrimary',
  outline: 'textPrimary',
  inverse: 'onAccent',
  danger: 'onAccent',
  text: 'textPrimary',
};

/** When disabled, these variants use the `secondary` fill instead of a lower opacity. */
const filledVariants: ButtonVariant[] = ['primary', 'inverse', 'danger'];

/** At the largest text size, a large button's label is then as big as a medium button's. */
const maxLargeLabelFontScale = 1.4;

type ButtonProps = Omit<PressableProps, 'accessibilityLabel' | 'children'> & {
  label: string;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  variant?: ButtonVariant;
  size?: 'medium' | 'large';
  icon?: ComponentType<LucideProps>;
  isIconFilled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
};

export function Button({
  label,
  accessibilityLabel,
  variant = 'primary',
  size: buttonSize = 'medium',
  icon: Icon,
  isIconFilled = false,
  isLoading = false,
  disabled,
  style,
  ...pressableProps
}: ButtonProps): ReactNode {
  const isLarge = buttonSize === 'large';
  const hasDisabledFill = disabled && filledVariants.includes(variant);
  const contentColorName = hasDisabledFill ? 'textSecondary' : contentColors[variant];
  const contentColor = color[contentColorName];
  const disabledStyle = hasDisabledFill ? styles.secondary : styles.dimmed;

  return (
    <Pressable
      {...pressableProps}
      accessibilityLabel={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[styles.button, isLarge && styles.large, styles[variant], disabled && disabledStyle, style]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={contentColor} />}
      {Icon && !isLoading && (
        <Icon size={size.iconSmall} color={contentColor} fill={isIconFilled ? contentColor : 'none'} />
      )}
      <Text
        variant={isLarge ? 'bodyStrong' : 'label'}
        color={contentColorName}
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={isLarge ? maxLargeLabelFontScale : maxFontScale.label}
        style={styles.label}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: size.touchTarget,
    minHeight: size.touchTarget,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xs,
    borderRadius: radius.full,
  },
  large: { minHeight: size.buttonLarge },
  primary: { backgroundColor: color.accent },
  secondary: { backgroundColor: color.controlFill },
  outline: { borderWidth: 1.5, borderColor: color.outline },
  inverse: { backgroundColor: color.surfaceInverse },
  danger: { backgroundColor: color.danger },
  text: { paddingHorizontal: 0 },
  dimmed: { opacity: opacity.disabled },
  label: { flexShrink: 1 },
});
