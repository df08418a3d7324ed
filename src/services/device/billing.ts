import {
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  type Purchase,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
} from 'expo-iap';

import type {
  Billing,
  BillingFailure,
  BillingFailureReason,
  OwnershipResult,
} from '@/services/billing';

import { getStoreIds } from './storeIds';

const FAILURE_REASONS: Record<string, BillingFailureReason> = {
  [ErrorCode.UserCancelled]: 'cancelled',
  [ErrorCode.NetworkError]: 'offline',
  [ErrorCode.ServiceTimeout]: 'timeout',
  [ErrorCode.ItemUnavailable]: 'productUnavailable',
  [ErrorCode.SkuNotFound]: 'productUnavailable',
  [ErrorCode.BillingUnavailable]: 'notAllowed',
  [ErrorCode.FeatureNotSupported]: 'notAllowed',
  [ErrorCode.IapNotAvailable]: 'notAllowed',
  [ErrorCode.PurchaseError]: 'declined',
  [ErrorCode.UserError]: 'declined',
};

const getErrorCode = (error: unknown): string => (error as { code?: string }).code ?? '';

const toFailure = (error: unknown): BillingFailure => ({
  status: 'failed',
  reason: FAILURE_REASONS[getErrorCode(error)] ?? 'storeUnavailable',
});

const isRemoveAdsProduct = (purchase: Purchase): boolean =>
  purchase.productId === getStoreIds().removeAdsProductId;

// iOS reports a refund as an update of the same transaction, with a revocation date.
const isRevoked = (purchase: Purchase): boolean =>
  'revocationDateIOS' in purchase && Boolean(purchase.revocationDateIOS);

const isPaid = (purchase: Purchase): boolean =>
  purchase.purchaseState === 'purchased' && !isRevoked(purchase);

/** Google Play refunds a purchase that is not finished within three days. */
const finishPurchase = (purchase: Purchase): void => {
  if ('isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid) return;
  // The user has paid either way, and the next ownership query tries again.
  finishTransaction({ purchase, isConsumable: false }).catch(() => undefined);
};

// initConnection precedes every call: it is idempotent, and Android drops idle connections.
const readOwnership = async (): Promise<OwnershipResult> => {
  await initConnection();
  const purchases = (await getAvailablePurchases()).filter(isRemoveAdsProduct);
  const paidPurchases = purchases.filter(isPaid);
  paidPurchases.forEach(finishPurchase);
  if (paidPurchases.length > 0) return { status: 'owned' };
  const isPending = purchases.some((purchase) => purchase.purchaseState === 'pending');
  return { status: isPending ? 'pending' : 'notOwned' };
};

const queryOwnership = (): Promise<OwnershipResult> => readOwnership().catch(toFailure);

const readPrice = async (): Promise<string | null> => {
  await initConnection();
  const products = await fetchProducts({
    skus: [getStoreIds().removeAdsProductId],
    type: 'in-app',
  });
  return products?.[0]?.displayPrice ?? null;
};

const synchronizeAndReadOwnership = async (): Promise<OwnershipResult> => {
  await initConnection();
  await restorePurchases();
  return readOwnership();
};

const openPurchaseSheet = async (): Promise<Purchase[]> => {
  const sku = getStoreIds().removeAdsProductId;
  await initConnection();
  const result = await requestPurchase({
    type: 'in-app',
    request: { apple: { sku }, google: { skus: [sku] } },
  });
  return result ? [result].flat() : [];
};

const resolvePurchaseError = async (error: unknown): Promise<OwnershipResult> => {
  switch (getErrorCode(error)) {
    case ErrorCode.AlreadyOwned:
    case ErrorCode.DuplicatePurchase:
      return queryOwnership();
    case ErrorCode.DeferredPayment:
    case ErrorCode.Pending:
      return { status: 'pending' };
    default:
      return toFailure(error);
  }
};

export const createDeviceBilling = (): Billing => {
  let listener: ((result: OwnershipResult) => void) | null = null;

  const reportPurchase = (purchase: Purchase): void => {
    if (!isRemoveAdsProduct(purchase)) return;
    if (purchase.purchaseState === 'pending') listener?.({ status: 'pending' });
    if (!isPaid(purchase)) return;
    listener?.({ status: 'owned' });
    finishPurchase(purchase);
  };

  const reportError = async (error: unknown): Promise<void> => {
    const result = await resolvePurchaseError(error);
    listener?.(result);
  };

  return {
    subscribe: (newListener) => {
      listener = newListener;
      const subscriptions = [
        purchaseUpdatedListener(reportPurchase),
        purchaseErrorListener(reportError),
      ];
      return () => {
        listener = null;
        for (const subscription of subscriptions) subscription.remove();
      };
    },

    getPrice: () => readPrice().catch(() => null),

    // An outcome arrives as an event, through the promise, or both. iOS emits no second event for
    // a transaction that it has already reported.
    requestPurchase: () => {
      openPurchaseSheet().then((purchases) => purchases.forEach(reportPurchase), reportError);
    },

    queryOwnership,

    restorePurchase: () => synchronizeAndReadOwnership().catch(toFailure),
  };
};
