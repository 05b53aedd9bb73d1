import {buildEntry, buildIncomeSource} from '../dev/samples/builders';
import {renderApp} from './renderApp';
import {addExpense, openTab, pressButton} from './userActions';

const ledger = {incomeSources: [buildIncomeSource()], entries: [buildEntry()]};

/** Returns a function that lists the date ranges aggregated since this call. */
function spyOnAggregates({connection}: Awaited<ReturnType<typeof renderApp>>) {
  const execute = jest.spyOn(connection, 'execute');
  return () => {
    const calls = execute.mock.calls.filter(([sql]) => sql.includes('TOTAL('));
    return [...new Set(calls.map(([, parameters]) => parameters.join(' to ')))];
  };
}

describe.each(['Calendar', 'Report'])('the %s tab', tabName => {
  it('aggregates only the month that it shows', async () => {
    const device = await renderApp({ledger});
    await openTab(tabName);
    const listRanges = spyOnAggregates(device);

    await pressButton('Previous month');

    expect(listRanges()).toEqual(['2026-12-01 to 2026-12-31']);
  });

  it('is not read again while hidden', async () => {
    const device = await renderApp({ledger});
    await openTab(tabName);
    await pressButton('Previous month');
    await openTab('Home');
    const listRanges = spyOnAggregates(device);

    await addExpense('Food', '5');

    expect(listRanges()).toEqual([
      '2027-01-21 to 2027-01-21',
      '2027-01-01 to 2027-01-31',
    ]);
  });
});
