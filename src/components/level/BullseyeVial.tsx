import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { computeTilt } from '@/domain/level/orientation';
import type { Vector3 } from '@/domain/vector';
import { useThemeColors } from '@/hooks/useThemeColors';

import { Bubble } from './Bubble';
import { computeBubbleTravel, LEVEL_TOLERANCE_DEG } from './motion';

/** Shares of the vial's radius. */
const BUBBLE_RADIUS = 0.24;
const BUBBLE_TRAVEL = 1 - BUBBLE_RADIUS;
const TARGET_RADIUS = BUBBLE_RADIUS + BUBBLE_TRAVEL * computeBubbleTravel(LEVEL_TOLERANCE_DEG);

const Rings = memo(function Rings({ radius }: { radius: number }) {
  const colors = useThemeColors();
  const center = radius + 1;
  return (
    <Svg width={2 * center} height={2 * center}>
      <G fill="none" stroke={colors.grid} transform={`translate(${center} ${center})`}>
        <Circle r={radius} />
        <Circle r={(radius * 2) / 3} />
        <Path d={`M${-radius} 0H${radius}M0 ${-radius}V${radius}`} />
        <Circle r={radius * TARGET_RADIUS} stroke={colors.foreground} strokeWidth={1.25} />
      </G>
    </Svg>
  );
});

interface BullseyeVialProps {
  radius: number;
  /** Gravity in screen axes; null shows no bubble. */
  up: Vector3 | null;
}

const FloatingBubble = ({ radius, up }: { radius: number; up: Vector3 }) => {
  const { tiltDeg } = computeTilt(up);
  const distance = radius * BUBBLE_TRAVEL * computeBubbleTravel(tiltDeg);
  const highSideAngle = Math.atan2(up.y, up.x);
  const diameter = 2 * radius * BUBBLE_RADIUS;
  return (
    <Bubble
      width={diameter}
      height={diameter}
      isLevel={tiltDeg < LEVEL_TOLERANCE_DEG}
      offsetX={distance * Math.cos(highSideAngle)}
      offsetY={-distance * Math.sin(highSideAngle)}
    />
  );
};

/** The round level of a phone lying flat. It fills its parent, and is centred in it. */
export const BullseyeVial = ({ radius, up }: BullseyeVialProps) => (
  <View className="absolute inset-0 items-center justify-center">
    <Rings radius={radius} />
    {up && <FloatingBubble radius={radius} up={up} />}
  </View>
);
