import {act, fireEvent, screen} from '@testing-library/react-native';
import {buildEntry} from '../../../dev/samples/builders';
import {
  launchOnBackupScreen,
  openBackupScreen,
} from '../../../test/backupActions';
import {compressDocument, seedBackup} from '../../../test/backupHelpers';
import version2 from '../../../test/fixtures/backupVersion2.json';
import {
  advanceTime,
  renderApp,
  waitUntilSettled,
} from '../../../test/renderApp';
import {createTestDevice, type TestDevice} from '../../../test/testDevice';
import {
  addExpense,
  openTab,
  pressButton,
  restartApp,
  returnFromBackground,
} from '../../../test/userActions';

const RESTORE_BUTTON = /^Restore backup from/;
const CONFIRM_BUTTON = 'Replace and restore';
const validBytes = compressDocument(version2);

async function renderBackupScreen(bytes = validBytes) {
  const device = await createTestDevice({
    ledger: {entries: [buildEntry({id: 'local', localDate: '2027-01-15'})]},
    tier: 'tier1',
    now: '2027-01-15T20:00',
  });
  await seedBackup(device, {bytes});
  await launchOnBackupScreen(device);
  return device;
}

async function restoreBackup() {
  await pressButton(RESTORE_BUTTON);
  await pressButton(CONFIRM_BUTTON);
}

async function undoRestore() {
  await pressButton('Undo restore');
  await pressButton('Bring back earlier data');
}

async function listEntryIds({repositories}: TestDevice) {
  const entries = await repositories.entries.listMatching({});
  return entries.map(entry => entry.id);
}

describe('restoring a backup', () => {
  it('compares the entry counts before changing anything', async () => {
    const device = await renderBackupScreen();

    await pressButton(RESTORE_BUTTON);

    expect(screen.getByLabelText('This iPhone now: 1 entry')).toBeOnTheScreen();
    expect(screen.getByLabelText('Today, 18:00: 3 entries')).toBeOnTheScreen();
    expect(await listEntryIds(device)).toEqual(['local']);
  });

  it('shows the restored entries on Home in the restored currency', async () => {
    await renderBackupScreen();

    await restoreBackup();
    await pressButton('Back');
    await openTab('Home');

    expect(
      screen.getByRole('button', {name: /^Food, −€19.99/}),
    ).toBeOnTheScreen();
  });

  it('lists the restored categories', async () => {
    await renderBackupScreen();

    await restoreBackup();
    await pressButton('Back');
    await pressButton(/^Categories/);

    expect(
      screen.getByRole('button', {name: 'Restore Pets'}),
    ).toBeOnTheScreen();
  });

  it('withdraws the Undo of an earlier entry when it starts', async () => {
    const device = await renderApp({tier: 'tier1'});
    await seedBackup(device);
    await addExpense('Food', '5');
    await openBackupScreen();
    await pressButton(RESTORE_BUTTON);
    const undoButton = screen.getByLabelText('Undo', {
      includeHiddenElements: true,
    });
    device.faults.add('databaseSlow');

    await pressButton(CONFIRM_BUTTON);

    expect(undoButton).not.toBeOnTheScreen();
  });

  it.each([
    ['This backup is incomplete', validBytes.slice(0, 300)],
    ['This backup is damaged', validBytes.slice().fill(0, -8, -4)],
    ['This isn’t a Greenby backup', compressDocument([])],
    ['Update Greenby first', compressDocument({...version2, schemaVersion: 3})],
    [
      /missing or invalid value/,
      compressDocument({...version2, entries: [{}]}),
    ],
  ])('refuses a file with "%s"', async (expectedText, bytes) => {
    const device = await renderBackupScreen(bytes);

    await pressButton(RESTORE_BUTTON);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(await listEntryIds(device)).toEqual(['local']);
  });

  it('offers Retry when offline', async () => {
    const {faults} = await renderBackupScreen();
    faults.add('offline');

    await pressButton(RESTORE_BUTTON);

    expect(screen.getByText('You’re offline')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Retry'})).toBeOnTheScreen();
  });

  it('keeps the ledger when the disk is full', async () => {
    const device = await renderBackupScreen();
    device.faults.add('diskFull');

    await restoreBackup();

    expect(screen.getByText(/free storage/)).toBeOnTheScreen();
    expect(await listEntryIds(device)).toEqual(['local']);
  });

  it('keeps the ledger when it is cancelled midway', async () => {
    const device = await renderBackupScreen();
    await pressButton(RESTORE_BUTTON);
    device.faults.add('databaseSlow');
    await pressButton(CONFIRM_BUTTON);

    await pressButton('Cancel');
    device.faults.clear();
    await advanceTime(5000);

    expect(await listEntryIds(device)).toEqual(['local']);
  });
});

describe('Undo restore', () => {
  it('brings back the previous ledger after a restart, offline', async () => {
    const device = await renderBackupScreen();
    await restoreBackup();
    device.faults.add('offline');
    await restartApp(device);
    await openBackupScreen();

    await undoRestore();

    expect(await listEntryIds(device)).toEqual(['local']);
  });

  it('survives a failed second restore', async () => {
    const device = await renderBackupScreen();
    await restoreBackup();
    device.faults.add('diskFull');
    await restoreBackup();
    await pressButton('Close');
    device.faults.clear();

    await undoRestore();

    expect(await listEntryIds(device)).toEqual(['local']);
  });

  it('returns to the original ledger after two restores and two undos', async () => {
    const device = await renderBackupScreen();
    await restoreBackup();
    await restoreBackup();

    await undoRestore();
    await undoRestore();

    expect(await listEntryIds(device)).toEqual(['local']);
  });

  it('survives a refund', async () => {
    const device = await renderBackupScreen();
    await restoreBackup();
    device.faults.add('purchaseRefunded');
    await restartApp(device);
    await openBackupScreen();

    await undoRestore();

    expect(
      screen.getByRole('button', {name: 'Unlock with Plus'}),
    ).toBeOnTheScreen();
    expect(await listEntryIds(device)).toEqual(['local']);
  });

  it('survives a double tap on the confirmation', async () => {
    const device = await renderBackupScreen();
    await pressButton(RESTORE_BUTTON);
    const confirmButton = screen.getByRole('button', {name: CONFIRM_BUTTON});
    act(() => {
      fireEvent.press(confirmButton);
      fireEvent.press(confirmButton);
    });
    await waitUntilSettled();

    await undoRestore();

    expect(await listEntryIds(device)).toEqual(['local']);
  });

  it('is offered only once', async () => {
    await renderBackupScreen();
    await restoreBackup();

    await undoRestore();

    expect(screen.queryByRole('button', {name: 'Undo restore'})).toBeNull();
  });

  it('still works after 30 days', async () => {
    const device = await renderBackupScreen();
    await restoreBackup();
    device.setLocalTime('2027-02-14T20:00');
    await restartApp(device);
    await openBackupScreen();

    await undoRestore();

    expect(await listEntryIds(device)).toEqual(['local']);
  });

  it('is no longer offered after 31 days', async () => {
    const device = await renderBackupScreen();
    await restoreBackup();
    device.setLocalTime('2027-02-15T20:00');

    await returnFromBackground();

    expect(screen.queryByRole('button', {name: 'Undo restore'})).toBeNull();
  });

  it('leaves no file on the phone after 31 days', async () => {
    const device = await renderBackupScreen();
    await restoreBackup();
    device.setLocalTime('2027-02-15T20:00');

    await restartApp(device);

    expect(await device.services.localBackupStorage.listFiles()).toEqual([]);
  });
});
