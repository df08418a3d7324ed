import { View } from 'react-native';

import { AppText } from './AppText';

interface BadgeProps {
  text: string;
}

export const Badge = ({ text }: BadgeProps) => (
  <View className="rounded-lg bg-warningSurface px-2 py-0.5">
    <AppText variant="caption" color="warning">
      {text}
    </AppText>
  </View>
);
