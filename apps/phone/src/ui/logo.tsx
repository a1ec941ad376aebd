import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { StarShape } from './star-shape.tsx';
import { color } from './tokens.ts';

const barsPath = 'M360 489v46M436 434v156M512 374v276M588 434v156M664 489v46';

interface LogoProps {
  size: number;
}

export function Logo({ size }: LogoProps): ReactNode {
  return (
    <StarShape size={size} color={color.accent} isFilled>
      <Path d={barsPath} stroke={color.onAccent} strokeWidth={44} strokeLinecap="round" />
    </StarShape>
  );
}
