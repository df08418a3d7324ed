import { Button } from '@/components/controls/Button';
import { AmbientValues } from '@/components/environment/AmbientValues';
import { PressureView } from '@/components/environment/PressureView';
import { createReferenceStatus } from '@/components/environment/referenceStatus';
import { createLiveControls } from '@/components/tools/liveControls';
import { createLiveStatus } from '@/components/tools/liveStatus';
import { PermissionMessage } from '@/components/tools/PermissionMessage';
import { NotRespondingMessage } from '@/components/tools/SensorMessages';
import { ToolLayout } from '@/components/tools/ToolLayout';
import { createEnvironmentDraft } from '@/domain/environment/draft';
import { useEnvironmentReading } from '@/hooks/environment/useEnvironmentReading';
import { usePressureReference } from '@/hooks/environment/usePressureReference';
import { useHoldAndSave } from '@/hooks/useHoldAndSave';
import { usePermission } from '@/hooks/usePermission';
import { useServices } from '@/hooks/useServices';

export const EnvironmentScreen = () => {
  const permission = usePermission(useServices().motionPermission);
  const isGranted = permission.status === 'granted';
  const {
    reading: liveReading,
    barometerStatus,
    ...ambientStatuses
  } = useEnvironmentReading(isGranted);
  const setReference = usePressureReference();

  const hasBarometer = barometerStatus !== 'notFitted';
  const mainValue = hasBarometer
    ? liveReading.pressureHpa
    : (liveReading.temperatureC ?? liveReading.humidityPercent);
  const holdAndSave = useHoldAndSave(
    mainValue === null ? null : liveReading,
    createEnvironmentDraft,
  );
  const reading = holdAndSave.reading ?? liveReading;
  const ambientValues = <AmbientValues reading={reading} {...ambientStatuses} />;

  if (hasBarometer && !isGranted) {
    return (
      <ToolLayout toolId="environment">
        <PermissionMessage
          permission={permission}
          name="Motion & Fitness"
          icon="gauge"
          reason="An iPhone gives air pressure only to apps with this access. Readings stay on the phone."
        />
      </ToolLayout>
    );
  }

  const referenceStatus = createReferenceStatus(reading.altitude, () => {
    holdAndSave.release();
    setReference(null);
  });

  return (
    <ToolLayout
      toolId="environment"
      statuses={[
        createLiveStatus(barometerStatus, holdAndSave.isHeld),
        ...(reading.pressureHpa === null ? [] : [referenceStatus]),
      ]}
      controls={{
        ...createLiveControls(holdAndSave),
        left: {
          icon: 'arrow-collapse-down',
          label: 'Set reference',
          isDisabled: liveReading.pressureHpa === null,
          onPress: () => {
            holdAndSave.release();
            setReference(liveReading.pressureHpa);
          },
        },
      }}
      notFittedContent={
        <>
          {ambientValues}
          {holdAndSave.reading && (
            <Button label="Save" icon="content-save" variant="primary" onPress={holdAndSave.save} />
          )}
        </>
      }
    >
      {barometerStatus === 'notResponding' && !holdAndSave.isHeld ? (
        <NotRespondingMessage />
      ) : (
        <PressureView reading={reading} />
      )}
      {ambientValues}
    </ToolLayout>
  );
};
