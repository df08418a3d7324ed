import { View } from 'react-native';

import { Button, type ButtonProps } from '@/components/controls/Button';
import { AppText } from '@/components/display/AppText';
import { Icon, type IconName } from '@/components/display/Icon';
import type { ColorName } from '@/theme/tokens';

interface StateMessageProps {
  icon: IconName;
  iconColor?: ColorName;
  /** What happened. */
  title: string;
  /** What to do next. */
  message?: string;
  /** The first is the primary one. */
  actions?: ButtonProps[];
}

/** An empty, error or unavailable state that fills the content area. */
export const StateMessage = ({
  icon,
  iconColor = 'secondary',
  title,
  message,
  actions = [],
}: StateMessageProps) => (
  <View className="w-full max-w-96 grow items-center justify-center gap-2 self-center p-4">
    <View className="mb-2 h-20 w-20 items-center justify-center rounded-full bg-surface">
      <Icon name={icon} size={38} color={iconColor} />
    </View>
    <AppText variant="heading" role="heading" className="text-center">
      {title}
    </AppText>
    {message !== undefined && (
      <AppText color="secondary" className="text-center">
        {message}
      </AppText>
    )}
    {actions.length > 0 && (
      <View className="mt-4 gap-2.5 self-stretch">
        {actions.map((action, index) => (
          <Button key={action.label} variant={index === 0 ? 'primary' : 'secondary'} {...action} />
        ))}
      </View>
    )}
  </View>
);
