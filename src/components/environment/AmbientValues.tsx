import { ValueRow } from '@/components/display/ValueRow';
import { createDisplayValue } from '@/components/tools/displayValues';
import { environmentDescription } from '@/domain/environment/description';
import type { EnvironmentReading } from '@/domain/environment/draft';
import { useDisplayPreferences } from '@/hooks/useDisplayPreferences';
import type { SensorStatus } from '@/hooks/useSensorReading';

interface AmbientValuesProps {
  reading: EnvironmentReading;
  temperatureStatus: SensorStatus;
  humidityStatus: SensorStatus;
}

const PLACEHOLDERS: Partial<Record<SensorStatus, string>> = {
  notFitted: 'not fitted',
  notResponding: 'sensor not responding',
};

export const AmbientValues = ({
  reading,
  temperatureStatus,
  humidityStatus,
}: AmbientValuesProps) => {
  const preferences = useDisplayPreferences();
  const createValue = (name: string, value: number | null, unit: string, status: SensorStatus) => ({
    ...createDisplayValue(environmentDescription, name, [value, unit], preferences),
    placeholder: PLACEHOLDERS[status],
  });
  return (
    <ValueRow
      values={[
        createValue('temperature', reading.temperatureC, '°C', temperatureStatus),
        createValue('relativeHumidity', reading.humidityPercent, '%', humidityStatus),
      ]}
    />
  );
};
