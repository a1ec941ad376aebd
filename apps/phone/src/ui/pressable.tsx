import { type ReactNode, useState } from 'react';
import {
  Pressable as NativePressable,
  type PressableProps as NativePressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { durationMs, opacity } from './tokens.ts';

const AnimatedPressable = Animated.createAnimatedComponent(NativePressable);
const pressedScale = 0.97;

export type PressableProps = Omit<NativePressableProps, 'children' | 'style' | 'onPressIn' | 'onPressOut'> & {
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

/** The base of every control. It dims when pressed, and shrinks unless Reduce Motion is on. */
export function Pressable({ role = 'button', style, ...pressableProps }: PressableProps): ReactNode {
  const [isPressed, setIsPressed] = useState(false);
  const isMotionReduced = useReducedMotion();

  return (
    <AnimatedPressable
      {...pressableProps}
      role={role}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[
        {
          opacity: isPressed ? opacity.pressed : 1,
          transform: [{ scale: isPressed && !isMotionReduced ? pressedScale : 1 }],
          transitionProperty: ['opacity', 'transform'],
          transitionDuration: durationMs.press,
        },
        style,
      ]}
    />
  );
}
