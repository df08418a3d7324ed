import { Image, View } from 'react-native';

import { AppText } from '@/components/display/AppText';

const ICON_STYLE = { width: 88, height: 88, borderRadius: 20 };

export const AppIdentity = () => (
  <View className="items-center gap-1 py-4">
    <Image source={require('../../../assets/icon.png')} aria-hidden style={ICON_STYLE} />
    <AppText variant="title" role="heading" className="mt-2">
      Plumbline
    </AppText>
    <AppText color="secondary" className="text-center">
      Engineering field toolkit
    </AppText>
  </View>
);
