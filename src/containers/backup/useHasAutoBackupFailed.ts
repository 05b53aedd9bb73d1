import {useAppSelector, useHasFeature, useSetting} from '../../store/hooks';

/** True while automatic backup is on and its latest attempt has failed. */
export function useHasAutoBackupFailed(): boolean {
  const isUnlocked = useHasFeature('autoBackup');
  const isEnabled = useSetting('autoBackup');
  const errorCode = useAppSelector(state => state.backup.autoBackupErrorCode);
  return isUnlocked && isEnabled && errorCode !== null;
}
