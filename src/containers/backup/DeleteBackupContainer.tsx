import {type ReactElement, useEffect} from 'react';
import {BackupErrorDialog} from '../../components/backup/BackupErrorDialog';
import {useFormatBackupTime} from '../../components/backup/useFormatBackupTime';
import {Dialog} from '../../components/ui/Dialog';
import {getErrorCode} from '../../domain/AppError';
import type {BackupFile} from '../../domain/backup/backupFile';
import {useDeleteBackupMutation} from '../../store/backupApi';

interface DeleteBackupContainerProps {
  file: BackupFile;
  onClose(): void;
}

export function DeleteBackupContainer({
  file,
  onClose,
}: DeleteBackupContainerProps): ReactElement {
  const formatBackupTime = useFormatBackupTime();
  const [deleteBackup, {error, isLoading, isSuccess}] =
    useDeleteBackupMutation();

  useEffect(() => {
    if (isSuccess) {
      onClose();
    }
  }, [isSuccess, onClose]);

  if (error) {
    return (
      <BackupErrorDialog
        errorCode={getErrorCode(error)}
        onRetry={() => deleteBackup(file.fileName)}
        onDismiss={onClose}
      />
    );
  }
  return (
    <Dialog
      title="Delete this backup?"
      message={`“${formatBackupTime(file.createdAt)}” will be removed from iCloud for good. The data on this iPhone stays as it is.`}
      action={{
        label: 'Delete',
        variant: 'destructive',
        isBusy: isLoading,
        onPress: () => deleteBackup(file.fileName),
      }}
      dismissLabel={isLoading ? 'Close' : 'Cancel'}
      onDismiss={onClose}
    />
  );
}
