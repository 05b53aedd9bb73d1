import {useNavigation} from '@react-navigation/native';
import {type ReactNode, useState} from 'react';
import {AccessibilityInfo} from 'react-native';
import {BackupErrorDialog} from '../../components/backup/BackupErrorDialog';
import {describeBackupError} from '../../components/backup/describeBackupError';
import {useServices} from '../../contexts/ServicesContext';
import {getErrorCode} from '../../domain/AppError';
import {runBackup} from '../../store/backupThunks';
import {useAppDispatch} from '../../store/hooks';
import {showToast} from '../../store/toastSlice';

interface ManualBackup {
  /** The container renders this beside its screen. */
  backupDialog: ReactNode;
  startBackup(): void;
}

export function useManualBackup(): ManualBackup {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const {haptics} = useServices();
  const [errorCode, setErrorCode] = useState<string | null>(null);

  function reportFailure(code: string): void {
    haptics.playHaptic('failure');
    // A backup continues after the user leaves the screen.
    if (navigation.isFocused()) {
      setErrorCode(code);
    } else {
      const {title} = describeBackupError(code);
      dispatch(showToast({message: `Couldn’t back up. ${title}.`}));
    }
  }

  async function startBackup(): Promise<void> {
    setErrorCode(null);
    try {
      if (await dispatch(runBackup('manual'))) {
        haptics.playHaptic('saved');
        AccessibilityInfo.announceForAccessibility('Backup saved');
      }
    } catch (error) {
      reportFailure(getErrorCode(error));
    }
  }

  return {
    startBackup,
    backupDialog: errorCode !== null && (
      <BackupErrorDialog
        errorCode={errorCode}
        onRetry={startBackup}
        onDismiss={() => setErrorCode(null)}
      />
    ),
  };
}
