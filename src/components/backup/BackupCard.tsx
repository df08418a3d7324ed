import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/display/AppText';
import { Icon, type IconName } from '@/components/display/Icon';

interface BackupCardProps {
  icon: IconName;
  title: string;
  description: string;
  children: ReactNode;
}

export const BackupCard = ({ icon, title, description, children }: BackupCardProps) => (
  <View className="gap-4 rounded-2xl bg-surface p-4">
    <View className="gap-2">
      <View className="flex-row items-center gap-3">
        <Icon name={icon} color="accent" size={26} />
        <AppText variant="heading" role="heading" className="shrink">
          {title}
        </AppText>
      </View>
      <AppText color="secondary">{description}</AppText>
    </View>
    {children}
  </View>
);
