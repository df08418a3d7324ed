import type { ToolControls } from '@/components/controls/ControlBar';
import { createSaveControl } from '@/components/tools/liveControls';
import type { Status } from '@/components/tools/StatusIndicators';
import type { RawLight } from '@/domain/light/illuminance';
import { MAX_SPOT_COUNT, MIN_SPOT_COUNT } from '@/domain/light/survey';
import { formatNounCount } from '@/domain/text/count';
import type { Survey } from '@/hooks/light/useSurvey';

export const createSurveyControls = (survey: Survey, rawLight: RawLight | null): ToolControls => {
  const spotCount = survey.spotsLux.length;
  return {
    left: {
      icon: 'undo',
      label: 'Remove last',
      onPress: survey.removeLastSpot,
      isDisabled: spotCount === 0,
    },
    primary: {
      icon: 'plus',
      label: 'Add spot',
      onPress: () => rawLight && survey.addSpot(rawLight),
      isDisabled: rawLight === null || spotCount >= MAX_SPOT_COUNT,
    },
    right: createSaveControl(survey.save, spotCount < MIN_SPOT_COUNT),
  };
};

export const createSpotCountStatus = ({ spotsLux: { length } }: Survey): Status => ({
  id: 'spots',
  label: formatNounCount(length, 'spot'),
  tone: length < MIN_SPOT_COUNT ? 'idle' : 'active',
  explanation: `A survey has ${MIN_SPOT_COUNT} to ${MAX_SPOT_COUNT} spots. Its uniformity is the minimum divided by the mean.`,
});
