import {mergeProductIds} from '../domain/membership/entitlement';
import {PRODUCT_IDS, type ProductPrices} from '../domain/membership/products';
import type {Entitlement} from '../domain/membership/tiers';
import type {PurchaseOutcome} from '../services/billing/billingService';
import {
  callBilling,
  INTERACTIVE_BILLING_TIMEOUT_MS,
} from '../services/billing/callBilling';
import {recordPurchase, refreshEntitlement} from './entitlementUpdates';
import {createQueryFn} from './queryFn';
import {serviceApi} from './serviceApi';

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
