import {
  ErrorCode,
  type NitroProduct,
  type NitroPurchase,
  type NitroPurchaseResult,
  type RnIap,
} from 'react-native-iap';
import {createIosBilling} from './iosBilling';

// Only the native object is replaced, so the library's own JavaScript runs.
jest.mock('react-native-nitro-modules', () => ({
  NitroModules: {createHybridObject: () => mockStoreKit},
}));

const purchaseListeners: ((purchase: NitroPurchase) => void)[] = [];
const duplicateListeners: typeof purchaseListeners = [];
const errorListeners: ((error: NitroPurchaseResult) => void)[] = [];

const mockStoreKit = {
  initConnection: jest.fn(),
  fetchProducts: jest.fn(),
  requestPurchase: jest.fn(),
  getAvailablePurchases: jest.fn(),
  getAllTransactionsIOS: jest.fn(),
  getPendingTransactionsIOS: jest.fn(),
  finishTransaction: jest.fn(),
  syncIOS: jest.fn(),
  addPurchaseUpdatedListener: (listener, options) =>
    options?.dedupeTransactionIOS === false
      ? duplicateListeners.push(listener)
      : purchaseListeners.push(listener),
  addPurchaseErrorListener: listener => errorListeners.push(listener),
} satisfies Partial<RnIap>;

function buildPurchase(
  productId: string,
  overrides: Partial<NitroPurchase> = {},
): NitroPurchase {
  return {
    id: `${productId}-transaction`,
    transactionId: `${productId}-transaction`,
    productId,
    transactionDate: 1_800_000_000_000,
    store: 'apple',
    quantity: 1,
    purchaseState: 'purchased',
    isAutoRenewing: false,
    ...overrides,
  };
}

function emitPurchase(purchase: NitroPurchase) {
  [...purchaseListeners, ...duplicateListeners].forEach(listener =>
    listener(purchase),
  );
}

function emitError(code: ErrorCode, productId?: string) {
  errorListeners.forEach(listener =>
    listener({code, productId, message: code, responseCode: -1}),
  );
}

function buildNativeError(code: ErrorCode) {
  return new Error(JSON.stringify({code, message: code}));
}

beforeEach(() => {
  jest.resetAllMocks();
  // The library logs every failure that it throws.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  mockStoreKit.initConnection.mockResolvedValue(true);
  mockStoreKit.getAvailablePurchases.mockResolvedValue([]);
  mockStoreKit.getAllTransactionsIOS.mockResolvedValue([]);
  mockStoreKit.finishTransaction.mockResolvedValue(true);
});

describe('connection', () => {
  it('is opened once', async () => {
    const billing = createIosBilling();

    await billing.getCurrentEntitlements();
    await billing.getCurrentEntitlements();

    expect(mockStoreKit.initConnection).toHaveBeenCalledTimes(1);
  });

  it('rejects with paymentsRestricted when it cannot be opened', async () => {
    mockStoreKit.initConnection.mockResolvedValue(false);

    await expect(
      createIosBilling().loadProducts(['plus']),
    ).rejects.toMatchObject({code: 'paymentsRestricted'});
  });

  it('is opened again after a failure', async () => {
    const billing = createIosBilling();
    mockStoreKit.initConnection.mockResolvedValueOnce(false);
    await billing.getCurrentEntitlements().catch(() => {});

    await billing.getCurrentEntitlements();

    expect(mockStoreKit.initConnection).toHaveBeenCalledTimes(2);
  });
});

describe('loadProducts', () => {
  it('returns the localised price of each product that the store knows', async () => {
    const product: NitroProduct = {
      id: 'plus',
      title: 'Plus',
      description: '',
      type: 'in-app',
      platform: 'ios',
      displayPrice: '5,99 €',
      typeIOS: 'non-consumable',
      introductoryPricePaymentModeIOS: 'empty',
    };
    mockStoreKit.fetchProducts.mockResolvedValue([product]);

    const prices = await createIosBilling().loadProducts(['plus', 'unknown']);

    expect(prices).toEqual({plus: '5,99 €'});
  });
});

describe('buyProduct', () => {
  beforeEach(() => {
    mockStoreKit.requestPurchase.mockImplementation(({apple}) =>
      emitPurchase(buildPurchase(apple.sku)),
    );
  });

  it('resolves to purchased on a purchase event', async () => {
    expect(await createIosBilling().buyProduct('plus')).toBe('purchased');
  });

  it('leaves the transaction unfinished', async () => {
    await createIosBilling().buyProduct('plus');

    expect(mockStoreKit.finishTransaction).not.toHaveBeenCalled();
  });

  it('resolves when the store repeats the transaction of an owned product', async () => {
    mockStoreKit.requestPurchase.mockImplementation(() =>
      duplicateListeners.forEach(listener => listener(buildPurchase('plus'))),
    );

    expect(await createIosBilling().buyProduct('plus')).toBe('purchased');
  });

  it('resolves to deferred on deferred-payment', async () => {
    mockStoreKit.requestPurchase.mockImplementation(() =>
      emitError(ErrorCode.DeferredPayment, 'plus'),
    );

    expect(await createIosBilling().buyProduct('plus')).toBe('deferred');
  });

  it('ignores the events of another product', async () => {
    mockStoreKit.requestPurchase.mockImplementation(() => {
      emitPurchase(buildPurchase('pro'));
      emitError(ErrorCode.NetworkError, 'pro');
      emitError(ErrorCode.DeferredPayment, 'plus');
    });

    expect(await createIosBilling().buyProduct('plus')).toBe('deferred');
  });

  it.each([
    [ErrorCode.UserCancelled, 'cancelled'],
    [ErrorCode.NetworkError, 'offline'],
    [ErrorCode.ServiceTimeout, 'timeout'],
    [ErrorCode.IapNotAvailable, 'paymentsRestricted'],
    [ErrorCode.SkuNotFound, 'productUnavailable'],
    [ErrorCode.ItemUnavailable, 'productUnavailable'],
    [ErrorCode.TransactionValidationFailed, 'verificationFailed'],
    [ErrorCode.PurchaseError, 'storeRefused'],
    [ErrorCode.Unknown, 'storeRefused'],
  ])('maps the error event %s to %s', async (storeCode, expectedCode) => {
    mockStoreKit.requestPurchase.mockImplementation(() => emitError(storeCode));

    await expect(createIosBilling().buyProduct('plus')).rejects.toMatchObject({
      code: expectedCode,
    });
  });
});

describe('getCurrentEntitlements', () => {
  it('reports a transaction with a revocation date as revoked', async () => {
    mockStoreKit.getAvailablePurchases.mockResolvedValue([
      buildPurchase('plus'),
    ]);
    mockStoreKit.getAllTransactionsIOS.mockResolvedValue([
      buildPurchase('plus'),
      buildPurchase('upgrade', {revocationDateIOS: 1_800_000_100_000}),
    ]);

    expect(await createIosBilling().getCurrentEntitlements()).toEqual({
      ownedProductIds: ['plus'],
      revokedProductIds: ['upgrade'],
    });
  });

  it('rejects with verificationFailed for an unverified transaction', async () => {
    mockStoreKit.getAvailablePurchases.mockRejectedValue(
      buildNativeError(ErrorCode.TransactionValidationFailed),
    );

    await expect(
      createIosBilling().getCurrentEntitlements(),
    ).rejects.toMatchObject({code: 'verificationFailed'});
  });

  it('does not ask the user to sign in', async () => {
    await createIosBilling().getCurrentEntitlements();

    expect(mockStoreKit.syncIOS).not.toHaveBeenCalled();
  });
});

describe('restorePurchases', () => {
  it('rejects with cancelled when the user closes the sign-in sheet', async () => {
    mockStoreKit.syncIOS.mockRejectedValue(
      buildNativeError(ErrorCode.UserCancelled),
    );

    await expect(createIosBilling().restorePurchases()).rejects.toMatchObject({
      code: 'cancelled',
    });
  });
});

describe('finishTransactions', () => {
  it('finishes only the pending transactions of productIds', async () => {
    mockStoreKit.getPendingTransactionsIOS.mockResolvedValue([
      buildPurchase('plus'),
      buildPurchase('pro'),
    ]);

    await createIosBilling().finishTransactions(['plus']);

    expect(mockStoreKit.finishTransaction.mock.calls).toEqual([
      [{ios: {transactionId: 'plus-transaction'}}],
    ]);
  });
});

describe('subscribeToPurchaseUpdates', () => {
  it('reports a completed purchase but not a pending one', () => {
    const listener = jest.fn();
    createIosBilling().subscribeToPurchaseUpdates(listener);

    emitPurchase(buildPurchase('pro', {purchaseState: 'pending'}));
    emitPurchase(buildPurchase('plus'));

    expect(listener.mock.calls).toEqual([['plus']]);
  });

  it('reports nothing after unsubscribing', () => {
    const listener = jest.fn();
    const unsubscribe = createIosBilling().subscribeToPurchaseUpdates(listener);

    unsubscribe();
    emitPurchase(buildPurchase('plus'));

    expect(listener).not.toHaveBeenCalled();
  });
});
