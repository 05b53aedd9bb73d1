import type {MembershipStatus} from '../../components/membership/MembershipNotice';
import {useServices} from '../../contexts/ServicesContext';
import type {Entitlement} from '../../domain/membership/tiers';
import type {MembershipRequests} from '../../screens/membership/MembershipScreen';
import {
  useBuyProductMutation,
  useGetPricesQuery,
  useRestorePurchasesMutation,
} from '../../store/membershipApi';
import {getFailureStatus} from './getFailureStatus';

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
      return getFailureStatus(
        purchase.error,
        () => startPurchase(productId),
        startRestore,
      );
    }
    return purchase.data === 'deferred' ? {kind: 'deferred'} : null;
  }

  function getRestoreStatus(): MembershipStatus | null {
    if (restore.error) {
      return getFailureStatus(restore.error, startRestore, startRestore);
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
      return getFailureStatus(prices.error, prices.refetch, startRestore);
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
