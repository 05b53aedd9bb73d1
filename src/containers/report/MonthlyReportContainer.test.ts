import {screen, within} from '@testing-library/react-native';
import {
  buildEntry,
  buildFixedCost,
  buildIncomeSource,
} from '../../../dev/samples/builders';
import {renderApp} from '../../../test/renderApp';
import type {TestDeviceOptions} from '../../../test/testDevice';
import {
  addExpense,
  openTab,
  pressButton,
  selectOption,
} from '../../../test/userActions';
import {CATEGORY_COLORS} from '../../data/categoryColors';
import type {Category} from '../../domain/entries/category';

const incomeSources = [buildIncomeSource({amountMinor: 24_000})];
const ledger = {
  incomeSources,
  entries: [buildEntry({localDate: '2027-01-16', amountMinor: 126_000})],
};

async function openReport(options: TestDeviceOptions) {
  const app = await renderApp(options);
  await openTab('Report');
  return app;
}

/** Has one expense in each of categoryCount categories: 1.00, 2.00 and so on. */
function buildLedgerWithCategories(categoryCount: number) {
  const categories = Array.from(
    {length: categoryCount},
    (_, index): Category => ({
      id: `custom${index}`,
      type: 'expense',
      name: `Custom ${index + 1}`,
      icon: 'cart-outline',
      color: CATEGORY_COLORS.blue,
      sortOrder: 100 + index,
      archived: false,
      builtIn: false,
    }),
  );
  const entries = categories.map(({id}, index) =>
    buildEntry({categoryId: id, amountMinor: (index + 1) * 100}),
  );
  return {categories, entries};
}

describe('Monthly Report', () => {
  it('shows the balance through the whole of today', async () => {
    await openReport({ledger});

    expect(
      screen.getByLabelText('Balance so far, +$3,780.00'),
    ).toBeOnTheScreen();
  });

  it('shows the savings rate', async () => {
    await openReport({ledger});

    expect(screen.getByLabelText('Savings rate, 75%')).toBeOnTheScreen();
  });

  it('shows a dash for the savings rate without income', async () => {
    await openReport({ledger: {entries: [buildEntry()]}});

    expect(screen.getByLabelText('Savings rate, —')).toBeOnTheScreen();
  });

  it('explains February’s 2,761.64 for 3,000.00 monthly', async () => {
    const salary = buildIncomeSource({amountMinor: 300_000, cycle: 'monthly'});
    await openReport({
      ledger: {incomeSources: [salary]},
      now: '2027-06-10T10:00',
    });

    await pressButton('June 2027, choose a month');
    await selectOption('February 2027');

    expect(
      screen.getByText(
        'Pay counts day by day (28 days at about $98.63), so it can differ from your payslip.',
      ),
    ).toBeOnTheScreen();
  });

  it('states the fixed costs within spending', async () => {
    await openReport({ledger: {fixedCosts: [buildFixedCost()]}});

    expect(
      screen.getByText('Includes $1,260.00 of fixed costs, spread by day.'),
    ).toBeOnTheScreen();
  });

  it('shows the balance of a touched bar', async () => {
    await openReport({ledger});

    await pressButton(/^Saturday, 16 January/);

    expect(screen.getByText('−$1,020.00')).toBeOnTheScreen();
  });

  it('opens Day Detail from a touched bar', async () => {
    await openReport({ledger});

    await pressButton(/^Saturday, 16 January/);
    await pressButton('Open this day');

    expect(
      screen.getByRole('heading', {name: 'Saturday, 16 January'}),
    ).toBeOnTheScreen();
  });

  it('has no bar for a future day', async () => {
    await openReport({ledger});

    expect(screen.queryByRole('button', {name: /22 January/})).toBeNull();
  });

  it('updates after an expense is added', async () => {
    await openReport({ledger});

    await addExpense('Coffee', '80');

    expect(
      screen.getByLabelText('Balance so far, +$3,700.00'),
    ).toBeOnTheScreen();
  });

  it('offers the first month from a month before tracking', async () => {
    await openReport({ledger});
    await pressButton('Previous month');

    await pressButton('Go to your first month');

    expect(screen.getByText('January 2027')).toBeOnTheScreen();
  });

  it('shows the empty state for an empty ledger', async () => {
    await openReport({});

    expect(screen.getByText('Nothing to report yet')).toBeOnTheScreen();
  });

  it('loads on Retry after a failed read', async () => {
    const {faults} = await openReport({ledger, faults: ['databaseRead']});
    faults.clear();

    await pressButton('Retry');

    expect(screen.getByLabelText('Savings rate, 75%')).toBeOnTheScreen();
  });
});

describe('income that starts during the month', () => {
  const openWithEntryOn = (localDate: string) =>
    openReport({
      ledger: {
        incomeSources: [buildIncomeSource({startDate: '2027-01-17'})],
        entries: [buildEntry({localDate})],
      },
    });

  it('is explained when an entry is earlier', async () => {
    await openWithEntryOn('2027-01-16');

    expect(screen.getByText(/^Days before 17 Jan 2027/)).toBeOnTheScreen();
  });

  it('needs no explanation when tracking starts on the same day', async () => {
    await openWithEntryOn('2027-01-17');

    expect(screen.queryByText(/^Days before/)).toBeNull();
  });
});

describe('spending donut', () => {
  it('says so when it has no data', async () => {
    await openReport({ledger: {incomeSources}});

    expect(screen.getByText('Nothing spent this month')).toBeOnTheScreen();
  });

  it('shows one slice as the total', async () => {
    await openReport({ledger});

    const donut = screen.getByRole('img', {name: /spent$/});

    expect(within(donut).getByText('$1,260.00')).toBeOnTheScreen();
  });

  it('groups the smallest sixteen of twenty slices', async () => {
    await openReport({ledger: buildLedgerWithCategories(20)});

    expect(screen.getByLabelText('16 more, $136.00')).toBeOnTheScreen();
  });

  it('lists all twenty slices after Show all', async () => {
    await openReport({ledger: buildLedgerWithCategories(20)});

    await pressButton('Show all');

    expect(screen.getAllByLabelText(/^Custom \d+, \$/)).toHaveLength(20);
  });
});
