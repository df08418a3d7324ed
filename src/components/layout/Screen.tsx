import { type ReactNode, useState } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ToastHost } from '@/components/feedback/ToastHost';

import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

export interface ScreenProps extends ScreenHeaderProps {
  /** In the header bar, below the title. */
  subheader?: ReactNode;
  /** A bar that stays below the content. */
  footer?: ReactNode;
  /** A bar beside the whole screen, at the left. */
  leftBar?: ReactNode;
  /** A bar beside the whole screen, at the right. */
  rightBar?: ReactNode;
  /** False gives the content the bare area, with no padding: for a list or a full-size canvas. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** Every screen's frame: safe areas, header, keyboard avoidance, scrolling and the toast. */
export const Screen = ({
  subheader,
  footer,
  leftBar,
  rightBar,
  isScrollable = true,
  children,
  ...headerProps
}: ScreenProps) => {
  const insets = useSafeAreaInsets();
  // Measured, because a footer such as the ad slot can render nothing.
  const [hasFooterHeight, setHasFooterHeight] = useState(true);
  const isFooterVisible = Boolean(footer) && hasFooterHeight;
  return (
    <View
      className="flex-1 flex-row bg-surface"
      style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      {leftBar}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={{ flex: 1 }}
      >
        <ScreenHeader {...headerProps} />
        {subheader}
        <View
          className={`flex-1 border-border bg-background ${isFooterVisible ? 'border-b' : 'border-b-0'}`}
        >
          <View className="w-full max-w-[820px] flex-1 self-center">
            {isScrollable ? (
              <ScrollView
                tabIndex={0}
                keyboardShouldPersistTaps="handled"
                contentContainerClassName="grow gap-3 p-4"
              >
                {children}
              </ScrollView>
            ) : (
              children
            )}
            <ToastHost />
          </View>
        </View>
        {footer ? (
          <View
            className="w-full max-w-[820px] self-center"
            onLayout={({ nativeEvent }) => setHasFooterHeight(nativeEvent.layout.height > 0)}
          >
            {footer}
          </View>
        ) : null}
        <View
          className={isFooterVisible ? 'bg-surface' : 'bg-background'}
          style={{ height: insets.bottom }}
        />
      </KeyboardAvoidingView>
      {rightBar}
    </View>
  );
};
