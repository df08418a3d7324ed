import { View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { AppText } from '@/components/display/AppText';
import { Sheet } from '@/components/layout/Sheet';
import { formatTimerDuration, TIME_WEIGHTING_LABELS } from '@/domain/sound/notation';
import { FREQUENCY_WEIGHTINGS, TIME_WEIGHTINGS } from '@/domain/sound/weighting';
import { useSetting } from '@/hooks/useSetting';

import { FREQUENCY_WEIGHTING_HINTS, TIME_WEIGHTING_HINTS } from './statuses';

interface SoundOptionsSheetProps {
  onCalibrate: () => void;
  onClose: () => void;
}

const FREQUENCY_OPTIONS = FREQUENCY_WEIGHTINGS.map((value) => ({ value, label: value }));
const TIME_OPTIONS = TIME_WEIGHTINGS.map((value) => ({
  value,
  label: TIME_WEIGHTING_LABELS[value],
}));
const TIMER_OPTIONS = ([null, 10, 60, 300] as const).map((value) => ({
  value,
  label: value === null ? 'Off' : formatTimerDuration(value),
}));

interface OptionGroupProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  hint: string;
}

const OptionGroup = <Value,>({ hint, ...controlProps }: OptionGroupProps<Value>) => (
  <View className="gap-2">
    <SegmentedControl {...controlProps} isLabelVisible />
    <AppText variant="caption" weight="regular" color="secondary">
      {hint}
    </AppText>
  </View>
);

export const SoundOptionsSheet = ({ onCalibrate, onClose }: SoundOptionsSheetProps) => {
  const [frequencyWeighting, setFrequencyWeighting] = useSetting('soundFrequencyWeighting');
  const [timeWeighting, setTimeWeighting] = useSetting('soundTimeWeighting');
  const [durationS, setDurationS] = useSetting('soundDurationS');

  return (
    <Sheet
      title="Sound options"
      onClose={onClose}
      footer={<Button label="Calibrate" icon="target" onPress={onCalibrate} />}
    >
      <OptionGroup
        label="Frequency weighting"
        options={FREQUENCY_OPTIONS}
        value={frequencyWeighting}
        onChange={setFrequencyWeighting}
        hint={FREQUENCY_WEIGHTING_HINTS[frequencyWeighting]}
      />
      <OptionGroup
        label="Time weighting"
        options={TIME_OPTIONS}
        value={timeWeighting}
        onChange={setTimeWeighting}
        hint={TIME_WEIGHTING_HINTS[timeWeighting]}
      />
      <OptionGroup
        label="Timed measurement"
        options={TIMER_OPTIONS}
        value={durationS}
        onChange={setDurationS}
        hint={
          durationS === null
            ? 'The average, maximum and minimum run until Reset.'
            : 'Tap Start. The result stays on screen until you save it.'
        }
      />
    </Sheet>
  );
};
