import {useEffect, useReducer} from 'react';
import {AppState, Keyboard} from 'react-native';
import {useServices} from '../../contexts/ServicesContext';
import {type AppLockState, applyAppLockEvent} from '../../domain/appLock';
import {authenticateOwner} from '../../services/biometrics/authenticateOwner';
import {usePreference} from '../../store/hooks';

interface AppLock {
  lockState: AppLockState;
  retryUnlock(): void;
}

export function useAppLock(): AppLock {
  const {biometrics} = useServices();
  const isEnabled = usePreference('isAppLockEnabled');
  const [lockState, sendEvent] = useReducer(
    applyAppLockEvent,
    isEnabled ? 'locked' : 'unlocked',
  );

  // Events are used instead of useIsInForeground, because a render can miss a
  // "background" that is followed at once by "active".
  useEffect(() => {
    if (!isEnabled) {
      sendEvent('disable');
      return undefined;
    }
    if (AppState.currentState === 'active') {
      sendEvent('active');
    }
    const subscription = AppState.addEventListener('change', appState => {
      if (
        appState === 'active' ||
        appState === 'inactive' ||
        appState === 'background'
      ) {
        sendEvent(appState);
      }
    });
    return () => subscription.remove();
  }, [isEnabled]);

  useEffect(() => {
    if (lockState !== 'authenticating') {
      return undefined;
    }
    // The keyboard has its own window, above the lock screen.
    Keyboard.dismiss();
    let isCurrentPrompt = true;
    authenticateOwner(biometrics, 'Unlock Greenby').then(result => {
      if (isCurrentPrompt) {
        sendEvent(result);
      }
    });
    return () => {
      isCurrentPrompt = false;
    };
  }, [biometrics, lockState]);

  return {lockState, retryUnlock: () => sendEvent('retry')};
}
