/** The non-consumable App Store products. */
export const PRODUCT_IDS = {
  tier1: 'app.greenby.tier1',
  tier2: 'app.greenby.tier2',
  /** Takes a tier 1 owner to tier 2 for the difference in price. */
  upgrade: 'app.greenby.tier2.upgrade',
} as const;

/** The store's localised price text by product id. A product that is not on sale is absent. */
export type ProductPrices = Partial<Record<string, string>>;
