import { useMemo } from 'react';

import { HistoryChart } from '@/components/charts/HistoryChart';
import { ValueRow } from '@/components/display/ValueRow';
import { calibrateLux } from '@/domain/light/illuminance';
import { LIGHT_HISTORY_DURATION_S } from '@/domain/light/lightMeter';
import type { CalibratedLight } from '@/hooks/light/useLightReading';
import { useDisplayPreferences } from '@/hooks/useDisplayPreferences';

import { createStatisticValues, getLuxDomain } from './lightValues';

interface LightHistoryProps {
  reading: CalibratedLight | null;
}

export const LightHistory = ({ reading }: LightHistoryProps) => {
  const preferences = useDisplayPreferences();
  const luxFactor = reading?.luxFactor ?? 1;
  const rawHistory = reading?.raw.history;
  const statistics = reading?.raw.statistics;

  const history = useMemo(
    () =>
      (rawHistory ?? []).map(({ ageS, value }) => ({
        ageS,
        value: calibrateLux(value, luxFactor),
      })),
    [rawHistory, luxFactor],
  );
  const rawValues = statistics ? [statistics.minimum, statistics.mean, statistics.maximum] : [];
  const statisticsLux = rawValues.map((rawLux) => calibrateLux(rawLux, luxFactor));

  return (
    <>
      <HistoryChart
        label="Illuminance over the last minute"
        history={history}
        metricUnit="lx"
        durationS={LIGHT_HISTORY_DURATION_S}
        getDomain={getLuxDomain}
      />
      <ValueRow values={createStatisticValues(statisticsLux, preferences)} />
    </>
  );
};
