import { vars } from 'nativewind';
import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';

import { useThemeColors } from '@/hooks/useThemeColors';

interface ThemeScopeProps {
  children: ReactNode;
}

/** Defines the variables behind the colour classes. Each window (the app, a modal) needs one. */
export const ThemeScope = ({ children }: ThemeScopeProps) => {
  const colors = useThemeColors();
  const variables = useMemo(
    () =>
      vars(Object.fromEntries(Object.entries(colors).map(([name, value]) => [`--${name}`, value]))),
    [colors],
  );
  return (
    <View className="flex-1" style={variables}>
      {children}
    </View>
  );
};
