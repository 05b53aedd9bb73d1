import {
  countDays,
  getDayOfMonth,
  getMonthRange,
  getYearMonth,
} from '../dates/localDate';
import {roundAmount} from '../money/precision';
import {getTrackedRange, type DailyAggregate} from './ledgerAggregate';
import {calculateAccruals, calculateTotals, combineTotals} from './totals';

export interface MonthOutlook {
  spentMinor: number;
  /** The whole month's earnings plus extra income so far. */
  monthIncomeMinor: number;
  /** spentMinor / monthIncomeMinor. May exceed 1; null without income. */
  spentRatio: number | null;
  /** The share of the month's days up to and including today. */
  elapsedRatio: number;
  /** Expense entries per tracked day. Fixed costs are forecast exactly instead. */
  averageDailyExpenseMinor: number;
  hasFixedCosts: boolean;
  forecastMinor: number;
}

/** aggregate.range must include the whole month of aggregate.today. */
export function calculateMonthOutlook(aggregate: DailyAggregate): MonthOutlook {
  const monthRange = getMonthRange(getYearMonth(aggregate.today));
  const toDate = calculateTotals(aggregate, monthRange);
  const wholeMonth = combineTotals(
    calculateAccruals(aggregate, monthRange),
    toDate,
    aggregate.precision,
  );

  const monthDayCount = countDays(monthRange);
  const elapsedDayCount = getDayOfMonth(aggregate.today);
  const trackedDayCount = countDays(getTrackedRange(aggregate, monthRange));
  const averageDailyExpenseMinor =
    toDate.expenseMinor / Math.max(1, trackedDayCount);
  const remainingExpenseMinor =
    averageDailyExpenseMinor * (monthDayCount - elapsedDayCount);

  return {
    spentMinor: toDate.spentMinor,
    monthIncomeMinor: wholeMonth.incomeMinor,
    spentRatio:
      wholeMonth.incomeMinor === 0
        ? null
        : toDate.spentMinor / wholeMonth.incomeMinor,
    elapsedRatio: elapsedDayCount / monthDayCount,
    averageDailyExpenseMinor,
    hasFixedCosts: wholeMonth.fixedCostMinor > 0,
    forecastMinor: roundAmount(
      wholeMonth.balanceMinor - remainingExpenseMinor,
      aggregate.precision,
    ),
  };
}
