import {getErrorCode} from '../../domain/AppError';
import {assertUploadNotFailed} from '../../domain/backup/assertUploadNotFailed';
import type {BackupRecord} from '../../domain/backup/backupFile';
import {selectExpiredFiles} from '../../domain/backup/rotation';
import {getLocalDateTime, getLocalNow} from '../../domain/dates/localTime';
import type {BackupContext} from './backupContext';
import {deleteBackup, listBackupFiles} from './backups';

async function findTodayAutoBackup({
  database,
  services: {clock},
}: BackupContext): Promise<BackupRecord | undefined> {
  const today = getLocalNow(clock).localDate;
  const records = await database.runTransaction(({backupRecords}) =>
    backupRecords.listBackups(),
  );
  return records.find(
    ({kind, createdAt}) =>
      kind === 'auto' && getLocalDateTime(createdAt, clock).localDate === today,
  );
}

/** The list can lag behind a write, so only a read proves that a file is gone. */
async function isFileDeleted(
  context: BackupContext,
  fileName: string,
): Promise<boolean> {
  const {backupStorage, connectivity} = context.services;
  if (!(await connectivity.isOnline())) {
    return false;
  }
  const files = await listBackupFiles(context);
  if (files.some(file => file.fileName === fileName)) {
    return false;
  }
  try {
    await backupStorage.readFile(fileName);
    return false;
  } catch (error) {
    return getErrorCode(error) === 'notFound';
  }
}

/** True when today has no automatic backup and the ledger is not empty. */
export async function isAutoBackupDue(
  context: BackupContext,
): Promise<boolean> {
  const hasAmounts = await context.database.runTransaction(({amounts}) =>
    amounts.hasAmounts(),
  );
  if (!hasAmounts) {
    return false;
  }
  const record = await findTodayAutoBackup(context);
  return !record || isFileDeleted(context, record.fileName);
}

/**
 * Deletes the files that today's automatic backup makes redundant, then throws
 * if its upload has failed. Both can change after the write, so this is
 * repeated on each foreground. Without a verified backup today it does nothing.
 */
export async function finalizeAutoBackup(
  context: BackupContext,
): Promise<'done' | 'offline'> {
  const record = await findTodayAutoBackup(context);
  if (!record) {
    return 'done';
  }
  if (!(await context.services.connectivity.isOnline())) {
    return 'offline';
  }
  const files = await listBackupFiles(context);
  for (const {fileName} of selectExpiredFiles(files, record)) {
    await deleteBackup(context, fileName);
  }
  assertUploadNotFailed(files, record);
  return 'done';
}
