import { Pressable } from 'react-native';

import { Icon, type IconName } from '@/components/display/Icon';
import type { ColorName } from '@/theme/tokens';

export interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  isDisabled?: boolean;
}

export const IconButton = ({
  icon,
  label,
  onPress,
  color,
  isDisabled = false,
}: IconButtonProps) => (
  <Pressable
    role="button"
    aria-label={label}
    disabled={isDisabled}
    onPress={onPress}
    className={`h-12 w-12 items-center justify-center rounded-full active:bg-control ${isDisabled ? 'opacity-40' : 'opacity-100'}`}
  >
    <Icon name={icon} color={color} />
  </Pressable>
);
