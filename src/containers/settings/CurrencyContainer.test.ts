import {screen} from '@testing-library/react-native';
import {
  buildEntry,
  buildFixedCost,
  buildIncomePeriod,
  buildIncomeSource,
} from '../../../dev/samples/builders';
import {getBalanceText} from '../../../test/liveValues';
import {renderApp} from '../../../test/renderApp';
import {
  addExpense,
  fillField,
  openTab,
  pressButton,
  selectOption,
} from '../../../test/userActions';

const entries = [buildEntry({amountMinor: 1250})];
const fixedCosts = [buildFixedCost({amountMinor: 1250, cycle: 'daily'})];
const incomeSources = [
  buildIncomeSource({
    periods: [
      buildIncomePeriod({amountMinor: 20_025, endDate: '2027-01-10'}),
      buildIncomePeriod({
        amountMinor: 24_050,
        startDate: '2027-01-10',
        workDays: [1, 2, 3, 4, 5],
      }),
    ],
  }),
];

async function selectCurrency(code: string) {
  await openTab('Settings');
  await pressButton(/^Currency/);
  await fillField('Search currencies', code);
  await selectOption(new RegExp(`, ${code}$`));
}

async function changeCurrencies(codes: string[]) {
  for (const code of codes) {
    await selectCurrency(code);
    await pressButton(`Change to ${code}`);
  }
}

describe('the relabel warning', () => {
  it.each([
    ['USD', 'EUR', 'For example, $12.50 becomes €12.50'],
    ['USD', 'JPY', 'For example, $12.50 becomes ¥13'],
    ['JPY', 'USD', 'For example, ¥500 becomes $500.00'],
  ])(
    'gives an example from %s to %s',
    async (currencyCode, nextCode, expectedLabel) => {
      await renderApp({ledger: {currencyCode}});

      await selectCurrency(nextCode);

      expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
    },
  );

  it('changes nothing when cancelled', async () => {
    const {repositories} = await renderApp();
    await selectCurrency('EUR');

    await pressButton('Cancel');

    expect(await repositories.settings.getSettings()).toMatchObject({
      currencyCode: 'USD',
    });
  });
});

describe('a currency change', () => {
  it.each([
    [['KWD'], /\D12\.500$/],
    [['KWD', 'JPY'], /^−¥13$/],
    [['KWD', 'JPY', 'USD'], /^−\$12\.50$/],
  ])('shows USD 12.50 after %j as %s', async (codes, expectedPattern) => {
    await renderApp({ledger: {entries}});

    await changeCurrencies(codes);
    await openTab('Home');

    expect(getBalanceText()).toMatch(expectedPattern);
  });

  it('keeps every income period and its work days', async () => {
    const {repositories} = await renderApp({ledger: {incomeSources}});

    await changeCurrencies(['KWD', 'JPY', 'USD']);

    const [source] = await repositories.incomeSources.listAll();
    expect(source.periods).toMatchObject([
      {amountMinor: 200_250, workDays: [0, 1, 2, 3, 4, 5, 6]},
      {amountMinor: 240_500, workDays: [1, 2, 3, 4, 5]},
    ]);
  });

  it('keeps the daily share of a fixed cost', async () => {
    await renderApp({ledger: {fixedCosts}});

    await changeCurrencies(['KWD', 'JPY', 'USD']);
    await openTab('Home');

    expect(getBalanceText()).toBe('−$12.50');
  });

  it('keeps the decimals of an entry that is saved without retyping', async () => {
    const {repositories} = await renderApp({ledger: {entries}});
    await changeCurrencies(['JPY']);
    await openTab('Home');

    await pressButton(/^Food.*¥13/);
    await fillField('Note', 'Lunch');
    await pressButton('Save');

    expect(await repositories.entries.listMatching({})).toMatchObject([
      {amountMinor: 1250, note: 'Lunch'},
    ]);
  });

  it('keeps the decimals of a fixed cost that is saved without retyping', async () => {
    const {repositories} = await renderApp({ledger: {fixedCosts}});
    await changeCurrencies(['JPY']);
    await pressButton(/^Fixed costs/);

    await pressButton('Edit Rent');
    await fillField('Name', 'Flat');
    await pressButton('Save');

    expect(await repositories.fixedCosts.listAll()).toMatchObject([
      {name: 'Flat', periods: [{amountMinor: 1250}]},
    ]);
  });
});

describe('a failed currency change', () => {
  it('shows an error', async () => {
    await renderApp({faults: ['diskFull']});

    await changeCurrencies(['EUR']);

    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
  });

  it('keeps the choice for a retry', async () => {
    const {faults} = await renderApp({faults: ['diskFull']});
    await changeCurrencies(['EUR']);
    faults.clear();

    await pressButton('Change to EUR');

    expect(
      screen.getByRole('button', {name: 'Currency, EUR'}),
    ).toBeOnTheScreen();
  });

  it('rolls back the tables that were already scaled', async () => {
    const {connection, repositories} = await renderApp({
      ledger: {entries, incomeSources, fixedCosts},
    });
    await connection.execute(
      `CREATE TRIGGER failLastTable BEFORE UPDATE ON fixedCostPeriods
       BEGIN SELECT RAISE(ABORT, 'disk is full'); END`,
    );

    await changeCurrencies(['KWD']);

    expect(await repositories.entries.listMatching({})).toEqual(entries);
    expect(await repositories.incomeSources.listAll()).toEqual(incomeSources);
    expect(await repositories.settings.getSettings()).toMatchObject({
      currencyCode: 'USD',
      storedMinorDigits: 2,
    });
  });
});

describe('a pending Undo, which holds amounts at the old scale', () => {
  it('is withdrawn by a currency change', async () => {
    await renderApp();
    await addExpense('Food', '5');

    await changeCurrencies(['KWD']);

    expect(screen.queryByRole('button', {name: 'Undo'})).toBeNull();
  });
});

describe('a currency with fewer decimals than the stored amounts', () => {
  it('shows a balance of 100 earned minus 13 spent', async () => {
    await renderApp({ledger: {entries, incomeSources: [buildIncomeSource()]}});

    await changeCurrencies(['JPY']);
    await openTab('Home');

    expect(getBalanceText()).toBe('+¥87');
  });
});
