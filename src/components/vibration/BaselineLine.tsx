import { View } from 'react-native';

import { AppText } from '@/components/display/AppText';
import { Icon } from '@/components/display/Icon';
import type { Baseline } from '@/domain/vibration/baseline';
import { formatVibrationText, summarizeBaseline } from '@/domain/vibration/description';
import { useDisplayPreferences } from '@/hooks/useDisplayPreferences';

interface BaselineLineProps {
  baseline: Baseline;
  frequencyShiftHz?: number | null;
}

/** Names the compared baseline. */
export const BaselineLine = ({ baseline, frequencyShiftHz = null }: BaselineLineProps) => {
  const preferences = useDisplayPreferences();
  return (
    <View className="-mt-1 flex-row items-center gap-2">
      <Icon name="compare-horizontal" size={18} color="secondary" />
      <View className="flex-1">
        <AppText variant="label" numberOfLines={1}>
          {baseline.name}
        </AppText>
        <AppText variant="caption" color="secondary">
          {summarizeBaseline(baseline, preferences)}
        </AppText>
      </View>
      {frequencyShiftHz !== null && (
        <AppText variant="label" weight="semibold" isNumeric>
          Shift {formatVibrationText('frequencyShift', frequencyShiftHz, preferences)}
        </AppText>
      )}
    </View>
  );
};
