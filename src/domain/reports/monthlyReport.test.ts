import {
  buildEntry,
  buildFixedCost,
  buildIncomePeriod,
  buildIncomeSource,
} from '../../../dev/samples/builders';
import type {SampleLedger} from '../../../dev/samples/sampleLedger';
import {createLedgerAggregate} from '../../../test/inMemoryDatabase';
import {buildAmountFormat} from '../../../test/regions';
import {getMonthRange} from '../dates/localDate';
import {createMonthlyReport, describeEarnings} from './monthlyReport';

const SALARY_TERMS = {amountMinor: 300_000, cycle: 'monthly'} as const;
const salary = buildIncomeSource(SALARY_TERMS);
const weekdayPay = buildIncomeSource({
  amountMinor: 50_000,
  cycle: 'weekly',
  workDays: [1, 2, 3, 4, 5],
});
const raisedSalary = buildIncomeSource({
  periods: [
    buildIncomePeriod({...SALARY_TERMS, endDate: '2027-02-15'}),
    buildIncomePeriod({
      amountMinor: 360_000,
      cycle: 'monthly',
      startDate: '2027-02-15',
    }),
  ],
});
const format = buildAmountFormat();

async function readFebruary(ledger: SampleLedger, today = '2027-03-10') {
  return createMonthlyReport(
    await createLedgerAggregate(ledger, getMonthRange('2027-02'), today),
  );
}

describe('createMonthlyReport', () => {
  it('includes extra income and fixed costs in the savings rate', async () => {
    const report = await readFebruary({
      incomeSources: [buildIncomeSource()],
      fixedCosts: [buildFixedCost()],
      entries: [
        buildEntry({
          localDate: '2027-02-05',
          categoryId: 'gifts',
          amountMinor: 28_000,
        }),
      ],
    });

    expect(report.savingsRate).toBe(0.76);
  });

  it.each([
    ['an empty ledger', {}],
    [
      'a ledger that starts later',
      {entries: [buildEntry({localDate: '2027-03-01'})]},
    ],
  ])('is empty for %s', async (_name, ledger) => {
    const report = await readFebruary(ledger);

    expect(report.isEmpty).toBe(true);
  });

  it('is not empty when the only entry is dated tomorrow', async () => {
    const report = await readFebruary(
      {entries: [buildEntry({localDate: '2027-02-11'})]},
      '2027-02-10',
    );

    expect(report.isEmpty).toBe(false);
  });
});

describe('describeEarnings', () => {
  it.each([
    ['one rate', [salary], '(28 days at about $98.63)'],
    ['a raise', [raisedSalary], '(28 days averaging about $108.49)'],
    ['work days', [weekdayPay], '(20 paid days at about $100.00)'],
    [
      'two schedules',
      [salary, weekdayPay],
      '(28 days averaging about $170.06)',
    ],
    [
      'a start on the last day',
      [buildIncomeSource({...SALARY_TERMS, startDate: '2027-02-28'})],
      '(1 day at about $98.63)',
    ],
    [
      'a pause',
      [buildIncomeSource({...SALARY_TERMS, endDate: '2027-02-11'})],
      '(10 paid days at about $98.63)',
    ],
  ])('explains a month with %s', async (_name, incomeSources, expectedText) => {
    const report = await readFebruary({incomeSources});

    expect(describeEarnings(report, format)).toContain(expectedText);
  });

  it('counts the current month through today', async () => {
    const report = await readFebruary({incomeSources: [salary]}, '2027-02-10');

    expect(describeEarnings(report, format)).toContain(
      '(10 days at about $98.63)',
    );
  });

  it('returns null without earnings', async () => {
    const report = await readFebruary({entries: [buildEntry()]});

    expect(describeEarnings(report, format)).toBeNull();
  });
});
