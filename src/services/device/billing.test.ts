import { Platform } from 'react-native';

import { createDeviceBilling } from './billing';

// Only the native module is replaced, so expo-iap's own JavaScript runs in every test.
const mockListeners = new Map();
const mockNativeModule = {
  ERROR_CODES: {},
  addListener: (eventName, listener) => {
    mockListeners.set(eventName, listener);
    return { remove: () => mockListeners.delete(eventName) };
  },
  initConnection: jest.fn(),
  fetchProducts: jest.fn(),
  getAvailableItems: jest.fn(),
  requestPurchase: jest.fn(),
  finishTransaction: jest.fn(),
  acknowledgePurchaseAndroid: jest.fn(),
  syncIOS: jest.fn(),
};

jest.mock('expo-modules-core', () => {
  const actual = jest.requireActual('expo-modules-core');
  return {
    ...actual,
    requireNativeModule: (name) =>
      name === 'ExpoIap' ? mockNativeModule : actual.requireNativeModule(name),
  };
});

jest.mock('./storeIds', () => ({ getStoreIds: () => ({ removeAdsProductId: 'remove_ads' }) }));

const isIos = Platform.OS === 'ios';
const finishMock = mockNativeModule[isIos ? 'finishTransaction' : 'acknowledgePurchaseAndroid'];

let transactionCount = 0;
let billing;
let results;
let unsubscribe;

const buildPurchase = (overrides = {}) => {
  transactionCount += 1;
  const id = String(transactionCount);
  return {
    id,
    transactionId: id,
    productId: 'remove_ads',
    purchaseState: 'purchased',
    purchaseToken: 'token',
    quantity: 1,
    isAutoRenewing: false,
    transactionDate: 1_800_000_000_000,
    ...(isIos ? { store: 'apple' } : { store: 'google', isAcknowledgedAndroid: false }),
    ...overrides,
  };
};

const buildNativeError = (code) => Object.assign(new Error(code), { code });
const emitPurchase = (purchase) => mockListeners.get('purchase-updated')(purchase);
const emitError = (code) => mockListeners.get('purchase-error')({ code, message: code });
const flushPromises = () => new Promise((resolve) => setTimeout(resolve, 0));

const requestPurchase = async (implementation) => {
  mockNativeModule.requestPurchase.mockImplementation(implementation);
  billing.requestPurchase();
  await flushPromises();
};

beforeEach(() => {
  jest.resetAllMocks();
  mockNativeModule.initConnection.mockResolvedValue(true);
  mockNativeModule.getAvailableItems.mockResolvedValue([]);
  mockNativeModule.syncIOS.mockResolvedValue(true);
  results = [];
  billing = createDeviceBilling();
  unsubscribe = billing.subscribe((result) => results.push(result));
});

afterEach(() => unsubscribe());

describe('requestPurchase', () => {
  it('requests the configured product', async () => {
    await requestPurchase(async () => null);
    expect(mockNativeModule.requestPurchase.mock.calls[0][0]).toMatchObject(
      isIos ? { request: { apple: { sku: 'remove_ads' } } } : { skus: ['remove_ads'] },
    );
  });

  it('reports only ownership when the event precedes the promise', async () => {
    const purchase = buildPurchase();
    await requestPurchase(async () => {
      emitPurchase(purchase);
      return isIos ? purchase : [purchase];
    });
    expect(results).toEqual([{ status: 'owned' }, { status: 'owned' }]);
  });

  it('reports ownership when the event follows an empty promise', async () => {
    await requestPurchase(async () => (isIos ? null : []));
    emitPurchase(buildPurchase());
    expect(results).toEqual([{ status: 'owned' }]);
  });

  it('reports ownership when the promise resolves without an event', async () => {
    await requestPurchase(async () => (isIos ? buildPurchase() : [buildPurchase()]));
    expect(results).toEqual([{ status: 'owned' }]);
  });

  it('reports the same failure for an error event and the rejection that follows it', async () => {
    await requestPurchase(async () => {
      emitError('user-cancelled');
      throw buildNativeError('user-cancelled');
    });
    const cancellation = { status: 'failed', reason: 'cancelled' };
    expect(results).toEqual([cancellation, cancellation]);
  });

  it('reports a connection failure, which emits no event', async () => {
    mockNativeModule.initConnection.mockRejectedValue(buildNativeError('init-connection'));
    await requestPurchase(async () => null);
    expect(results).toEqual([{ status: 'failed', reason: 'storeUnavailable' }]);
  });

  it.each([
    ['network-error', 'offline'],
    ['service-timeout', 'timeout'],
    ['sku-not-found', 'productUnavailable'],
    ['billing-unavailable', 'notAllowed'],
    ['purchase-error', 'declined'],
    ['service-disconnected', 'storeUnavailable'],
  ])('maps the error code %s to %s', async (code, reason) => {
    await requestPurchase(() => Promise.reject(buildNativeError(code)));
    expect(results).toEqual([{ status: 'failed', reason }]);
  });

  it('reports a deferred payment as pending', async () => {
    await requestPurchase(() => Promise.reject(buildNativeError('deferred-payment')));
    expect(results).toEqual([{ status: 'pending' }]);
  });

  it('treats already-owned as a restore', async () => {
    mockNativeModule.getAvailableItems.mockResolvedValue([buildPurchase()]);
    await requestPurchase(() => Promise.reject(buildNativeError('already-owned')));
    expect(results).toEqual([{ status: 'owned' }]);
  });
});

describe('purchase events', () => {
  it('finishes a paid purchase without consuming it', () => {
    const purchase = buildPurchase();
    emitPurchase(purchase);
    expect(finishMock.mock.calls).toEqual([isIos ? [purchase, false] : ['token']]);
  });

  it('neither grants nor finishes a pending purchase', () => {
    emitPurchase(buildPurchase({ purchaseState: 'pending' }));
    expect(results).toEqual([{ status: 'pending' }]);
    expect(finishMock).not.toHaveBeenCalled();
  });

  it.each([
    ['another product', { productId: 'other' }],
    ['an unknown state', { purchaseState: 'unknown' }],
    ['a refund', { revocationDateIOS: 1_800_000_000_000 }],
  ])('ignores %s', (_description, overrides) => {
    emitPurchase(buildPurchase(overrides));
    expect(results).toEqual([]);
  });

  it('removes both native listeners on unsubscribe', () => {
    unsubscribe();
    expect(mockListeners.size).toBe(0);
  });
});

describe('queryOwnership', () => {
  it.each([
    ['owned', [{}]],
    ['pending', [{ purchaseState: 'pending' }]],
    ['notOwned', [{ productId: 'other' }]],
    ['notOwned', []],
  ])('returns %s for %j', async (status, purchases) => {
    mockNativeModule.getAvailableItems.mockResolvedValue(purchases.map(buildPurchase));
    expect(await billing.queryOwnership()).toEqual({ status });
  });

  it('finishes a purchase that was left unacknowledged', async () => {
    mockNativeModule.getAvailableItems.mockResolvedValue([buildPurchase()]);
    await billing.queryOwnership();
    expect(finishMock).toHaveBeenCalledTimes(1);
  });

  it('does not finish an acknowledged purchase again', async () => {
    const purchase = buildPurchase({ isAcknowledgedAndroid: true });
    mockNativeModule.getAvailableItems.mockResolvedValue([purchase]);
    await billing.queryOwnership();
    expect(finishMock).not.toHaveBeenCalled();
  });

  it('returns owned when finishing fails', async () => {
    mockNativeModule.getAvailableItems.mockResolvedValue([buildPurchase()]);
    finishMock.mockRejectedValue(buildNativeError('service-error'));
    expect(await billing.queryOwnership()).toEqual({ status: 'owned' });
  });

  it('returns a failure, not notOwned, when the query rejects', async () => {
    mockNativeModule.getAvailableItems.mockRejectedValue(buildNativeError('service-error'));
    expect(await billing.queryOwnership()).toEqual({
      status: 'failed',
      reason: 'storeUnavailable',
    });
  });

  it('never starts the App Store sync, which prompts for a password', async () => {
    await billing.queryOwnership();
    expect(mockNativeModule.syncIOS).not.toHaveBeenCalled();
  });
});

describe('restorePurchase', () => {
  it('returns the ownership that the store reports', async () => {
    mockNativeModule.getAvailableItems.mockResolvedValue([buildPurchase()]);
    expect(await billing.restorePurchase()).toEqual({ status: 'owned' });
  });

  it('synchronises with the App Store on iOS only', async () => {
    await billing.restorePurchase();
    expect(mockNativeModule.syncIOS).toHaveBeenCalledTimes(isIos ? 1 : 0);
  });
});

describe('getPrice', () => {
  it("returns the store's localised price", async () => {
    mockNativeModule.fetchProducts.mockResolvedValue([
      { id: 'remove_ads', platform: Platform.OS, displayPrice: '4,49 €' },
    ]);
    expect(await billing.getPrice()).toBe('4,49 €');
  });

  it('returns null for a product that the store does not list', async () => {
    mockNativeModule.fetchProducts.mockResolvedValue([]);
    expect(await billing.getPrice()).toBeNull();
  });

  it('returns null when the query rejects', async () => {
    mockNativeModule.fetchProducts.mockRejectedValue(buildNativeError('query-product'));
    expect(await billing.getPrice()).toBeNull();
  });
});
