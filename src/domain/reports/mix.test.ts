import {
  buildEntry,
  buildFixedCost,
  buildIncomeSource,
} from '../../../dev/samples/builders';
import type {SampleLedger} from '../../../dev/samples/sampleLedger';
import {createLedgerAggregate} from '../../../test/inMemoryDatabase';
import {DEFAULT_CATEGORIES} from '../../data/defaultCategories';
import {getMonthRange} from '../dates/localDate';
import {sumBy} from '../sumBy';
import {calculateExpenseMix, calculateIncomeMix, type MixSlice} from './mix';

function readTenDays(ledger: SampleLedger) {
  return createLedgerAggregate(ledger, getMonthRange('2027-01'), '2027-01-10');
}

function listAmounts(mix: MixSlice[]) {
  return mix.map(slice => [slice.label, slice.amountMinor]);
}

describe('calculateExpenseMix', () => {
  it('sums expenses by category, largest first', async () => {
    const ledger = await readTenDays({
      entries: [
        buildEntry({localDate: '2027-01-02', amountMinor: 1000}),
        buildEntry({localDate: '2027-01-03', amountMinor: 1500}),
        buildEntry({
          localDate: '2027-01-03',
          categoryId: 'fun',
          amountMinor: 4000,
        }),
      ],
    });

    expect(listAmounts(calculateExpenseMix(ledger))).toEqual([
      ['Fun', 4000],
      ['Food', 2500],
    ]);
  });

  it('adds a fixed cost to the entries of its category', async () => {
    const ledger = await readTenDays({
      fixedCosts: [buildFixedCost()],
      entries: [buildEntry({localDate: '2027-01-02', categoryId: 'home'})],
    });

    expect(listAmounts(calculateExpenseMix(ledger))).toEqual([
      ['Home', 61_000],
    ]);
  });

  it('rounds 12.50 and 12.50 to 13 and 12 when no decimals are shown', async () => {
    const ledger = await readTenDays({
      entries: ['food', 'fun'].map(categoryId =>
        buildEntry({localDate: '2027-01-02', categoryId, amountMinor: 1250}),
      ),
    });
    const precision = {minorDigits: 0, storedMinorDigits: 2};

    expect(listAmounts(calculateExpenseMix({...ledger, precision}))).toEqual([
      ['Food', 1300],
      ['Fun', 1200],
    ]);
  });

  it('keeps an archived category', async () => {
    const ledger = await readTenDays({
      categories: DEFAULT_CATEGORIES.map(category => ({
        ...category,
        archived: category.id === 'food',
      })),
      entries: [buildEntry({localDate: '2027-01-02'})],
    });

    expect(listAmounts(calculateExpenseMix(ledger))).toEqual([['Food', 1000]]);
  });

  it('excludes extra income', async () => {
    const ledger = await readTenDays({
      entries: [buildEntry({localDate: '2027-01-02', categoryId: 'gifts'})],
    });

    expect(calculateExpenseMix(ledger)).toEqual([]);
  });
});

describe('calculateIncomeMix', () => {
  it('ranks earnings by source with extra income by category', async () => {
    const ledger = await readTenDays({
      incomeSources: [
        buildIncomeSource(),
        buildIncomeSource({name: 'Tutoring', amountMinor: 1000}),
      ],
      entries: [
        buildEntry({
          localDate: '2027-01-02',
          categoryId: 'gifts',
          amountMinor: 50_000,
        }),
      ],
    });

    expect(listAmounts(calculateIncomeMix(ledger))).toEqual([
      ['Salary', 240_000],
      ['Gifts', 50_000],
      ['Tutoring', 10_000],
    ]);
  });

  it('keeps the past earnings of a deleted source', async () => {
    const ledger = await readTenDays({
      incomeSources: [buildIncomeSource({endDate: '2027-01-03', deletedAt: 1})],
    });

    expect(listAmounts(calculateIncomeMix(ledger))).toEqual([
      ['Salary', 48_000],
    ]);
  });

  it('rounds three slices of 3.333 to a total of 10.00', async () => {
    const ledger = await readTenDays({
      incomeSources: ['A', 'B', 'C'].map(name =>
        buildIncomeSource({
          name,
          amountMinor: 100,
          cycle: 'custom',
          customDays: 3,
        }),
      ),
    });

    const mix = calculateIncomeMix(ledger);

    expect(sumBy(mix, slice => slice.amountMinor)).toBe(1000);
  });
});
