import {gzipSync} from 'node:zlib';
import {openDatabase} from '../src/database/database';
import {
  type BackupFile,
  type BackupKind,
  createBackupIdentity,
  identifyBackups,
} from '../src/domain/backup/backupFile';
import {addDays} from '../src/domain/dates/localDate';
import type {BackupStorage} from '../src/services/backup/backupStorage';
import version2Document from './fixtures/backupVersion2.json';
import {
  createTestDevice,
  type TestDevice,
  type TestDeviceOptions,
} from './testDevice';

/** Fires the timers between an operation's chunks until it settles. */
export async function runToCompletion<Result>(operation: Promise<Result>) {
  await Promise.allSettled([operation, jest.runAllTimersAsync()]);
  return operation;
}

/** Uses Node's zlib, so the reader is tested against a second implementation. */
export function compressDocument(document: unknown) {
  return new Uint8Array(gzipSync(JSON.stringify(document)));
}

/** Defaults to an uploaded automatic backup. */
export function buildBackupFile(
  createdAt: number,
  overrides?: Partial<BackupFile>,
): BackupFile {
  return {
    ...createBackupIdentity('auto', 'thisiphone', createdAt),
    sizeBytes: 1000,
    uploadState: 'uploaded',
    isDownloaded: true,
    ...overrides,
  };
}

/** Returns a device that the backup workflows accept as their context. */
export async function createBackupDevice(options?: TestDeviceOptions) {
  const device = await createTestDevice(options);
  const database = await openDatabase(
    await device.services.openSqlConnection(),
  );
  return {...device, database};
}

export type BackupDevice = Awaited<ReturnType<typeof createBackupDevice>>;

/** Defaults to another phone's manual backup of the version 2 fixture, from 15 January. */
export async function seedBackup(
  {services}: TestDevice,
  {
    kind = 'manual' as BackupKind,
    installationId = 'otherphone',
    date = '2027-01-15',
    bytes = compressDocument(version2Document),
  } = {},
) {
  const identity = createBackupIdentity(
    kind,
    installationId,
    Date.parse(`${date}T18:00Z`),
  );
  await services.backupStorage.writeFile(identity.fileName, bytes);
  return identity;
}

/** Seeds one automatic backup of this installation a day, from 2026-12-22 to 2027-01-20. */
export async function seedThirtyAutoBackups(device: TestDevice) {
  const {installationId} = await device.repositories.settings.getSettings();
  for (let dayIndex = 0; dayIndex < 30; dayIndex += 1) {
    await seedBackup(device, {
      kind: 'auto',
      installationId,
      date: addDays('2026-12-22', dayIndex),
    });
  }
}

export async function listStoredBackups(storage: BackupStorage) {
  return identifyBackups(await storage.listFiles());
}

/** Returns the UTC date of each file in iCloud, newest first. */
export async function listBackupDates({services}: TestDevice) {
  const files = await listStoredBackups(services.backupStorage);
  return files.map(file => new Date(file.createdAt).toISOString().slice(0, 10));
}
