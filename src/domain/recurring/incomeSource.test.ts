import {buildIncomeSource} from '../../../dev/samples/builders';
import {getDayRange, getMonthRange, getYearRange} from '../dates/localDate';
import {calculateSourceEarnings} from './incomeSource';

const THURSDAY = getDayRange('2027-01-21');
const SATURDAY = getDayRange('2027-01-23');
const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];

describe('calculateSourceEarnings', () => {
  it.each([
    ['monthly', 300_000, null, 9863.01],
    ['biweekly', 140_000, null, 10_000],
    ['weekly', 70_000, null, 10_000],
    ['daily', 24_000, null, 24_000],
    ['yearly', 3_650_000, null, 10_000],
    ['custom', 45_000, 45, 1000],
  ] as const)(
    'gives one day of a %s cycle',
    (cycle, amountMinor, customDays, expectedMinor) => {
      const source = buildIncomeSource({cycle, amountMinor, customDays});

      expect(calculateSourceEarnings(source, THURSDAY)).toBeCloseTo(
        expectedMinor,
      );
    },
  );

  it('includes startDate and excludes endDate', () => {
    const source = buildIncomeSource({
      amountMinor: 100,
      startDate: '2027-01-10',
      endDate: '2027-01-13',
    });

    expect(calculateSourceEarnings(source, getMonthRange('2027-01'))).toBe(300);
  });

  it('earns on 29 February', () => {
    const source = buildIncomeSource({amountMinor: 100});

    expect(calculateSourceEarnings(source, getMonthRange('2028-02'))).toBe(
      2900,
    );
  });

  it.each([
    ['100.00 on a weekday', THURSDAY, 10_000],
    ['nothing at the weekend', SATURDAY, 0],
    [
      '100.00 on each of the 261 work days of 2027',
      getYearRange(2027),
      2_610_000,
    ],
  ])(
    'earns %s for 500.00 weekly, Monday to Friday',
    (_title, range, expectedMinor) => {
      const source = buildIncomeSource({
        cycle: 'weekly',
        amountMinor: 50_000,
        workDays: MONDAY_TO_FRIDAY,
      });

      expect(calculateSourceEarnings(source, range)).toBeCloseTo(expectedMinor);
    },
  );

  it('earns a daily amount unchanged on each work day', () => {
    const source = buildIncomeSource({
      amountMinor: 24_000,
      workDays: MONDAY_TO_FRIDAY,
    });

    expect(calculateSourceEarnings(source, THURSDAY)).toBe(24_000);
  });
});
