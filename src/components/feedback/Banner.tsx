import { View } from 'react-native';

import { AppText } from '@/components/display/AppText';
import { Icon, type IconName } from '@/components/display/Icon';

const TONES = {
  info: { classes: 'bg-surface', icon: 'information-outline', color: 'secondary' },
  warning: { classes: 'bg-warningSurface', icon: 'alert-outline', color: 'warning' },
  danger: { classes: 'bg-dangerSurface', icon: 'alert-circle-outline', color: 'danger' },
} as const;

interface BannerProps {
  tone: keyof typeof TONES;
  title?: string;
  message: string;
  icon?: IconName;
}

/** A note, warning or error within the content. */
export const Banner = ({ tone, title, message, icon = TONES[tone].icon }: BannerProps) => (
  <View
    accessible
    role={tone === 'info' ? undefined : 'alert'}
    className={`flex-row items-center gap-3 rounded-2xl px-4 py-3 ${TONES[tone].classes}`}
  >
    <Icon name={icon} size={22} color={TONES[tone].color} />
    <View className="flex-1">
      {title !== undefined && (
        <AppText
          variant="label"
          weight="semibold"
          color={tone === 'info' ? 'foreground' : TONES[tone].color}
        >
          {title}
        </AppText>
      )}
      <AppText variant="label" weight="regular">
        {message}
      </AppText>
    </View>
  </View>
);
