import {type ReactElement, type ReactNode, useMemo} from 'react';
import {ErrorBoundary, type FallbackProps} from 'react-error-boundary';
import {AppLockCover} from '../../components/appLock/AppLockCover';
import {DialogHost} from '../../components/ui/DialogHost';
import {ThemeProvider} from '../../components/ui/ThemeProvider';
import {AmountFormatContext, RegionContext} from '../../contexts/FormatContext';
import {createAmountFormat} from '../../domain/money/amountFormat';
import {getCurrency} from '../../domain/money/currencies';
import {FailureScreen} from '../../screens/app/FailureScreen';
import {useAppSelector, usePreference, useSetting} from '../../store/hooks';
import {useAppLock} from '../appLock/useAppLock';
import {LifecycleEffects} from './LifecycleEffects';
import {ToastHost} from './ToastHost';

function RenderFailure({resetErrorBoundary}: FallbackProps): ReactElement {
  return <FailureScreen kind="render" onRetry={resetErrorBoundary} />;
}

/** Provides the user's formats and theme, and the parts that outlive a screen. */
export function SessionContainer({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const region = useAppSelector(state => state.session.region);
  const currencyCode = useSetting('currencyCode');
  const storedMinorDigits = useSetting('storedMinorDigits');
  const themePreference = usePreference('theme');
  const {lockState, retryUnlock} = useAppLock();
  const amountFormat = useMemo(
    () =>
      createAmountFormat(getCurrency(currencyCode), storedMinorDigits, region),
    [currencyCode, storedMinorDigits, region],
  );

  return (
    <RegionContext value={region}>
      <AmountFormatContext value={amountFormat}>
        <ThemeProvider preference={themePreference}>
          <AppLockCover lockState={lockState} onUnlock={retryUnlock}>
            <ErrorBoundary FallbackComponent={RenderFailure}>
              <DialogHost>
                <ToastHost>{children}</ToastHost>
              </DialogHost>
              <LifecycleEffects />
            </ErrorBoundary>
          </AppLockCover>
        </ThemeProvider>
      </AmountFormatContext>
    </RegionContext>
  );
}
