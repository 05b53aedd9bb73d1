import {
  type ReactElement,
  type ReactNode,
  useCallback,
  useEffect,
  useState,
} from 'react';
import {Provider} from 'react-redux';
import {ThemeProvider} from '../../components/ui/ThemeProvider';
import {useServices} from '../../contexts/ServicesContext';
import {AppError} from '../../domain/AppError';
import {FailureScreen} from '../../screens/app/FailureScreen';
import {LaunchScreen} from '../../screens/app/LaunchScreen';
import {UpdateRequiredScreen} from '../../screens/app/UpdateRequiredScreen';
import {openStore} from '../../store/openStore';
import type {AppStore} from '../../store/store';
import {SessionContainer} from './SessionContainer';

type StartupStatus = 'opening' | 'failed' | 'databaseTooNew';

/** Renders children once the database is open. A failure never resets data. */
export function StartupContainer({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const services = useServices();
  const [store, setStore] = useState<AppStore | null>(null);
  const [status, setStatus] = useState<StartupStatus>('opening');

  const startApp = useCallback(() => {
    setStatus('opening');
    openStore(services).then(setStore, error => {
      const isTooNew =
        error instanceof AppError && error.code === 'databaseTooNew';
      setStatus(isTooNew ? 'databaseTooNew' : 'failed');
    });
  }, [services]);
  useEffect(startApp, [startApp]);

  if (store) {
    return (
      <Provider store={store}>
        <SessionContainer>{children}</SessionContainer>
      </Provider>
    );
  }
  return (
    <ThemeProvider preference="system">
      {status === 'opening' && <LaunchScreen />}
      {status === 'failed' && (
        <FailureScreen kind="startup" onRetry={startApp} />
      )}
      {status === 'databaseTooNew' && (
        <UpdateRequiredScreen
          onOpenAppStore={() => services.systemSettings.openAppUpdates()}
        />
      )}
    </ThemeProvider>
  );
}
