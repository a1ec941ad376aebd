import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Pressable, type PressableProps } from './pressable.tsx';
import { color, type ColorName, opacity, radius, size } from './tokens.ts';

type IconButtonProps = Omit<PressableProps, 'children'> & {
  icon: LucideIcon;
  variant?: 'primary' | 'secondary' | 'plain';
  /** The diameter. The icon is half as large. */
  size?: number;
  iconColor?: ColorName;
  isIconFilled?: boolean;
};

export function IconButton({
  icon: Icon,
  variant = 'secondary',
  size: diameter = size.touchTarget,
  iconColor,
  isIconFilled = false,
  style,
  ...pressableProps
}: IconButtonProps): ReactNode {
  const shownVariant = pressableProps.disabled && variant === 'primary' ? 'secondary' : variant;
  const defaultIconColor = shownVariant === 'primary' ? 'onAccent' : 'textPrimary';
  const strokeColor = color[iconColor ?? defaultIconColor];

  return (
    <Pressable
      {...pressableProps}
      style={[
        styles.button,
        styles[shownVariant],
        { width: diameter, height: diameter },
        pressableProps.disabled && styles.disabled,
        style,
      ]}
    >
      <Icon size={diameter / 2} color={strokeColor} fill={isIconFilled ? strokeColor : 'none'} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
  primary: { backgroundColor: color.accent },
  secondary: { backgroundColor: color.controlFill },
  plain: { backgroundColor: 'transparent' },
  disabled: { opacity: opacity.disabled },
});
