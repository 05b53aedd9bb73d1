import {
  getMonthRange,
  getYear,
  listMonths,
  type YearMonth,
} from '../dates/localDate';
import {type CategoryShare, listCategoryShares} from './categoryShares';
import {
  countDaysBySign,
  type DayCounts,
  type DaySummary,
  summarizeDays,
} from './daySummary';
import type {LedgerAggregate} from './ledgerAggregate';
import {calculateExpenseMix} from './mix';
import {type RangeSummary, summarizeRange} from './rangeSummary';

const TOP_CATEGORY_COUNT = 5;

export interface AnnualMonth extends RangeSummary {
  month: YearMonth;
  days: DaySummary[];
}

export interface AnnualSummary extends RangeSummary, DayCounts {
  year: number;
  months: AnnualMonth[];
  /** The most consecutive finished days with a positive balance. */
  longestStreakDayCount: number;
  /** The earliest month with the highest balance. Null for an empty year. */
  bestMonth: AnnualMonth | null;
  topCategories: CategoryShare[];
}

function countLongestStreak(days: readonly DaySummary[]): number {
  let longestCount = 0;
  let currentCount = 0;
  for (const {status, sign} of days) {
    const isGreen = status === 'finished' && sign === 'positive';
    currentCount = isGreen ? currentCount + 1 : 0;
    longestCount = Math.max(longestCount, currentCount);
  }
  return longestCount;
}

function findBestMonth(months: readonly AnnualMonth[]): AnnualMonth | null {
  const candidates = months.filter(month => !month.isEmpty);
  const highestMinor = Math.max(...candidates.map(month => month.balanceMinor));
  return candidates.find(month => month.balanceMinor === highestMinor) ?? null;
}

/** aggregate.range must be one calendar year. */
export function createAnnualSummary(aggregate: LedgerAggregate): AnnualSummary {
  const year = getYear(aggregate.range.firstDate);
  const months = listMonths(year).map(month => {
    const range = getMonthRange(month);
    return {
      ...summarizeRange(aggregate, range),
      month,
      days: summarizeDays(aggregate, range),
    };
  });
  const days = months.flatMap(month => month.days);
  return {
    ...summarizeRange(aggregate, aggregate.range),
    ...countDaysBySign(days),
    year,
    months,
    longestStreakDayCount: countLongestStreak(days),
    bestMonth: findBestMonth(months),
    topCategories: listCategoryShares(
      calculateExpenseMix(aggregate),
      aggregate.categories,
    ).slice(0, TOP_CATEGORY_COUNT),
  };
}
