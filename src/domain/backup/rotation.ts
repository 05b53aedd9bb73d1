import {MS_PER_DAY} from '../dates/localDate';
import type {BackupFile, BackupIdentity} from './backupFile';

export const AUTO_BACKUP_LIMIT = 30;
export const UNDO_RETENTION_DAYS = 30;

/**
 * Returns the files that verifiedBackup makes redundant. files is newest first.
 * verifiedBackup always counts as kept, even when a lagging list omits it or a
 * clock change dates it before the others.
 */
export function selectExpiredFiles(
  files: readonly BackupFile[],
  verifiedBackup: BackupIdentity,
): BackupFile[] {
  const ownFiles = files.filter(
    file =>
      file.kind === 'auto' &&
      file.installationId === verifiedBackup.installationId,
  );
  const newestUploadedFile = ownFiles.find(
    file => file.uploadState === 'uploaded',
  );
  return ownFiles
    .filter(file => file.fileName !== verifiedBackup.fileName)
    .slice(AUTO_BACKUP_LIMIT - 1)
    .filter(file => file !== newestUploadedFile);
}

export function isUndoCopyExpired(
  {createdAt}: BackupIdentity,
  nowMs: number,
): boolean {
  return nowMs - createdAt > UNDO_RETENTION_DAYS * MS_PER_DAY;
}
