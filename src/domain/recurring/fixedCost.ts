import {countDays, type DateRange} from '../dates/localDate';
import {sumBy} from '../sumBy';
import {calculateDailyAmount, type CycleTerms} from './cycle';
import {intersectPeriod, listPeriodsIn, type Period} from './periods';
import type {RecurringItem} from './recurringItem';

export type FixedCostPeriod = Period<CycleTerms>;

/** An expense that is spread over days. It is computed, never stored as entries. */
export interface FixedCost extends RecurringItem {
  categoryId: string;
}

/** Returns the unrounded share of fixedCost that falls in range. */
export function calculateFixedCostShare(
  fixedCost: FixedCost,
  range: DateRange,
): number {
  return sumBy(
    listPeriodsIn(fixedCost.periods, range),
    period =>
      countDays(intersectPeriod(period, range)) * calculateDailyAmount(period),
  );
}
