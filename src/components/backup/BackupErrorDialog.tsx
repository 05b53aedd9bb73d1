import type {ReactElement} from 'react';
import {Dialog} from '../ui/Dialog';
import {describeBackupError} from './describeBackupError';

interface BackupErrorDialogProps {
  errorCode: string;
  onRetry(): void;
  onDismiss(): void;
}

export function BackupErrorDialog({
  errorCode,
  onRetry,
  onDismiss,
}: BackupErrorDialogProps): ReactElement {
  const {title, message, canRetry} = describeBackupError(errorCode);
  return (
    <Dialog
      title={title}
      message={`${message} Your data hasn’t changed.`}
      action={canRetry ? {label: 'Retry', onPress: onRetry} : undefined}
      dismissLabel="Close"
      onDismiss={onDismiss}
    />
  );
}
