import { useState } from 'react';

import type { IconButtonProps } from '@/components/controls/IconButton';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { PrimaryReading } from '@/components/display/PrimaryReading';
import { LightHistory } from '@/components/light/LightHistory';
import {
  createEvValue,
  createFlagStatuses,
  createIlluminanceValue,
} from '@/components/light/lightValues';
import { createSpotCountStatus, createSurveyControls } from '@/components/light/surveyControls';
import { SurveyView } from '@/components/light/SurveyView';
import { useLuxCalibrationControls } from '@/components/light/useLuxCalibrationControls';
import { createDisplayValue } from '@/components/tools/displayValues';
import { createLiveControls } from '@/components/tools/liveControls';
import { createLiveStatus } from '@/components/tools/liveStatus';
import { NotRespondingMessage } from '@/components/tools/SensorMessages';
import { ToolLayout } from '@/components/tools/ToolLayout';
import { lightDescription } from '@/domain/light/description';
import { createLightDraft } from '@/domain/light/drafts';
import { useLightReading } from '@/hooks/light/useLightReading';
import { useSurvey } from '@/hooks/light/useSurvey';
import { useDisplayPreferences } from '@/hooks/useDisplayPreferences';
import { useHoldAndSave } from '@/hooks/useHoldAndSave';

const MODE_OPTIONS = [
  { value: false, label: 'Single reading' },
  { value: true, label: 'Survey' },
];

export const LightScreen = () => {
  const preferences = useDisplayPreferences();
  const sensor = useLightReading();
  const survey = useSurvey();
  const [isSurvey, setIsSurvey] = useState(survey.summary !== null);
  const holdAndSave = useHoldAndSave(sensor.reading, ({ level, calibrationSnapshot }) =>
    createLightDraft(level, calibrationSnapshot),
  );
  const { reading, isHeld, release } = holdAndSave;
  const calibration = useLuxCalibrationControls(reading);
  const level = reading?.level ?? null;
  const summary = isSurvey ? survey.summary : null;

  const liveControls = {
    ...createLiveControls(holdAndSave),
    left: {
      icon: 'refresh',
      label: 'Reset',
      isDisabled: reading === null,
      onPress: () => {
        sensor.reset();
        release();
      },
    },
  } as const;

  const clearAction: IconButtonProps = {
    icon: 'delete-sweep-outline',
    label: 'Clear spots',
    onPress: survey.clear,
  };

  return (
    <ToolLayout
      toolId="light"
      actions={[...(summary ? [clearAction] : []), calibration.headerAction]}
      statuses={[
        isSurvey ? createSpotCountStatus(survey) : createLiveStatus(sensor.status, isHeld),
        ...createFlagStatuses([...(level?.flags ?? []), ...(summary?.flags ?? [])]),
        calibration.status,
      ]}
      controls={isSurvey ? createSurveyControls(survey, reading?.raw ?? null) : liveControls}
    >
      {sensor.status === 'notResponding' && !isHeld ? (
        <NotRespondingMessage />
      ) : (
        <>
          <PrimaryReading
            value={createIlluminanceValue(level, preferences)}
            secondaryValue={
              isSurvey
                ? createDisplayValue(
                    lightDescription,
                    'uniformity',
                    [summary?.uniformity, ''],
                    preferences,
                  )
                : createEvValue(level, preferences)
            }
          />
          <SegmentedControl
            label="Mode"
            options={MODE_OPTIONS}
            value={isSurvey}
            onChange={(value) => {
              release();
              setIsSurvey(value);
            }}
          />
          {isSurvey ? <SurveyView survey={survey} /> : <LightHistory reading={reading} />}
        </>
      )}
      {calibration.sheet}
    </ToolLayout>
  );
};
