import {useCategories} from '../../store/hooks';
import {useAutoBackup} from '../backup/useAutoBackup';
import {useUndoCopyCleanup} from '../backup/useUndoCopyCleanup';
import {useExportCleanup} from '../export/useExportCleanup';
import {useEntitlementSync} from '../membership/useEntitlementSync';
import {useScanImageCleanup} from '../scan/useScanImageCleanup';
import {useDeviceSync} from './useDeviceSync';

/** Runs what happens at launch and on foreground. Its renders touch no screen. */
export function LifecycleEffects(): null {
  // Keeps the categories cached, so that no screen has to wait for them.
  useCategories();
  useDeviceSync();
  useEntitlementSync();
  useAutoBackup();
  useUndoCopyCleanup();
  useExportCleanup();
  useScanImageCleanup();
  return null;
}
