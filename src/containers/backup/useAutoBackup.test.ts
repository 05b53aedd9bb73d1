import {screen} from '@testing-library/react-native';
import type {Fault} from '../../../dev/fakes/faults';
import {buildEntry} from '../../../dev/samples/builders';
import {openBackupScreen, waitForAutoBackup} from '../../../test/backupActions';
import {
  listBackupDates,
  seedThirtyAutoBackups,
} from '../../../test/backupHelpers';
import {advanceTime, renderApp} from '../../../test/renderApp';
import type {TestDeviceOptions} from '../../../test/testDevice';
import {
  addExpense,
  openTab,
  pressButton,
  restartApp,
  returnFromBackground,
  setSwitch,
} from '../../../test/userActions';

function renderProApp(options?: TestDeviceOptions) {
  return renderApp({
    ledger: {entries: [buildEntry()]},
    tier: 'tier2',
    ...options,
  });
}

describe('the automatic backup', () => {
  it.each<[string, TestDeviceOptions]>([
    ['on Plus', {tier: 'tier1'}],
    ['for an empty ledger', {ledger: {}}],
  ])('does not run %s', async (_title, options) => {
    const device = await renderProApp(options);

    await waitForAutoBackup();

    expect(await listBackupDates(device)).toEqual([]);
  });

  it('does not run when its switch is off', async () => {
    const device = await renderProApp();
    await waitForAutoBackup();
    await openBackupScreen();

    await setSwitch('Automatic backup', false);
    device.setLocalTime('2027-01-22T08:00');
    await returnFromBackground();
    await waitForAutoBackup();

    expect(await listBackupDates(device)).toEqual(['2027-01-21']);
  });

  it('starts only after Home is shown', async () => {
    const device = await renderProApp();

    expect(
      screen.getByRole('button', {name: 'Food, −$10.00'}),
    ).toBeOnTheScreen();
    expect(await listBackupDates(device)).toEqual([]);
  });

  it('runs once a day across restarts', async () => {
    const device = await renderProApp();
    await waitForAutoBackup();

    await restartApp(device);
    await waitForAutoBackup();

    expect(await listBackupDates(device)).toEqual(['2027-01-21']);
  });

  it('runs again on the first foreground after local midnight', async () => {
    const device = await renderProApp({
      timeZone: 'Asia/Tokyo',
      now: '2027-01-21T23:50',
    });
    await waitForAutoBackup();

    device.setLocalTime('2027-01-22T00:01');
    await returnFromBackground();
    await waitForAutoBackup();

    expect(await listBackupDates(device)).toHaveLength(2);
  });

  it('runs again when today’s file was deleted outside the app', async () => {
    const device = await renderProApp();
    const {backupStorage} = device.services;
    await waitForAutoBackup();
    const [file] = await backupStorage.listFiles();
    await backupStorage.deleteFile(file.fileName);

    await returnFromBackground();
    await waitForAutoBackup();

    expect(await listBackupDates(device)).toEqual(['2027-01-21']);
  });

  it('does not run again while iCloud is slow to list today’s file', async () => {
    const {services} = await renderProApp();
    await waitForAutoBackup();
    jest.spyOn(services.backupStorage, 'listFiles').mockResolvedValue([]);
    const writeFile = jest.spyOn(services.backupStorage, 'writeFile');

    await returnFromBackground();
    await waitForAutoBackup();

    expect(writeFile).not.toHaveBeenCalled();
  });

  it('makes one file when a second foreground event comes during the write', async () => {
    const device = await renderProApp({faults: ['iCloudSlow']});
    await waitForAutoBackup();
    device.faults.clear();

    await returnFromBackground();
    await advanceTime(5000);

    expect(await listBackupDates(device)).toEqual(['2027-01-21']);
  });

  it('lets an entry be saved while iCloud hangs', async () => {
    await renderProApp({faults: ['iCloudTimeout']});
    await waitForAutoBackup();

    await addExpense('Coffee', '4');

    expect(
      screen.getByRole('button', {name: 'Coffee, −$4.00'}),
    ).toBeOnTheScreen();
  });

  it('deletes no earlier file when the new one reads back differently', async () => {
    const device = await renderProApp({faults: ['iCloudCorruptRead']});
    await seedThirtyAutoBackups(device);
    const expectedDates = await listBackupDates(device);

    await waitForAutoBackup();

    expect(await listBackupDates(device)).toEqual(expectedDates);
  });

  it.each<[Fault, RegExp]>([
    ['offline', /^Today’s automatic backup didn’t finish\.$/],
    ['iCloudFull', /^iCloud is full/],
  ])('reports %s on the Backup screen', async (fault, expectedText) => {
    await renderProApp({faults: [fault]});
    await waitForAutoBackup();

    await openBackupScreen();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('keeps an upload failure in Settings while offline', async () => {
    const {faults} = await renderProApp({faults: ['iCloudFull']});
    await waitForAutoBackup();
    faults.add('offline');

    await returnFromBackground();
    await waitForAutoBackup();
    await openTab('Settings');

    expect(screen.getByText('Automatic backup failed')).toBeOnTheScreen();
  });

  it('is retried at the next foreground after a failure', async () => {
    const device = await renderProApp({faults: ['offline']});
    await waitForAutoBackup();
    device.faults.clear();

    await returnFromBackground();
    await waitForAutoBackup();

    expect(await listBackupDates(device)).toEqual(['2027-01-21']);
  });

  it('clears its failure after a successful Retry', async () => {
    const {faults} = await renderProApp({faults: ['offline']});
    await waitForAutoBackup();
    faults.clear();
    await openBackupScreen();

    await pressButton('Retry');

    expect(screen.queryByText(/didn’t finish/)).toBeNull();
  });
});
