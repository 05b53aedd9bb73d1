import {
  addDays,
  type DateRange,
  EARLIEST_DATE,
  getMonthRange,
  getYear,
  getYearMonth,
  getYearRange,
  type LocalDate,
} from '../dates/localDate';
import {MS_PER_HOUR} from '../dates/localTime';
import {listPeriodsIn} from '../recurring/periods';
import {type CategoryShare, listCategoryShares} from './categoryShares';
import {sumCountedMs} from './countedHours';
import {getTrackedRange, type LedgerAggregate} from './ledgerAggregate';
import {calculateExpenseMix, calculateIncomeMix, type MixSlice} from './mix';
import {type RangeSummary, summarizeRange} from './rangeSummary';

export const INSIGHTS_PERIODS = [
  'last30Days',
  'last90Days',
  'thisMonth',
  'thisYear',
  'allTime',
] as const;

export type InsightsPeriod = (typeof INSIGHTS_PERIODS)[number];

export interface SourceShare extends MixSlice {
  /** amountMinor divided by all income, extra income included. */
  ratio: number;
}

export interface Insights extends RangeSummary {
  /** The time during which any source earned. Overlapping windows count once. */
  countedMs: number;
  /** A source with an all-day window was in force during the range. */
  hasAllDayWindow: boolean;
  /** earnedMinor per counted hour, unrounded. Null without earnings. */
  hourlyRateMinor: number | null;
  /** extraIncomeMinor / incomeMinor. Null without income. */
  extraIncomeRatio: number | null;
  sourceShares: SourceShare[];
  extraIncomeShares: CategoryShare[];
  expenseShares: CategoryShare[];
}

export function getInsightsRange(
  period: InsightsPeriod,
  today: LocalDate,
): DateRange {
  switch (period) {
    case 'last30Days':
      return {firstDate: addDays(today, -29), lastDate: today};
    case 'last90Days':
      return {firstDate: addDays(today, -89), lastDate: today};
    case 'thisMonth':
      return getMonthRange(getYearMonth(today));
    case 'thisYear':
      return getYearRange(getYear(today));
    case 'allTime':
      return {firstDate: EARLIEST_DATE, lastDate: today};
  }
}

/** Returns the counted time that earns amountMinor at hourlyRateMinor. */
export function calculateEarningMs(
  amountMinor: number,
  hourlyRateMinor: number,
): number {
  return (amountMinor / hourlyRateMinor) * MS_PER_HOUR;
}

/** Covers aggregate.range. Today counts with its full earnings and its full hours. */
export function createInsights(aggregate: LedgerAggregate): Insights {
  const {categories, incomeSources} = aggregate;
  const summary = summarizeRange(aggregate, aggregate.range);
  const {earnedMinor, extraIncomeMinor, incomeMinor} = summary;
  const trackedRange = getTrackedRange(aggregate, aggregate.range);
  const countedMs = sumCountedMs(incomeSources, trackedRange);
  const incomeMix = calculateIncomeMix(aggregate);
  return {
    ...summary,
    countedMs,
    hasAllDayWindow: incomeSources
      .flatMap(source => listPeriodsIn(source.periods, trackedRange))
      .some(period => period.window === 'allDay24h'),
    hourlyRateMinor:
      earnedMinor === 0 ? null : earnedMinor / (countedMs / MS_PER_HOUR),
    extraIncomeRatio: incomeMinor === 0 ? null : extraIncomeMinor / incomeMinor,
    sourceShares: incomeMix
      .filter(slice => incomeSources.some(source => source.id === slice.id))
      .map(slice => ({...slice, ratio: slice.amountMinor / incomeMinor})),
    extraIncomeShares: listCategoryShares(incomeMix, categories),
    expenseShares: listCategoryShares(
      calculateExpenseMix(aggregate),
      categories,
    ),
  };
}
