import { Switch } from 'react-native';

import { ListRow } from '@/components/display/ListRow';
import { useThemeColors } from '@/hooks/useThemeColors';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export const SwitchRow = ({ title, subtitle, isOn, onChange }: SwitchRowProps) => {
  const colors = useThemeColors();
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      accessory={
        <Switch
          // Native components ignore aria-label.
          accessibilityLabel={title}
          value={isOn}
          onValueChange={onChange}
          hitSlop={12}
          trackColor={{ false: colors.idle, true: colors.primary }}
          thumbColor={colors.onPrimary}
        />
      }
    />
  );
};
