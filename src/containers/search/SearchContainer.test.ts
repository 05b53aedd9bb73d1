import {fireEvent, screen} from '@testing-library/react-native';
import {buildEntry} from '../../../dev/samples/builders';
import {GERMAN_REGION} from '../../../test/regions';
import {
  advanceTime,
  renderApp,
  waitUntilSettled,
} from '../../../test/renderApp';
import type {TestDevice, TestDeviceOptions} from '../../../test/testDevice';
import {fillField, openTab, pressButton} from '../../../test/userActions';

const FIELD_LABEL = 'Note, category or amount';
const entries = [
  buildEntry({localDate: '2026-03-02', amountMinor: 1850, note: 'Lunch'}),
  buildEntry({
    localDate: '2027-01-20',
    amountMinor: 500,
    note: 'Client lunch',
    categoryId: 'reimbursements',
  }),
  buildEntry({localDate: '2027-01-20', amountMinor: 450, categoryId: 'coffee'}),
];

async function openSearch(options: TestDeviceOptions = {ledger: {entries}}) {
  const app = await renderApp(options);
  await openTab('Calendar');
  await pressButton('Search entries');
  return app;
}

async function typeQuery(query: string, keyIntervalMs: number) {
  for (let length = 1; length <= query.length; length += 1) {
    fireEvent.changeText(
      screen.getByLabelText(FIELD_LABEL),
      query.slice(0, length),
    );
    await advanceTime(keyIntervalMs);
  }
}

/** Returns a function that lists the text of each search that SQLite has counted. */
function recordSearches({connection}: TestDevice) {
  const execute = jest.spyOn(connection, 'execute');
  return () =>
    execute.mock.calls
      .filter(([sql]) => /COUNT[^]*normalizedNote/.test(sql))
      .map(([, parameters]) => parameters?.[0]);
}

describe('Search', () => {
  it('shows the count and total of the matches', async () => {
    await openSearch();

    await fillField(FIELD_LABEL, 'lunch');

    expect(screen.getByLabelText('2 matches, total −$13.50')).toBeOnTheScreen();
  });

  it('lists a match under its date', async () => {
    await openSearch();

    await fillField(FIELD_LABEL, 'food');

    expect(
      screen.getByRole('heading', {name: 'Monday, 2 March 2026'}),
    ).toBeOnTheScreen();
    expect(
      screen.getByRole('button', {name: 'Food, −$18.50, 09:00 · Lunch'}),
    ).toBeOnTheScreen();
  });

  it('counts the matches beyond the first page', async () => {
    await openSearch({
      ledger: {entries: Array.from({length: 120}, () => buildEntry())},
    });

    await fillField(FIELD_LABEL, 'food');

    expect(
      screen.getByLabelText('120 matches, total −$1,200.00'),
    ).toBeOnTheScreen();
  });

  it('reads an amount as the region writes it', async () => {
    await openSearch({
      ledger: {entries, currencyCode: 'EUR'},
      region: GERMAN_REGION,
    });

    await fillField(FIELD_LABEL, '4,50');

    expect(screen.getByLabelText('1 match, total −4,50 €')).toBeOnTheScreen();
  });

  it('says when nothing matches', async () => {
    await openSearch();

    await fillField(FIELD_LABEL, '%');

    expect(screen.getByRole('heading', {name: 'No matches'})).toBeOnTheScreen();
  });

  it('returns to its prompt when the field is cleared', async () => {
    await openSearch();
    await fillField(FIELD_LABEL, 'lunch');

    await pressButton('Clear search');

    expect(
      screen.getByRole('heading', {name: 'Find any entry'}),
    ).toBeOnTheScreen();
  });

  it('refreshes after a match is edited', async () => {
    await openSearch();
    await fillField(FIELD_LABEL, 'lunch');

    await pressButton(/· Lunch$/);
    await fillField('Note', 'Dinner');
    await pressButton('Save');

    expect(screen.getByLabelText('1 match, total +$5.00')).toBeOnTheScreen();
  });

  it('searches again on Retry after a failed read', async () => {
    const {faults} = await openSearch();
    faults.add('databaseRead');
    await fillField(FIELD_LABEL, 'lunch');
    faults.clear();

    await pressButton('Retry');

    expect(screen.getByLabelText('2 matches, total −$13.50')).toBeOnTheScreen();
  });

  it('skips the queries between fast keystrokes', async () => {
    const listSearches = recordSearches(await openSearch());

    await typeQuery('lunch', 50);
    await waitUntilSettled();

    expect(listSearches()).toEqual(['l', 'lunch']);
  });

  it('skips the queries typed while a slow search runs', async () => {
    const app = await openSearch();
    const listSearches = recordSearches(app);
    app.faults.add('databaseSlow');

    await typeQuery('lunch', 500);
    app.faults.clear();
    await advanceTime(5000);
    await waitUntilSettled();

    expect(listSearches()).toEqual(['l', 'lunch']);
  });
});
