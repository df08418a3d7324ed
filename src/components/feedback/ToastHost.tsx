import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { AccessibilityInfo, Pressable, View } from 'react-native';

import { IconButton } from '@/components/controls/IconButton';
import { AppText } from '@/components/display/AppText';
import { Icon } from '@/components/display/Icon';
import { dismissToast, type Toast, useToastStore } from '@/stores/toast.store';

const TOAST_DURATION_MS = 6000;

const TONES = {
  success: { icon: 'check-circle', color: 'accent' },
  info: { icon: 'information', color: 'secondary' },
  error: { icon: 'alert-circle', color: 'danger' },
} as const;

const ToastView = ({ toast }: { toast: Toast }) => {
  const { tone, message, actions = [] } = toast;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    // An error stays until the user has dealt with it.
    if (toast.tone === 'error') return undefined;
    const timer = setTimeout(dismissToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View className="absolute inset-x-3 bottom-3 flex-row flex-wrap items-center justify-end rounded-2xl border border-selected bg-surface pl-3 pr-1">
      <View className="min-h-14 shrink grow flex-row items-center gap-2 py-2">
        <Icon name={TONES[tone].icon} color={TONES[tone].color} size={20} />
        <AppText variant="label" className="shrink">
          {message}
        </AppText>
      </View>
      <View className="flex-row flex-wrap">
        {actions.map(({ label, onPress }) => (
          <Pressable
            key={label}
            role="button"
            onPress={() => {
              dismissToast();
              onPress();
            }}
            className="min-h-12 justify-center rounded-xl px-2.5 active:bg-control"
          >
            <AppText variant="label" weight="semibold" color="accent">
              {label}
            </AppText>
          </Pressable>
        ))}
        {tone === 'error' && (
          <IconButton icon="close" label="Dismiss" color="secondary" onPress={dismissToast} />
        )}
      </View>
    </View>
  );
};

/** Shows the current toast on the focused screen, above its footer. */
export const ToastHost = () => {
  const isFocused = useIsFocused();
  const toast = useToastStore((store) => store.toast);
  return toast !== null && isFocused ? <ToastView toast={toast} /> : null;
};
