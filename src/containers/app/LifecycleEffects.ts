import {useAutoBackup} from '../backup/useAutoBackup';
import {useUndoCopyCleanup} from '../backup/useUndoCopyCleanup';
import {useExportCleanup} from '../export/useExportCleanup';
import {useEntitlementSync} from '../membership/useEntitlementSync';
import {useScanImageCleanup} from '../scan/useScanImageCleanup';
import {useDeviceSync} from './useDeviceSync';

/** Runs what happens at launch and on foreground. Its renders touch no screen. */
export function LifecycleEffects(): null {
  useDeviceSync();
  useEntitlementSync();
  useAutoBackup();
  useUndoCopyCleanup();
  useExportCleanup();
  useScanImageCleanup();
  return null;
}
