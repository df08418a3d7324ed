import { router } from 'expo-router';

import type { ButtonProps } from '@/components/controls/Button';
import { StateMessage } from '@/components/feedback/StateMessage';
import type { SensorId } from '@/domain/sensors';
import { getToolRoute } from '@/hooks/pointNavigation';

import { SENSOR_NAMES, type ToolId, TOOLS } from './registry';

const OPEN_EXPOSURE_ACTION: ButtonProps = {
  label: 'Type lux in Exposure',
  onPress: () => router.replace(getToolRoute('exposure')),
};

interface NotFittedMessageProps {
  toolId: ToolId;
  sensorId: SensorId;
}

export const NotFittedMessage = ({ toolId, sensorId }: NotFittedMessageProps) => (
  <StateMessage
    icon={TOOLS[toolId].icon}
    title={`${SENSOR_NAMES[sensorId]} not fitted`}
    message={`${TOOLS[toolId].title} needs a sensor that this phone does not have, or does not let apps read. Tools without a badge on Home work as usual.`}
    actions={sensorId === 'light' ? [OPEN_EXPOSURE_ACTION] : []}
  />
);

interface NotRespondingMessageProps {
  actions?: ButtonProps[];
}

export const NotRespondingMessage = ({ actions }: NotRespondingMessageProps) => (
  <StateMessage
    icon="access-point-off"
    iconColor="warning"
    title="Sensor not responding"
    message="No data has arrived for 3 seconds. Close other apps that use the sensor, or reopen this tool."
    actions={actions}
  />
);
