import type { SensorId } from '@/domain/sensors';
import { useSensorsStore } from '@/stores/sensors.store';

/** True only once the probe has answered that the sensor is not fitted. */
export const useIsSensorMissing = (sensorId: SensorId | undefined): boolean =>
  useSensorsStore(
    ({ availability }) => sensorId !== undefined && availability[sensorId]?.isAvailable === false,
  );
