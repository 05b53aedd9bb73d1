import type {ReactElement} from 'react';
import type {RootScreenProps} from '../../navigation/routes';
import {LockedBackupScreen} from '../../screens/backup/LockedBackupScreen';
import {useGetUndoCopyQuery} from '../../store/backupApi';
import {useHasFeature} from '../../store/hooks';
import {UnlockedBackupContainer} from './UnlockedBackupContainer';
import {useRestoreFlow} from './useRestoreFlow';

export function BackupContainer({
  navigation,
}: RootScreenProps<'Backup'>): ReactElement {
  const isUnlocked = useHasFeature('backup');
  const {data: undoCopy = null} = useGetUndoCopyQuery();
  const {restoreDialog, startRestore} = useRestoreFlow();
  return (
    <>
      {isUnlocked ? (
        <UnlockedBackupContainer undoCopy={undoCopy} onRestore={startRestore} />
      ) : (
        <LockedBackupScreen
          undoCopy={undoCopy}
          onRestore={startRestore}
          onUnlock={() =>
            navigation.navigate('Membership', {feature: 'backup'})
          }
          onBack={navigation.goBack}
        />
      )}
      {restoreDialog}
    </>
  );
}
