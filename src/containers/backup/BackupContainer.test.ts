import {screen} from '@testing-library/react-native';
import type {Fault} from '../../../dev/fakes/faults';
import {buildEntry} from '../../../dev/samples/builders';
import {
  launchOnBackupScreen,
  openBackupScreen,
} from '../../../test/backupActions';
import {listBackupDates, seedBackup} from '../../../test/backupHelpers';
import {advanceTime, renderApp} from '../../../test/renderApp';
import {
  createTestDevice,
  type TestDeviceOptions,
} from '../../../test/testDevice';
import {pressButton, setSwitch} from '../../../test/userActions';

const DELETE_BUTTON = /^Delete backup from 15 Jan/;

/** iCloud starts with another phone's backup from 15 January. */
async function renderBackupScreen(options?: TestDeviceOptions) {
  const device = await createTestDevice({
    ledger: {entries: [buildEntry()]},
    tier: 'tier1',
    ...options,
    faults: [],
  });
  await seedBackup(device);
  options?.faults?.forEach(fault => device.faults.add(fault));
  await launchOnBackupScreen(device);
  return device;
}

describe('the Backup screen', () => {
  it('is locked on the free tier', async () => {
    await renderBackupScreen({tier: 'free'});

    expect(
      screen.getByRole('button', {name: 'Unlock with Plus'}),
    ).toBeOnTheScreen();
    expect(
      screen.queryByRole('button', {name: /^(Back up|Restore)/}),
    ).toBeNull();
  });

  it('leads from automatic backup to Membership on Plus', async () => {
    await renderBackupScreen();

    await pressButton('Automatic backup, Pro');

    expect(screen.getByRole('heading', {name: 'Membership'})).toBeOnTheScreen();
  });

  it('lists another phone’s file with its date, kind, size and upload state', async () => {
    await renderBackupScreen();

    expect(
      screen.getByLabelText('15 Jan, 18:00, Manual · 1 KB, In iCloud'),
    ).toBeOnTheScreen();
  });

  it('dates another phone’s backup without calling this iPhone safe', async () => {
    await renderBackupScreen();

    expect(
      screen.getByLabelText(
        'Last backup: 15 Jan, 18:00. From another iPhone or install',
      ),
    ).toBeOnTheScreen();
  });

  it('lists a new backup while an App Store call hangs', async () => {
    await renderBackupScreen({faults: ['storeTimeout']});

    await pressButton('Back up now');

    expect(screen.getByLabelText(/^Today, 10:00, Manual/)).toBeOnTheScreen();
  });

  it('does not report a missing backup before iCloud answers', async () => {
    await renderBackupScreen({faults: ['iCloudTimeout']});

    expect(screen.getByLabelText(/^Last backup: Checking…/)).toBeOnTheScreen();
  });

  it('lists the files on Retry after signing in', async () => {
    const {faults} = await renderBackupScreen({faults: ['iCloudSignedOut']});
    faults.clear();

    await pressButton('Retry');

    expect(screen.getByLabelText(/^15 Jan, 18:00/)).toBeOnTheScreen();
  });

  it('keeps automatic backup on when the switch cannot be saved', async () => {
    await renderBackupScreen({tier: 'tier2', faults: ['diskFull']});

    await setSwitch('Automatic backup', false);

    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
    expect(
      screen.getByRole('switch', {name: 'Automatic backup'}),
    ).toBeChecked();
  });
});

describe('Back up now', () => {
  it('shows the new backup as safe once it is uploaded', async () => {
    await renderBackupScreen();

    await pressButton('Back up now');

    expect(
      screen.getByLabelText('Last backup: Today, 10:00. Safe in your iCloud'),
    ).toBeOnTheScreen();
  });

  it('shows progress while iCloud is slow', async () => {
    await renderBackupScreen({faults: ['iCloudSlow']});

    await pressButton('Back up now');

    expect(
      screen.getByRole('progressbar', {name: 'Backing up'}),
    ).toHaveAccessibilityValue({now: 90});
  });

  it('does not call a backup safe before it is uploaded', async () => {
    await renderBackupScreen({faults: ['iCloudNotUploaded']});

    await pressButton('Back up now');

    expect(
      screen.getByText('On this iPhone, waiting to upload'),
    ).toBeOnTheScreen();
  });

  it('notices a finished upload without a tap', async () => {
    const {faults} = await renderBackupScreen({faults: ['iCloudNotUploaded']});
    await pressButton('Back up now');

    faults.clear();
    await advanceTime(4500);

    expect(screen.getByText('Safe in your iCloud')).toBeOnTheScreen();
  });

  it.each<[Fault, RegExp]>([
    ['offline', /^You’re offline/],
    ['iCloudSignedOut', /^You’re signed out of iCloud/],
    ['iCloudFull', /^iCloud is full/],
    ['iCloudCorruptRead', /^The copy didn’t save correctly/],
    ['diskFull', /free storage/],
  ])('explains %s and offers Retry', async (fault, expectedText) => {
    const {faults} = await renderBackupScreen();
    faults.add(fault);

    await pressButton('Back up now');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Retry'})).toBeOnTheScreen();
  });

  it('explains a timeout', async () => {
    const {faults} = await renderBackupScreen();
    faults.add('iCloudTimeout');

    await pressButton('Back up now');
    await advanceTime(15_000);

    expect(
      screen.getByLabelText('iCloud is taking too long'),
    ).toBeOnTheScreen();
  });

  it('leaves one new file after a failed attempt and Retry', async () => {
    const device = await renderBackupScreen({faults: ['diskFull']});
    await pressButton('Back up now');
    device.faults.clear();

    await pressButton('Retry');

    expect(await listBackupDates(device)).toEqual(['2027-01-21', '2027-01-15']);
  });

  it('reports a failure that follows leaving the screen', async () => {
    const {faults} = await renderBackupScreen({faults: ['iCloudSlow']});
    await pressButton('Back up now');
    await pressButton('Back');

    faults.add('iCloudSignedOut');
    await advanceTime(5000);

    expect(
      screen.getByText('Couldn’t back up. You’re signed out of iCloud.'),
    ).toBeOnTheScreen();
  });
});

describe('deleting a backup', () => {
  it('removes the file from iCloud', async () => {
    const device = await renderBackupScreen();

    await pressButton(DELETE_BUTTON);
    await pressButton('Delete');

    expect(await listBackupDates(device)).toEqual([]);
  });

  it('hides the file while iCloud still lists it', async () => {
    const {backupStorage} = (await renderBackupScreen()).services;
    const staleFiles = await backupStorage.listFiles();
    backupStorage.listFiles = async () => staleFiles;

    await pressButton(DELETE_BUTTON);
    await pressButton('Delete');

    expect(screen.getByText('No backups yet')).toBeOnTheScreen();
  });

  it('keeps the file when offline', async () => {
    const device = await renderBackupScreen();
    await pressButton(DELETE_BUTTON);
    device.faults.add('offline');

    await pressButton('Delete');

    expect(screen.getByLabelText('You’re offline')).toBeOnTheScreen();
    expect(await listBackupDates(device)).toEqual(['2027-01-15']);
  });

  it('removes the record on Retry after a failed database write', async () => {
    const {faults, repositories} = await renderBackupScreen();
    await pressButton('Back up now');
    await pressButton(/^Delete backup from Today/);
    faults.add('diskFull');
    await pressButton('Delete');
    faults.clear();

    await pressButton('Retry');

    expect(await repositories.backupRecords.listBackups()).toEqual([]);
  });
});

describe('an iCloud listing that fails', () => {
  it('is not reported as having no backups', async () => {
    await renderApp({tier: 'tier1', faults: ['offline']});

    await openBackupScreen();

    expect(
      screen.getByLabelText(/^Last backup: Couldn’t check/),
    ).toBeOnTheScreen();
  });
});
