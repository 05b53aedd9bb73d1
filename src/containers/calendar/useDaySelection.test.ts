import {fireEvent, screen} from '@testing-library/react-native';
import {buildEntry} from '../../../dev/samples/builders';
import {renderApp, waitUntilSettled} from '../../../test/renderApp';
import {openTab, pressButton, toggleCheckbox} from '../../../test/userActions';

const entries = ['2026-12-30', '2027-01-04', '2027-01-04'].map(localDate =>
  buildEntry({localDate}),
);

async function selectDay(name: RegExp) {
  const app = await renderApp({ledger: {entries}});
  await openTab('Calendar');
  await pressButton('Select');
  await toggleCheckbox(name);
  return app;
}

describe('Calendar select mode', () => {
  it('disables Clear entries for a day without entries', async () => {
    await selectDay(/, 5 January/);

    expect(screen.getByRole('button', {name: 'Clear entries'})).toBeDisabled();
  });

  it('deselects a day on a second tap', async () => {
    await selectDay(/, 4 January/);

    await toggleCheckbox(/, 4 January/);

    expect(
      screen.getByRole('checkbox', {name: /, 4 January/}),
    ).not.toBeChecked();
  });

  it('counts and names the days of every month in the confirmation', async () => {
    await selectDay(/, 4 January/);
    await pressButton('Previous month');
    await toggleCheckbox(/, 30 December/);

    await pressButton('Clear entries');

    expect(
      screen.getByRole('heading', {name: 'Clear 3 entries?'}),
    ).toBeOnTheScreen();
    expect(
      screen.getByText(/1 day in December 2026 and 1 day in January\./),
    ).toBeOnTheScreen();
  });

  it('deletes nothing when the confirmation is declined', async () => {
    const {repositories} = await selectDay(/, 4 January/);
    await pressButton('Clear entries');

    await pressButton('Keep entries');

    expect(await repositories.entries.listMatching({})).toHaveLength(3);
  });

  it('can undo after a double tap on the confirmation', async () => {
    const {repositories} = await selectDay(/, 4 January/);
    await pressButton('Clear entries');
    const button = screen.getByRole('button', {name: 'Clear 2 entries'});
    fireEvent.press(button);
    fireEvent.press(button);
    await waitUntilSettled();

    await pressButton('Undo');

    expect(await repositories.entries.listMatching({})).toHaveLength(3);
  });

  it('counts again on Retry after a failed read', async () => {
    const {faults} = await selectDay(/, 5 January/);
    faults.add('databaseRead');
    await toggleCheckbox(/, 4 January/);
    faults.clear();

    await pressButton('Retry');

    expect(screen.getByText('2 days, 2 entries')).toBeOnTheScreen();
  });

  describe('with a full disk', () => {
    async function clearWithFullDisk() {
      const app = await selectDay(/, 4 January/);
      app.faults.add('diskFull');
      await pressButton('Clear entries');
      await pressButton('Clear 2 entries');
      return app;
    }

    it('shows an error and keeps the entries', async () => {
      const {repositories} = await clearWithFullDisk();

      expect(screen.getByText(/^Couldn’t clear the entries/)).toBeOnTheScreen();
      expect(await repositories.entries.listMatching({})).toHaveLength(3);
    });

    it('keeps the selection for another attempt', async () => {
      const {faults} = await clearWithFullDisk();
      faults.clear();

      await pressButton('Clear 2 entries');

      expect(screen.getByText('2 entries cleared')).toBeOnTheScreen();
    });
  });
});
