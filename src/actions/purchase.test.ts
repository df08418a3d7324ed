import { readSettings, writeSetting } from '@/database/settings';
import { useNetworkStore } from '@/stores/network.store';
import { usePurchaseStore } from '@/stores/purchase.store';

import { createMigratedDatabase } from '../../test/support/testDatabase';
import { purchaseAdRemoval, restorePurchase, startPurchaseMonitor } from './purchase';

let services;
let emitPurchaseResult;
let emitNetworkState;

const flushPromises = () => jest.advanceTimersByTimeAsync(0);
const getOwnership = () => usePurchaseStore.getState().ownership;
const getLastResult = () => usePurchaseStore.getState().lastRequest?.result;
const readCachedEntitlement = async () => (await readSettings(services.database)).adsRemoved;

/** Makes the next call of `method` wait, and returns the function that resolves it. */
const deferResult = (method) => {
  let resolveResult;
  method.mockReturnValueOnce(new Promise((resolve) => (resolveResult = resolve)));
  return async (result) => {
    resolveResult(result);
    await flushPromises();
  };
};

const launch = async ({ hasPaid = false, isOnline = true } = {}) => {
  if (hasPaid) await writeSetting(services.database, 'adsRemoved', 'true');
  startPurchaseMonitor(services);
  emitNetworkState(isOnline);
  await flushPromises();
};

beforeEach(async () => {
  services = {
    database: await createMigratedDatabase(),
    network: { subscribe: (listener) => (emitNetworkState = listener) },
    billing: {
      subscribe: (listener) => (emitPurchaseResult = listener),
      requestPurchase: jest.fn(),
      queryOwnership: jest.fn().mockResolvedValue({ status: 'notOwned' }),
      restorePurchase: jest.fn(),
    },
  };
  jest.useFakeTimers();
  usePurchaseStore.setState(usePurchaseStore.getInitialState());
  useNetworkStore.setState(useNetworkStore.getInitialState());
});

afterEach(() => jest.useRealTimers());

describe('at launch', () => {
  it('does not query the store while offline', async () => {
    await launch({ hasPaid: true, isOnline: false });
    expect(services.billing.queryOwnership).not.toHaveBeenCalled();
    expect(getOwnership()).toBe('owned');
  });

  it('caches a purchase that only the store knows, as after a reinstall', async () => {
    services.billing.queryOwnership.mockResolvedValue({ status: 'owned' });
    await launch();
    expect(await readCachedEntitlement()).toBe('true');
  });

  it('revokes a refunded purchase after a successful online query', async () => {
    await launch({ hasPaid: true });
    expect(await readCachedEntitlement()).toBe('false');
  });

  it('keeps the purchase when the query fails', async () => {
    services.billing.queryOwnership.mockResolvedValue({ status: 'failed', reason: 'timeout' });
    await launch({ hasPaid: true });
    expect(getOwnership()).toBe('owned');
  });

  it('keeps the purchase when the connection drops during the query', async () => {
    const resolveQuery = deferResult(services.billing.queryOwnership);
    await launch({ hasPaid: true });
    emitNetworkState(false);
    await resolveQuery({ status: 'notOwned' });
    expect(getOwnership()).toBe('owned');
  });

  it('keeps a purchase that completed during a slow query', async () => {
    const resolveQuery = deferResult(services.billing.queryOwnership);
    await launch();
    emitPurchaseResult({ status: 'owned' });
    await resolveQuery({ status: 'notOwned' });
    expect(getOwnership()).toBe('owned');
  });

  it('keeps a purchase that is reported before the cache has been read', async () => {
    startPurchaseMonitor(services);
    emitPurchaseResult({ status: 'owned' });
    await flushPromises();
    expect(getOwnership()).toBe('owned');
  });

  it('stops waiting for a query that hangs after 15 s', async () => {
    deferResult(services.billing.queryOwnership);
    await launch();
    await jest.advanceTimersByTimeAsync(14_999);
    expect(usePurchaseStore.getState().hasQueriedStore).toBe(false);
    await jest.advanceTimersByTimeAsync(1);
    expect(usePurchaseStore.getState().hasQueriedStore).toBe(true);
  });

  it('leaves the ownership unknown when the cache cannot be read', async () => {
    jest.spyOn(services.database, 'query').mockRejectedValue(new Error('disk I/O error'));
    await launch({ isOnline: false });
    expect(getOwnership()).toBeNull();
  });

  it('shows no outcome for a store error that answers no request', async () => {
    await launch();
    emitPurchaseResult({ status: 'failed', reason: 'productUnavailable' });
    expect(usePurchaseStore.getState().lastRequest).toBeNull();
  });
});

describe('purchaseAdRemoval', () => {
  it('opens one purchase sheet for a double tap', async () => {
    await launch();
    purchaseAdRemoval(services);
    purchaseAdRemoval(services);
    expect(services.billing.requestPurchase).toHaveBeenCalledTimes(1);
  });

  it('grants the purchase when the cache write fails', async () => {
    await launch();
    jest.spyOn(services.database, 'run').mockRejectedValue(new Error('database or disk is full'));
    emitPurchaseResult({ status: 'owned' });
    await flushPromises();
    expect(getOwnership()).toBe('owned');
  });

  it('does not let a pending event replace a completed purchase', async () => {
    await launch();
    emitPurchaseResult({ status: 'owned' });
    emitPurchaseResult({ status: 'pending' });
    expect(getOwnership()).toBe('owned');
  });

  it("does not apply an earlier request's timeout to a later request", async () => {
    await launch();
    purchaseAdRemoval(services);
    await jest.advanceTimersByTimeAsync(10_000);
    emitPurchaseResult({ status: 'failed', reason: 'cancelled' });
    purchaseAdRemoval(services);
    await jest.advanceTimersByTimeAsync(10_000);
    expect(getLastResult()).toBeNull();
  });
});

describe('restorePurchase', () => {
  it('accepts an answer that arrives after the timeout', async () => {
    await launch();
    const resolveRestore = deferResult(services.billing.restorePurchase);
    restorePurchase(services);
    await jest.advanceTimersByTimeAsync(15_000);
    expect(getLastResult()).toEqual({ status: 'failed', reason: 'timeout' });
    await resolveRestore({ status: 'owned' });
    expect(await readCachedEntitlement()).toBe('true');
  });
});
