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
import {type FailureKind, FailureScreen} from '../../screens/app/FailureScreen';
import {LaunchScreen} from '../../screens/app/LaunchScreen';
import {openStore} from '../../store/openStore';
import type {AppStore} from '../../store/store';
import {SessionContainer} from './SessionContainer';

/** Renders children once the database is open. A failure never resets data. */
export function StartupContainer({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const services = useServices();
  const [store, setStore] = useState<AppStore | null>(null);
  const [failureKind, setFailureKind] = useState<FailureKind | null>(null);

  const startApp = useCallback(() => {
    setFailureKind(null);
    openStore(services).then(setStore, error => {
      const isTooNew =
        error instanceof AppError && error.code === 'databaseTooNew';
      setFailureKind(isTooNew ? 'databaseTooNew' : 'startup');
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
      {failureKind ? (
        <FailureScreen kind={failureKind} onRetry={startApp} />
      ) : (
        <LaunchScreen />
      )}
    </ThemeProvider>
  );
}
