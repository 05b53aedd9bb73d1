import type {ReactElement} from 'react';
import type {BackupIdentity} from '../../domain/backup/backupFile';
import {ListRow} from '../ui/ListRow';
import {useFormatBackupTime} from './useFormatBackupTime';

interface UndoRestoreRowProps {
  undoCopy: BackupIdentity;
  onRestore(source: BackupIdentity): void;
}

export function UndoRestoreRow({
  undoCopy,
  onRestore,
}: UndoRestoreRowProps): ReactElement {
  const formatBackupTime = useFormatBackupTime();
  return (
    <ListRow
      icon="rotate-ccw"
      title="Undo restore"
      description={`Go back to ${formatBackupTime(undoCopy.createdAt)}`}
      onPress={() => onRestore(undoCopy)}
    />
  );
}
