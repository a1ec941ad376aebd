import type { ReactNode } from 'react';
import Svg, { Polygon } from 'react-native-svg';

const starPoints =
  '512,182 608,281 745,279 743,416 842,512 743,608 745,745 608,743 512,842 416,743 279,745 281,608 182,512 281,416 279,279 416,281';

interface StarShapeProps {
  size: number;
  color: string;
  isFilled: boolean;
  /** SVG elements drawn on the star, whose centre is at (512, 512). */
  children?: ReactNode;
}

/** The eight-point star of `Logo` and `StarBadge`. */
export function StarShape({ size, color, isFilled, children }: StarShapeProps): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="156 156 712 712">
      <Polygon
        points={starPoints}
        fill={isFilled ? color : 'none'}
        stroke={color}
        strokeWidth={48}
        strokeLinejoin="round"
      />
      {children}
    </Svg>
  );
}
