import {useDeviceSync} from './useDeviceSync';

/** Runs what happens at launch and on foreground. Its renders touch no screen. */
export function LifecycleEffects(): null {
  useDeviceSync();
  return null;
}
