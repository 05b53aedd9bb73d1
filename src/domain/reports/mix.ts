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
function roundSlices(
  aggregate: LedgerAggregate,
  slices: MixSlice[],
): MixSlice[] {
  let runningTotalMinor = 0;
  return slices.map(slice => {
    const previousMinor = roundAmount(runningTotalMinor, aggregate.precision);
    runningTotalMinor += slice.amountMinor;
    const roundedMinor = roundAmount(runningTotalMinor, aggregate.precision);
    return {...slice, amountMinor: roundedMinor - previousMinor};
  });
}

function rankSlices(slices: MixSlice[]): MixSlice[] {
  return slices
    .filter(slice => slice.amountMinor > 0)
    .sort((first, second) => second.amountMinor - first.amountMinor);
}

function listCategorySlices(
  aggregate: LedgerAggregate,
  type: EntryType,
): MixSlice[] {
  const trackedRange = getTrackedRange(aggregate, aggregate.range);
  const categories = aggregate.categories.filter(
    category => category.type === type,
  );
  const listSlices = (getAmountMinor: (id: string) => number): MixSlice[] =>
    roundSlices(
      aggregate,
      categories.map(({id, name, color}) => ({
        id,
        label: name,
        color,
        amountMinor: getAmountMinor(id),
      })),
    );
  // The totals round fixed costs and entries separately, so the slices do too.
  const fixedCostSlices = listSlices(id =>
    sumBy(
      aggregate.fixedCosts.filter(fixedCost => fixedCost.categoryId === id),
      fixedCost => calculateFixedCostShare(fixedCost, trackedRange),
    ),
  );
  const entrySlices = listSlices(
    id => aggregate.amountMinorByCategoryId[id] ?? 0,
  );
  return entrySlices.map((slice, index) => ({
    ...slice,
    amountMinor: slice.amountMinor + (fixedCostSlices[index]?.amountMinor ?? 0),
  }));
}

/** Returns entries and fixed costs by category over aggregate.range, largest first. */
export function calculateExpenseMix(aggregate: LedgerAggregate): MixSlice[] {
  return rankSlices(listCategorySlices(aggregate, 'expense'));
}

/**
 * Returns earnings by source and extra income by category over aggregate.range,
 * largest first. By default today counts with its full-day earnings.
 */
export function calculateIncomeMix(
  aggregate: LedgerAggregate,
  getEarnedMinor: (source: IncomeSource) => number = source =>
    calculateSourceEarnings(
      source,
      getTrackedRange(aggregate, aggregate.range),
    ),
): MixSlice[] {
  const sourceSlices = aggregate.incomeSources.map((source, sourceIndex) => ({
    id: source.id,
    label: source.name,
    color: getIncomeSourceColor(sourceIndex),
    amountMinor: getEarnedMinor(source),
  }));
  return rankSlices([
    ...roundSlices(aggregate, sourceSlices),
    ...listCategorySlices(aggregate, 'extraIncome'),
  ]);
}
