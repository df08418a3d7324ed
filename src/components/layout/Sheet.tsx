import { type ReactNode, useEffect } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/controls/IconButton';
import { AppText } from '@/components/display/AppText';

import { ThemeScope } from './ThemeScope';

interface SheetProps {
  title: string;
  /** Called for the close button, the backdrop and Android back. */
  onClose: () => void;
  /** Buttons that stay visible above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
}

const SLIDE_DISTANCE_DP = 48;
const SLIDE_DURATION_MS = 160;

/** A bottom sheet. It is open for as long as it is mounted. */
export const Sheet = ({ title, onClose, footer, children }: SheetProps) => {
  const insets = useSafeAreaInsets();
  const offsetDp = useSharedValue(SLIDE_DISTANCE_DP);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetDp.get() }] }));

  useEffect(() => offsetDp.set(withTiming(0, { duration: SLIDE_DURATION_MS })), [offsetDp]);

  return (
    // No native animation: iOS refuses to present a modal while another is animating out.
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      aria-label={title}
      onRequestClose={onClose}
    >
      <ThemeScope>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          className="absolute inset-0 bg-black/70"
        />
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={{
            flex: 1,
            justifyContent: 'flex-end',
            paddingTop: insets.top + 24,
            pointerEvents: 'box-none',
          }}
        >
          <Animated.View
            style={[
              { flexShrink: 1, width: '100%', maxWidth: 560, alignSelf: 'center' },
              slideStyle,
            ]}
          >
            <View
              className="shrink rounded-t-3xl border-x border-t border-border bg-background"
              style={{ paddingBottom: insets.bottom + 16 }}
            >
              <View className="flex-row items-center gap-2 py-2 pl-4 pr-2">
                <AppText variant="heading" role="heading" numberOfLines={3} className="flex-1">
                  {title}
                </AppText>
                <IconButton icon="close" label="Close" color="secondary" onPress={onClose} />
              </View>
              <ScrollView
                tabIndex={0}
                keyboardShouldPersistTaps="handled"
                className="shrink grow-0"
                contentContainerClassName="gap-4 px-4"
              >
                {children}
              </ScrollView>
              {footer ? <View className="gap-2.5 px-4 pt-4">{footer}</View> : null}
            </View>
          </Animated.View>
        </KeyboardAvoidingView>
      </ThemeScope>
    </Modal>
  );
};
