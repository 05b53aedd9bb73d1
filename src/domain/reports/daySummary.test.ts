import {
  buildEntry,
  buildFixedCost,
  buildIncomeSource,
} from '../../../dev/samples/builders';
import type {SampleLedger} from '../../../dev/samples/sampleLedger';
import {createLedgerAggregate} from '../../../test/inMemoryDatabase';
import {getMonthRange} from '../dates/localDate';
import {countDaysBySign, summarizeDay, summarizeDays} from './daySummary';

const TODAY = '2027-01-21';
const PAST_DATE = '2027-01-16';
const JANUARY = getMonthRange('2027-01');

const dailyPay = buildIncomeSource({amountMinor: 24_000});
const salary = buildIncomeSource({amountMinor: 300_000, cycle: 'monthly'});

const buildExpense = (amountMinor: number, localDate = PAST_DATE) =>
  buildEntry({amountMinor, localDate});

async function readDay(ledger: SampleLedger, date = PAST_DATE) {
  return summarizeDay(
    await createLedgerAggregate(ledger, JANUARY, TODAY),
    date,
  );
}

describe('summarizeDay', () => {
  describe('shade', () => {
    it.each([
      [0, 'positive', 4],
      [1, 'positive', 3],
      [12_000, 'positive', 3],
      [12_001, 'positive', 2],
      [18_000, 'positive', 2],
      [18_001, 'positive', 1],
      [24_000, 'zero', null],
      [29_999, 'negative', 1],
      [30_000, 'negative', 2],
      [36_000, 'negative', 3],
      [47_999, 'negative', 3],
      [48_000, 'negative', 4],
    ])(
      'with %i spent of 24000 is %s, level %s',
      async (spentMinor, sign, shadeLevel) => {
        const entries = spentMinor > 0 ? [buildExpense(spentMinor)] : [];

        const day = await readDay({incomeSources: [dailyPay], entries});

        expect(day).toMatchObject({sign, shadeLevel});
      },
    );

    it('is level 4 without spending, although earnings are rounded down', async () => {
      const day = await readDay({incomeSources: [salary]});

      expect(day).toMatchObject({balanceMinor: 9863, shadeLevel: 4});
    });

    it('is neutral when spending equals the rounded earnings', async () => {
      const day = await readDay({
        incomeSources: [salary],
        entries: [buildExpense(9863)],
      });

      expect(day).toMatchObject({sign: 'zero', shadeLevel: null});
    });

    it('is level 4 for any balance without earnings', async () => {
      const day = await readDay({entries: [buildExpense(1)]});

      expect(day).toMatchObject({sign: 'negative', shadeLevel: 4});
    });

    it('is neutral when the currency displays the balance as zero', async () => {
      const ledger = await createLedgerAggregate(
        {entries: [buildExpense(40)]},
        JANUARY,
        TODAY,
      );
      const precision = {minorDigits: 0, storedMinorDigits: 2};

      const day = summarizeDay({...ledger, precision}, PAST_DATE);

      expect(day).toMatchObject({sign: 'zero', shadeLevel: null});
    });

    it('counts the share of fixed costs as spending', async () => {
      const day = await readDay({
        incomeSources: [dailyPay],
        fixedCosts: [buildFixedCost()],
      });

      expect(day).toMatchObject({balanceMinor: 18_000, shadeLevel: 3});
    });
  });

  describe('status', () => {
    const incomeSources = [buildIncomeSource({startDate: '2027-01-10'})];

    it.each([
      ['2027-01-09', 'untracked', 0],
      ['2027-01-10', 'finished', 24_000],
      ['2027-01-21', 'inProgress', 24_000],
      ['2027-01-22', 'future', 0],
    ])(
      'of %s is %s, earning %i, with income from 10 January',
      async (date, status, earnedMinor) => {
        const day = await readDay({incomeSources}, date);

        expect(day).toMatchObject({status, earnedMinor});
      },
    );

    it('is finished after an entry that precedes the first income', async () => {
      const entries = [buildExpense(500, '2027-01-05')];

      const day = await readDay({incomeSources, entries}, '2027-01-06');

      expect(day.status).toBe('finished');
    });

    it('is untracked for today in an empty ledger', async () => {
      const day = await readDay({}, TODAY);

      expect(day.status).toBe('untracked');
    });

    it('is future and unshaded for tomorrow with an entry', async () => {
      const entries = [buildExpense(500, '2027-01-22')];

      const day = await readDay({incomeSources, entries}, '2027-01-22');

      expect(day).toMatchObject({
        status: 'future',
        shadeLevel: null,
        entryCount: 1,
      });
    });
  });
});

describe('countDaysBySign', () => {
  it('leaves out today, a zero balance, and untracked and future days', async () => {
    const ledger = await createLedgerAggregate(
      {
        incomeSources: [buildIncomeSource({startDate: '2027-01-16'})],
        entries: [
          buildExpense(30_000, '2027-01-16'),
          buildExpense(24_000, '2027-01-17'),
          buildExpense(500, '2027-01-22'),
        ],
      },
      JANUARY,
      TODAY,
    );

    const counts = countDaysBySign(summarizeDays(ledger, JANUARY));

    expect(counts).toEqual({greenDayCount: 3, redDayCount: 1});
  });
});
