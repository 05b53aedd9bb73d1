export const TIERS = ['free', 'tier1', 'tier2'] as const;

export type Tier = (typeof TIERS)[number];
export type PaidTier = Exclude<Tier, 'free'>;

/** The cached result of the last check with the App Store. */
export interface Entitlement {
  tier: Tier;
  productIds: string[];
  verifiedAt: number | null;
}

export const TIER_NAMES: Record<Tier, string> = {
  free: 'Free',
  tier1: 'Plus',
  tier2: 'Pro',
};

/** The lowest tier that has each paid feature. Every gate reads this table. */
export const FEATURE_TIERS = {
  backup: 'tier1',
  annualSummary: 'tier1',
  insights: 'tier2',
  autoBackup: 'tier2',
  csvExport: 'tier2',
  unlimitedIncomeSources: 'tier2',
} as const satisfies Record<string, PaidTier>;

export type Feature = keyof typeof FEATURE_TIERS;

export const ACTIVE_SOURCE_LIMIT = 3;

export function getRequiredTierName(feature: Feature): string {
  return TIER_NAMES[FEATURE_TIERS[feature]];
}

export function hasFeature(tier: Tier, feature: Feature): boolean {
  return TIERS.indexOf(tier) >= TIERS.indexOf(FEATURE_TIERS[feature]);
}

/** Decides Add and Resume. Sources that are already active always keep earning. */
export function canActivateSource(
  tier: Tier,
  activeSourceCount: number,
): boolean {
  return (
    hasFeature(tier, 'unlimitedIncomeSources') ||
    activeSourceCount < ACTIVE_SOURCE_LIMIT
  );
}
