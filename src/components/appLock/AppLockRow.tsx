import type {ReactElement} from 'react';
import type {AuthenticationMethod} from '../../services/biometrics/biometrics';
import {SwitchRow} from '../ui/SwitchRow';

const TITLES: Record<AuthenticationMethod, string> = {
  faceId: 'Face ID lock',
  touchId: 'Touch ID lock',
  passcode: 'Passcode lock',
  none: 'Passcode lock',
};

export interface AppLockRowProps {
  /** Undefined until the system has answered. */
  method: AuthenticationMethod | undefined;
  isEnabled: boolean;
  isBusy: boolean;
  onChange(isEnabled: boolean): void;
}

export function AppLockRow({
  method,
  isEnabled,
  isBusy,
  onChange,
}: AppLockRowProps): ReactElement {
  const needsPasscode = method === 'none';
  return (
    <SwitchRow
      icon="lock"
      title={method ? TITLES[method] : 'App lock'}
      description={
        needsPasscode
          ? 'Needs a passcode on your iPhone'
          : 'Asks each time you open the app'
      }
      value={isEnabled}
      isDisabled={isBusy || (needsPasscode && !isEnabled)}
      onChange={onChange}
    />
  );
}
