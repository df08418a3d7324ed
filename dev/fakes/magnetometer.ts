import type { VectorSample } from '@/domain/sensors';

import { getSimulatedField } from './pose';
import { createFakeSensor, listSampleTimes } from './sensor';

const SAMPLE_RATE_HZ = 50;

export const fakeMagnetometer = createFakeSensor<VectorSample>(
  'magnetometer',
  () => (startS, endS) =>
    listSampleTimes(startS, endS, SAMPLE_RATE_HZ).map((timestampS) => ({
      timestampS,
      ...getSimulatedField(timestampS),
    })),
);
