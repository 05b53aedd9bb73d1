import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import type {AppLockRowProps} from '../../components/appLock/AppLockRow';
import {useServices} from '../../contexts/ServicesContext';
import {useIsInForeground} from '../../hooks/useIsInForeground';
import {authenticateOwner} from '../../services/biometrics/authenticateOwner';
import {useGetAuthenticationMethodQuery} from '../../store/appLockApi';
import {useAppDispatch, usePreference} from '../../store/hooks';
import {useUpdatePreferencesMutation} from '../../store/settingsApi';
import {showToast} from '../../store/toastSlice';
import {useFailureToast} from '../common/useFailureToast';

export function useAppLockSetting(): AppLockRowProps {
  const dispatch = useAppDispatch();
  const {biometrics} = useServices();
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  // The method can change in the Settings app, so each return reads it again.
  const {data: method} = useGetAuthenticationMethodQuery(undefined, {
    skip: !isFocused || !isInForeground,
    refetchOnMountOrArgChange: true,
  });
  const isEnabled = usePreference('isAppLockEnabled');
  const [pendingValue, setPendingValue] = useState<boolean | null>(null);
  const [updatePreferences] = useUpdatePreferencesMutation();
  const reportFailure = useFailureToast();

  async function changeSetting(isAppLockEnabled: boolean): Promise<void> {
    setPendingValue(isAppLockEnabled);
    const result = await authenticateOwner(
      biometrics,
      `Turn ${isAppLockEnabled ? 'on' : 'off'} the lock`,
    );
    const isAllowed =
      result === 'success' || (result === 'noPasscode' && !isAppLockEnabled);
    if (isAllowed) {
      await reportFailure(updatePreferences({isAppLockEnabled}));
    } else {
      const message = `Couldn’t confirm it’s you. The lock is still ${isEnabled ? 'on' : 'off'}.`;
      dispatch(showToast({message}));
    }
    setPendingValue(null);
  }

  return {
    method,
    isEnabled: pendingValue ?? isEnabled,
    isBusy: pendingValue !== null,
    onChange: changeSetting,
  };
}
