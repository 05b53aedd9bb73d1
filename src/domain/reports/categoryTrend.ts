import {
  addMonths,
  type DateRange,
  getMonthRange,
  getYearMonth,
  type LocalDate,
  type YearMonth,
} from '../dates/localDate';
import {sumBy} from '../sumBy';
import type {DailyAggregate} from './ledgerAggregate';
import {type RangeSummary, summarizeRange} from './rangeSummary';

const TREND_MONTH_COUNT = 12;

export interface CategorySummary extends RangeSummary {
  /** The category's entries plus its fixed costs. */
  amountMinor: number;
}

export interface CategoryMonth extends CategorySummary {
  month: YearMonth;
}

export interface CategoryTrend extends CategorySummary {
  /** Oldest first, ending with the current month. */
  months: CategoryMonth[];
  /** The mean of the finished months that were tracked from their first day. */
  monthlyAverageMinor: number | null;
}

export function getCategoryTrendRange(today: LocalDate): DateRange {
  const currentMonth = getYearMonth(today);
  const firstMonth = addMonths(currentMonth, 1 - TREND_MONTH_COUNT);
  return {
    firstDate: getMonthRange(firstMonth).firstDate,
    lastDate: getMonthRange(currentMonth).lastDate,
  };
}

function summarizeCategory(
  categoryAggregate: DailyAggregate,
  range: DateRange,
): CategorySummary {
  const summary = summarizeRange(categoryAggregate, range);
  // A category has one type, so one of the two terms is always 0.
  return {
    ...summary,
    amountMinor: summary.spentMinor + summary.extraIncomeMinor,
  };
}

/**
 * aggregate.range must be getCategoryTrendRange(aggregate.today), and
 * aggregate.totalsByDate must hold only the entries of categoryId.
 */
export function createCategoryTrend(
  aggregate: DailyAggregate,
  categoryId: string,
): CategoryTrend {
  const categoryAggregate = {
    ...aggregate,
    incomeSources: [],
    fixedCosts: aggregate.fixedCosts.filter(
      fixedCost => fixedCost.categoryId === categoryId,
    ),
  };
  const months = Array.from({length: TREND_MONTH_COUNT}, (_, monthIndex) => {
    const month = addMonths(
      getYearMonth(aggregate.range.firstDate),
      monthIndex,
    );
    return {
      ...summarizeCategory(categoryAggregate, getMonthRange(month)),
      month,
    };
  });
  const trackingStartDate = aggregate.trackingStartDate ?? aggregate.today;
  const fullMonths = months.filter(
    ({month, isInProgress}) =>
      !isInProgress && getMonthRange(month).firstDate >= trackingStartDate,
  );
  return {
    ...summarizeCategory(categoryAggregate, aggregate.range),
    months,
    monthlyAverageMinor:
      fullMonths.length === 0
        ? null
        : sumBy(fullMonths, month => month.amountMinor) / fullMonths.length,
  };
}
