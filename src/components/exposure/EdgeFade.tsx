import { memo, useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useThemeColors } from '@/hooks/useThemeColors';

/** Fades both ends of a scale into its card, so that a cut-off "1/1000" is not read as "1/100". */
export const EdgeFade = memo(function EdgeFade() {
  const { surface } = useThemeColors();
  const gradientId = useId();
  return (
    <View className="absolute inset-0" style={{ pointerEvents: 'none' }}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId}>
            <Stop offset={0.02} stopColor={surface} stopOpacity={1} />
            <Stop offset={0.16} stopColor={surface} stopOpacity={0} />
            <Stop offset={0.84} stopColor={surface} stopOpacity={0} />
            <Stop offset={0.98} stopColor={surface} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
});
