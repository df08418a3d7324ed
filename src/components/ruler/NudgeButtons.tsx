import { View } from 'react-native';

import { IconButton } from '@/components/controls/IconButton';
import { AppText } from '@/components/display/AppText';

interface NudgeButtonsProps {
  letter: string;
  positionText: string;
  onNudge: (direction: 1 | -1) => void;
}

export const NudgeButtons = ({ letter, positionText, onNudge }: NudgeButtonsProps) => (
  <View className="max-h-16 grow flex-row items-center justify-between rounded-xl bg-surface">
    <IconButton icon="chevron-up" label={`Nudge ${letter} up`} onPress={() => onNudge(-1)} />
    <View className="items-center">
      <AppText variant="label" weight="semibold" color="accent" maxFontSizeMultiplier={1.2}>
        {letter}
      </AppText>
      <AppText variant="caption" color="secondary" isNumeric maxFontSizeMultiplier={1.2}>
        {positionText}
      </AppText>
    </View>
    <IconButton icon="chevron-down" label={`Nudge ${letter} down`} onPress={() => onNudge(1)} />
  </View>
);
