import {
  type DateRange,
  getEarlierDate,
  getLaterDate,
  type LocalDate,
} from '../dates/localDate';
import type {Category} from '../entries/category';
import type {AmountPrecision} from '../money/precision';
import type {FixedCost} from '../recurring/fixedCost';
import type {IncomeSource} from '../recurring/incomeSource';
import {isPeriodEmpty} from '../recurring/periods';
import type {RecurringItem} from '../recurring/recurringItem';

export interface EntryTotals {
  expenseMinor: number;
  extraIncomeMinor: number;
  entryCount: number;
}

/** The input of every report: one range of the ledger, with entries aggregated. */
export interface LedgerAggregate {
  range: DateRange;
  today: LocalDate;
  /** The first day of the whole ledger, or null when the ledger is empty. */
  trackingStartDate: LocalDate | null;
  precision: AmountPrecision;
  categories: Category[];
  incomeSources: IncomeSource[];
  fixedCosts: FixedCost[];
  /** Only dates with entries have a key. */
  totalsByDate: Record<LocalDate, EntryTotals>;
  /** Only categories with entries in range have a key. */
  amountMinorByCategoryId: Record<string, number>;
}

export function findTrackingStartDate(
  items: readonly RecurringItem[],
  firstEntryDate: LocalDate | null,
): LocalDate | null {
  const startDates = items
    .flatMap(item => item.periods)
    .filter(period => !isPeriodEmpty(period))
    .map(period => period.startDate)
    .concat(firstEntryDate ?? []);
  return startDates.length > 0 ? startDates.reduce(getEarlierDate) : null;
}

/** Returns the days of range from the start of tracking through today. */
export function getTrackedRange(
  ledger: LedgerAggregate,
  range: DateRange,
): DateRange {
  return {
    firstDate: getLaterDate(
      range.firstDate,
      ledger.trackingStartDate ?? ledger.today,
    ),
    lastDate: getEarlierDate(range.lastDate, ledger.today),
  };
}
