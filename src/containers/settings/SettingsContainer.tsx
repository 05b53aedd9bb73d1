import {useIsFocused, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {SettingsScreen} from '../../screens/settings/SettingsScreen';
import {usePreference, useSetting, useTier} from '../../store/hooks';
import {
  useGetFixedCostsQuery,
  useGetIncomeSourcesQuery,
} from '../../store/recurringItemsApi';
import {useUpdatePreferencesMutation} from '../../store/settingsApi';
import {useAppLockSetting} from '../appLock/useAppLockSetting';
import {useHasAutoBackupFailed} from '../backup/useHasAutoBackupFailed';
import {useFailureToast} from '../common/useFailureToast';
import {useLastBackupText} from './useLastBackupText';

export function SettingsContainer(): ReactElement {
  const navigation = useNavigation();
  const queryOptions = {skip: !useIsFocused()};
  const incomeSources = useGetIncomeSourcesQuery(undefined, queryOptions);
  const fixedCosts = useGetFixedCostsQuery(undefined, queryOptions);
  const tier = useTier();
  const currencyCode = useSetting('currencyCode');
  const lastBackupText = useLastBackupText();
  const hasAutoBackupFailed = useHasAutoBackupFailed();
  const appLock = useAppLockSetting();
  const theme = usePreference('theme');
  const [updatePreferences] = useUpdatePreferencesMutation();
  const reportFailure = useFailureToast();

  return (
    <SettingsScreen
      tier={tier}
      incomeSources={incomeSources.data}
      fixedCosts={fixedCosts.data}
      currencyCode={currencyCode}
      lastBackupText={lastBackupText}
      hasAutoBackupFailed={hasAutoBackupFailed}
      appLock={appLock}
      theme={theme}
      onChangeTheme={nextTheme =>
        reportFailure(updatePreferences({theme: nextTheme}))
      }
      onOpen={destination => navigation.navigate(destination)}
    />
  );
}
