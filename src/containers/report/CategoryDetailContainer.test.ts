import {screen} from '@testing-library/react-native';
import {
  buildEntry,
  buildFixedCost,
  buildIncomeSource,
} from '../../../dev/samples/builders';
import {openInsights} from '../../../test/openInsights';
import {
  performAccessibilityAction,
  pressButton,
} from '../../../test/userActions';

const ledger = {
  incomeSources: [buildIncomeSource()],
  fixedCosts: [
    buildFixedCost({startDate: '2026-11-21'}),
    buildFixedCost({name: 'Phone', categoryId: 'bills'}),
  ],
  entries: [
    buildEntry({
      categoryId: 'home',
      localDate: '2026-12-05',
      amountMinor: 4000,
      note: 'Lamp',
    }),
    buildEntry({categoryId: 'home', amountMinor: 1500, note: 'Plant'}),
    buildEntry({categoryId: 'food', note: 'Lunch'}),
    buildEntry({categoryId: 'gifts', amountMinor: 5000}),
  ],
};

async function openHomeCategory() {
  await openInsights(ledger);
  await pressButton(/^Home, /);
}

function listEntryLabels() {
  return screen
    .getAllByRole('button', {name: /09:00/})
    .map(row => row.props.accessibilityLabel);
}

describe('Category Detail', () => {
  it('totals the category’s entries and fixed costs', async () => {
    await openHomeCategory();

    expect(
      screen.getByLabelText('Last 12 months, $3,775.00'),
    ).toBeOnTheScreen();
  });

  it('totals an extra income category without earnings', async () => {
    await openInsights(ledger);

    await pressButton(/^Gifts, /);

    expect(screen.getByLabelText('Last 12 months, $50.00')).toBeOnTheScreen();
  });

  it('averages only fully tracked, finished months', async () => {
    await openHomeCategory();

    expect(
      screen.getByText('A full month averages $1,900.00.'),
    ).toBeOnTheScreen();
  });

  it('titles a row with its note', async () => {
    await openHomeCategory();

    expect(screen.getByText('Plant')).toBeOnTheScreen();
  });

  it('lists only the category’s entries, newest first', async () => {
    await openHomeCategory();

    expect(listEntryLabels()).toEqual([
      'Home, −$15.00, 09:00 · Plant',
      'Home, −$40.00, 09:00 · Lamp',
    ]);
  });

  it('narrows the entries to a touched month', async () => {
    await openHomeCategory();

    await pressButton('December 2026, $1,900.00');

    expect(listEntryLabels()).toEqual(['Home, −$40.00, 09:00 · Lamp']);
  });

  it('states the fixed costs of a touched month', async () => {
    await openHomeCategory();

    await pressButton(/^December 2026/);

    expect(screen.getByText('$1,860.00 of this total')).toBeOnTheScreen();
  });

  it('updates the trend after an entry is deleted', async () => {
    await openHomeCategory();

    await performAccessibilityAction(/Lamp$/, 'delete');

    expect(
      screen.getByLabelText('Last 12 months, $3,735.00'),
    ).toBeOnTheScreen();
  });

  it('loads the trend and the entries with one Retry', async () => {
    const {faults} = await openInsights(ledger);
    faults.add('databaseRead');
    await pressButton(/^Home, /);
    faults.clear();

    await pressButton('Retry');

    expect(listEntryLabels()).toHaveLength(2);
  });
});
