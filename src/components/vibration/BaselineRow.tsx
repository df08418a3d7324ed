import { Pressable, View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';

import { AppText } from '@/components/display/AppText';
import { Icon } from '@/components/display/Icon';
import { formatDate } from '@/domain/dates';
import type { Baseline } from '@/domain/vibration/baseline';
import { formatVibrationText, summarizeBaseline } from '@/domain/vibration/description';
import { useDisplayPreferences } from '@/hooks/useDisplayPreferences';
import { useThemeColors } from '@/hooks/useThemeColors';

interface BaselineRowProps {
  baseline: Baseline;
  onPress: () => void;
}

const THUMBNAIL_DP = { width: 40, height: 36 };

const SpectrumThumbnail = ({ amplitudesMps2 }: Pick<Baseline['spectrum'], 'amplitudesMps2'>) => {
  const { width, height } = THUMBNAIL_DP;
  const maxMps2 = Math.max(...amplitudesMps2, Number.EPSILON);
  const points = amplitudesMps2.flatMap((amplitude, index) => [
    (width * index) / amplitudesMps2.length,
    height - 1 - ((height - 2) * amplitude) / maxMps2,
  ]);
  return (
    <View aria-hidden className="rounded-xl border border-border bg-panel p-2">
      <Svg width={width} height={height}>
        <Polyline
          points={points.join(' ')}
          fill="none"
          stroke={useThemeColors().accent}
          strokeWidth={1.25}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
};

export const BaselineRow = ({ baseline, onPress }: BaselineRowProps) => {
  const preferences = useDisplayPreferences();
  const sampleRate = formatVibrationText('sampleRate', baseline.sampleRateHz, preferences);
  return (
    <Pressable
      role="button"
      accessibilityHint="Renames or deletes this baseline"
      onPress={onPress}
      className="mb-2.5 flex-row items-center gap-3 rounded-2xl bg-surface p-3 active:bg-control"
    >
      <SpectrumThumbnail amplitudesMps2={baseline.spectrum.amplitudesMps2} />
      <View className="flex-1">
        <AppText variant="strong">{baseline.name}</AppText>
        <AppText variant="label" weight="regular">
          {summarizeBaseline(baseline, preferences)}
        </AppText>
        <AppText variant="caption" color="secondary">
          {formatDate(baseline.createdAt)} · {sampleRate} rate
        </AppText>
      </View>
      <Icon name="dots-vertical" color="secondary" size={22} />
    </Pressable>
  );
};
