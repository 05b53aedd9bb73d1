import {getYearMonth, type YearMonth} from '../dates/localDate';
import {formatCount} from '../formatCount';
import type {AmountFormat} from '../money/amountFormat';
import {formatAmount} from '../money/formatAmount';
import {type DaySummary, isDayTracked, summarizeDays} from './daySummary';
import type {LedgerAggregate} from './ledgerAggregate';
import {calculateExpenseMix, calculateIncomeMix, type MixSlice} from './mix';
import {type RangeSummary, summarizeRange} from './rangeSummary';

export interface MonthlyReport extends RangeSummary {
  month: YearMonth;
  days: DaySummary[];
  expenseMix: MixSlice[];
  incomeMix: MixSlice[];
}

/** aggregate.range must be one calendar month. */
export function createMonthlyReport(aggregate: LedgerAggregate): MonthlyReport {
  return {
    ...summarizeRange(aggregate, aggregate.range),
    month: getYearMonth(aggregate.range.firstDate),
    days: summarizeDays(aggregate, aggregate.range),
    expenseMix: calculateExpenseMix(aggregate),
    incomeMix: calculateIncomeMix(aggregate),
  };
}

/** Explains why report.earnedMinor differs from a payslip. Null without earnings. */
export function describeEarnings(
  report: MonthlyReport,
  format: AmountFormat,
): string | null {
  const trackedDays = report.days.filter(isDayTracked);
  const earningDays = trackedDays.filter(day => day.earnedMinor > 0);
  if (earningDays.length === 0) {
    return null;
  }
  const hasOneRate =
    new Set(earningDays.map(day => day.earnedMinor)).size === 1;
  const dayCountText = formatCount(
    earningDays.length,
    earningDays.length < trackedDays.length ? 'paid day' : 'day',
  );
  const rateText = `${hasOneRate ? 'at' : 'averaging'} about ${formatAmount(report.earnedMinor / earningDays.length, format)}`;
  return `Pay counts day by day (${dayCountText} ${rateText}), so it can differ from your payslip.`;
}
