import { memo } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, Rect } from 'react-native-svg';

import { useThemeColors } from '@/hooks/useThemeColors';

import { useAnimatedNumber } from './motion';

interface BubbleShapeProps {
  width: number;
  height: number;
  isLevel: boolean;
}

const BubbleShape = memo(function BubbleShape({ width, height, isLevel }: BubbleShapeProps) {
  const colors = useThemeColors();
  return (
    <Svg width={width} height={height}>
      <Rect
        x={1}
        y={1}
        width={width - 2}
        height={height - 2}
        rx={height / 2 - 1}
        fill={colors.accent}
        fillOpacity={isLevel ? 1 : 0.22}
        stroke={colors.accent}
        strokeWidth={2}
      />
      <Circle cx={width / 2} cy={height / 2} r={3} fill={isLevel ? colors.panel : colors.accent} />
    </Svg>
  );
});

interface BubbleProps extends BubbleShapeProps {
  /** From the position that the parent's alignment gives it. */
  offsetX: number;
  offsetY?: number;
}

export const Bubble = ({ offsetX, offsetY = 0, ...shapeProps }: BubbleProps) => {
  const translateX = useAnimatedNumber(offsetX);
  const translateY = useAnimatedNumber(offsetY);
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: translateX.get() }, { translateY: translateY.get() }],
  }));
  return (
    <Animated.View testID="bubble" style={[{ position: 'absolute' }, offsetStyle]}>
      <BubbleShape {...shapeProps} />
    </Animated.View>
  );
};
