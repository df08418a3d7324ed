import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { useCalibrationStatus } from '@/components/calibration/useCalibrationStatus';
import { PrimaryReading } from '@/components/display/PrimaryReading';
import { ValueRow } from '@/components/display/ValueRow';
import { Banner } from '@/components/feedback/Banner';
import { createDisplayValues } from '@/components/level/displayValues';
import { LevelGauge } from '@/components/level/LevelGauge';
import { LevelOptionsSheet } from '@/components/level/LevelOptionsSheet';
import { canMatchReference, ReferenceLevelSheet } from '@/components/level/ReferenceLevelSheet';
import { ReversalSheet } from '@/components/level/ReversalSheet';
import { createFieldStatus, createPoseStatus } from '@/components/level/statuses';
import { useLevelControls } from '@/components/level/useLevelControls';
import { NotRespondingMessage } from '@/components/tools/SensorMessages';
import { ToolLayout } from '@/components/tools/ToolLayout';
import type { PoseMode } from '@/domain/level/pose';
import { createLevelDraft, type LevelReading } from '@/domain/level/reading';
import { useLevelReading } from '@/hooks/level/useLevelReading';
import { useDisplayPreferences } from '@/hooks/useDisplayPreferences';
import { useHoldAndSave } from '@/hooks/useHoldAndSave';
import { useWakeLock } from '@/hooks/useWakeLock';

type OpenSheet = { name: 'options' | 'reversal' } | { name: 'reference'; reading: LevelReading };

export const LevelScreen = () => {
  const { calibrate } = useLocalSearchParams();
  const preferences = useDisplayPreferences();
  const isTextEnlarged = useWindowDimensions().fontScale > 1.2;
  const [poseMode, setPoseMode] = useState<PoseMode>('automatic');
  const [sheet, setSheet] = useState<OpenSheet | null>(calibrate ? { name: 'reversal' } : null);

  const { liveReading, accelerometerStatus, magnetometerStatus } = useLevelReading(poseMode);
  const holdAndSave = useHoldAndSave(liveReading, createLevelDraft);
  const { reading, isHeld } = holdAndSave;
  const { controls, waitingMessage } = useLevelControls(liveReading, holdAndSave);
  useWakeLock(liveReading !== null);

  const openOptions = (): void => setSheet({ name: 'options' });
  const startReversal = (): void => setSheet({ name: 'reversal' });
  const closeSheet = (): void => setSheet(null);

  const calibrationStatus = useCalibrationStatus({
    appliedCalibrations: reading?.calibrationSnapshot ?? [],
    uncalibratedExplanation:
      'No zero is applied in this pose. Sensor error and a camera bump can add 1° or more. Reversal removes both, flat or on an edge, and needs no level surface.',
    onCalibrate: startReversal,
  });
  const statuses = [
    createPoseStatus(reading, poseMode, openOptions),
    reading && calibrationStatus,
    createFieldStatus(reading, magnetometerStatus),
  ].filter((status) => status !== null);

  const values = createDisplayValues(reading, magnetometerStatus, preferences);
  const angleLabel = isHeld ? `${values.angle.label} · held` : values.angle.label;

  return (
    <ToolLayout
      toolId="level"
      statuses={statuses}
      controls={controls}
      actions={[{ icon: 'tune-variant', label: 'Level options', onPress: openOptions }]}
    >
      {reading === null && accelerometerStatus === 'notResponding' ? (
        <NotRespondingMessage />
      ) : (
        <>
          <PrimaryReading
            value={{ ...values.angle, label: angleLabel }}
            secondaryValue={values.slope}
          />
          {waitingMessage !== null && (
            <Banner tone="info" icon="timer-sand" message={waitingMessage} />
          )}
          {reading?.field?.isDisturbed && (
            <Banner
              tone="warning"
              icon="infinity"
              title="Heading unreliable"
              message="Move away from steel and magnets, then wave the phone in a figure eight."
            />
          )}
          <LevelGauge reading={reading} values={values} />
          {/* The gauge's own text has a fixed size. */}
          <ValueRow values={isTextEnlarged ? [...values.row, ...values.details] : values.row} />
        </>
      )}
      {sheet?.name === 'options' && (
        <LevelOptionsSheet
          poseMode={poseMode}
          onChangePoseMode={setPoseMode}
          onStartReversal={startReversal}
          onCompare={
            reading && canMatchReference(reading)
              ? () => setSheet({ name: 'reference', reading })
              : null
          }
          onClose={closeSheet}
        />
      )}
      {sheet?.name === 'reversal' && (
        <ReversalSheet liveReading={liveReading} onClose={closeSheet} />
      )}
      {sheet?.name === 'reference' && (
        <ReferenceLevelSheet reading={sheet.reading} onClose={closeSheet} />
      )}
    </ToolLayout>
  );
};
