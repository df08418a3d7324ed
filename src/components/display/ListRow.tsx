import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { ColorName } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Of the title and the icon. */
  color?: ColorName;
  /** Text at the right. */
  value?: string;
  /** At the right; a row with `onPress` shows a chevron unless this is given, as null too. */
  accessory?: ReactNode;
  onPress?: () => void;
  isDisabled?: boolean;
  /** Makes the row one of a set of choices, for screen readers. */
  isSelected?: boolean;
}

const ROW_CLASSES = 'min-h-14 flex-row items-center gap-3 px-4 py-3';

/** A row of a Section. */
export const ListRow = ({
  title,
  subtitle,
  icon,
  color,
  value,
  onPress,
  accessory = onPress && <Icon name="chevron-right" color="secondary" size={22} />,
  isDisabled = false,
  isSelected,
}: ListRowProps) => {
  const content = (
    <>
      {icon && <Icon name={icon} color={color ?? 'secondary'} size={22} />}
      <View className="flex-1">
        <AppText weight="medium" color={color}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="label" weight="regular" color="secondary">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {value !== undefined && (
        <AppText color="secondary" isNumeric className="max-w-[55%] text-right">
          {value}
        </AppText>
      )}
      {accessory}
    </>
  );

  if (!onPress) return <View className={ROW_CLASSES}>{content}</View>;
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      className={`${ROW_CLASSES} active:bg-control ${isDisabled ? 'opacity-40' : 'opacity-100'}`}
    >
      {content}
    </Pressable>
  );
};
