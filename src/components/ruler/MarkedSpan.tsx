import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { RulerMarker } from '@/hooks/ruler/useRulerMarkers';
import { useThemeColors } from '@/hooks/useThemeColors';

interface MarkedSpanProps {
  start: RulerMarker;
  end: RulerMarker;
  zeroOffsetDp: number;
}

/** Tints the ruler between the markers. */
export const MarkedSpan = ({ start, end, zeroOffsetDp }: MarkedSpanProps) => {
  const colors = useThemeColors();
  const { livePositionDp: startPositionDp } = start;
  const { livePositionDp: endPositionDp, maxDp } = end;
  const spanStyle = useAnimatedStyle(() => ({
    top: zeroOffsetDp + startPositionDp.get(),
    height: Math.max(0, Math.min(endPositionDp.get(), maxDp) - startPositionDp.get()),
  }));

  return (
    <Animated.View
      style={[
        { position: 'absolute', left: 0, right: 0, backgroundColor: colors.accent, opacity: 0.13 },
        spanStyle,
      ]}
    />
  );
};
