import {readLedger} from '../../database/operations/readLedger';
import {
  type BackupFile,
  createBackupIdentity,
  identifyBackups,
} from '../../domain/backup/backupFile';
import {
  ignoreProgress,
  type ProgressListener,
} from '../../domain/backup/progress';
import type {Settings} from '../../domain/settings';
import {assertOnline} from '../connectivity/connectivity';
import type {BackupContext} from './backupContext';
import {writeBackupFile} from './writeBackupFile';

/** Returns the backups of every installation in iCloud, newest first. */
export async function listBackupFiles({
  services,
}: BackupContext): Promise<BackupFile[]> {
  await assertOnline(services.connectivity);
  return identifyBackups(await services.backupStorage.listFiles());
}

/** Writes the ledger to iCloud and returns the settings with the new lastBackupAt. */
export async function createBackup(
  {database, services}: BackupContext,
  kind: 'manual' | 'auto',
  onProgress: ProgressListener = ignoreProgress,
): Promise<Settings> {
  const {backupStorage, clock, connectivity} = services;
  await assertOnline(connectivity);
  const {identity, ledger} = await database.runTransaction(
    async repositories => {
      const {installationId} = await repositories.settings.getSettings();
      return {
        identity: createBackupIdentity(kind, installationId, clock.getNowMs()),
        ledger: await readLedger(repositories),
      };
    },
  );

  try {
    const record = await writeBackupFile(
      backupStorage,
      identity,
      ledger,
      onProgress,
    );
    return await database.runTransaction(async ({backupRecords, settings}) => {
      await backupRecords.saveRecord(record);
      return settings.updateSettings({lastBackupAt: record.createdAt});
    });
  } catch (error) {
    // Files from failed attempts would displace good ones in rotation. The
    // deletion is not awaited, so a hung iCloud does not delay the error twice.
    Promise.allSettled([backupStorage.deleteFile(identity.fileName)]);
    throw error;
  }
}

/** Returns the settings, whose lastBackupAt never refers to the deleted file. */
export async function deleteBackup(
  {database, services}: BackupContext,
  fileName: string,
): Promise<Settings> {
  await assertOnline(services.connectivity);
  await services.backupStorage.deleteFile(fileName);
  return database.runTransaction(async ({backupRecords, settings}) => {
    await backupRecords.deleteByFileName(fileName);
    const [newestRecord] = await backupRecords.listBackups();
    return settings.updateSettings({
      lastBackupAt: newestRecord?.createdAt ?? null,
    });
  });
}
