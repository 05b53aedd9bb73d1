import {
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAllTransactionsIOS,
  getAvailablePurchases,
  getPendingTransactionsIOS,
  initConnection,
  parseErrorStringToJsonObj,
  type Purchase,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
} from 'react-native-iap';
import {AppError} from '../../domain/AppError';
import type {StoreEntitlements} from '../../domain/membership/entitlement';
import type {ProductPrices} from '../../domain/membership/products';
import type {
  BillingErrorCode,
  BillingService,
  PurchaseOutcome,
} from './billingService';

const ERROR_CODE_MAP: Partial<Record<string, BillingErrorCode>> = {
  [ErrorCode.UserCancelled]: 'cancelled',
  [ErrorCode.NetworkError]: 'offline',
  [ErrorCode.ServiceTimeout]: 'timeout',
  [ErrorCode.InitConnection]: 'paymentsRestricted',
  [ErrorCode.IapNotAvailable]: 'paymentsRestricted',
  [ErrorCode.SkuNotFound]: 'productUnavailable',
  [ErrorCode.ItemUnavailable]: 'productUnavailable',
  [ErrorCode.TransactionValidationFailed]: 'verificationFailed',
};

function convertToBillingError(
  error: Error & {code?: string},
): AppError<BillingErrorCode> {
  // getAvailablePurchases rethrows the native error, whose code is JSON in its message.
  const storeCode = error.code ?? parseErrorStringToJsonObj(error).code;
  return new AppError(
    ERROR_CODE_MAP[storeCode] ?? 'storeRefused',
    `StoreKit failed with code ${storeCode}: ${error.message}`,
  );
}

function isCompletedPurchase(purchase: Purchase): boolean {
  return purchase.purchaseState === 'purchased';
}

async function fetchPrices(productIds: string[]): Promise<ProductPrices> {
  const products = await fetchProducts({skus: productIds, type: 'in-app'});
  return Object.fromEntries(
    (products ?? []).map(product => [product.id, product.displayPrice]),
  );
}

/** requestPurchase resolves whatever happens; the outcome arrives as an event. */
async function purchaseProduct(productId: string): Promise<PurchaseOutcome> {
  const subscriptions: {remove(): void}[] = [];
  try {
    return await new Promise((resolve, reject) => {
      subscriptions.push(
        purchaseUpdatedListener(
          purchase => {
            if (
              purchase.productId === productId &&
              isCompletedPurchase(purchase)
            ) {
              resolve('purchased');
            }
          },
          // Buying an owned product repeats its transaction, which the default drops.
          {dedupeTransactionIOS: false},
        ),
        purchaseErrorListener(error => {
          if (error.productId && error.productId !== productId) {
            return;
          }
          if (error.code === ErrorCode.DeferredPayment) {
            resolve('deferred');
          } else {
            reject(error);
          }
        }),
      );
      requestPurchase({
        type: 'in-app',
        request: {apple: {sku: productId}},
      }).catch(reject);
    });
  } finally {
    subscriptions.forEach(subscription => subscription.remove());
  }
}

async function readEntitlements(): Promise<StoreEntitlements> {
  const purchases = await getAvailablePurchases();
  const transactions = await getAllTransactionsIOS();
  return {
    ownedProductIds: purchases.map(purchase => purchase.productId),
    // purchaseState stays "purchased" after a refund.
    revokedProductIds: transactions
      .filter(transaction => transaction.revocationDateIOS)
      .map(transaction => transaction.productId),
  };
}

async function finishPendingTransactions(productIds: string[]): Promise<void> {
  for (const purchase of await getPendingTransactionsIOS()) {
    if (productIds.includes(purchase.productId)) {
      await finishTransaction({purchase, isConsumable: false});
    }
  }
}

function subscribeToPurchaseUpdates(
  listener: (productId: string) => void,
): () => void {
  const subscriptions = [
    purchaseUpdatedListener(purchase => {
      if (isCompletedPurchase(purchase)) {
        listener(purchase.productId);
      }
    }),
    // The library buffers errors until it has a listener. Without this one, an
    // earlier error would be replayed as the outcome of the first purchase.
    purchaseErrorListener(() => {}),
  ];
  return () => subscriptions.forEach(subscription => subscription.remove());
}

export function createIosBilling(): BillingService {
  let isConnected = false;

  async function openConnection(): Promise<void> {
    isConnected ||= await initConnection();
    if (!isConnected) {
      throw new AppError(
        ErrorCode.InitConnection,
        'initConnection resolved to false',
      );
    }
  }

  function runConnected<Result>(call: () => Promise<Result>): Promise<Result> {
    return openConnection()
      .then(call)
      .catch(error => {
        throw convertToBillingError(error);
      });
  }

  return {
    loadProducts: productIds => runConnected(() => fetchPrices(productIds)),
    buyProduct: productId => runConnected(() => purchaseProduct(productId)),
    restorePurchases: () => runConnected(restorePurchases),
    getCurrentEntitlements: () => runConnected(readEntitlements),
    finishTransactions: productIds =>
      runConnected(() => finishPendingTransactions(productIds)),
    subscribeToPurchaseUpdates,
  };
}

export const iosBilling = createIosBilling();
