import { View } from 'react-native';

import { AppText } from '@/components/display/AppText';
import { Icon } from '@/components/display/Icon';
import { ValueRow } from '@/components/display/ValueRow';
import type { Survey } from '@/hooks/light/useSurvey';
import { useDisplayPreferences } from '@/hooks/useDisplayPreferences';

import { createStatisticValues } from './lightValues';
import { SurveyChart } from './SurveyChart';

interface SurveyViewProps {
  survey: Survey;
}

export const SurveyView = ({ survey: { spotsLux, summary } }: SurveyViewProps) => {
  const preferences = useDisplayPreferences();
  const statisticsLux = [summary?.minimumLux, summary?.meanLux, summary?.maximumLux];
  return (
    <>
      {summary ? (
        <SurveyChart spotsLux={spotsLux} summary={summary} />
      ) : (
        <View className="grow items-center justify-center gap-2 rounded-2xl border border-border bg-panel p-4">
          <Icon name="dots-grid" size={36} color="accent" />
          <AppText variant="strong">No spots yet</AppText>
          <AppText
            variant="label"
            weight="regular"
            color="secondary"
            className="max-w-72 text-center"
          >
            Lay the phone screen up at each point of a grid, let the reading settle and tap Add
            spot.
          </AppText>
        </View>
      )}
      <ValueRow values={createStatisticValues(statisticsLux, preferences)} />
    </>
  );
};
