import {PRODUCT_IDS} from './products';
import type {Entitlement, PaidTier} from './tiers';

/** What Membership offers for one tier. */
export type Offer =
  | {kind: 'buy' | 'upgrade'; productId: string}
  | {kind: 'owned' | 'included' | 'requiresTier1'};

export type Offers = Record<PaidTier, Offer>;

function getTier1Offer({tier, productIds}: Entitlement): Offer {
  if (tier === 'free') {
    return {kind: 'buy', productId: PRODUCT_IDS.tier1};
  }
  return {kind: productIds.includes(PRODUCT_IDS.tier1) ? 'owned' : 'included'};
}

function getTier2Offer({tier, productIds}: Entitlement): Offer {
  if (tier === 'tier2') {
    return {kind: 'owned'};
  }
  if (tier === 'tier1') {
    return {kind: 'upgrade', productId: PRODUCT_IDS.upgrade};
  }
  // The owner of the upgrade product must not pay the difference twice.
  return productIds.includes(PRODUCT_IDS.upgrade)
    ? {kind: 'requiresTier1'}
    : {kind: 'buy', productId: PRODUCT_IDS.tier2};
}

export function getOffers(entitlement: Entitlement): Offers {
  return {tier1: getTier1Offer(entitlement), tier2: getTier2Offer(entitlement)};
}

export function listOfferedProductIds(offers: Offers): string[] {
  return Object.values(offers).flatMap(offer =>
    'productId' in offer ? [offer.productId] : [],
  );
}
