import type {ReactElement} from 'react';
import {BackupIllustration} from '../../components/backup/BackupIllustration';
import {UndoRestoreRow} from '../../components/backup/UndoRestoreRow';
import {LockedFeature} from '../../components/membership/LockedFeature';
import {ListGroup} from '../../components/ui/ListGroup';
import {Screen} from '../../components/ui/Screen';
import {ScrollBody} from '../../components/ui/ScrollBody';
import type {BackupIdentity} from '../../domain/backup/backupFile';

const BENEFITS = [
  'Your whole history, saved in one tap',
  'Carry on from a new iPhone',
  'Stored only in your own iCloud',
];

interface LockedBackupScreenProps {
  /** It is the user's own data, so it stays available after a refund. */
  undoCopy: BackupIdentity | null;
  onRestore(source: BackupIdentity): void;
  onUnlock(): void;
  onBack(): void;
}

export function LockedBackupScreen({
  undoCopy,
  onRestore,
  onUnlock,
  onBack,
}: LockedBackupScreenProps): ReactElement {
  return (
    <Screen title="iCloud backup" onBack={onBack}>
      <ScrollBody>
        {undoCopy && (
          <ListGroup>
            <UndoRestoreRow undoCopy={undoCopy} onRestore={onRestore} />
          </ListGroup>
        )}
        <LockedFeature
          feature="backup"
          icon="cloud"
          title="Keep your history safe"
          message="Back up to iCloud, so a lost iPhone doesn’t take your green days with it."
          benefits={BENEFITS}
          onUnlock={onUnlock}>
          <BackupIllustration />
        </LockedFeature>
      </ScrollBody>
    </Screen>
  );
}
