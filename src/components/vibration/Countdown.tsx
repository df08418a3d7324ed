import { View } from 'react-native';

import { AppText } from '@/components/display/AppText';

interface CountdownProps {
  remainingS: number;
}

const DIGIT_STYLE = { fontSize: 120, lineHeight: 136 };

export const Countdown = ({ remainingS }: CountdownProps) => {
  const count = Math.max(1, Math.ceil(remainingS));
  return (
    <View className="grow items-center justify-center gap-1 rounded-2xl border border-border bg-panel p-4">
      <AppText variant="label" color="secondary">
        Recording starts in
      </AppText>
      <AppText
        variant="value"
        color="accent"
        aria-live="polite"
        maxFontSizeMultiplier={1}
        style={DIGIT_STYLE}
      >
        {count}
      </AppText>
      <AppText variant="heading" className="text-center">
        Keep the phone still
      </AppText>
      <AppText color="secondary" className="max-w-72 text-center">
        It should lie flat and firm on the machine, close to the bearing.
      </AppText>
    </View>
  );
};
