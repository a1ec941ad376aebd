import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { StarShape } from './star-shape.tsx';
import { Text } from './text.tsx';
import { color, type ColorName, durationMs } from './tokens.ts';

interface StarBadgeProps {
  /** "8" for the Top 8 icon, or a rank. */
  label?: string;
  size?: number;
  color?: ColorName;
  /** The star rotates by 45° when this changes. */
  isFilled?: boolean;
}

export function StarBadge({
  label = '8',
  size = 26,
  color: colorName = 'accent',
  isFilled = true,
}: StarBadgeProps): ReactNode {
  const isMotionReduced = useReducedMotion();

  return (
    <View aria-hidden style={[styles.badge, { width: size, height: size }]}>
      <Animated.View
        style={{
          position: 'absolute',
          transform: [{ rotate: isFilled ? '0deg' : '-45deg' }],
          transitionProperty: 'transform',
          transitionDuration: isMotionReduced ? 0 : durationMs.crossfade,
        }}
      >
        <StarShape size={size} color={color[colorName]} isFilled={isFilled} />
      </Animated.View>
      <Text
        variant="title"
        color={isFilled ? 'onAccent' : colorName}
        allowFontScaling={false}
        style={{ fontSize: size * 0.46, lineHeight: size * 0.6, letterSpacing: 0 }}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
});
