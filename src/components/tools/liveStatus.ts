import type { SensorState } from '@/hooks/useSensorReading';

import type { Status } from './StatusIndicators';

const HELD: Status = {
  id: 'live',
  label: 'Held',
  tone: 'warning',
  explanation: 'The reading is frozen, and Save stores it as shown. Tap Resume to measure again.',
};

const LIVE: Status = {
  id: 'live',
  label: 'Live',
  tone: 'active',
  explanation: 'The reading is the sensor’s mean over the last second.',
};

const NO_READING: Status = {
  id: 'live',
  label: 'No reading',
  tone: 'idle',
  explanation: 'The sensor has not delivered a valid value yet.',
};

/** For a sensor that is smoothed over one second. */
export const createLiveStatus = (
  sensorStatus: SensorState<unknown>['status'],
  isHeld: boolean,
): Status => {
  if (isHeld) return HELD;
  return sensorStatus === 'live' ? LIVE : NO_READING;
};
