import {screen} from '@testing-library/react-native';
import {buildEntry} from '../../../dev/samples/builders';
import {waitForAutoBackup} from '../../../test/backupActions';
import {
  listBackupDates,
  seedBackup,
  seedThirtyAutoBackups,
} from '../../../test/backupHelpers';
import {launchApp, renderApp} from '../../../test/renderApp';
import {
  createTestDevice,
  type TestDeviceOptions,
} from '../../../test/testDevice';
import {pressButton, returnFromBackground} from '../../../test/userActions';

const RESTORE_BUTTON = 'Restore backup from 15 Jan, 18:00';

async function renderOnboardingRestore(options: TestDeviceOptions) {
  const device = await renderApp({ledger: null, ...options});
  await seedBackup(device);
  await pressButton('Restore');
  return device;
}

async function restoreBackup() {
  await pressButton(RESTORE_BUTTON);
  await pressButton('Restore and start');
}

describe('restoring during onboarding', () => {
  it('lists backups after restoring the purchase', async () => {
    await renderOnboardingRestore({tier: 'tier1', faults: ['storeSignedOut']});

    await pressButton('Restore purchases');

    expect(
      screen.getByRole('button', {name: RESTORE_BUTTON}),
    ).toBeOnTheScreen();
  });

  it('lists no backups for an account without a purchase', async () => {
    await renderOnboardingRestore({tier: 'free'});

    await pressButton('Restore purchases');

    expect(screen.getByText(/^Nothing to restore/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: RESTORE_BUTTON})).toBeNull();
  });

  it('retries the purchase after being offline', async () => {
    const {faults} = await renderOnboardingRestore({
      tier: 'tier1',
      faults: ['offline'],
    });
    await pressButton('Restore purchases');
    faults.clear();

    await pressButton('Retry');

    expect(
      screen.getByRole('button', {name: RESTORE_BUTTON}),
    ).toBeOnTheScreen();
  });

  it('opens Home after the restore', async () => {
    await renderOnboardingRestore({tier: 'tier1'});

    await restoreBackup();

    expect(screen.getByRole('tab', {name: 'Home'})).toBeSelected();
  });

  it('stays in onboarding when the disk is full', async () => {
    const {faults, repositories} = await renderOnboardingRestore({
      tier: 'tier1',
    });
    faults.add('diskFull');

    await restoreBackup();

    expect(screen.getByText(/free storage/)).toBeOnTheScreen();
    expect(await repositories.settings.getSettings()).toMatchObject({
      isOnboarded: false,
    });
  });

  it('continues the old phone’s rotation', async () => {
    const oldDevice = await createTestDevice({
      ledger: {entries: [buildEntry()]},
    });
    await seedThirtyAutoBackups(oldDevice);
    const device = await createTestDevice({ledger: null, tier: 'tier2'});
    device.services.backupStorage = oldDevice.services.backupStorage;
    await launchApp(device);

    await pressButton('Restore');
    await restoreBackup();
    await returnFromBackground();
    await waitForAutoBackup();

    const dates = await listBackupDates(device);
    expect([dates.length, dates[0]]).toEqual([30, '2027-01-21']);
  });
});
