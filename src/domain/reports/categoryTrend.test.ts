import {buildEntry} from '../../../dev/samples/builders';
import {createLedgerAggregate} from '../../../test/inMemoryDatabase';
import {createCategoryTrend, getCategoryTrendRange} from './categoryTrend';

const TODAY = '2027-03-10';

describe('createCategoryTrend', () => {
  it.each([
    ['includes', '2027-01-01', 2000],
    ['excludes', '2027-01-02', 3000],
  ])(
    '%s January in the average when tracking starts on %s',
    async (_verb, localDate, expectedMinor) => {
      const entries = [
        buildEntry({localDate, amountMinor: 1000}),
        buildEntry({localDate: '2027-02-15', amountMinor: 3000}),
      ];
      const ledger = await createLedgerAggregate(
        {entries},
        getCategoryTrendRange(TODAY),
        TODAY,
      );

      const trend = createCategoryTrend(ledger, 'food');

      expect(trend.monthlyAverageMinor).toBe(expectedMinor);
    },
  );
});
