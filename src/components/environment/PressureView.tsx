import { HistoryChart } from '@/components/charts/HistoryChart';
import { PrimaryReading } from '@/components/display/PrimaryReading';
import { Banner } from '@/components/feedback/Banner';
import { createDisplayValue } from '@/components/tools/displayValues';
import { environmentDescription } from '@/domain/environment/description';
import { PRESSURE_HISTORY_DURATION_S } from '@/domain/environment/processors';
import { joinUnit } from '@/domain/numbers/format';
import type { EnvironmentSensors } from '@/hooks/environment/useEnvironmentReading';
import { useDisplayPreferences } from '@/hooks/useDisplayPreferences';

interface PressureViewProps {
  reading: EnvironmentSensors['reading'];
}

/** About 4 m of height, so that sensor noise does not fill the chart. */
const CHART_MARGIN_HPA = 0.5;

const getPressureDomain = (minimum: number, maximum: number): [number, number] => [
  minimum - CHART_MARGIN_HPA,
  maximum + CHART_MARGIN_HPA,
];

export const PressureView = ({
  reading: { pressureHpa, altitude, history },
}: PressureViewProps) => {
  const preferences = useDisplayPreferences();
  const createValue = (name: string, value: number | null | undefined, unit: string) =>
    createDisplayValue(environmentDescription, name, [value, unit], preferences);
  const reference = createValue('referencePressure', altitude?.p0Hpa, 'hPa');

  return (
    <>
      <PrimaryReading
        value={createValue('pressure', pressureHpa, 'hPa')}
        secondaryValue={{
          ...createValue('relativeAltitude', altitude?.altitudeM, 'm'),
          placeholder: pressureHpa === null ? undefined : 'set reference',
          color: altitude?.isStale ? 'warning' : undefined,
        }}
      />
      {altitude?.isStale && (
        <Banner
          tone="warning"
          title="Stale reference"
          message="Weather may have shifted the height. Set the reference again."
        />
      )}
      <HistoryChart
        label="Pressure over the last 2 minutes"
        history={history}
        metricUnit="hPa"
        durationS={PRESSURE_HISTORY_DURATION_S}
        getDomain={getPressureDomain}
        fractionDigits={preferences.unitSystem === 'metric' ? 2 : 3}
        legend={
          reference.text ? `reference ${joinUnit(reference.text, reference.unit ?? '')}` : undefined
        }
      />
    </>
  );
};
