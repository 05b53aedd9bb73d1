import {useCategories} from '../../store/hooks';
import {useEntitlementSync} from '../membership/useEntitlementSync';
import {useAutoBackup} from '../backup/useAutoBackup';
import {useExportCleanup} from '../export/useExportCleanup';
import {useScanImageCleanup} from '../scan/useScanImageCleanup';
import {useDeviceSync} from './useDeviceSync';

/** Runs what happens at launch and on foreground. Its renders touch no screen. */
export function LifecycleEffects(): null {
  // Keeps the categories cached, so that no screen has to wait for them.
  useCategories();
  useDeviceSync();
  useEntitlementSync();
  useAutoBackup();
  useExportCleanup();
  useScanImageCleanup();
  return null;
}
