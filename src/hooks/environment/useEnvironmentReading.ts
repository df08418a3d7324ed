import { measureAltitude } from '@/domain/environment/altitude';
import type { EnvironmentReading } from '@/domain/environment/draft';
import { createLatestValueHolder, createPressureMonitor } from '@/domain/environment/processors';
import type { HistoryPoint } from '@/domain/signal/scalarMonitor';
import { getMonotonicTimeS } from '@/hooks/monotonicClock';
import { getLiveReading, type SensorStatus, useSensorReading } from '@/hooks/useSensorReading';
import { useSettingsStore } from '@/stores/settings.store';

export interface EnvironmentSensors {
  reading: EnvironmentReading & { history: HistoryPoint[] };
  barometerStatus: SensorStatus;
  temperatureStatus: SensorStatus;
  humidityStatus: SensorStatus;
}

const NO_HISTORY: HistoryPoint[] = [];

const createPressureProcessor = () => {
  const monitor = createPressureMonitor(getMonotonicTimeS);
  return {
    append: monitor.append,
    read: () => {
      const reading = monitor.read();
      return reading && { ...reading, readAtMs: Date.now() };
    },
  };
};

export const useEnvironmentReading = (isBarometerEnabled: boolean): EnvironmentSensors => {
  const reference = useSettingsStore(({ pressureReference }) => pressureReference);
  const barometer = useSensorReading('barometer', createPressureProcessor, {
    isEnabled: isBarometerEnabled,
  });
  const temperature = useSensorReading('temperature', createLatestValueHolder);
  const humidity = useSensorReading('humidity', createLatestValueHolder);
  const pressure = getLiveReading(barometer);

  return {
    reading: {
      pressureHpa: pressure?.value ?? null,
      altitude:
        pressure && reference && measureAltitude(pressure.value, reference, pressure.readAtMs),
      temperatureC: getLiveReading(temperature),
      humidityPercent: getLiveReading(humidity),
      history: pressure?.history ?? NO_HISTORY,
    },
    barometerStatus: barometer.status,
    temperatureStatus: temperature.status,
    humidityStatus: humidity.status,
  };
};
