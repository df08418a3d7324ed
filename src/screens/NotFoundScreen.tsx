import { router } from 'expo-router';

import { StateMessage } from '@/components/feedback/StateMessage';
import { Screen } from '@/components/layout/Screen';

export const NotFoundScreen = () => (
  <Screen title="Plumbline">
    <StateMessage
      icon="link-variant-off"
      title="This link leads nowhere"
      message="All tools and the log are on Home."
      actions={[{ label: 'Go to Home', onPress: () => router.dismissTo('/') }]}
    />
  </Screen>
);
