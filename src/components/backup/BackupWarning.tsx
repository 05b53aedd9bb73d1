import type {ReactElement} from 'react';
import {Notice} from '../ui/Notice';
import {describeBackupError} from './describeBackupError';

interface BackupWarningProps {
  errorCode: string;
  onRetry(): void;
}

/** Reports a failure that no tap caused: an automatic backup, or a later upload. */
export function BackupWarning({
  errorCode,
  onRetry,
}: BackupWarningProps): ReactElement {
  const {title, message} = describeBackupError(errorCode);
  const prefix =
    errorCode === 'quotaExceeded'
      ? ''
      : 'Today’s automatic backup didn’t finish. ';
  return (
    <Notice
      tone="negative"
      message={`${prefix}${title}. ${message}`}
      action={{label: 'Retry', onPress: onRetry}}
    />
  );
}
