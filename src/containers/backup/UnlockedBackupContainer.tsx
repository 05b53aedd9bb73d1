import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import type {BackupFile, BackupIdentity} from '../../domain/backup/backupFile';
import {BackupScreen} from '../../screens/backup/BackupScreen';
import {useSetAutoBackupMutation} from '../../store/backupApi';
import {runAutoBackup} from '../../store/backupThunks';
import {
  useAppDispatch,
  useAppSelector,
  useHasFeature,
  useSetting,
} from '../../store/hooks';
import {useFailureToast} from '../common/useFailureToast';
import {DeleteBackupContainer} from './DeleteBackupContainer';
import {useBackupListing} from './useBackupListing';
import {useHasAutoBackupFailed} from './useHasAutoBackupFailed';
import {useManualBackup} from './useManualBackup';

interface UnlockedBackupContainerProps {
  undoCopy: BackupIdentity | null;
  onRestore(source: BackupIdentity): void;
}

export function UnlockedBackupContainer({
  undoCopy,
  onRestore,
}: UnlockedBackupContainerProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const reportFailure = useFailureToast();
  const listing = useBackupListing();
  const lastBackupAt = useSetting('lastBackupAt');
  const isAutoBackupEnabled = useSetting('autoBackup');
  const isAutoBackupUnlocked = useHasFeature('autoBackup');
  const hasAutoBackupFailed = useHasAutoBackupFailed();
  const {progressPercent, autoBackupErrorCode} = useAppSelector(
    state => state.backup,
  );
  const [
    setAutoBackup,
    {isLoading: isSavingSwitch, originalArgs: requestedValue},
  ] = useSetAutoBackupMutation();
  const {backupDialog, startBackup} = useManualBackup();
  const [fileToDelete, setFileToDelete] = useState<BackupFile | null>(null);

  const isOverQuota = listing.files?.some(
    file => file.uploadState === 'quotaExceeded',
  );
  const uploadErrorCode = isOverQuota ? 'quotaExceeded' : null;

  return (
    <>
      <BackupScreen
        lastBackupAt={lastBackupAt}
        listing={listing}
        progressPercent={progressPercent}
        warningCode={
          hasAutoBackupFailed ? autoBackupErrorCode : uploadErrorCode
        }
        isAutoBackupUnlocked={isAutoBackupUnlocked}
        // A native switch springs back unless its value follows the tap at once.
        isAutoBackupEnabled={
          isSavingSwitch ? requestedValue === true : isAutoBackupEnabled
        }
        undoCopy={undoCopy}
        onBackUp={startBackup}
        onRetryWarning={
          hasAutoBackupFailed
            ? () => dispatch(runAutoBackup())
            : listing.refetch
        }
        onChangeAutoBackup={isEnabled =>
          reportFailure(setAutoBackup(isEnabled))
        }
        onUnlockAutoBackup={() =>
          navigation.navigate('Membership', {feature: 'autoBackup'})
        }
        onRestore={onRestore}
        onDelete={setFileToDelete}
        onBack={navigation.goBack}
      />
      {backupDialog}
      {fileToDelete && (
        <DeleteBackupContainer
          file={fileToDelete}
          onClose={() => setFileToDelete(null)}
        />
      )}
    </>
  );
}
