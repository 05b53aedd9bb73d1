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
