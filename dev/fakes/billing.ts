import type { Billing, OwnershipResult } from '@/services/billing';
import { usePurchaseStore } from '@/stores/purchase.store';

import { defineControls } from '../simulator/controls';
import { deviceControls } from '../simulator/deviceControls';

const RESPONSE_DELAY_MS = 400;
const SLOW_RESPONSE_DELAY_MS = 20_000;
const PRICE = '$3.99';

const billingControls = defineControls('Purchase', {
  purchaseOutcome: {
    label: 'Purchase outcome',
    initial: 'success',
    options: ['success', 'cancelled', 'failed', 'offline', 'pending'],
  },
  storeResponse: {
    label: 'Store response',
    initial: 'normal',
    options: ['normal', 'slow', 'unavailable'],
  },
  // 'sameAsApp' lets a purchase survive a reload, which resets every control.
  // Changing 'pending' to 'owned' completes a pending purchase.
  storeOwnership: {
    label: "Store's record",
    initial: 'sameAsApp',
    options: ['sameAsApp', 'owned', 'pending', 'notOwned'],
  },
});

const PURCHASE_RESULTS = {
  success: { status: 'owned' },
  pending: { status: 'pending' },
  cancelled: { status: 'failed', reason: 'cancelled' },
  failed: { status: 'failed', reason: 'declined' },
  offline: { status: 'failed', reason: 'offline' },
} as const;

const respond = async (readResult: () => OwnershipResult): Promise<OwnershipResult> => {
  const { storeResponse } = billingControls.getState();
  const delayMs = storeResponse === 'slow' ? SLOW_RESPONSE_DELAY_MS : RESPONSE_DELAY_MS;
  await new Promise((resolve) => setTimeout(resolve, delayMs));
  if (!deviceControls.getState().online) return { status: 'failed', reason: 'offline' };
  if (storeResponse === 'unavailable') return { status: 'failed', reason: 'storeUnavailable' };
  return readResult();
};

const readOwnership = (): OwnershipResult => {
  const { storeOwnership } = billingControls.getState();
  if (storeOwnership !== 'sameAsApp') return { status: storeOwnership };
  return { status: usePurchaseStore.getState().ownership ?? 'notOwned' };
};

const completePurchase = (): OwnershipResult => {
  const result = PURCHASE_RESULTS[billingControls.getState().purchaseOutcome];
  if (result.status !== 'failed') billingControls.setState({ storeOwnership: result.status });
  return result;
};

export const createFakeBilling = (): Billing => {
  let listener: ((result: OwnershipResult) => void) | null = null;

  return {
    subscribe: (newListener) => {
      listener = newListener;
      const unsubscribe = billingControls.subscribe((state, previousState) => {
        if (previousState.storeOwnership === 'pending' && state.storeOwnership === 'owned') {
          newListener({ status: 'owned' });
        }
      });
      return () => {
        listener = null;
        unsubscribe();
      };
    },
    getPrice: async () => (billingControls.getState().storeResponse === 'normal' ? PRICE : null),
    requestPurchase: () => void respond(completePurchase).then((result) => listener?.(result)),
    queryOwnership: () => respond(readOwnership),
    restorePurchase: () => respond(readOwnership),
  };
};
