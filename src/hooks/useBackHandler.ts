import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** Runs `onBack` in place of Android's back navigation; null leaves navigation as it is. */
export const useBackHandler = (onBack: (() => void) | null): void => {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (onBack === null || !isFocused) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack, isFocused]);
};
