import { memo } from 'react';
import { View } from 'react-native';
import Svg, { G, Line, Rect } from 'react-native-svg';

import { ChartText } from '@/components/charts/ChartText';
import { useThemeColors } from '@/hooks/useThemeColors';

import { Bubble } from './Bubble';
import { computeBubbleTravel, LEVEL_TOLERANCE_DEG } from './motion';

const SCALE_HEIGHT_DP = 24;
const WALL_DP = 5;
const SCALE_ANGLES_DEG = [-10, -3, -1, 0, 1, 3, 10];

/** Below this length the scale's numbers would touch. */
const MIN_NUMBERED_LENGTH_DP = 240;

const computeTubeGeometry = (length: number) => {
  const height = Math.min(72, length / 4.5);
  const bubbleHeight = height - 2 * WALL_DP;
  const bubbleWidth = 1.3 * bubbleHeight;
  const travel = (length - bubbleWidth) / 2 - WALL_DP;
  const getOffset = (angleDeg: number): number => travel * computeBubbleTravel(angleDeg);
  return { height, bubbleHeight, bubbleWidth, getOffset };
};

const Tube = memo(function Tube({ length }: { length: number }) {
  const colors = useThemeColors();
  const { height, bubbleWidth, getOffset } = computeTubeGeometry(length);
  const markX = bubbleWidth / 2 + getOffset(LEVEL_TOLERANCE_DEG);
  const scaleAnglesDeg = length >= MIN_NUMBERED_LENGTH_DP ? SCALE_ANGLES_DEG : [-3, 0, 3];

  return (
    <Svg width={length} height={height + SCALE_HEIGHT_DP}>
      <Rect
        x={1}
        y={1}
        width={length - 2}
        height={height - 2}
        rx={height / 2 - 1}
        fill={colors.surface}
        stroke={colors.idle}
      />
      <G transform={`translate(${length / 2} 0)`}>
        {[-markX, markX].map((x) => (
          <Line
            key={x}
            x1={x}
            x2={x}
            y1={1}
            y2={height - 1}
            stroke={colors.foreground}
            strokeWidth={1.5}
          />
        ))}
        {scaleAnglesDeg.map((angleDeg) => (
          <G key={angleDeg} transform={`translate(${getOffset(angleDeg)} ${height})`}>
            <Line y1={2} y2={7} stroke={colors.idle} />
            <ChartText y={21} textAnchor="middle">{`${Math.abs(angleDeg)}°`}</ChartText>
          </G>
        ))}
      </G>
    </Svg>
  );
});

interface TubeVialProps {
  length: number;
  /** Positive with the right end raised. */
  angleDeg: number;
}

/** The level of a phone standing on an edge. */
export const TubeVial = ({ length, angleDeg }: TubeVialProps) => {
  const { height, bubbleHeight, bubbleWidth, getOffset } = computeTubeGeometry(length);
  return (
    <View>
      <Tube length={length} />
      <View className="absolute inset-x-0 top-0 items-center justify-center" style={{ height }}>
        <Bubble
          width={bubbleWidth}
          height={bubbleHeight}
          isLevel={Math.abs(angleDeg) < LEVEL_TOLERANCE_DEG}
          offsetX={getOffset(angleDeg)}
        />
      </View>
    </View>
  );
};
