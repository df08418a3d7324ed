import { ActivityIndicator, View } from 'react-native';

import type { ButtonProps } from '@/components/controls/Button';
import { ButtonRow } from '@/components/controls/ButtonRow';
import { AppText } from '@/components/display/AppText';
import { Banner } from '@/components/feedback/Banner';
import type { Analysis } from '@/hooks/usePhotoAnalysis';
import { useThemeColors } from '@/hooks/useThemeColors';

interface AnalysisStatusProps {
  analysis: Analysis<unknown>;
  /** "the display" or "the text" */
  target: string;
  manualEntry: ButtonProps;
}

/** Shows an analysis that is running or has failed, and nothing otherwise. */
export const AnalysisStatus = ({ analysis, target, manualEntry }: AnalysisStatusProps) => {
  const colors = useThemeColors();
  if (analysis.status === 'running') {
    return (
      <View className="min-h-[87px] flex-row items-center gap-3 rounded-2xl bg-surface px-4">
        <ActivityIndicator color={colors.accent} accessibilityLabel="Progress" />
        <AppText color="secondary" className="flex-1">{`Reading ${target}…`}</AppText>
      </View>
    );
  }
  if (analysis.status !== 'failed' && analysis.status !== 'timedOut') return null;
  return (
    <>
      <Banner
        tone="danger"
        title={`Reading ${target} ${analysis.status === 'failed' ? 'failed' : 'is taking too long'}`}
        message="Try again, or type the reading. It is saved with this photo."
      />
      <ButtonRow buttons={[{ label: 'Try again', onPress: analysis.retry }, manualEntry]} />
    </>
  );
};
