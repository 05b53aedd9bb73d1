import pTimeout from 'p-timeout';
import {AppError} from '../domain/AppError';
import {
  createEntitlement,
  mergeProductIds,
  type StoreEntitlements,
} from '../domain/membership/entitlement';
import {PRODUCT_IDS, type ProductPrices} from '../domain/membership/products';
import type {Entitlement} from '../domain/membership/tiers';
import type {
  BillingErrorCode,
  BillingService,
  PurchaseOutcome,
} from '../services/billing/billingService';
import {assertOnline} from '../services/connectivity/connectivity';
import {createQueryFn, type TaskContext} from './queryFn';
import {serviceApi} from './serviceApi';
import {setEntitlement} from './sessionSlice';

export const BILLING_TIMEOUT_MS = 15_000;
/** For calls during which the user pays or signs in. */
export const INTERACTIVE_BILLING_TIMEOUT_MS = 60_000;

async function callBilling<Result>(
  {services}: TaskContext,
  call: (billing: BillingService) => Promise<Result>,
  timeoutMs: number = BILLING_TIMEOUT_MS,
): Promise<Result> {
  await assertOnline(services.connectivity);
  return pTimeout(call(services.billing), {
    milliseconds: timeoutMs,
    message: new AppError<BillingErrorCode>(
      'timeout',
      `The App Store did not respond within ${timeoutMs} ms`,
    ),
  });
}

/** Must follow the commit, so that a purchase that was not saved is delivered again. */
function finishTransactions(
  {services}: TaskContext,
  productIds: string[],
): void {
  // A failure leaves the transactions pending, and the next check finishes them.
  services.billing.finishTransactions(productIds).catch(() => {});
}

async function recordPurchase(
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
async function refreshEntitlement(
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

/** An error's code is a BillingErrorCode, unless the database write failed. */
export const membershipApi = serviceApi.injectEndpoints({
  endpoints: build => ({
    getPrices: build.query<ProductPrices, void>({
      queryFn: createQueryFn(context =>
        callBilling(context, billing =>
          billing.loadProducts(Object.values(PRODUCT_IDS)),
        ),
      ),
    }),

    buyProduct: build.mutation<PurchaseOutcome, string>({
      queryFn: createQueryFn(async (context, productId) => {
        const outcome = await callBilling(
          context,
          billing => billing.buyProduct(productId),
          INTERACTIVE_BILLING_TIMEOUT_MS,
        );
        if (outcome === 'purchased') {
          await recordPurchase(context, productId);
        }
        return outcome;
      }),
    }),

    /** Takes the product id of a purchase update. */
    recordPurchase: build.mutation<void, string>({
      queryFn: createQueryFn(recordPurchase),
    }),

    verifyEntitlement: build.mutation<Entitlement, void>({
      queryFn: createQueryFn(context =>
        refreshEntitlement(context, mergeProductIds),
      ),
    }),

    restorePurchases: build.mutation<Entitlement, void>({
      queryFn: createQueryFn(async context => {
        await callBilling(
          context,
          billing => billing.restorePurchases(),
          INTERACTIVE_BILLING_TIMEOUT_MS,
        );
        // The user has just signed in, so a missing product is not owned.
        return refreshEntitlement(
          context,
          response => response.ownedProductIds,
        );
      }),
    }),
  }),
});

export const {
  useGetPricesQuery,
  useBuyProductMutation,
  useRestorePurchasesMutation,
} = membershipApi;
