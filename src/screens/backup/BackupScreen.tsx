import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {
  BackupFileList,
  type BackupListing,
} from '../../components/backup/BackupFileList';
import {BackupWarning} from '../../components/backup/BackupWarning';
import {LabeledProgress} from '../../components/backup/LabeledProgress';
import {LastBackupCard} from '../../components/backup/LastBackupCard';
import {UndoRestoreRow} from '../../components/backup/UndoRestoreRow';
import {Button} from '../../components/ui/Button';
import {Card} from '../../components/ui/Card';
import {ListGroup} from '../../components/ui/ListGroup';
import {ListRow} from '../../components/ui/ListRow';
import {Screen} from '../../components/ui/Screen';
import {ScrollBody} from '../../components/ui/ScrollBody';
import {SwitchRow} from '../../components/ui/SwitchRow';
import type {BackupFile, BackupIdentity} from '../../domain/backup/backupFile';
import {AUTO_BACKUP_LIMIT} from '../../domain/backup/rotation';
import {getRequiredTierName} from '../../domain/membership/tiers';
import {radius, spacing} from '../../styles/layout';

const AUTO_BACKUP_ROW = {
  icon: 'refresh-cw',
  title: 'Automatic backup',
  description: `Once a day, the last ${AUTO_BACKUP_LIMIT} kept`,
} as const;

interface BackupScreenProps {
  lastBackupAt: number | null;
  listing: BackupListing;
  /** Null unless a backup is running. */
  progressPercent: number | null;
  warningCode: string | null;
  isAutoBackupUnlocked: boolean;
  isAutoBackupEnabled: boolean;
  undoCopy: BackupIdentity | null;
  onBackUp(): void;
  onRetryWarning(): void;
  onChangeAutoBackup(isEnabled: boolean): void;
  onUnlockAutoBackup(): void;
  onRestore(source: BackupIdentity): void;
  onDelete(file: BackupFile): void;
  onBack(): void;
}

export function BackupScreen({
  lastBackupAt,
  listing,
  progressPercent,
  warningCode,
  isAutoBackupUnlocked,
  isAutoBackupEnabled,
  undoCopy,
  onBackUp,
  onRetryWarning,
  onChangeAutoBackup,
  onUnlockAutoBackup,
  onRestore,
  onDelete,
  onBack,
}: BackupScreenProps): ReactElement {
  const isWarningInList =
    warningCode !== null && warningCode === listing.errorCode;

  function retryListing(): void {
    listing.refetch();
    if (isWarningInList) {
      onRetryWarning();
    }
  }

  return (
    <Screen
      title="iCloud backup"
      onBack={onBack}
      headerContent={
        <LastBackupCard lastBackupAt={lastBackupAt} listing={listing} />
      }>
      <ScrollBody>
        {warningCode !== null && (
          <BackupWarning
            errorCode={warningCode}
            isBrief={isWarningInList}
            onRetry={onRetryWarning}
          />
        )}
        {progressPercent === null ? (
          <Button label="Back up now" icon="upload-cloud" onPress={onBackUp} />
        ) : (
          <Card style={styles.progressCard}>
            <LabeledProgress label="Backing up" percent={progressPercent} />
          </Card>
        )}
        <ListGroup>
          {isAutoBackupUnlocked ? (
            <SwitchRow
              {...AUTO_BACKUP_ROW}
              value={isAutoBackupEnabled}
              onChange={onChangeAutoBackup}
            />
          ) : (
            <ListRow
              {...AUTO_BACKUP_ROW}
              badge={getRequiredTierName('autoBackup')}
              onPress={onUnlockAutoBackup}
            />
          )}
          {undoCopy && (
            <UndoRestoreRow undoCopy={undoCopy} onRestore={onRestore} />
          )}
        </ListGroup>
        <BackupFileList
          title="Your backups"
          listing={{...listing, refetch: retryListing}}
          emptyState={{
            title: 'No backups yet',
            message:
              'Back up now to keep a copy of your data in your own iCloud.',
          }}
          onRestore={onRestore}
          onDelete={onDelete}
        />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Has the size of the button that it replaces, so the list does not move.
  progressCard: {
    minHeight: 52,
    justifyContent: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
});
