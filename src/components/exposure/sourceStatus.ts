import { createLiveStatus } from '@/components/tools/liveStatus';
import type { Status } from '@/components/tools/StatusIndicators';
import { LIGHT_FLAGS } from '@/domain/light/description';
import type { SensorState } from '@/hooks/useSensorReading';

export const TYPED_STATUS: Status = { id: 'source', tone: 'active', ...LIGHT_FLAGS.manualEntry };

const SENSOR_STATUS: Status = {
  id: 'source',
  label: 'From light sensor',
  tone: 'active',
  explanation:
    'This is an incident reading: hold the phone at the subject with its screen towards the camera, then tap Hold.',
};

const NOT_FITTED_STATUS: Status = {
  id: 'source',
  label: 'Light sensor not fitted',
  tone: 'idle',
  explanation: 'This phone has no light sensor that apps can read. Type the light level instead.',
};

export const createSensorStatus = (
  sensorStatus: SensorState<unknown>['status'],
  isHeld: boolean,
): Status => {
  if (sensorStatus === 'notFitted') return NOT_FITTED_STATUS;
  if (sensorStatus === 'live' && !isHeld) return SENSOR_STATUS;
  return createLiveStatus(sensorStatus, isHeld);
};
