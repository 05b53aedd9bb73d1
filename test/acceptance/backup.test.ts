import {screen, within} from '@testing-library/react-native';
import {buildEntry} from '../../dev/samples/builders';
import {openBackupScreen, waitForAutoBackup} from '../backupActions';
import {listBackupDates, seedThirtyAutoBackups} from '../backupHelpers';
import {launchApp, renderApp} from '../renderApp';
import {createTestDevice} from '../testDevice';
import {addExpense, pressButton, typeAmount} from '../userActions';

const ledger = {entries: [buildEntry({amountMinor: 1000})]};

describe('acceptance check 11: auto backup', () => {
  it('replaces the oldest of 30 backups on a new day', async () => {
    const device = await createTestDevice({ledger, tier: 'tier2'});
    await seedThirtyAutoBackups(device);

    await launchApp(device);
    await waitForAutoBackup();

    const dates = await listBackupDates(device);
    expect(dates).toHaveLength(30);
    expect([dates[0], dates[29]]).toEqual(['2027-01-21', '2026-12-23']);
  });
});

describe('acceptance check 12: offline', () => {
  const renderOfflineApp = () =>
    renderApp({ledger, tier: 'tier1', faults: ['offline']});

  it('adds an entry', async () => {
    await renderOfflineApp();

    await addExpense('Coffee', '4');

    expect(
      screen.getByRole('button', {name: 'Coffee, −$4.00'}),
    ).toBeOnTheScreen();
  });

  it('edits an entry', async () => {
    await renderOfflineApp();

    await pressButton('Food, −$10.00');
    await typeAmount('7');
    await pressButton('Save');

    expect(
      screen.getByRole('button', {name: 'Food, −$7.00'}),
    ).toBeOnTheScreen();
  });

  it('answers a manual backup with a retry message', async () => {
    await renderOfflineApp();
    await openBackupScreen();

    await pressButton('Back up now');

    const dialog = within(screen.getByLabelText('You’re offline'));
    expect(dialog.getByRole('button', {name: 'Retry'})).toBeOnTheScreen();
  });
});
