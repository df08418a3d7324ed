import { SENSOR_IDS } from '@/domain/sensors';
import type { Services } from '@/services/services';
import { useSensorsStore } from '@/stores/sensors.store';

/** Starts one probe per sensor and waits for none, so that a probe that hangs blocks nothing. */
export const probeSensors = ({ sensors }: Pick<Services, 'sensors'>): void => {
  for (const sensorId of SENSOR_IDS) {
    sensors[sensorId]
      .isAvailable()
      .catch(() => false)
      .then((isAvailable) => {
        const checkedAt = new Date().toISOString();
        useSensorsStore.setState(({ availability }) => ({
          availability: { ...availability, [sensorId]: { isAvailable, checkedAt } },
        }));
      });
  }
};
