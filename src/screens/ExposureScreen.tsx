import { useState } from 'react';

import { Button } from '@/components/controls/Button';
import type { SideControl } from '@/components/controls/ControlBar';
import { PrimaryReading } from '@/components/display/PrimaryReading';
import { ExposureSolver } from '@/components/exposure/ExposureSolver';
import { createSensorStatus, TYPED_STATUS } from '@/components/exposure/sourceStatus';
import { TypedLightSheet } from '@/components/exposure/TypedLightSheet';
import { Banner } from '@/components/feedback/Banner';
import {
  createEvValue,
  createFlagStatuses,
  createIlluminanceValue,
} from '@/components/light/lightValues';
import { useLuxCalibrationControls } from '@/components/light/useLuxCalibrationControls';
import { createLiveControls, createSaveControl } from '@/components/tools/liveControls';
import { ToolLayout } from '@/components/tools/ToolLayout';
import { createExposureDraft } from '@/domain/light/drafts';
import type { LightLevel } from '@/domain/light/illuminance';
import { useLightReading } from '@/hooks/light/useLightReading';
import { useDisplayPreferences } from '@/hooks/useDisplayPreferences';
import { useHoldAndSave } from '@/hooks/useHoldAndSave';
import { useImmediateSetting } from '@/hooks/useImmediateSetting';
import { usePointChange } from '@/hooks/usePointChange';
import { useSaveMeasurement } from '@/hooks/useSaveMeasurement';

export const ExposureScreen = () => {
  const preferences = useDisplayPreferences();
  const [settings, setSettings] = useImmediateSetting('exposureSettings');
  const [typedLevel, setTypedLevel] = useState<LightLevel | null>(null);
  const [isTyping, setIsTyping] = useState(false);
  const sensor = useLightReading(typedLevel === null);
  const saveDraft = useSaveMeasurement();
  const holdAndSave = useHoldAndSave(sensor.reading, ({ level, calibrationSnapshot }) =>
    createExposureDraft(level, settings, calibrationSnapshot),
  );
  const calibration = useLuxCalibrationControls(holdAndSave.reading);
  usePointChange(() => setTypedLevel(null));

  const level = typedLevel ?? holdAndSave.reading?.level ?? null;
  const hasSensor = sensor.status !== 'notFitted';
  const isMetering = hasSensor && typedLevel === null;
  const isNotResponding = sensor.status === 'notResponding';
  const openTypingSheet = (): void => setIsTyping(true);

  const sensorControl: SideControl = {
    icon: 'white-balance-sunny',
    label: 'Use sensor',
    onPress: () => setTypedLevel(null),
  };
  const typedControls = {
    primary: createSaveControl(
      () => typedLevel && saveDraft(createExposureDraft(typedLevel, settings, [])),
      typedLevel === null,
    ),
    right: hasSensor ? sensorControl : undefined,
  };

  return (
    <ToolLayout
      toolId="exposure"
      actions={isMetering ? [calibration.headerAction] : []}
      statuses={[
        typedLevel ? TYPED_STATUS : createSensorStatus(sensor.status, holdAndSave.isHeld),
        ...(isMetering ? [...createFlagStatuses(level?.flags ?? []), calibration.status] : []),
      ]}
      controls={{
        left: {
          icon: 'keyboard-outline',
          label: preferences.unitSystem === 'metric' ? 'Enter lux' : 'Enter fc',
          onPress: openTypingSheet,
        },
        ...(isMetering ? createLiveControls(holdAndSave) : typedControls),
      }}
    >
      {level === null && isNotResponding && (
        <Banner
          tone="warning"
          title="Sensor not responding"
          message="Reopen this tool, or type the light level."
        />
      )}
      {level === null && (isNotResponding || !hasSensor) ? (
        <Button
          label="Type the light level or EV"
          icon="keyboard-outline"
          variant="primary"
          onPress={openTypingSheet}
        />
      ) : (
        <PrimaryReading
          value={createEvValue(level, preferences)}
          secondaryValue={createIlluminanceValue(level, preferences)}
        />
      )}
      <ExposureSolver level={level} settings={settings} onChange={setSettings} />
      {isTyping && (
        <TypedLightSheet
          onSubmit={(newLevel) => {
            holdAndSave.release();
            setTypedLevel(newLevel);
          }}
          onClose={() => setIsTyping(false)}
        />
      )}
      {calibration.sheet}
    </ToolLayout>
  );
};
