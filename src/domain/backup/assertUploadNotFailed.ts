import {MS_PER_DAY} from '../dates/localDate';
import {BackupError} from './backupError';
import type {BackupFile, BackupIdentity} from './backupFile';

/**
 * Throws if iCloud has refused the file. An upload can also stall without an
 * error, which shows as a file from over a day before that is still waiting.
 */
export function assertUploadNotFailed(
  files: readonly BackupFile[],
  {fileName, createdAt}: BackupIdentity,
): void {
  const uploadState = files.find(
    file => file.fileName === fileName,
  )?.uploadState;
  if (uploadState === 'quotaExceeded') {
    throw new BackupError(
      'quotaExceeded',
      `${fileName} exceeds the iCloud quota`,
    );
  }
  const hasBacklog = files.some(
    file =>
      file.uploadState !== 'uploaded' &&
      createdAt - file.createdAt > MS_PER_DAY,
  );
  if (uploadState === 'failed' || (uploadState === 'pending' && hasBacklog)) {
    throw new BackupError(
      'uploadStalled',
      `uploadState of ${fileName} is ${uploadState}`,
    );
  }
}
