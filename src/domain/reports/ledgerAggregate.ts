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

/** One range of the ledger, with its entries totalled by date. */
export interface DailyAggregate {
  range: DateRange;
  today: LocalDate;
  /** The first day of the whole ledger, or null when the ledger is empty. */
  trackingStartDate: LocalDate | null;
  precision: AmountPrecision;
  incomeSources: IncomeSource[];
  fixedCosts: FixedCost[];
  /** Covers at least range. Only dates with entries have a key. */
  totalsByDate: Record<LocalDate, EntryTotals>;
}

/** The input of the reports that also divide the range by category. */
export interface LedgerAggregate extends DailyAggregate {
  categories: Category[];
  amountMinorByCategoryId: Record<string, number>;
}

const NO_ENTRIES: EntryTotals = {
  expenseMinor: 0,
  extraIncomeMinor: 0,
  entryCount: 0,
};

export function getEntryTotalsOn(
  aggregate: DailyAggregate,
  date: LocalDate,
): EntryTotals {
  return aggregate.totalsByDate[date] ?? NO_ENTRIES;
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
  aggregate: DailyAggregate,
  range: DateRange,
): DateRange {
  return {
    firstDate: getLaterDate(
      range.firstDate,
      aggregate.trackingStartDate ?? aggregate.today,
    ),
    lastDate: getEarlierDate(range.lastDate, aggregate.today),
  };
}
