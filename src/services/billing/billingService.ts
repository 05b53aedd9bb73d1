import type {StoreEntitlements} from '../../domain/membership/entitlement';
import type {ProductPrices} from '../../domain/membership/products';

/** `cancelled` means that the user closed the payment or sign-in sheet. */
export const BILLING_ERROR_CODES = [
  'cancelled',
  'offline',
  'timeout',
  'paymentsRestricted',
  'productUnavailable',
  'verificationFailed',
  'storeRefused',
] as const;

export type BillingErrorCode = (typeof BILLING_ERROR_CODES)[number];

/** A deferred purchase waits for approval, such as Ask to Buy. */
export type PurchaseOutcome = 'purchased' | 'deferred';

/** The App Store. Every call rejects with an AppError<BillingErrorCode>. */
export interface BillingService {
  loadProducts(productIds: string[]): Promise<ProductPrices>;
  buyProduct(productId: string): Promise<PurchaseOutcome>;
  /** Asks the user to sign in, so it is called only on a tap. */
  restorePurchases(): Promise<void>;
  getCurrentEntitlements(): Promise<StoreEntitlements>;
  /** Stops the store from delivering the transactions of productIds again. */
  finishTransactions(productIds: string[]): Promise<void>;
  /** Reports each completed purchase, but no refund. Returns the unsubscribe function. */
  subscribeToPurchaseUpdates(listener: (productId: string) => void): () => void;
}
