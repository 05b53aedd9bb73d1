import {
  createEntitlement,
  type StoreEntitlements,
} from '../domain/membership/entitlement';
import type {Entitlement} from '../domain/membership/tiers';
import {callBilling} from '../services/billing/callBilling';
import type {TaskContext} from './queryFn';
import {setEntitlement} from './sessionSlice';

/** Must follow the commit, so that a purchase that was not saved is delivered again. */
function finishTransactions(
  {services}: TaskContext,
  productIds: string[],
): void {
  // A failure leaves the transactions pending, and the next check finishes them.
  services.billing.finishTransactions(productIds).catch(() => {});
}

export async function recordPurchase(
  context: TaskContext,
  productId: string,
): Promise<void> {
  const {database, services, dispatch} = context;
  const entitlement = await database.runTransaction(async repositories => {
    const {productIds} = await repositories.entitlement.getEntitlement();
    const updated = createEntitlement(
      [...productIds, productId],
      services.clock.getNowMs(),
    );
    await repositories.entitlement.saveEntitlement(updated);
    return updated;
  });
  dispatch(setEntitlement(entitlement));
  finishTransactions(context, [productId]);
}

/**
 * Queries the store and caches the result of selectProductIds. If the cache was
 * written during the query, the response may predate a purchase, so the query
 * is repeated.
 */
export async function refreshEntitlement(
  context: TaskContext,
  selectProductIds: (
    response: StoreEntitlements,
    cachedProductIds: string[],
  ) => string[],
): Promise<Entitlement> {
  const {database, services, dispatch} = context;
  const {verifiedAt} = await database.runTransaction(repositories =>
    repositories.entitlement.getEntitlement(),
  );
  const response = await callBilling(context, billing =>
    billing.getCurrentEntitlements(),
  );
  const entitlement = await database.runTransaction(async repositories => {
    const cached = await repositories.entitlement.getEntitlement();
    if (cached.verifiedAt !== verifiedAt) {
      return null;
    }
    const updated = createEntitlement(
      selectProductIds(response, cached.productIds),
      services.clock.getNowMs(),
    );
    await repositories.entitlement.saveEntitlement(updated);
    return updated;
  });
  if (!entitlement) {
    return refreshEntitlement(context, selectProductIds);
  }
  dispatch(setEntitlement(entitlement));
  finishTransactions(context, [
    ...response.ownedProductIds,
    ...response.revokedProductIds,
  ]);
  return entitlement;
}
