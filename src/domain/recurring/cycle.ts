export const CYCLES = [
  'monthly',
  'biweekly',
  'weekly',
  'daily',
  'yearly',
  'custom',
] as const;

export type Cycle = (typeof CYCLES)[number];

export const MAX_CUSTOM_DAYS = 3650;
export const DAYS_PER_YEAR = 365;

export interface CycleTerms {
  amountMinor: number;
  cycle: Cycle;
  /** Set only when cycle is 'custom'. */
  customDays: number | null;
}

export function isValidCustomDays(customDays: number): boolean {
  return (
    Number.isInteger(customDays) &&
    customDays >= 1 &&
    customDays <= MAX_CUSTOM_DAYS
  );
}

/** Returns the unrounded share of amountMinor for one calendar day. */
export function calculateDailyAmount({
  amountMinor,
  cycle,
  customDays,
}: CycleTerms): number {
  switch (cycle) {
    case 'monthly':
      return (amountMinor * 12) / DAYS_PER_YEAR;
    case 'biweekly':
      return amountMinor / 14;
    case 'weekly':
      return amountMinor / 7;
    case 'daily':
      return amountMinor;
    case 'yearly':
      return amountMinor / DAYS_PER_YEAR;
    case 'custom':
      if (customDays === null || !isValidCustomDays(customDays)) {
        throw new RangeError(
          `customDays must be an integer from 1 to ${MAX_CUSTOM_DAYS}, got ${customDays}`,
        );
      }
      return amountMinor / customDays;
  }
}
