import {buildEntry} from '../../../dev/samples/builders';
import {createLedgerAggregate} from '../../../test/inMemoryDatabase';
import {getDayRange} from '../dates/localDate';
import {addAmountToToday, removeAmountFromToday} from './entryImpact';
import {createLiveDay} from './liveBalance';

const TODAY = '2027-01-21';

describe('the preview of a new entry', () => {
  it('counts extra income as income', async () => {
    const aggregate = await createLedgerAggregate(
      {},
      getDayRange(TODAY),
      TODAY,
    );

    const preview = addAmountToToday(aggregate, {
      type: 'extraIncome',
      amountMinor: 2000,
    });

    expect(createLiveDay(preview)).toMatchObject({
      extraIncomeMinor: 2000,
      spentMinor: 0,
    });
  });
});

describe('the preview of an edit', () => {
  it('spends 20 when 12.50, which is shown as 13, becomes 20', async () => {
    const entry = buildEntry({amountMinor: 1250});
    const aggregate = {
      ...(await createLedgerAggregate(
        {entries: [entry]},
        getDayRange(TODAY),
        TODAY,
      )),
      precision: {minorDigits: 0, storedMinorDigits: 2},
    };

    const preview = addAmountToToday(removeAmountFromToday(aggregate, entry), {
      type: 'expense',
      amountMinor: 2000,
    });

    expect(createLiveDay(preview).spentMinor).toBe(2000);
  });
});
