import {countDays, type DateRange} from '../dates/localDate';
import {getTrackedRange, type DailyAggregate} from './ledgerAggregate';
import {calculateSavingsRate, calculateTotals, type Totals} from './totals';

/** The headline figures that every report has. */
export interface RangeSummary extends Totals {
  savingsRate: number | null;
  /** The range includes today. */
  isInProgress: boolean;
  /** The range has no tracked day and no entry. */
  isEmpty: boolean;
}

/** range must lie within aggregate.range. */
export function summarizeRange(
  aggregate: DailyAggregate,
  range: DateRange,
): RangeSummary {
  const totals = calculateTotals(aggregate, range);
  const hasTrackedDays =
    aggregate.trackingStartDate !== null &&
    countDays(getTrackedRange(aggregate, range)) > 0;
  return {
    ...totals,
    savingsRate: calculateSavingsRate(totals),
    isInProgress:
      range.firstDate <= aggregate.today && aggregate.today <= range.lastDate,
    isEmpty: !hasTrackedDays && totals.entryCount === 0,
  };
}
