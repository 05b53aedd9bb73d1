import {MS_PER_DAY} from '../dates/localDate';
import {
  type AmountPrecision,
  type AmountSign,
  getAmountSign,
  roundAmount,
} from '../money/precision';
import {summarizeDay} from '../reports/daySummary';
import type {DailyAggregate} from '../reports/ledgerAggregate';
import {calculateBarScale} from './barScale';
import {
  calculateEarnedAmount,
  type EarningWindow,
  listEarningWindows,
} from './earningWindows';

/** Everything needed to evaluate today's balance at any time, as plain data. */
export interface LiveDay {
  windows: EarningWindow[];
  extraIncomeMinor: number;
  /** Expense entries plus today's share of fixed costs. */
  spentMinor: number;
  precision: AmountPrecision;
}

export interface LiveBalance {
  /** Unrounded. */
  earnedMinor: number;
  balanceMinor: number;
  sign: AmountSign;
  scaleMinor: number;
}

export function createLiveDay(aggregate: DailyAggregate): LiveDay {
  const {extraIncomeMinor, spentMinor} = summarizeDay(
    aggregate,
    aggregate.today,
  );
  return {
    windows: listEarningWindows(aggregate.incomeSources, aggregate.today),
    extraIncomeMinor,
    spentMinor,
    precision: aggregate.precision,
  };
}

/** Runs on the UI thread for every frame of Home. */
export function calculateLiveBalance(
  day: LiveDay,
  msOfDay: number,
): LiveBalance {
  'worklet';
  const {windows, precision} = day;
  const earnedMinor = calculateEarnedAmount(windows, msOfDay);
  const balanceMinor =
    roundAmount(earnedMinor, precision) + day.extraIncomeMinor - day.spentMinor;
  const largestMinor = Math.max(
    calculateEarnedAmount(windows, MS_PER_DAY),
    Math.abs(balanceMinor),
  );
  return {
    earnedMinor,
    balanceMinor,
    sign: getAmountSign(balanceMinor, precision),
    scaleMinor: calculateBarScale(roundAmount(largestMinor, precision)),
  };
}

/** Returns the largest magnitude that the balance of day has at any time. */
export function calculateLargestBalance(day: LiveDay): number {
  return Math.max(
    Math.abs(calculateLiveBalance(day, 0).balanceMinor),
    Math.abs(calculateLiveBalance(day, MS_PER_DAY).balanceMinor),
  );
}
