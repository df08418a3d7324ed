import { AppIdentity } from '@/components/app/AppIdentity';
import { Badge } from '@/components/display/Badge';
import { Icon } from '@/components/display/Icon';
import { ListRow } from '@/components/display/ListRow';
import { Section } from '@/components/display/Section';
import { Screen } from '@/components/layout/Screen';
import { SENSOR_NAMES } from '@/components/tools/registry';
import { SENSOR_IDS, type SensorId } from '@/domain/sensors';
import { useServices } from '@/hooks/useServices';
import { useSensorsStore } from '@/stores/sensors.store';

const SensorRow = ({ sensorId }: { sensorId: SensorId }) => {
  const isAvailable = useSensorsStore(({ availability }) => availability[sensorId]?.isAvailable);
  const title = SENSOR_NAMES[sensorId];
  if (isAvailable === undefined) return <ListRow title={title} value="no answer" />;
  if (!isAvailable) return <ListRow title={title} accessory={<Badge text="not fitted" />} />;
  return (
    <ListRow
      title={title}
      value="fitted"
      accessory={<Icon name="circle" size={11} color="accent" />}
    />
  );
};

export const AboutScreen = () => {
  const { appVersion, model, osVersion } = useServices().system.getDeviceInfo();
  return (
    <Screen title="About">
      <AppIdentity />
      <Section>
        <ListRow title="Version" value={appVersion} />
        <ListRow title="Device model" value={model} />
        <ListRow title="System" value={osVersion} />
      </Section>
      <Section title="Sensors detected" footer="Plumbline checks the sensors each time it starts.">
        {SENSOR_IDS.map((sensorId) => (
          <SensorRow key={sensorId} sensorId={sensorId} />
        ))}
      </Section>
    </Screen>
  );
};
