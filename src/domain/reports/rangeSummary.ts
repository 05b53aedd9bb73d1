import {countDays, type DateRange} from '../dates/localDate';
import {getTrackedRange, type LedgerAggregate} from './ledgerAggregate';
import {calculateSavingsRate, calculateTotals, type Totals} from './totals';

/** The headline figures that every report has. */
export interface RangeSummary extends Totals {
  savingsRate: number | null;
  /** The range includes today. */
  isInProgress: boolean;
  /** The range has no tracked day and no entry. */
  isEmpty: boolean;
}

/** range must lie within ledger.range. */
export function summarizeRange(
  ledger: LedgerAggregate,
  range: DateRange,
): RangeSummary {
  const totals = calculateTotals(ledger, range);
  const hasTrackedDays =
    ledger.trackingStartDate !== null &&
    countDays(getTrackedRange(ledger, range)) > 0;
  return {
    ...totals,
    savingsRate: calculateSavingsRate(totals),
    isInProgress:
      range.firstDate <= ledger.today && ledger.today <= range.lastDate,
    isEmpty: !hasTrackedDays && totals.entryCount === 0,
  };
}
