import {screen} from '@testing-library/react-native';
import {
  buildEntry,
  buildFixedCost,
  buildIncomeSource,
} from '../../dev/samples/builders';
import {renderApp} from '../renderApp';
import {openTab, pressButton, toggleCheckbox} from '../userActions';

const incomeSources = [buildIncomeSource({amountMinor: 24_000})];

describe('acceptance check 6: calendar colour', () => {
  const localDate = '2027-01-16';
  const entries = [
    buildEntry({localDate, amountMinor: 9000, time: '12:30', note: 'Lunch'}),
    buildEntry({
      localDate,
      amountMinor: 20_000,
      time: '15:00',
      categoryId: 'shopping',
    }),
    buildEntry({localDate: '2027-01-17', categoryId: 'shopping'}),
  ];

  it('shades a day that ended at −50.00 red', async () => {
    await renderApp({ledger: {incomeSources, entries}});

    await openTab('Calendar');

    expect(
      screen.getByRole('button', {
        name: 'Saturday, 16 January, −$50.00, 2 entries',
      }),
    ).toHaveStyle({backgroundColor: '#FEE2E2'});
  });

  it('lists the entries of that day after a tap', async () => {
    await renderApp({ledger: {incomeSources, entries}});
    await openTab('Calendar');

    await pressButton(/^Saturday, 16 January/);

    const rows = screen.getAllByLabelText(/, \d\d:\d\d/);
    expect(rows).toHaveLength(2);
    expect(rows[0]).toHaveAccessibleName('Shopping, −$200.00, 15:00');
    expect(rows[1]).toHaveAccessibleName('Food, −$90.00, 12:30 · Lunch');
  });
});

describe('acceptance check 7: bulk clear', () => {
  const ledger = {
    incomeSources,
    fixedCosts: [buildFixedCost()],
    entries: ['04', '04', '05', '06', '07', '08'].map(day =>
      buildEntry({localDate: `2027-01-${day}`}),
    ),
  };

  async function clearThreeDates() {
    await openTab('Calendar');
    await pressButton('Select');
    await toggleCheckbox(/, 4 January/);
    await toggleCheckbox(/, 5 January/);
    await toggleCheckbox(/, 7 January/);
    await pressButton('Clear entries');
    await pressButton('Clear 4 entries');
  }

  it('deletes the entries of the selected dates only', async () => {
    const {repositories} = await renderApp({ledger});

    await clearThreeDates();

    const entries = await repositories.entries.listMatching({});
    expect(entries.map(entry => entry.localDate)).toEqual([
      '2027-01-08',
      '2027-01-06',
    ]);
  });

  it('keeps the earnings and fixed costs of a cleared date', async () => {
    await renderApp({ledger});

    await clearThreeDates();

    expect(
      screen.getByRole('button', {name: 'Monday, 4 January, +$180.00'}),
    ).toBeOnTheScreen();
  });

  it('restores the same rows on Undo', async () => {
    const {repositories} = await renderApp({ledger});
    const initialEntries = await repositories.entries.listMatching({});
    await clearThreeDates();

    await pressButton('Undo');

    expect(await repositories.entries.listMatching({})).toEqual(initialEntries);
  });
});
