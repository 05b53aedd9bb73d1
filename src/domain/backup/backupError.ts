import {AppError} from '../AppError';

/** The reasons that a file is refused. */
export type BackupFileErrorCode =
  | 'notBackup'
  | 'truncated'
  | 'corrupt'
  | 'tooLarge'
  | 'newerVersion'
  | 'invalidRow'
  | 'unknownCurrency'
  | 'invalidPrecision'
  | 'unknownIcon'
  | 'unknownCategory'
  | 'noSelectableCategory'
  | 'invalidPeriods'
  | 'duplicateId'
  | 'duplicateName';

export type StorageErrorCode =
  | 'offline'
  | 'signedOut'
  | 'timeout'
  | 'unavailable'
  | 'quotaExceeded'
  | 'uploadStalled'
  | 'diskFull'
  | 'notFound'
  | 'readBackMismatch';

export class BackupError extends AppError<
  BackupFileErrorCode | StorageErrorCode
> {}

/** Reads the code of an AppError, a native rejection or a serialised error. */
export function getErrorCode(error: unknown): string {
  const hasCode =
    typeof error === 'object' && error !== null && 'code' in error;
  return hasCode ? String(error.code) : 'unknown';
}
