import type {ReactElement} from 'react';
import type {RootScreenProps} from '../../navigation/routes';
import {OnboardingRestoreScreen} from '../../screens/backup/OnboardingRestoreScreen';
import {useHasFeature} from '../../store/hooks';
import {RestorePurchasesContainer} from './RestorePurchasesContainer';
import {useBackupListing} from './useBackupListing';
import {useRestoreFlow} from './useRestoreFlow';

function BackupPickerContainer({onBack}: {onBack(): void}): ReactElement {
  const listing = useBackupListing();
  const {restoreDialog, startRestore} = useRestoreFlow();
  return (
    <>
      <OnboardingRestoreScreen
        listing={listing}
        onRestore={startRestore}
        onBack={onBack}
      />
      {restoreDialog}
    </>
  );
}

/** Restores purchases first, unless the check at launch has already found them. */
export function OnboardingRestoreContainer({
  navigation,
}: RootScreenProps<'OnboardingRestore'>): ReactElement {
  return useHasFeature('backup') ? (
    <BackupPickerContainer onBack={navigation.goBack} />
  ) : (
    <RestorePurchasesContainer onBack={navigation.goBack} />
  );
}
