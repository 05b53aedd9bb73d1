import {
  buildEntry,
  buildFixedCost,
  buildIncomeSource,
} from '../../../dev/samples/builders';
import type {SampleLedger} from '../../../dev/samples/sampleLedger';
import {createLedgerAggregate} from '../../../test/inMemoryDatabase';
import {
  type DateRange,
  getDayRange,
  getMonthRange,
  getYearRange,
} from '../dates/localDate';
import {calculateSavingsRate, calculateTotals} from './totals';

const JANUARY = getMonthRange('2027-01');
const salary = buildIncomeSource({amountMinor: 300_000, cycle: 'monthly'});

async function readTotals(
  ledger: SampleLedger,
  range: DateRange,
  today = '2027-12-31',
) {
  return calculateTotals(
    await createLedgerAggregate(ledger, getYearRange(2027), today),
    range,
  );
}

describe('calculateTotals', () => {
  it.each([
    ['a day', getDayRange('2027-02-10'), 9863],
    ['February', getMonthRange('2027-02'), 276_164],
    ['the year', getYearRange(2027), 3_600_000],
  ])(
    'rounds 3,000.00 monthly once for %s',
    async (_name, range, expectedMinor) => {
      const totals = await readTotals({incomeSources: [salary]}, range);

      expect(totals.earnedMinor).toBe(expectedMinor);
    },
  );

  it('rounds half of 1,147.01 up despite floating-point error', async () => {
    const wage = buildIncomeSource({
      amountMinor: 114_701,
      cycle: 'weekly',
      workDays: [4, 5],
    });

    const totals = await readTotals(
      {incomeSources: [wage]},
      getDayRange('2027-01-21'),
    );

    expect(totals.earnedMinor).toBe(57_351);
  });

  it('counts today in full and no later day', async () => {
    const totals = await readTotals(
      {incomeSources: [buildIncomeSource()]},
      JANUARY,
      '2027-01-10',
    );

    expect(totals.earnedMinor).toBe(240_000);
  });

  it('follows the 261 work days of the year', async () => {
    const source = buildIncomeSource({
      amountMinor: 50_000,
      cycle: 'weekly',
      workDays: [1, 2, 3, 4, 5],
    });

    const totals = await readTotals(
      {incomeSources: [source]},
      getYearRange(2027),
    );

    expect(totals.earnedMinor).toBe(2_610_000);
  });

  it('adds fixed costs to expense entries', async () => {
    const totals = await readTotals(
      {
        fixedCosts: [buildFixedCost()],
        entries: [buildEntry({amountMinor: 2500})],
      },
      JANUARY,
    );

    expect(totals.spentMinor).toBe(188_500);
  });

  it('adds extra income to earnings', async () => {
    const entries = [buildEntry({categoryId: 'gifts', amountMinor: 5000})];

    const totals = await readTotals(
      {incomeSources: [salary], entries},
      JANUARY,
    );

    expect(totals.incomeMinor).toBe(310_753);
  });

  it('excludes entries outside range', async () => {
    const entries = [
      buildEntry({localDate: '2027-01-31', amountMinor: 100}),
      buildEntry({localDate: '2027-02-01', amountMinor: 200}),
    ];

    const totals = await readTotals({entries}, JANUARY);

    expect(totals.expenseMinor).toBe(100);
  });
});

describe('calculateSavingsRate', () => {
  it.each([
    [100_000, 64_000, 0.36],
    [100_000, 0, 1],
    [100_000, 150_000, -0.5],
    [0, 5000, null],
    [0, 0, null],
  ])(
    'maps income %d and spending %d to %s',
    (incomeMinor, spentMinor, expectedRate) => {
      expect(calculateSavingsRate({incomeMinor, spentMinor})).toBe(
        expectedRate,
      );
    },
  );
});
