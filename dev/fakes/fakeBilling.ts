import pLimit from 'p-limit';
import {AppError} from '../../src/domain/AppError';
import {
  PRODUCT_IDS,
  type ProductPrices,
} from '../../src/domain/membership/products';
import type {Tier} from '../../src/domain/membership/tiers';
import type {
  BillingErrorCode,
  BillingService,
} from '../../src/services/billing/billingService';
import {buildEntitlement} from '../samples/builders';
import type {Fault, Faults} from './faults';
import {waitForDelay} from './waitForDelay';

const SLOW_STORE_DELAY_MS = 5000;
const FAULT_POLL_INTERVAL_MS = 100;

const PRICES: ProductPrices = {
  [PRODUCT_IDS.tier1]: '$4.99',
  [PRODUCT_IDS.tier2]: '$12.99',
  [PRODUCT_IDS.upgrade]: '$8.00',
};

/** The extra calls stand for what happens to the Apple Account outside the app. */
export interface FakeBilling extends BillingService {
  setOwnedProducts(productIds: string[]): void;
  /** Completes a purchase, as an Ask to Buy approval does. */
  deliverPurchase(productId: string): void;
  /** Sends no purchase update, like the real store. */
  refundProduct(productId: string): void;
  listUnfinishedProductIds(): string[];
}

/**
 * Creates a store whose account owns the product of tier. The fault
 * purchaseRefunded revokes that product, and productMissing withdraws tier 2.
 */
export function createFakeBilling(faults: Faults, tier: Tier): FakeBilling {
  const initialIds = buildEntitlement(tier).productIds;
  let ownedIds = new Set(initialIds);
  const revokedIds = new Set<string>();
  const unfinishedIds = new Set<string>();
  const listeners = new Set<(productId: string) => void>();
  let hasSignedIn = false;
  const runExclusively = pLimit(1);

  function throwOnFault(fault: Fault, code: BillingErrorCode): void {
    if (faults.has(fault)) {
      throw new AppError(code, `The fault ${fault} is set`);
    }
  }

  /** Calls share one serial queue, so a retry waits behind a hung call. */
  function enqueueCall<Result>(call: () => Result): Promise<Result> {
    return runExclusively(async () => {
      while (faults.has('storeTimeout')) {
        await waitForDelay(FAULT_POLL_INTERVAL_MS);
      }
      if (faults.has('storeSlow')) {
        await waitForDelay(SLOW_STORE_DELAY_MS);
      }
      throwOnFault('paymentsRestricted', 'paymentsRestricted');
      throwOnFault('offline', 'offline');
      throwOnFault('storeRefused', 'storeRefused');
      return call();
    });
  }

  function isOnSale(productId: string): boolean {
    const isWithdrawn =
      faults.has('productMissing') && productId === PRODUCT_IDS.tier2;
    return productId in PRICES && !isWithdrawn;
  }

  function deliverPurchase(productId: string): void {
    ownedIds.add(productId);
    unfinishedIds.add(productId);
    listeners.forEach(listener => listener(productId));
  }

  function refundProduct(productId: string): void {
    ownedIds.delete(productId);
    revokedIds.add(productId);
  }

  return {
    loadProducts: productIds =>
      enqueueCall(() =>
        Object.fromEntries(
          productIds.filter(isOnSale).map(id => [id, PRICES[id]]),
        ),
      ),

    buyProduct: productId =>
      enqueueCall(() => {
        if (!isOnSale(productId)) {
          throw new AppError<BillingErrorCode>(
            'productUnavailable',
            `productId ${productId} is not on sale`,
          );
        }
        throwOnFault('purchaseCancelled', 'cancelled');
        throwOnFault('purchaseRefused', 'storeRefused');
        hasSignedIn = true;
        if (faults.has('purchaseDeferred')) {
          return 'deferred';
        }
        deliverPurchase(productId);
        return 'purchased';
      }),

    restorePurchases: () =>
      enqueueCall(() => {
        throwOnFault('purchaseCancelled', 'cancelled');
        hasSignedIn = true;
      }),

    getCurrentEntitlements: () =>
      enqueueCall(() => {
        if (faults.has('storeSignedOut') && !hasSignedIn) {
          return {ownedProductIds: [], revokedProductIds: []};
        }
        if (faults.has('purchaseRefunded')) {
          initialIds.filter(id => !revokedIds.has(id)).forEach(refundProduct);
        }
        return {
          ownedProductIds: [...ownedIds],
          revokedProductIds: [...revokedIds],
        };
      }),

    finishTransactions: productIds =>
      runExclusively(() => productIds.forEach(id => unfinishedIds.delete(id))),

    subscribeToPurchaseUpdates(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },

    setOwnedProducts(productIds) {
      ownedIds = new Set(productIds);
    },
    deliverPurchase,
    refundProduct,
    listUnfinishedProductIds: () => [...unfinishedIds],
  };
}
