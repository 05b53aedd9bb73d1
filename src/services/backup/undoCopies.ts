import {readLedger} from '../../database/operations/readLedger';
import type {Repositories} from '../../database/repositories';
import {createBackupIdentity} from '../../domain/backup/backupFile';
import {isUndoCopyExpired} from '../../domain/backup/rotation';
import type {ProgressListener} from '../../domain/backup/progress';
import type {BackupContext} from './backupContext';
import {writeBackupFile} from './writeBackupFile';

/** Writes the current ledger to the phone. The caller's transaction commits the record. */
export async function saveUndoCopy(
  {clock, localBackupStorage}: BackupContext['services'],
  repositories: Repositories,
  onProgress: ProgressListener,
): Promise<void> {
  const {installationId} = await repositories.settings.getSettings();
  const [previousCopy] = await repositories.backupRecords.listUndoCopies();
  // Copies are ordered by createdAt, which must rise even if the clock is set back.
  const createdAt = Math.max(
    clock.getNowMs(),
    (previousCopy?.createdAt ?? 0) + 1,
  );
  const record = await writeBackupFile(
    localBackupStorage,
    createBackupIdentity('undo', installationId, createdAt),
    await readLedger(repositories),
    onProgress,
  );
  await repositories.backupRecords.saveRecord(record);
}

/** Deletes the expired copies, and every local file that has no record. */
export function deleteStaleUndoCopies({
  database,
  services: {clock, localBackupStorage},
}: BackupContext): Promise<void> {
  // The transaction excludes a restore, whose new copy has no record yet.
  return database.runTransaction(async ({backupRecords}) => {
    for (const copy of await backupRecords.listUndoCopies()) {
      if (isUndoCopyExpired(copy, clock.getNowMs())) {
        await backupRecords.deleteByFileName(copy.fileName);
      }
    }
    const keptCopies = await backupRecords.listUndoCopies();
    for (const {fileName} of await localBackupStorage.listFiles()) {
      if (!keptCopies.some(copy => copy.fileName === fileName)) {
        await localBackupStorage.deleteFile(fileName);
      }
    }
  });
}
