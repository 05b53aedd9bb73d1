import type {ReactElement} from 'react';
import type {BackupFile} from '../../domain/backup/backupFile';
import {ListGroup} from '../ui/ListGroup';
import {Skeleton} from '../ui/Skeleton';
import {StateMessage, type StateMessageProps} from '../ui/StateMessage';
import {BackupFileRow} from './BackupFileRow';
import {describeBackupError} from './describeBackupError';

export interface BackupListing {
  /** Undefined while loading and after an error. */
  files: readonly BackupFile[] | undefined;
  errorCode: string | null;
  refetch(): void;
}

interface BackupFileListProps {
  title: string;
  listing: BackupListing;
  emptyState: Omit<StateMessageProps, 'icon'>;
  onRestore(file: BackupFile): void;
  onDelete?(file: BackupFile): void;
}

export function BackupFileList({
  title,
  listing: {files, errorCode, refetch},
  emptyState,
  onRestore,
  onDelete,
}: BackupFileListProps): ReactElement {
  if (errorCode !== null) {
    return (
      <StateMessage
        {...describeBackupError(errorCode)}
        tone="neutral"
        secondaryAction={{label: 'Retry', onPress: refetch}}
      />
    );
  }
  if (!files) {
    return <Skeleton variant="rows" />;
  }
  if (files.length === 0) {
    return <StateMessage icon="cloud" {...emptyState} />;
  }
  return (
    <ListGroup
      title={title}
      footnote="A backup holds your entries, categories, income sources, fixed costs and currency.">
      {files.map(file => (
        <BackupFileRow
          key={file.fileName}
          file={file}
          onRestore={() => onRestore(file)}
          onDelete={onDelete && (() => onDelete(file))}
        />
      ))}
    </ListGroup>
  );
}
