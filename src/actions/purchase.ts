import { readSettings, writeSetting } from '@/database/settings';
import type { Ownership, OwnershipResult } from '@/services/billing';
import type { Services } from '@/services/services';
import { useNetworkStore } from '@/stores/network.store';
import { type BillingRequest, usePurchaseStore } from '@/stores/purchase.store';

type PurchaseServices = Pick<Services, 'billing' | 'database' | 'network'>;

const BILLING_TIMEOUT_MS = 15_000;
const ENTITLEMENT_KEY = 'adsRemoved';

const isOnline = (): boolean => useNetworkStore.getState().isOnline;
const isOwned = (): boolean => usePurchaseStore.getState().ownership === 'owned';

const loadEntitlement = async ({ database }: PurchaseServices): Promise<void> => {
  const settings = await readSettings(database);
  const cachedOwnership = settings[ENTITLEMENT_KEY] === 'true' ? 'owned' : 'notOwned';
  // A purchase event during the read is newer than the cache.
  usePurchaseStore.setState((state) => ({ ownership: state.ownership ?? cachedOwnership }));
};

const setOwnership = ({ database }: PurchaseServices, ownership: Ownership): void => {
  const wasOwned = isOwned();
  usePurchaseStore.setState({ ownership });
  if (wasOwned === isOwned()) return;
  // The store's record is the source of truth, so the next query repairs a failed write.
  writeSetting(database, ENTITLEMENT_KEY, String(isOwned())).catch(() => undefined);
};

/** Runs an ownership query and applies its answer, however late that arrives. */
const updateOwnership = async (
  services: PurchaseServices,
  query: () => Promise<OwnershipResult>,
): Promise<OwnershipResult> => {
  const wasOwned = isOwned();
  const result = await query();
  if (result.status === 'failed') return result;
  if (result.status !== 'owned') {
    // Offline, the stores answer from a cache that can be empty.
    if (!isOnline()) return { status: 'failed', reason: 'offline' };
    // A purchase that completed during the query is newer than its answer.
    if (isOwned() && !wasOwned) return { status: 'owned' };
  }
  setOwnership(services, result.status);
  return result;
};

const queryStore = async (services: PurchaseServices): Promise<void> => {
  const markQueried = (): void => usePurchaseStore.setState({ hasQueriedStore: true });
  const timer = setTimeout(markQueried, BILLING_TIMEOUT_MS);
  await updateOwnership(services, () => services.billing.queryOwnership());
  clearTimeout(timer);
  markQueried();
};

const answerRequest = (operation: BillingRequest['operation'], result: OwnershipResult): void => {
  if (usePurchaseStore.getState().lastRequest?.operation !== operation) return;
  usePurchaseStore.setState({ lastRequest: { operation, result } });
};

/** Calls `send` unless the phone is offline or another request is still waiting. */
const startRequest = (operation: BillingRequest['operation'], send: () => void): void => {
  if (usePurchaseStore.getState().lastRequest?.result === null) return;
  const request = { operation, result: null };
  usePurchaseStore.setState({ lastRequest: request });
  if (!isOnline()) {
    answerRequest(operation, { status: 'failed', reason: 'offline' });
    return;
  }
  setTimeout(() => {
    if (usePurchaseStore.getState().lastRequest !== request) return;
    answerRequest(operation, { status: 'failed', reason: 'timeout' });
  }, BILLING_TIMEOUT_MS);
  send();
};

/**
 * Call once after the migrations. Reads the cached entitlement, follows the network state and
 * purchase events, and queries the store on each new connection. Returns its stop function.
 */
export const startPurchaseMonitor = (services: PurchaseServices): (() => void) => {
  // After a failed read the ownership stays null, which shows no ads, until the store answers.
  const entitlementLoaded = loadEntitlement(services).catch(() => undefined);

  const unsubscribeFromBilling = services.billing.subscribe((result) => {
    const isPurchaseRecorded = result.status === 'owned' || result.status === 'pending';
    if (isPurchaseRecorded && !isOwned()) setOwnership(services, result.status);
    answerRequest('purchase', result);
  });

  const unsubscribeFromNetwork = services.network.subscribe((isNowOnline) => {
    const hasConnected = isNowOnline && !isOnline();
    useNetworkStore.setState({ isOnline: isNowOnline });
    if (hasConnected) void entitlementLoaded.then(() => queryStore(services));
  });

  return () => {
    unsubscribeFromBilling();
    unsubscribeFromNetwork();
    useNetworkStore.setState({ isOnline: false });
  };
};

export const loadPrice = async ({ billing }: Pick<Services, 'billing'>): Promise<void> => {
  const price = await billing.getPrice();
  if (price !== null) usePurchaseStore.setState({ price });
};

export const purchaseAdRemoval = ({ billing }: Pick<Services, 'billing'>): void =>
  startRequest('purchase', () => billing.requestPurchase());

export const restorePurchase = (services: PurchaseServices): void =>
  startRequest('restore', async () => {
    const result = await updateOwnership(services, () => services.billing.restorePurchase());
    answerRequest('restore', result);
  });

/** Clears the outcome that Settings shows. A request that is still waiting stays. */
export const dismissBillingResult = (): void => {
  if (usePurchaseStore.getState().lastRequest?.result) {
    usePurchaseStore.setState({ lastRequest: null });
  }
};
