import { ActivityIndicator, Pressable } from 'react-native';

import { AppText } from '@/components/display/AppText';
import { Icon, type IconName } from '@/components/display/Icon';
import { useThemeColors } from '@/hooks/useThemeColors';

const VARIANTS = {
  primary: { classes: 'bg-primary', color: 'onPrimary' },
  secondary: { classes: 'bg-control', color: 'foreground' },
  danger: { classes: 'bg-dangerSurface', color: 'danger' },
  plain: { classes: 'bg-transparent', color: 'accent' },
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
}

export const Button = ({
  label,
  onPress,
  variant = 'secondary',
  icon,
  isDisabled = false,
  isBusy = false,
}: ButtonProps) => {
  const colors = useThemeColors();
  const { classes, color } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      className={`min-h-12 flex-row items-center justify-center gap-2 rounded-xl px-3 py-3 active:opacity-70 ${classes} ${isDisabled ? 'opacity-40' : 'opacity-100'}`}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isBusy && <Icon name={icon} size={20} color={color} />}
      <AppText variant="strong" color={color} className="shrink text-center">
        {label}
      </AppText>
    </Pressable>
  );
};
