import {fireEvent, screen} from '@testing-library/react-native';
import {
  buildEntry,
  buildFixedCost,
  buildIncomeSource,
} from '../../../dev/samples/builders';
import {renderApp, waitUntilSettled} from '../../../test/renderApp';
import {
  openTab,
  performAccessibilityAction,
  pickValue,
  pressButton,
  typeAmount,
} from '../../../test/userActions';

const ledger = {
  incomeSources: [
    buildIncomeSource(),
    buildIncomeSource({name: 'Market stall', amountMinor: 5000, workDays: [6]}),
  ],
  fixedCosts: [buildFixedCost()],
  entries: [
    buildEntry({localDate: '2027-01-16', amountMinor: 8650}),
    buildEntry({
      localDate: '2027-01-16',
      amountMinor: 2000,
      categoryId: 'gifts',
    }),
    buildEntry({localDate: '2027-01-22'}),
  ],
};
const FOOD_ROW = 'Food, −$86.50, 09:00';

async function openDay(name = /^Saturday, 16 January/) {
  const app = await renderApp({ledger});
  await openTab('Calendar');
  await pressButton(name);
  return app;
}

describe('Day Detail figures', () => {
  it('shows the totals of a finished day', async () => {
    await openDay();

    expect(screen.getByLabelText('Final balance +$163.50')).toBeOnTheScreen();
    expect(screen.getByLabelText('Earned $290.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Extra $20.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Spent $146.50')).toBeOnTheScreen();
  });

  it('lists the earnings of each source', async () => {
    await openDay();

    expect(screen.getByLabelText('Salary, +$240.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Market stall, +$50.00')).toBeOnTheScreen();
  });

  it('leaves out a source on its day off', async () => {
    await openDay(/^Friday, 15 January/);

    expect(screen.queryByText('Market stall')).not.toBeOnTheScreen();
  });

  it('opens Fixed costs from the share of the day', async () => {
    await openDay();

    await pressButton('Fixed costs, −$60.00');

    expect(
      screen.getByRole('heading', {name: 'Fixed costs'}),
    ).toBeOnTheScreen();
  });

  it('describes today as in progress', async () => {
    await openDay(/today, in progress/);

    expect(
      screen.getByLabelText('In progress. By midnight +$180.00'),
    ).toBeOnTheScreen();
  });

  it('loads on Retry after a failed read', async () => {
    const {faults} = await renderApp({ledger});
    await openTab('Calendar');
    faults.add('databaseRead');
    await pressButton(/^Saturday, 16 January/);
    faults.clear();

    await pressButton('Retry');

    expect(screen.getByRole('button', {name: FOOD_ROW})).toBeOnTheScreen();
  });
});

describe('Day Detail entries', () => {
  it('adds an entry to the open day', async () => {
    await openDay();

    await pressButton('Add entry to this day');
    await pressButton('Coffee');
    await typeAmount('3');
    await pressButton('Save');

    expect(
      screen.getByRole('button', {name: 'Coffee, −$3.00, 10:00'}),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Final balance +$160.50')).toBeOnTheScreen();
  });

  it('offers no new entry on a future day', async () => {
    await openDay(/^Friday, 22 January/);

    expect(screen.getByText(/^This day hasn’t started/)).toBeOnTheScreen();
    expect(screen.queryByText('Add entry to this day')).not.toBeOnTheScreen();
  });

  it('refreshes after an entry moves to another day', async () => {
    await openDay();

    await pressButton(FOOD_ROW);
    await pickValue(/^Date/, '2027-01-15');
    await pressButton('Save');

    expect(
      screen.queryByRole('button', {name: FOOD_ROW}),
    ).not.toBeOnTheScreen();
    expect(screen.getByLabelText('Final balance +$250.00')).toBeOnTheScreen();
  });

  it('refreshes the calendar after a deletion', async () => {
    await openDay();

    await performAccessibilityAction(FOOD_ROW, 'delete');
    await pressButton('Back');

    expect(
      screen.getByLabelText('Saturday, 16 January, +$250.00, 1 entry'),
    ).toBeOnTheScreen();
  });

  it('restores a deleted entry on Undo', async () => {
    await openDay();
    await performAccessibilityAction(FOOD_ROW, 'delete');

    await pressButton('Undo');

    expect(screen.getByRole('button', {name: FOOD_ROW})).toBeOnTheScreen();
  });

  it('shows an error and keeps the entry when the disk is full', async () => {
    const {faults} = await openDay();
    faults.add('diskFull');

    await performAccessibilityAction(FOOD_ROW, 'delete');

    expect(
      screen.getByText('Couldn’t delete the entry. Try again.'),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: FOOD_ROW})).toBeOnTheScreen();
  });
});

describe('a day before every income source starts', () => {
  async function openEarlierDay(name = /^Saturday, 16 January/) {
    await renderApp({
      ledger: {
        ...ledger,
        incomeSources: [
          buildIncomeSource({startDate: '2027-01-20'}),
          buildIncomeSource({startDate: '2027-01-17'}),
        ],
      },
    });
    await openTab('Calendar');
    await pressButton(name);
  }

  it.each([
    ['entries', /^Saturday, 16 January/],
    ['only a fixed cost', /^Friday, 15 January/],
  ])('names the earliest start when it has %s', async (_title, dayName) => {
    await openEarlierDay(dayName);

    expect(
      screen.getByText(
        'Days before 17 Jan 2027 have no pay. Your income starts then.',
      ),
    ).toBeOnTheScreen();
  });

  it('leads to Income sources', async () => {
    await openEarlierDay();

    await pressButton('Change');

    expect(
      screen.getByRole('heading', {name: 'Income sources'}),
    ).toBeOnTheScreen();
  });
});

describe('deleting an entry twice in quick succession', () => {
  it('keeps Undo for the deleted row', async () => {
    await openDay();
    const row = screen.getByRole('button', {name: FOOD_ROW});
    const deleteEvent = {nativeEvent: {actionName: 'delete'}};
    fireEvent(row, 'accessibilityAction', deleteEvent);
    fireEvent(row, 'accessibilityAction', deleteEvent);
    await waitUntilSettled();

    await pressButton('Undo');

    expect(screen.getByRole('button', {name: FOOD_ROW})).toBeOnTheScreen();
  });
});
