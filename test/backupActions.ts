import {advanceTime, launchApp} from './renderApp';
import type {TestDevice} from './testDevice';
import {openTab, pressButton} from './userActions';

const AUTO_BACKUP_WAIT_MS = 2500;

export async function openBackupScreen() {
  await openTab('Settings');
  await pressButton(/^iCloud backup/);
}

export async function launchOnBackupScreen(device: TestDevice) {
  await launchApp(device);
  await openBackupScreen();
}

export function waitForAutoBackup() {
  return advanceTime(AUTO_BACKUP_WAIT_MS);
}
