import {
  calculateEarnedAmount,
  listEarningWindows,
} from '../balance/earningWindows';
import {createLiveDay, type LiveDay} from '../balance/liveBalance';
import {
  addDays,
  type DateRange,
  getMonthRange,
  getYearMonth,
  type LocalDate,
} from '../dates/localDate';
import {type Category, listSelectableCategories} from '../entries/category';
import type {Entry} from '../entries/entry';
import {type DaySummary, summarizeDay, summarizeDays} from './daySummary';
import type {LedgerAggregate} from './ledgerAggregate';
import {calculateIncomeMix, type MixSlice} from './mix';
import {calculateMonthOutlook, type MonthOutlook} from './monthOutlook';
import {calculateTotals} from './totals';

const TREND_DAY_COUNT = 7;
const RECENT_DAY_COUNT = 31;
const FREQUENT_CATEGORY_COUNT = 5;

export interface HomeSummary {
  todayLedger: LedgerAggregate;
  liveDay: LiveDay;
  /** Today's entries, newest first. */
  entries: Entry[];
  /** Today's share of all fixed costs. */
  fixedCostMinor: number;
  frequentCategories: Category[];
  trendDays: DaySummary[];
  trendBalanceMinor: number;
  outlook: MonthOutlook;
}

/** Covers the trend, the whole month and the days that rank the categories. */
export function getHomeRange(today: LocalDate): DateRange {
  return {
    firstDate: addDays(today, 1 - RECENT_DAY_COUNT),
    lastDate: getMonthRange(getYearMonth(today)).lastDate,
  };
}

/** Equally used categories stay in the user's order. */
function listFrequentCategories(ledger: LedgerAggregate): Category[] {
  const countEntries = (category: Category): number =>
    ledger.totalsByCategoryId[category.id]?.entryCount ?? 0;
  return listSelectableCategories(ledger.categories, 'expense')
    .sort((first, second) => countEntries(second) - countEntries(first))
    .slice(0, FREQUENT_CATEGORY_COUNT);
}

/** recentLedger covers getHomeRange(today), and todayLedger only today. */
export function summarizeHome(
  recentLedger: LedgerAggregate,
  todayLedger: LedgerAggregate,
  entries: Entry[],
): HomeSummary {
  const {today} = todayLedger;
  const trendRange = {
    firstDate: addDays(today, 1 - TREND_DAY_COUNT),
    lastDate: today,
  };
  return {
    todayLedger,
    liveDay: createLiveDay(todayLedger),
    entries,
    fixedCostMinor: summarizeDay(todayLedger, today).fixedCostMinor,
    frequentCategories: listFrequentCategories(recentLedger),
    trendDays: summarizeDays(recentLedger, trendRange),
    trendBalanceMinor: calculateTotals(recentLedger, trendRange).balanceMinor,
    outlook: calculateMonthOutlook(recentLedger),
  };
}

/** Returns today's income mix with each source's earnings up to msOfDay. */
export function calculateLiveIncomeMix(
  todayLedger: LedgerAggregate,
  msOfDay: number,
): MixSlice[] {
  return calculateIncomeMix(todayLedger, source =>
    calculateEarnedAmount(
      listEarningWindows([source], todayLedger.today),
      msOfDay,
    ),
  );
}
