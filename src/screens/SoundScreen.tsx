import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { useCalibrationStatus } from '@/components/calibration/useCalibrationStatus';
import { createSoundControls } from '@/components/sound/controls';
import { MicrophoneMessage } from '@/components/sound/MicrophoneMessage';
import { SoundCalibrationSheet } from '@/components/sound/SoundCalibrationSheet';
import { SoundCharts } from '@/components/sound/SoundCharts';
import { SoundHeadline } from '@/components/sound/SoundHeadline';
import { SoundNotice } from '@/components/sound/SoundNotice';
import { SoundOptionsSheet } from '@/components/sound/SoundOptionsSheet';
import { SoundValues } from '@/components/sound/SoundValues';
import { createQualityStatuses, createWeightingStatus } from '@/components/sound/statuses';
import { ToolLayout } from '@/components/tools/ToolLayout';
import { createSoundDraft } from '@/domain/sound/draft';
import { getLevelScale } from '@/domain/sound/notation';
import { selectSoundResult } from '@/domain/sound/result';
import { useSoundMeter } from '@/hooks/sound/useSoundMeter';
import { useSoundView } from '@/hooks/sound/useSoundView';
import { useBackHandler } from '@/hooks/useBackHandler';
import { useHoldAndSave } from '@/hooks/useHoldAndSave';
import { usePermission } from '@/hooks/usePermission';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import { useWakeLock } from '@/hooks/useWakeLock';
import { useCalibrationStore } from '@/stores/calibration.store';

const UNCALIBRATED_EXPLANATION =
  'Levels are relative, in dBFS: 0 is the most that the microphone can deliver. They compare sounds on this phone only. Calibrate against a sound level meter to see real-world decibels.';

export const SoundScreen = () => {
  const { calibrate } = useLocalSearchParams();
  const [sheet, setSheet] = useState<'options' | 'calibration' | null>(
    calibrate ? 'calibration' : null,
  );
  const [frequency] = useSetting('soundFrequencyWeighting');
  const [time] = useSetting('soundTimeWeighting');
  const [timerDurationS] = useSetting('soundDurationS');
  const splOffset = useCalibrationStore(({ calibrations }) => calibrations.splOffsetDb);
  const weighting = { frequency, time };
  const scale = getLevelScale(frequency, splOffset?.value);

  const permission = usePermission(useServices().microphone.permission);
  const hasPermission = permission.status === 'granted';
  const meter = useSoundMeter(hasPermission);
  // The current weighting and offset apply to a held snapshot too, on screen and in the log alike.
  const holdAndSave = useHoldAndSave(meter.snapshot, (savedSnapshot) => ({
    ...createSoundDraft(selectSoundResult(savedSnapshot, weighting), splOffset),
    ...(savedSnapshot.completedAt !== null && { takenAt: savedSnapshot.completedAt }),
  }));
  const snapshot = holdAndSave.reading;
  const view = useSoundView(snapshot, weighting);

  // A screen that turns off would end the stream in the middle of a measurement.
  useWakeLock(meter.status === 'measuring');
  useBackHandler(meter.timerProgress === null ? null : meter.stop);

  const openOptions = (): void => setSheet('options');
  const openCalibration = (): void => setSheet('calibration');
  const closeSheet = (): void => setSheet(null);

  const calibrationStatus = useCalibrationStatus({
    appliedCalibrations: splOffset ? [splOffset] : [],
    uncalibratedExplanation: UNCALIBRATED_EXPLANATION,
    onCalibrate: openCalibration,
  });
  const statuses = [
    createWeightingStatus(weighting, openOptions),
    calibrationStatus,
    ...(view ? createQualityStatuses(view.result.flags) : []),
  ];

  const isSilent = snapshot === null && meter.status === 'silent';
  const isStreamStopped =
    !hasPermission || meter.status === 'busy' || meter.status === 'notResponding';
  const hasControls = hasPermission || snapshot !== null;

  return (
    <ToolLayout
      toolId="sound"
      statuses={hasControls ? statuses : []}
      actions={[{ icon: 'tune-variant', label: 'Sound options', onPress: openOptions }]}
      controls={hasControls ? createSoundControls(meter, holdAndSave, timerDurationS) : undefined}
    >
      {snapshot === null && isStreamStopped ? (
        <MicrophoneMessage permission={permission} isBusy={meter.status === 'busy'} />
      ) : (
        <>
          <SoundHeadline
            result={view?.result ?? null}
            scale={scale}
            isSilent={isSilent}
            isHeld={holdAndSave.isHeld}
            isClipping={snapshot?.reading.isClipping ?? false}
          />
          <SoundNotice isSilent={isSilent} flags={view?.result.flags ?? []} />
          <SoundCharts view={view} scale={scale} />
          <SoundValues view={view} weighting={weighting} scale={scale} />
        </>
      )}
      {sheet === 'options' && (
        <SoundOptionsSheet onCalibrate={openCalibration} onClose={closeSheet} />
      )}
      {sheet === 'calibration' && (
        <SoundCalibrationSheet snapshot={snapshot} weighting={frequency} onClose={closeSheet} />
      )}
    </ToolLayout>
  );
};
