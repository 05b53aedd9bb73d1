import type {SerializedError} from '@reduxjs/toolkit';
import type {MembershipStatus} from '../../components/membership/MembershipNotice';
import {useServices} from '../../contexts/ServicesContext';
import type {ProductPrices} from '../../domain/membership/products';
import type {Entitlement} from '../../domain/membership/tiers';
import {BILLING_ERROR_CODES} from '../../services/billing/billingService';
import {
  useBuyProductMutation,
  useGetPricesQuery,
  useRestorePurchasesMutation,
} from '../../store/membershipApi';

interface MembershipRequests {
  prices: ProductPrices;
  isLoadingPrices: boolean;
  purchasingProductId: string | undefined;
  isRestoring: boolean;
  status: MembershipStatus | null;
  onBuy(productId: string): void;
  onRestore(): void;
}

/** Runs the Membership screen's requests to the App Store, and reports the latest result. */
export function useMembershipRequests(
  entitlement: Entitlement,
  offeredProductIds: string[],
): MembershipRequests {
  const {haptics} = useServices();
  const prices = useGetPricesQuery(undefined, {
    skip: offeredProductIds.length === 0,
    refetchOnMountOrArgChange: true,
  });
  const [buyProduct, purchase] = useBuyProductMutation();
  const [restorePurchases, restore] = useRestorePurchasesMutation();

  async function startPurchase(productId: string): Promise<void> {
    restore.reset();
    const {data: outcome} = await buyProduct(productId);
    if (outcome === 'purchased') {
      haptics.playHaptic('saved');
    }
  }

  function startRestore(): void {
    purchase.reset();
    restorePurchases();
    // The restore's result replaces the price error, together with its Retry.
    if (prices.isError) {
      prices.refetch();
    }
  }

  function getFailureStatus(
    error: SerializedError,
    onRetry: () => void,
  ): MembershipStatus | null {
    const code = BILLING_ERROR_CODES.find(known => known === error.code);
    if (!code) {
      // The store already holds the purchase, so a restore recovers it.
      return {kind: 'failed', code: 'saveFailed', onRetry: startRestore};
    }
    return code === 'cancelled' ? null : {kind: 'failed', code, onRetry};
  }

  function getPurchaseStatus(): MembershipStatus | null {
    const productId = purchase.originalArgs;
    if (productId === undefined) {
      return null;
    }
    // Checked first: a purchase can complete after a timeout or a deferral.
    if (entitlement.productIds.includes(productId)) {
      return {kind: 'purchased'};
    }
    if (purchase.error) {
      return getFailureStatus(purchase.error, () => startPurchase(productId));
    }
    return purchase.data === 'deferred' ? {kind: 'deferred'} : null;
  }

  function getRestoreStatus(): MembershipStatus | null {
    if (restore.error) {
      return getFailureStatus(restore.error, startRestore);
    }
    if (!restore.isSuccess) {
      return null;
    }
    return {
      kind: entitlement.tier === 'free' ? 'nothingToRestore' : 'restored',
    };
  }

  function getPricesStatus(): MembershipStatus | null {
    if (prices.isFetching) {
      return null;
    }
    if (prices.error) {
      return getFailureStatus(prices.error, prices.refetch);
    }
    return offeredProductIds.every(productId => prices.data?.[productId])
      ? null
      : {kind: 'failed', code: 'productUnavailable', onRetry: prices.refetch};
  }

  return {
    prices: prices.data ?? {},
    isLoadingPrices: prices.isFetching,
    purchasingProductId: purchase.isLoading ? purchase.originalArgs : undefined,
    isRestoring: restore.isLoading,
    status: getPurchaseStatus() ?? getRestoreStatus() ?? getPricesStatus(),
    onBuy: startPurchase,
    onRestore: startRestore,
  };
}
