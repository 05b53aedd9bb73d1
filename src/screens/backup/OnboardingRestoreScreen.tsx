import type {ReactElement} from 'react';
import {
  BackupFileList,
  type BackupListing,
} from '../../components/backup/BackupFileList';
import {Screen} from '../../components/ui/Screen';
import {ScrollBody} from '../../components/ui/ScrollBody';
import type {BackupFile} from '../../domain/backup/backupFile';

interface OnboardingRestoreScreenProps {
  listing: BackupListing;
  onRestore(file: BackupFile): void;
  onBack(): void;
}

export function OnboardingRestoreScreen({
  listing,
  onRestore,
  onBack,
}: OnboardingRestoreScreenProps): ReactElement {
  return (
    <Screen title="Restore from iCloud" onBack={onBack}>
      <ScrollBody>
        <BackupFileList
          title="Choose a backup"
          listing={listing}
          emptyState={{
            title: 'No backups found yet',
            message:
              'On a new iPhone, iCloud can take a few minutes to show them. Greenby keeps looking while you wait here.',
            secondaryAction: {label: 'Start without a backup', onPress: onBack},
          }}
          onRestore={onRestore}
        />
      </ScrollBody>
    </Screen>
  );
}
