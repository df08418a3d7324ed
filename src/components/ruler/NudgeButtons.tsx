import { View } from 'react-native';

import { IconButton } from '@/components/controls/IconButton';
import { AppText } from '@/components/display/AppText';

interface NudgeButtonsProps {
  letter: string;
  onNudge: (direction: 1 | -1) => void;
}

export const NudgeButtons = ({ letter, onNudge }: NudgeButtonsProps) => (
  <View className="flex-row items-center justify-between rounded-xl bg-surface">
    <IconButton icon="chevron-up" label={`Nudge ${letter} up`} onPress={() => onNudge(-1)} />
    <AppText variant="strong" color="accent" maxFontSizeMultiplier={1.4}>
      {letter}
    </AppText>
    <IconButton icon="chevron-down" label={`Nudge ${letter} down`} onPress={() => onNudge(1)} />
  </View>
);
