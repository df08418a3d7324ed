import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { z } from 'zod';

const extraSchema = z.object({
  bannerUnitIds: z.object({ android: z.string(), ios: z.string() }),
  removeAdsProductId: z.string(),
});

/** The ids that app.config.ts embedded in this build. */
export const getStoreIds = (): { bannerUnitId: string; removeAdsProductId: string } => {
  const { bannerUnitIds, removeAdsProductId } = extraSchema.parse(Constants.expoConfig?.extra);
  return {
    bannerUnitId: Platform.OS === 'ios' ? bannerUnitIds.ios : bannerUnitIds.android,
    removeAdsProductId,
  };
};
