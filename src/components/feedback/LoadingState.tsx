import { ActivityIndicator, View } from 'react-native';

import { AppText } from '@/components/display/AppText';
import { useThemeColors } from '@/hooks/useThemeColors';

interface LoadingStateProps {
  message?: string;
}

export const LoadingState = ({ message }: LoadingStateProps) => (
  <View className="grow items-center justify-center gap-3 p-4">
    <ActivityIndicator
      size="large"
      color={useThemeColors().accent}
      accessibilityLabel={message ?? 'Loading'}
    />
    {message !== undefined && <AppText color="secondary">{message}</AppText>}
  </View>
);
