import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { Pressable } from './pressable.tsx';
import { RowLabel } from './row-label.tsx';
import { color, durationMs, opacity, radius, size, spacing } from './tokens.ts';

const thumbDiameter = 24;
const maxThumbOffset = 20;
const trackPadding = 3;

interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch. */
export function SwitchRow({ label, description, value, onValueChange, disabled }: SwitchRowProps): ReactNode {
  const isMotionReduced = useReducedMotion();

  return (
    <Pressable
      role="switch"
      accessibilityLabel={label}
      accessibilityHint={description}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onValueChange(!value)}
      style={[styles.row, disabled && styles.disabled]}
    >
      <RowLabel label={label} description={description} />
      <View style={[styles.track, { backgroundColor: value ? color.accent : color.outline }]}>
        <Animated.View
          style={[
            styles.thumb,
            {
              backgroundColor: value ? color.onAccent : color.surfaceInverse,
              transform: [{ translateX: value ? maxThumbOffset : 0 }],
              transitionProperty: 'transform',
              transitionDuration: isMotionReduced ? 0 : durationMs.shift,
            },
          ]}
        />
      </View>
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
  track: {
    width: thumbDiameter + maxThumbOffset + 2 * trackPadding,
    padding: trackPadding,
    borderRadius: radius.full,
  },
  thumb: { width: thumbDiameter, height: thumbDiameter, borderRadius: radius.full },
});
