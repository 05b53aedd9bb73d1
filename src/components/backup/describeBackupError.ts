import type {
  BackupFileErrorCode,
  StorageErrorCode,
} from '../../domain/backup/backupError';
import type {IconName} from '../ui/Icon';

export interface ErrorDescription {
  icon: IconName;
  title: string;
  message: string;
  canRetry: boolean;
}

function describeRetryableError(
  icon: IconName,
  title: string,
  message: string,
): ErrorDescription {
  return {icon, title, message, canRetry: true};
}

function describeRefusedFile(title: string, message: string): ErrorDescription {
  return {icon: 'alert-triangle', title, message, canRetry: false};
}

function describeInvalidContent(reason: string): ErrorDescription {
  return describeRefusedFile(
    'This backup can’t be used',
    `${reason} Choose another backup.`,
  );
}

const DESCRIPTIONS: Record<string, ErrorDescription> = {
  offline: describeRetryableError(
    'wifi-off',
    'You’re offline',
    'Connect to the internet, then try again.',
  ),
  signedOut: describeRetryableError(
    'cloud-off',
    'You’re signed out of iCloud',
    'In your iPhone’s Settings, sign in and turn on iCloud Drive for Greenby.',
  ),
  timeout: describeRetryableError(
    'clock',
    'iCloud is taking too long',
    'Check your connection, then try again.',
  ),
  unavailable: describeRetryableError(
    'cloud-off',
    'iCloud isn’t available',
    'Wait a moment, then try again.',
  ),
  quotaExceeded: describeRetryableError(
    'cloud-off',
    'iCloud is full',
    'Your latest backup is only on this iPhone until you free up iCloud storage.',
  ),
  uploadStalled: describeRetryableError(
    'upload-cloud',
    'iCloud isn’t uploading it',
    'Connect to Wi-Fi and check that iCloud Drive is on.',
  ),
  diskFull: describeRetryableError(
    'hard-drive',
    'Your iPhone is full',
    'Free up some storage, then try again.',
  ),
  notFound: describeRetryableError(
    'cloud-off',
    'This backup is missing',
    'It may have been deleted on another device.',
  ),
  readBackMismatch: describeRetryableError(
    'alert-triangle',
    'The copy didn’t save correctly',
    'Greenby checked the new file and discarded it.',
  ),

  notBackup: describeRefusedFile(
    'This isn’t a Greenby backup',
    'The file is in a different format. Choose another backup.',
  ),
  truncated: describeRefusedFile(
    'This backup is incomplete',
    'The end of the file is missing. Choose another backup.',
  ),
  corrupt: describeRefusedFile(
    'This backup is damaged',
    'The file has changed since it was saved. Choose another backup.',
  ),
  tooLarge: describeRefusedFile(
    'This backup is too large',
    'A backup can hold up to 200 MB of data.',
  ),
  newerVersion: describeRefusedFile(
    'Update Greenby first',
    'This backup was made by a newer version of the app.',
  ),
  invalidRow: describeInvalidContent(
    'One of its records has a missing or invalid value.',
  ),
  unknownCurrency: describeInvalidContent('Greenby doesn’t know its currency.'),
  invalidPrecision: describeInvalidContent(
    'Its amounts have fewer decimals than its currency.',
  ),
  unknownIcon: describeInvalidContent(
    'One of its categories has an icon that Greenby doesn’t know.',
  ),
  unknownCategory: describeInvalidContent(
    'It refers to a category that it doesn’t contain.',
  ),
  noSelectableCategory: describeInvalidContent(
    'It has no category left for expenses or for extra income.',
  ),
  invalidPeriods: describeInvalidContent(
    'The dates of an income source or fixed cost are missing or overlap.',
  ),
  duplicateId: describeInvalidContent('It contains the same record twice.'),
  duplicateName: describeInvalidContent(
    'Two of its categories have the same name.',
  ),
} satisfies Record<BackupFileErrorCode | StorageErrorCode, ErrorDescription>;

const UNKNOWN_ERROR = describeRetryableError(
  'alert-triangle',
  'Greenby couldn’t finish',
  'Check that your iPhone has free storage, then try again.',
);

export function describeBackupError(errorCode: string): ErrorDescription {
  return DESCRIPTIONS[errorCode] ?? UNKNOWN_ERROR;
}
