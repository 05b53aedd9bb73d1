import {
  buildEntry,
  buildFixedCost,
  buildIncomeSource,
} from '../../../dev/samples/builders';
import type {SampleLedger} from '../../../dev/samples/sampleLedger';
import {createLedgerAggregate} from '../../../test/inMemoryDatabase';
import {getYearRange} from '../dates/localDate';
import {createAnnualSummary} from './annualSummary';

const incomeSources = [buildIncomeSource({amountMinor: 24_000})];

async function readSummary(ledger: SampleLedger, today: string, year = 2027) {
  return createAnnualSummary(
    await createLedgerAggregate(ledger, getYearRange(year), today),
  );
}

describe('createAnnualSummary', () => {
  it('totals 36,000.00 for 3,000.00 monthly', async () => {
    const salary = buildIncomeSource({amountMinor: 300_000, cycle: 'monthly'});

    const summary = await readSummary({incomeSources: [salary]}, '2028-01-05');

    expect(summary.earnedMinor).toBe(3_600_000);
  });

  it('has 366 days in a leap year', async () => {
    const summary = await readSummary({incomeSources}, '2029-01-01', 2028);

    expect(summary.greenDayCount).toBe(366);
  });

  it('counts neither today nor a zero balance as green or red', async () => {
    const entries = [
      buildEntry({localDate: '2027-01-02', amountMinor: 24_000}),
      buildEntry({localDate: '2027-01-03', amountMinor: 24_001}),
    ];

    const summary = await readSummary({incomeSources, entries}, '2027-01-10');

    expect(summary).toMatchObject({greenDayCount: 7, redDayCount: 1});
  });

  it('ends a streak at a red day', async () => {
    const entries = [
      buildEntry({localDate: '2027-02-05', amountMinor: 30_000}),
    ];

    const summary = await readSummary({incomeSources, entries}, '2027-02-20');

    expect(summary.longestStreakDayCount).toBe(35);
  });

  it('leaves today out of a streak', async () => {
    const summary = await readSummary({incomeSources}, '2027-01-10');

    expect(summary.longestStreakDayCount).toBe(9);
  });

  it('picks the best month by balance, not by savings rate', async () => {
    const entries = [
      buildEntry({localDate: '2027-01-05', amountMinor: 50_000}),
    ];

    const summary = await readSummary({incomeSources, entries}, '2027-03-10');

    expect(summary.bestMonth).toMatchObject({
      month: '2027-01',
      balanceMinor: 694_000,
    });
  });

  it('never picks an untracked month over a negative one', async () => {
    const fixedCosts = [buildFixedCost({startDate: '2027-03-01'})];

    const summary = await readSummary({fixedCosts}, '2027-04-30');

    expect(summary.bestMonth).toMatchObject({
      month: '2027-04',
      balanceMinor: -180_000,
    });
  });

  it('has no best month before tracking starts', async () => {
    const summary = await readSummary({incomeSources}, '2027-04-30', 2026);

    expect(summary.bestMonth).toBeNull();
  });

  it('lists the five largest categories as shares of all spending', async () => {
    const entries = Object.entries({
      food: 200,
      coffee: 800,
      fun: 4000,
      home: 2500,
      bills: 1500,
      travel: 1000,
    }).map(([categoryId, amountMinor]) =>
      buildEntry({categoryId, amountMinor}),
    );

    const {topCategories} = await readSummary({entries}, '2027-04-30');

    expect(
      topCategories.map(({category, ratio}) => [category.id, ratio]),
    ).toEqual([
      ['fun', 0.4],
      ['home', 0.25],
      ['bills', 0.15],
      ['travel', 0.1],
      ['coffee', 0.08],
    ]);
  });
});
