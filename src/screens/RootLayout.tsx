import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ScreenErrorBoundary } from '@/components/app/ScreenErrorBoundary';
import { ThemeScope } from '@/components/layout/ThemeScope';
import { SavedEntryNoteSheet } from '@/components/log/SavedEntryNoteSheet';
import { useStartup } from '@/hooks/useStartup';
import { useThemeColors } from '@/hooks/useThemeColors';
import { useSettingsStore } from '@/stores/settings.store';
import { FONT_FAMILIES } from '@/theme/tokens';

import { FirstLaunchScreen } from './FirstLaunchScreen';
import { StartupErrorScreen } from './StartupErrorScreen';

void SplashScreen.preventAutoHideAsync();

const FONTS = {
  [FONT_FAMILIES.regular]: Inter_400Regular,
  [FONT_FAMILIES.medium]: Inter_500Medium,
  [FONT_FAMILIES.semibold]: Inter_600SemiBold,
  ...MaterialCommunityIcons.font,
};

/** Startup, the theme and the notice guard. No route mounts before all three have passed. */
export const RootLayout = () => {
  const startup = useStartup();
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const colors = useThemeColors();
  const isDark = useSettingsStore(({ theme }) => theme === 'dark');
  const isNoticeAcknowledged = useSettingsStore(({ noticeAcknowledged }) => noticeAcknowledged);
  const isStarting = startup.status === 'starting' || (!areFontsLoaded && fontError === null);

  useEffect(() => {
    if (!isStarting) SplashScreen.hide();
  }, [isStarting]);

  const renderContent = (): ReactNode => {
    if (isStarting) return null;
    if (startup.status === 'failed') return <StartupErrorScreen {...startup} />;
    if (!isNoticeAcknowledged) return <FirstLaunchScreen />;
    return (
      <>
        <Stack
          screenOptions={{
            headerShown: false,
            // From iOS 26 the default takes over horizontal drags on sliders, scales and frames.
            fullScreenGestureEnabled: false,
            contentStyle: { backgroundColor: colors.background },
          }}
          screenLayout={({ children }) => <ScreenErrorBoundary>{children}</ScreenErrorBoundary>}
        />
        <SavedEntryNoteSheet />
      </>
    );
  };

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <ThemeScope>{renderContent()}</ThemeScope>
    </GestureHandlerRootView>
  );
};
