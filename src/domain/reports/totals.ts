import type {DateRange} from '../dates/localDate';
import {type AmountPrecision, roundAmount} from '../money/precision';
import {calculateFixedCostShare} from '../recurring/fixedCost';
import {calculateSourceEarnings} from '../recurring/incomeSource';
import {sumBy} from '../sumBy';
import {
  type EntryTotals,
  getTrackedRange,
  type DailyAggregate,
} from './ledgerAggregate';

/** Amounts computed from periods, each rounded once for the whole range. */
export interface Accruals {
  earnedMinor: number;
  fixedCostMinor: number;
}

export interface Totals extends Accruals, EntryTotals {
  /** earnedMinor + extraIncomeMinor */
  incomeMinor: number;
  /** expenseMinor + fixedCostMinor */
  spentMinor: number;
  balanceMinor: number;
}

/** Counts every day of range, future days too. */
export function calculateAccruals(
  aggregate: DailyAggregate,
  range: DateRange,
): Accruals {
  const earnedMinor = sumBy(aggregate.incomeSources, source =>
    calculateSourceEarnings(source, range),
  );
  const fixedCostMinor = sumBy(aggregate.fixedCosts, fixedCost =>
    calculateFixedCostShare(fixedCost, range),
  );
  return {
    earnedMinor: roundAmount(earnedMinor, aggregate.precision),
    fixedCostMinor: roundAmount(fixedCostMinor, aggregate.precision),
  };
}

/**
 * Entries can have more decimals than the currency displays. Their totals are
 * rounded too, so that the balance equals its displayed parts.
 */
export function combineTotals(
  {earnedMinor, fixedCostMinor}: Accruals,
  entries: EntryTotals,
  precision: AmountPrecision,
): Totals {
  const extraIncomeMinor = roundAmount(entries.extraIncomeMinor, precision);
  const expenseMinor = roundAmount(entries.expenseMinor, precision);
  const incomeMinor = earnedMinor + extraIncomeMinor;
  const spentMinor = fixedCostMinor + expenseMinor;
  return {
    earnedMinor,
    fixedCostMinor,
    extraIncomeMinor,
    expenseMinor,
    entryCount: entries.entryCount,
    incomeMinor,
    spentMinor,
    balanceMinor: incomeMinor - spentMinor,
  };
}

/**
 * Totals range, which must lie within aggregate.range. Accruals stop after today,
 * which counts in full. Every entry counts, whatever its date.
 */
export function calculateTotals(
  aggregate: DailyAggregate,
  range: DateRange,
): Totals {
  const days = Object.entries(aggregate.totalsByDate)
    .filter(([date]) => date >= range.firstDate && date <= range.lastDate)
    .map(([, totals]) => totals);
  return combineTotals(
    calculateAccruals(aggregate, getTrackedRange(aggregate, range)),
    {
      expenseMinor: sumBy(days, day => day.expenseMinor),
      extraIncomeMinor: sumBy(days, day => day.extraIncomeMinor),
      entryCount: sumBy(days, day => day.entryCount),
    },
    aggregate.precision,
  );
}

/** Returns (incomeMinor - spentMinor) / incomeMinor, or null without income. */
export function calculateSavingsRate({
  incomeMinor,
  spentMinor,
}: Pick<Totals, 'incomeMinor' | 'spentMinor'>): number | null {
  return incomeMinor === 0 ? null : (incomeMinor - spentMinor) / incomeMinor;
}
