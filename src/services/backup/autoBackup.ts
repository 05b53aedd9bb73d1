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

/** True when today has no automatic backup and the ledger is not empty. */
export async function isAutoBackupDue(
  context: BackupContext,
): Promise<boolean> {
  const hasAmounts = await context.database.runTransaction(({amounts}) =>
    amounts.hasAmounts(),
  );
  return hasAmounts && !(await findTodayAutoBackup(context));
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
