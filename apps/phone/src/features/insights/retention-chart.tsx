import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  G,
  Line,
  LinearGradient,
  Polygon,
  Polyline,
  Rect,
  Stop,
  Text as SvgText,
} from 'react-native-svg';
import { formatPercentage } from '../../ui/format.ts';
import { color, typography } from '../../ui/tokens.ts';

const chartHeight = 136;
const plot = { left: 38, rightInset: 12, top: 8, bottom: 112 };
const dropLabel = { width: 128, height: 24, offset: 34 };
const labelledSeconds = [0, 5, 10, 15];
const labelledFractions = [1, 0.5, 0];
const textProps = { fontFamily: typography.micro.fontFamily, fontSize: typography.micro.fontSize };

interface RetentionChartProps {
  burstRetention: number[];
  biggestDropSecond: number | null;
}

function getY(fraction: number): number {
  return plot.bottom - fraction * (plot.bottom - plot.top);
}

function DropMarker({
  x,
  fraction,
  label,
  chartWidth,
}: {
  x: number;
  fraction: number;
  label: string;
  chartWidth: number;
}): ReactNode {
  const y = getY(fraction);
  const labelLeft = Math.min(Math.max(x - dropLabel.width / 2, plot.left), chartWidth - dropLabel.width);
  const labelMiddle = fraction > 0.5 ? y + dropLabel.offset : y - dropLabel.offset;

  return (
    <G>
      <Line x1={x} x2={x} y1={y} y2={plot.bottom} stroke={color.textPrimary} strokeDasharray="3 3" />
      <Circle cx={x} cy={y} r={5} fill={color.textPrimary} />
      <Rect
        x={labelLeft}
        y={labelMiddle - dropLabel.height / 2}
        width={dropLabel.width}
        height={dropLabel.height}
        rx={8}
        fill={color.surfaceInverse}
      />
      <SvgText
        {...textProps}
        x={labelLeft + dropLabel.width / 2}
        y={labelMiddle + 4}
        textAnchor="middle"
        fill={color.onAccent}
      >
        {label}
      </SvgText>
    </G>
  );
}

export function RetentionChart({ burstRetention, biggestDropSecond }: RetentionChartProps): ReactNode {
  const [chartWidth, setChartWidth] = useState(0);
  const fractionsBySecond = [1, ...burstRetention];
  const plotRight = chartWidth - plot.rightInset;

  function getX(second: number): number {
    return plot.left + (second / burstRetention.length) * (plotRight - plot.left);
  }

  const curvePoints = fractionsBySecond
    .map((fraction, second) => `${getX(second)},${getY(fraction)}`)
    .join(' ');
  const dropText = biggestDropSecond === null ? 'No drop' : `Biggest drop at ${biggestDropSecond} s`;
  const percentageTexts = labelledSeconds
    .slice(1)
    .map((second) => `${formatPercentage(fractionsBySecond[second] ?? 0)} at ${second} seconds`);

  return (
    <View
      accessible
      role="img"
      accessibilityLabel={`${percentageTexts.join(', ')}. ${dropText}`}
      onLayout={({ nativeEvent }) => setChartWidth(nativeEvent.layout.width)}
    >
      <Svg width={chartWidth} height={chartHeight}>
        <Defs>
          <LinearGradient id="area" x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={color.accent} stopOpacity={0.35} />
            <Stop offset={1} stopColor={color.accent} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        {labelledFractions.map((fraction) => (
          <G key={fraction}>
            <Line
              x1={plot.left}
              x2={plotRight}
              y1={getY(fraction)}
              y2={getY(fraction)}
              stroke={color.divider}
            />
            <SvgText {...textProps} x={0} y={getY(fraction) + 4} fill={color.textSecondary}>
              {formatPercentage(fraction)}
            </SvgText>
          </G>
        ))}
        {labelledSeconds.map((second) => (
          <SvgText
            key={second}
            {...textProps}
            x={getX(second)}
            y={chartHeight - 4}
            textAnchor="middle"
            fill={color.textSecondary}
          >{`${second} s`}</SvgText>
        ))}
        <Polygon
          points={`${plot.left},${plot.bottom} ${curvePoints} ${plotRight},${plot.bottom}`}
          fill="url(#area)"
        />
        <Polyline points={curvePoints} fill="none" stroke={color.accent} strokeWidth={2} />
        {fractionsBySecond.map((fraction, second) => (
          <Circle key={second} cx={getX(second)} cy={getY(fraction)} r={3} fill={color.accent} />
        ))}
        {biggestDropSecond !== null && (
          <DropMarker
            x={getX(biggestDropSecond)}
            fraction={fractionsBySecond[biggestDropSecond] ?? 0}
            label={dropText}
            chartWidth={chartWidth}
          />
        )}
      </Svg>
    </View>
  );
}
