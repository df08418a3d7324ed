import Slider from '@react-native-community/slider';
import { memo, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/display/AppText';
import { MAX_WINDOW_S, MIN_WINDOW_S } from '@/domain/vibration/recorder';
import { useSetting } from '@/hooks/useSetting';
import { useThemeColors } from '@/hooks/useThemeColors';

const LABEL = 'Recording length';
const SLIDER_HEIGHT_DP = 48;

/** Memoised, since the live preview beside it renders often. */
export const WindowSlider = memo(function WindowSlider() {
  const colors = useThemeColors();
  const [windowS, setWindowS] = useSetting('vibrationWindowS');
  // The slider keeps its own position. Feeding stored values back would move it under the finger.
  const [initialWindowS] = useState(windowS);

  return (
    <View className="rounded-2xl bg-surface px-4 pt-3">
      <View className="flex-row items-baseline justify-between gap-3">
        <AppText variant="label" color="secondary" className="shrink">
          {LABEL}
        </AppText>
        <AppText variant="strong" isNumeric>
          {windowS} s
        </AppText>
      </View>
      <Slider
        accessibilityLabel={LABEL}
        accessibilityValue={{ text: `${windowS} seconds` }}
        aria-valuemin={MIN_WINDOW_S}
        aria-valuemax={MAX_WINDOW_S}
        aria-valuenow={windowS}
        aria-valuetext={`${windowS} seconds`}
        minimumValue={MIN_WINDOW_S}
        maximumValue={MAX_WINDOW_S}
        step={1}
        tapToSeek
        value={initialWindowS}
        // A screen reader changes the value without a slide, so `onSlidingComplete` would miss it.
        onValueChange={(value) => setWindowS(Math.round(value))}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.idle}
        thumbTintColor={colors.accent}
        style={{ height: SLIDER_HEIGHT_DP }}
      />
    </View>
  );
});
