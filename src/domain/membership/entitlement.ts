import {PRODUCT_IDS} from './products';
import type {Entitlement, Tier} from './tiers';

/** A product that was refunded and bought again is in both lists. */
export interface StoreEntitlements {
  ownedProductIds: string[];
  revokedProductIds: string[];
}

export function calculateTier(productIds: readonly string[]): Tier {
  if (productIds.includes(PRODUCT_IDS.tier2)) {
    return 'tier2';
  }
  if (productIds.includes(PRODUCT_IDS.tier1)) {
    return productIds.includes(PRODUCT_IDS.upgrade) ? 'tier2' : 'tier1';
  }
  return 'free';
}

export function createEntitlement(
  productIds: readonly string[],
  verifiedAt: number,
): Entitlement {
  return {
    tier: calculateTier(productIds),
    productIds: [...new Set(productIds)],
    verifiedAt,
  };
}

/**
 * Keeps a cached product unless it was revoked, because a signed-out store
 * reports no products and no error.
 */
export function mergeProductIds(
  {ownedProductIds, revokedProductIds}: StoreEntitlements,
  cachedProductIds: readonly string[],
): string[] {
  return [
    ...cachedProductIds.filter(id => !revokedProductIds.includes(id)),
    ...ownedProductIds,
  ];
}
