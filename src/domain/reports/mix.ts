import {getIncomeSourceColor} from '../../data/categoryColors';
import type {EntryType} from '../entries/entry';
import {roundAmount} from '../money/precision';
import {calculateFixedCostShare} from '../recurring/fixedCost';
import {
  calculateSourceEarnings,
  type IncomeSource,
} from '../recurring/incomeSource';
import {sumBy} from '../sumBy';
import {getTrackedRange, type LedgerAggregate} from './ledgerAggregate';

/** One income source's or category's part of a total. */
export interface MixSlice {
  /** The id of the income source or category. */
  id: string;
  label: string;
  color: string;
  amountMinor: number;
}

/** Rounds the running total, so that the slices add up to the rounded total. */
function roundSlices(ledger: LedgerAggregate, slices: MixSlice[]): MixSlice[] {
  let runningTotalMinor = 0;
  return slices.map(slice => {
    const previousMinor = roundAmount(runningTotalMinor, ledger.precision);
    runningTotalMinor += slice.amountMinor;
    const roundedMinor = roundAmount(runningTotalMinor, ledger.precision);
    return {...slice, amountMinor: roundedMinor - previousMinor};
  });
}

function rankSlices(slices: MixSlice[]): MixSlice[] {
  return slices
    .filter(slice => slice.amountMinor > 0)
    .sort((first, second) => second.amountMinor - first.amountMinor);
}

function listCategorySlices(
  ledger: LedgerAggregate,
  type: EntryType,
): MixSlice[] {
  const trackedRange = getTrackedRange(ledger, ledger.range);
  const fixedCostSlices = ledger.categories
    .filter(category => category.type === type)
    .map(({id, name, color}) => ({
      id,
      label: name,
      color,
      amountMinor: sumBy(
        ledger.fixedCosts.filter(fixedCost => fixedCost.categoryId === id),
        fixedCost => calculateFixedCostShare(fixedCost, trackedRange),
      ),
    }));
  return roundSlices(ledger, fixedCostSlices).map(slice => ({
    ...slice,
    amountMinor:
      slice.amountMinor + (ledger.amountMinorByCategoryId[slice.id] ?? 0),
  }));
}

/** Returns entries and fixed costs by category over ledger.range, largest first. */
export function calculateExpenseMix(ledger: LedgerAggregate): MixSlice[] {
  return rankSlices(listCategorySlices(ledger, 'expense'));
}

/**
 * Returns earnings by source and extra income by category over ledger.range,
 * largest first. By default today counts with its full-day earnings.
 */
export function calculateIncomeMix(
  ledger: LedgerAggregate,
  getEarnedMinor: (source: IncomeSource) => number = source =>
    calculateSourceEarnings(source, getTrackedRange(ledger, ledger.range)),
): MixSlice[] {
  const sourceSlices = ledger.incomeSources.map((source, sourceIndex) => ({
    id: source.id,
    label: source.name,
    color: getIncomeSourceColor(sourceIndex),
    amountMinor: getEarnedMinor(source),
  }));
  return rankSlices([
    ...roundSlices(ledger, sourceSlices),
    ...listCategorySlices(ledger, 'extraIncome'),
  ]);
}
