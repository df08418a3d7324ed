import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface BareScreenProps {
  footer?: ReactNode;
  children: ReactNode;
}

/** A screen outside the navigator, with no header: the first-launch notice and error screens. */
export const BareScreen = ({ footer, children }: BareScreenProps) => {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="flex-1 items-center bg-background"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      <View className="w-full max-w-[520px] flex-1">
        <ScrollView tabIndex={0} contentContainerClassName="grow justify-center gap-3 p-4">
          {children}
        </ScrollView>
        {footer ? <View className="gap-3 p-4">{footer}</View> : null}
      </View>
    </View>
  );
};
