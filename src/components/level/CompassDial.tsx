import { memo } from 'react';
import { View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '@/components/display/AppText';
import { toRadians } from '@/domain/level/geometry';
import { getCompassPoint } from '@/domain/level/heading';
import { useThemeColors } from '@/hooks/useThemeColors';

import { useAnimatedHeading } from './motion';

const LABEL_STEP_DEG = 30;
const TICK_STEP_DEG = 3;
const LABEL_SIZE_DP = 32;
const POINTER_SIZE_DP = 13;

/** On a smaller dial the numbers would touch the bubble's rings. */
const MIN_NUMBERED_RADIUS_DP = 105;

const listBearings = (stepDeg: number): number[] =>
  Array.from({ length: 360 / stepDeg }, (_, index) => index * stepDeg);

const createTickPath = (stepDeg: number, radius: number, length: number): string =>
  listBearings(stepDeg)
    .map((bearingDeg) => {
      const [sin, cos] = [Math.sin(toRadians(bearingDeg)), Math.cos(toRadians(bearingDeg))];
      const formatPoint = (distance: number) =>
        `${radius + distance * sin} ${radius - distance * cos}`;
      return `M${formatPoint(radius - length)}L${formatPoint(radius)}`;
    })
    .join('');

interface DialLabelProps {
  bearingDeg: number;
  distance: number;
  headingDeg: SharedValue<number>;
}

/** Moves around the dial and stays upright. */
const DialLabel = ({ bearingDeg, distance, headingDeg }: DialLabelProps) => {
  const positionStyle = useAnimatedStyle(() => {
    const angle = ((bearingDeg - headingDeg.get()) * Math.PI) / 180;
    return {
      transform: [
        { translateX: distance * Math.sin(angle) },
        { translateY: -distance * Math.cos(angle) },
      ],
    };
  });
  const isCardinal = bearingDeg % 90 === 0;
  const cardinalColor = bearingDeg === 0 ? 'danger' : 'foreground';

  return (
    <Animated.View style={[{ position: 'absolute', width: LABEL_SIZE_DP }, positionStyle]}>
      <AppText
        variant={isCardinal ? 'strong' : 'caption'}
        weight={isCardinal ? 'semibold' : 'regular'}
        color={isCardinal ? cardinalColor : 'secondary'}
        allowFontScaling={false}
        className="text-center"
      >
        {isCardinal ? getCompassPoint(bearingDeg) : bearingDeg}
      </AppText>
    </Animated.View>
  );
};

interface DialFaceProps {
  radius: number;
  headingDeg: SharedValue<number>;
  isReliable: boolean;
}

const DialFace = memo(function DialFace({ radius, headingDeg, isReliable }: DialFaceProps) {
  const colors = useThemeColors();
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${-headingDeg.get()}deg` }],
  }));
  const tickLength = Math.max(8, radius * 0.09);
  const labelStepDeg = radius >= MIN_NUMBERED_RADIUS_DP ? LABEL_STEP_DEG : 90;

  return (
    <View className="absolute inset-0 items-center justify-center">
      <Animated.View style={rotationStyle}>
        <Svg width={2 * radius} height={2 * radius}>
          <Path d={createTickPath(TICK_STEP_DEG, radius, tickLength / 2)} stroke={colors.idle} />
          <Path
            d={createTickPath(LABEL_STEP_DEG, radius, tickLength)}
            stroke={colors.foreground}
            strokeWidth={2}
          />
        </Svg>
      </Animated.View>
      {listBearings(labelStepDeg).map((bearingDeg) => (
        <DialLabel
          key={bearingDeg}
          bearingDeg={bearingDeg}
          distance={radius - tickLength - Math.max(10, radius * 0.115)}
          headingDeg={headingDeg}
        />
      ))}
      <View
        className="absolute"
        style={{ transform: [{ translateY: -radius - POINTER_SIZE_DP / 2 - 2 }] }}
      >
        <Svg width={POINTER_SIZE_DP} height={POINTER_SIZE_DP} viewBox="0 0 2 2">
          <Path d="M0 0H2L1 2Z" fill={isReliable ? colors.accent : colors.warning} />
        </Svg>
      </View>
    </View>
  );
});

interface CompassDialProps {
  radius: number;
  headingDeg: number;
  isReliable: boolean;
}

/** Fills its parent, and is centred in it. */
export const CompassDial = ({ headingDeg, ...faceProps }: CompassDialProps) => (
  <DialFace {...faceProps} headingDeg={useAnimatedHeading(headingDeg)} />
);
