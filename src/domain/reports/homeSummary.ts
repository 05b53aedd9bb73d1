import {
  calculateEarnedAmount,
  listEarningWindows,
} from '../balance/earningWindows';
import {createLiveDay, type LiveDay} from '../balance/liveBalance';
import {
  addDays,
  type DateRange,
  getEarlierDate,
  getMonthRange,
  getYearMonth,
  type LocalDate,
} from '../dates/localDate';
import {type Category, listSelectableCategories} from '../entries/category';
import type {Entry} from '../entries/entry';
import {type DaySummary, summarizeDay, summarizeDays} from './daySummary';
import type {DailyAggregate, LedgerAggregate} from './ledgerAggregate';
import {calculateIncomeMix, type MixSlice} from './mix';
import {calculateMonthOutlook, type MonthOutlook} from './monthOutlook';
import {calculateTotals} from './totals';

const TREND_DAY_COUNT = 7;
export const LATEST_ENTRY_COUNT = 6;
/** The most used categories are ranked over this many of the latest entries. */
export const RANKED_ENTRY_COUNT = 100;
const FREQUENT_CATEGORY_COUNT = 5;

export interface HomeSummary {
  todayAggregate: LedgerAggregate;
  liveDay: LiveDay;
  /** Up to LATEST_ENTRY_COUNT of today's entries, newest first. */
  latestEntries: Entry[];
  entryCount: number;
  /** Today's share of all fixed costs. */
  fixedCostMinor: number;
  frequentCategories: Category[];
  trendDays: DaySummary[];
  trendBalanceMinor: number;
  outlook: MonthOutlook;
}

interface HomeInput extends Pick<
  HomeSummary,
  'todayAggregate' | 'latestEntries'
> {
  /** Covers getHomeRange(today). */
  recentAggregate: DailyAggregate;
  entryCountsByCategoryId: Record<string, number>;
}

function getTrendRange(today: LocalDate): DateRange {
  return {firstDate: addDays(today, 1 - TREND_DAY_COUNT), lastDate: today};
}

/** Covers the trend and the whole month. */
export function getHomeRange(today: LocalDate): DateRange {
  const {firstDate, lastDate} = getMonthRange(getYearMonth(today));
  return {
    firstDate: getEarlierDate(firstDate, getTrendRange(today).firstDate),
    lastDate,
  };
}

/** Equally used categories stay in the user's order. */
function listFrequentCategories({
  todayAggregate,
  entryCountsByCategoryId,
}: HomeInput): Category[] {
  const countEntries = (category: Category): number =>
    entryCountsByCategoryId[category.id] ?? 0;
  return listSelectableCategories(todayAggregate.categories, 'expense')
    .sort((first, second) => countEntries(second) - countEntries(first))
    .slice(0, FREQUENT_CATEGORY_COUNT);
}

export function summarizeHome(input: HomeInput): HomeSummary {
  const {todayAggregate, recentAggregate, latestEntries} = input;
  const {today} = todayAggregate;
  const {entryCount, fixedCostMinor} = summarizeDay(todayAggregate, today);
  const trendRange = getTrendRange(today);
  return {
    todayAggregate,
    liveDay: createLiveDay(todayAggregate),
    latestEntries,
    entryCount,
    fixedCostMinor,
    frequentCategories: listFrequentCategories(input),
    trendDays: summarizeDays(recentAggregate, trendRange),
    trendBalanceMinor: calculateTotals(recentAggregate, trendRange)
      .balanceMinor,
    outlook: calculateMonthOutlook(recentAggregate),
  };
}

/** Returns today's income mix with each source's earnings up to msOfDay. */
export function calculateLiveIncomeMix(
  todayAggregate: LedgerAggregate,
  msOfDay: number,
): MixSlice[] {
  return calculateIncomeMix(todayAggregate, source =>
    calculateEarnedAmount(
      listEarningWindows([source], todayAggregate.today),
      msOfDay,
    ),
  );
}
