import { Pressable } from 'react-native';

import { AppText } from '@/components/display/AppText';
import { Icon } from '@/components/display/Icon';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  /** The chip opens a list of options, and shows a chevron. */
  hasMenu?: boolean;
  accessibilityLabel?: string;
}

/** A filter or category. */
export const Chip = ({
  label,
  onPress,
  isSelected = false,
  hasMenu = false,
  accessibilityLabel = label,
}: ChipProps) => {
  const color = isSelected ? 'onPrimary' : 'foreground';
  return (
    <Pressable
      role={hasMenu ? 'button' : 'radio'}
      aria-checked={hasMenu ? undefined : isSelected}
      aria-label={accessibilityLabel}
      onPress={onPress}
      className={`min-h-12 min-w-12 max-w-64 flex-row items-center justify-center gap-1 rounded-xl px-3.5 active:opacity-70 ${isSelected ? 'bg-primary' : 'bg-control'}`}
    >
      <AppText variant="label" color={color} numberOfLines={1} className="shrink">
        {label}
      </AppText>
      {hasMenu && <Icon name="chevron-down" size={18} color={color} />}
    </Pressable>
  );
};
