import { router } from 'expo-router';

import { NoticePoints } from '@/components/app/NoticePoints';
import { Button } from '@/components/controls/Button';
import { Screen } from '@/components/layout/Screen';

export const NoticeScreen = () => (
  <Screen title="Accuracy notice">
    <NoticePoints />
    <Button
      label="Open Calibration"
      icon="tune-variant"
      onPress={() => router.navigate('/calibration')}
    />
  </Screen>
);
