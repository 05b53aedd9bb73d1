import type {ReactElement} from 'react';
import type {BackupIdentity} from '../../domain/backup/backupFile';
import {ListRow} from '../ui/ListRow';

interface UndoRestoreRowProps {
  undoCopy: BackupIdentity;
  onRestore(source: BackupIdentity): void;
}

export function UndoRestoreRow({
  undoCopy,
  onRestore,
}: UndoRestoreRowProps): ReactElement {
  return (
    <ListRow
      icon="rotate-ccw"
      title="Undo restore"
      description="Bring back your earlier data"
      onPress={() => onRestore(undoCopy)}
    />
  );
}
