import {buildEntry, buildIncomeSource} from '../../../dev/samples/builders';
import type {SampleLedger} from '../../../dev/samples/sampleLedger';
import {createLedgerAggregate} from '../../../test/inMemoryDatabase';
import {MS_PER_HOUR} from '../dates/localTime';
import {createInsights, getInsightsRange} from './insights';

const TODAY = '2027-01-10';
const SALARY_TERMS = {amountMinor: 300_000, cycle: 'monthly'} as const;
const OFFICE_HOURS = {workStart: '09:00', workEnd: '17:00'};

async function readInsights(ledger: SampleLedger) {
  return createInsights(
    await createLedgerAggregate(
      ledger,
      getInsightsRange('last30Days', TODAY),
      TODAY,
    ),
  );
}

describe('createInsights', () => {
  it.each([
    ['all day', {}, 411],
    ['over 09:00–17:00', OFFICE_HOURS, 1233],
  ])(
    'gives the hourly rate of 3,000.00 monthly %s',
    async (_name, window, expectedMinor) => {
      const insights = await readInsights({
        incomeSources: [buildIncomeSource({...SALARY_TERMS, ...window})],
      });

      expect(insights.hourlyRateMinor).toBeCloseTo(expectedMinor, 0);
    },
  );

  it('counts the hours of overlapping windows once', async () => {
    const insights = await readInsights({
      incomeSources: [
        buildIncomeSource({amountMinor: 16_000, ...OFFICE_HOURS}),
        buildIncomeSource({
          amountMinor: 4000,
          workStart: '15:00',
          workEnd: '19:00',
        }),
      ],
    });

    expect(insights).toMatchObject({
      countedMs: 100 * MS_PER_HOUR,
      hourlyRateMinor: 2000,
    });
  });

  describe('with extra income', () => {
    const ledger = {
      incomeSources: [buildIncomeSource({amountMinor: 24_000})],
      entries: [
        buildEntry({
          localDate: TODAY,
          categoryId: 'gifts',
          amountMinor: 60_000,
        }),
      ],
    };

    it('leaves it out of the hourly rate', async () => {
      const insights = await readInsights(ledger);

      expect(insights.hourlyRateMinor).toBe(1000);
    });

    it('gives its share of all income', async () => {
      const insights = await readInsights(ledger);

      expect(insights.extraIncomeRatio).toBe(0.2);
    });

    it('gives each source its share of all income', async () => {
      const insights = await readInsights(ledger);

      expect(insights.sourceShares).toMatchObject([
        {label: 'Salary', amountMinor: 240_000, ratio: 0.8},
      ]);
    });
  });

  it('has no hourly rate without earnings', async () => {
    const insights = await readInsights({
      entries: [buildEntry({localDate: TODAY})],
    });

    expect(insights.hourlyRateMinor).toBeNull();
  });

  it('ignores an all-day window that ended before the range', async () => {
    const insights = await readInsights({
      incomeSources: [
        buildIncomeSource({startDate: '2026-01-01', endDate: '2026-06-01'}),
        buildIncomeSource(OFFICE_HOURS),
      ],
    });

    expect(insights.hasAllDayWindow).toBe(false);
  });
});

describe('getInsightsRange', () => {
  it.each([
    ['last30Days', '2026-12-12', '2027-01-10'],
    ['last90Days', '2026-10-13', '2027-01-10'],
    ['thisMonth', '2027-01-01', '2027-01-31'],
    ['thisYear', '2027-01-01', '2027-12-31'],
    ['allTime', '2000-01-01', '2027-01-10'],
  ] as const)('maps %s to %s through %s', (period, firstDate, lastDate) => {
    expect(getInsightsRange(period, TODAY)).toEqual({firstDate, lastDate});
  });
});
