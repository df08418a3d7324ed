import { useEffect } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { changeAdConsent } from '@/actions/ads';
import {
  dismissBillingResult,
  loadPrice,
  purchaseAdRemoval,
  restorePurchase,
} from '@/actions/purchase';
import { ListRow } from '@/components/display/ListRow';
import { Section } from '@/components/display/Section';
import { Banner } from '@/components/feedback/Banner';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { useThemeColors } from '@/hooks/useThemeColors';
import { useAdsStore } from '@/stores/ads.store';
import { useNetworkStore } from '@/stores/network.store';
import { usePurchaseStore } from '@/stores/purchase.store';

import { describeBillingState } from './billingMessages';

export const PurchaseSection = () => {
  const services = useServices();
  const colors = useThemeColors();
  const { ownership, price, lastRequest } = usePurchaseStore();
  const isOnline = useNetworkStore((store) => store.isOnline);
  const isPrivacyOptionsRequired = useAdsStore((store) => store.isPrivacyOptionsRequired);
  const consentAction = useAction('The ad privacy choices did not open.');

  const isOwned = ownership === 'owned';
  const waitingOperation = lastRequest?.result === null ? lastRequest.operation : null;
  const message = describeBillingState(lastRequest, ownership === 'pending');
  const spinner = (
    <ActivityIndicator accessibilityLabel="Waiting for the store" color={colors.accent} />
  );

  useEffect(() => {
    if (isOnline && !isOwned) void loadPrice(services);
  }, [isOnline, isOwned, services]);

  useEffect(() => dismissBillingResult, []);

  return (
    <Section title="Ads">
      {/* Above the rows, where it is on screen even when the tapped row is at the bottom edge. */}
      {message && (
        <View className="p-2">
          <Banner {...message} />
        </View>
      )}
      {isOwned ? (
        <ListRow
          icon="check-decagram"
          color="accent"
          title="Ads removed"
          subtitle="Thank you for supporting Plumbline."
        />
      ) : (
        <ListRow
          icon="advertisements-off"
          title="Remove ads"
          subtitle="One-time purchase"
          value={price ?? undefined}
          accessory={waitingOperation === 'purchase' ? spinner : undefined}
          isDisabled={waitingOperation === 'restore'}
          onPress={() => purchaseAdRemoval(services)}
        />
      )}
      <ListRow
        icon="restore"
        title="Restore purchase"
        accessory={waitingOperation === 'restore' ? spinner : undefined}
        isDisabled={waitingOperation === 'purchase'}
        onPress={() => restorePurchase(services)}
      />
      {isPrivacyOptionsRequired && !isOwned && (
        <ListRow
          icon="shield-account-outline"
          title="Ad privacy choices"
          onPress={() => consentAction.run(() => changeAdConsent(services))}
        />
      )}
    </Section>
  );
};
