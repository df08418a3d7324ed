import { router } from 'expo-router';

import { AdSlot } from '@/components/ads/AdSlot';
import type { IconButtonProps } from '@/components/controls/IconButton';
import { CurrentJobCard } from '@/components/home/CurrentJobCard';
import { JobsLink } from '@/components/home/JobsLink';
import { LatestEntry } from '@/components/home/LatestEntry';
import { ToolGrid } from '@/components/home/ToolGrid';
import { Screen } from '@/components/layout/Screen';

const HEADER_LINKS: IconButtonProps[] = [
  { icon: 'format-list-bulleted', label: 'Log', onPress: () => router.navigate('/log') },
  { icon: 'tune-variant', label: 'Calibration', onPress: () => router.navigate('/calibration') },
  {
    icon: 'information-outline',
    label: 'Accuracy notice',
    onPress: () => router.navigate('/notice'),
  },
  { icon: 'cog', label: 'Settings', onPress: () => router.navigate('/settings') },
];

export const HomeScreen = () => (
  <Screen title="Plumbline" leadingAction={null} actions={HEADER_LINKS} footer={<AdSlot />}>
    <CurrentJobCard />
    <ToolGrid />
    <LatestEntry />
    <JobsLink />
  </Screen>
);
