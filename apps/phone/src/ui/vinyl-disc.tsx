import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';
import { RemoteImage } from './remote-image.tsx';
import { color, radius } from './tokens.ts';

const grooveRadii = [23, 26, 29, 32, 35, 38, 41, 44, 47];
const reflectionPath =
  'M50 50L82 11.6A50 50 0 0 1 93.3 25ZM50 50L18 88.4A50 50 0 0 1 6.7 75Z' +
  'M50 50L93.3 75A50 50 0 0 1 85.4 85.4ZM50 50L6.7 25A50 50 0 0 1 14.6 14.6Z';

interface VinylDiscProps {
  labelUrl: string | null | undefined;
  diameter: number;
  isRotating: boolean;
}

export function VinylDisc({ labelUrl, diameter, isRotating }: VinylDiscProps): ReactNode {
  const isMotionReduced = useReducedMotion();

  return (
    <Animated.View
      style={[
        animations.rotate,
        {
          width: diameter,
          height: diameter,
          animationPlayState: isRotating && !isMotionReduced ? 'running' : 'paused',
        },
      ]}
    >
      <Svg width={diameter} height={diameter} viewBox="0 0 100 100">
        <Circle cx={50} cy={50} r={49.8} fill="#090909" stroke={color.divider} strokeWidth={0.4} />
        {grooveRadii.map((grooveRadius) => (
          <Circle
            key={grooveRadius}
            cx={50}
            cy={50}
            r={grooveRadius}
            fill="none"
            stroke={color.controlFill}
            strokeWidth={0.35}
          />
        ))}
        <Path d={reflectionPath} fill={color.controlFill} />
      </Svg>
      <RemoteImage source={labelUrl} style={styles.label} />
      <View style={styles.spindleHole} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute', inset: '32%', borderRadius: radius.full },
  spindleHole: {
    position: 'absolute',
    inset: '48.5%',
    borderRadius: radius.full,
    backgroundColor: color.background,
  },
});

const animations = css.create({
  rotate: {
    animationName: { from: { transform: [{ rotate: '0deg' }] }, to: { transform: [{ rotate: '360deg' }] } },
    animationDuration: 6000,
    animationIterationCount: 'infinite',
    animationTimingFunction: 'linear',
  },
});
