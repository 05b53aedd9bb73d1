import type {ReactElement} from 'react';
import {Notice} from '../ui/Notice';
import {describeBackupError} from './describeBackupError';

const AUTO_BACKUP_FAILURE = 'Today’s automatic backup didn’t finish.';

interface BackupWarningProps {
  errorCode: string;
  /** Omits the reason and Retry, for a screen that already shows both. */
  isBrief: boolean;
  onRetry(): void;
}

/** Reports a failure that no tap caused: an automatic backup, or a later upload. */
export function BackupWarning({
  errorCode,
  isBrief,
  onRetry,
}: BackupWarningProps): ReactElement {
  if (isBrief) {
    return <Notice tone="negative" message={AUTO_BACKUP_FAILURE} />;
  }
  const {title, message} = describeBackupError(errorCode);
  const prefix = errorCode === 'quotaExceeded' ? '' : `${AUTO_BACKUP_FAILURE} `;
  return (
    <Notice
      tone="negative"
      message={`${prefix}${title}. ${message}`}
      action={{label: 'Retry', onPress: onRetry}}
    />
  );
}
