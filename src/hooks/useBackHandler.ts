import { useIsFocused, useNavigation } from 'expo-router';
import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/**
 * Runs `onBack` in place of Android's back navigation, and turns off iOS's back swipe, which
 * cannot be intercepted. Null leaves navigation as it is.
 */
export const useBackHandler = (onBack: (() => void) | null): void => {
  const isFocused = useIsFocused();
  const navigation = useNavigation();
  const isIntercepting = onBack !== null;

  useEffect(() => {
    if (!isIntercepting) return undefined;
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation, isIntercepting]);

  useEffect(() => {
    if (onBack === null || !isFocused) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack, isFocused]);
};
