import {
  buildEntry,
  buildFixedCost,
  buildIncomeSource,
} from '../../../dev/samples/builders';
import type {SampleLedger} from '../../../dev/samples/sampleLedger';
import {createLedgerAggregate} from '../../../test/inMemoryDatabase';
import {getHomeRange} from './homeSummary';
import {calculateMonthOutlook} from './monthOutlook';

const SALARY = {cycle: 'monthly', amountMinor: 300_000} as const;

async function loadOutlook(today: string, ledger: SampleLedger) {
  return calculateMonthOutlook(
    await createLedgerAggregate(ledger, getHomeRange(today), today),
  );
}

describe('calculateMonthOutlook', () => {
  it('averages spending over tracked days only', async () => {
    const outlook = await loadOutlook('2027-04-20', {
      incomeSources: [buildIncomeSource({...SALARY, startDate: '2027-04-20'})],
      entries: [buildEntry({amountMinor: 6000, localDate: '2027-04-20'})],
    });

    expect(outlook).toMatchObject({
      averageDailyExpenseMinor: 6000,
      forecastMinor: 42_493,
    });
  });

  it('divides spending by the whole month of income', async () => {
    const outlook = await loadOutlook('2027-04-10', {
      incomeSources: [buildIncomeSource(SALARY)],
      entries: [buildEntry({amountMinor: 150_000, localDate: '2027-04-03'})],
    });

    expect(outlook.spentRatio).toBeCloseTo(0.507, 3);
  });

  it('has no spentRatio without income', async () => {
    const outlook = await loadOutlook('2027-01-21', {entries: [buildEntry()]});

    expect(outlook.spentRatio).toBeNull();
  });

  it('ignores entries of the previous month', async () => {
    const outlook = await loadOutlook('2027-04-10', {
      entries: [buildEntry({localDate: '2027-03-31'})],
    });

    expect(outlook.spentMinor).toBe(0);
  });

  it('forecasts a fixed cost once, not as part of the average', async () => {
    const outlook = await loadOutlook('2027-04-01', {
      incomeSources: [buildIncomeSource({amountMinor: 24_000})],
      fixedCosts: [buildFixedCost({amountMinor: 182_500})],
    });

    expect(outlook.forecastMinor).toBe(540_000);
  });

  it('sums the earnings of the 22 work days of April, even on a day off', async () => {
    const outlook = await loadOutlook('2027-04-03', {
      incomeSources: [
        buildIncomeSource({amountMinor: 10_000, workDays: [1, 2, 3, 4, 5]}),
      ],
    });

    expect(outlook.forecastMinor).toBe(220_000);
  });
});
