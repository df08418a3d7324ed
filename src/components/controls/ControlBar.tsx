import { Pressable, View } from 'react-native';

import { AppText } from '@/components/display/AppText';
import { Icon, type IconName } from '@/components/display/Icon';

import { RingButton, type RingButtonProps } from './RingButton';

export interface SideControl {
  icon: IconName;
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
  /** The mode that the control switches is on. */
  isActive?: boolean;
}

export interface ToolControls {
  left?: SideControl;
  primary: RingButtonProps;
  right?: SideControl;
}

const SideButton = ({ icon, label, onPress, isDisabled = false, isActive }: SideControl) => (
  <Pressable
    role="button"
    aria-label={label}
    disabled={isDisabled}
    onPress={onPress}
    className={`items-center gap-3.5 pt-2.5 active:opacity-70 ${isDisabled ? 'opacity-40' : 'opacity-100'}`}
  >
    <View
      className={`h-14 w-14 items-center justify-center rounded-full ${isActive ? 'bg-primary' : 'bg-control'}`}
    >
      <Icon name={icon} color={isActive ? 'onPrimary' : 'foreground'} />
    </View>
    <AppText variant="caption" maxFontSizeMultiplier={1.4} className="text-center">
      {label}
    </AppText>
  </Pressable>
);

interface ControlBarProps {
  controls: ToolControls;
  isVertical: boolean;
}

export const ControlBar = ({ controls: { left, primary, right }, isVertical }: ControlBarProps) => {
  const slotClasses = isVertical ? 'min-h-24' : 'flex-1';
  return (
    <View className={isVertical ? 'w-32 justify-center gap-6 px-2' : 'flex-row px-4 py-2'}>
      <View className={slotClasses}>{left && <SideButton {...left} />}</View>
      <View className={slotClasses}>
        <RingButton {...primary} />
      </View>
      <View className={slotClasses}>{right && <SideButton {...right} />}</View>
    </View>
  );
};
