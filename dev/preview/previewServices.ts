import type {Services} from '../../src/services/services';
import {createFakeBiometrics} from '../fakes/fakeBiometrics';
import {FakeSafeAreaProvider} from '../fakes/FakeSafeAreaProvider';
import {openFaultyConnection} from '../fakes/faultyConnection';
import {createMemoryPreferenceStorage} from '../fakes/memoryPreferenceStorage';
import {BrowserDatePicker} from './BrowserDatePicker';
import {
  browserPreferenceStorage,
  browserRegion,
  createBrowserClock,
} from './browserDevice';
import {createPreviewBilling} from './previewBilling';
import {createPreviewFileSharing} from './previewFileSharing';
import {createFakeScanServices} from '../fakes/fakeScanServices';
import {createPreviewBackupServices} from './previewBackupServices';
import {createPreviewConnection} from './previewDatabase';
import {createPreviewGradient} from './previewGradient';
import type {PreviewOptions} from './previewOptions';

export async function createPreviewServices(
  options: PreviewOptions,
): Promise<Services> {
  const {faults, scenario} = options;
  const clock = createBrowserClock(options.now);
  const connection = await createPreviewConnection(options, clock);
  return {
    openSqlConnection: () => openFaultyConnection(connection, faults),
    preferenceStorage: scenario
      ? createMemoryPreferenceStorage(faults)
      : browserPreferenceStorage,
    clock,
    region: browserRegion,
    haptics: {playHaptic() {}},
    screenReader: {isScreenReaderEnabled: async () => false},
    connectivity: {
      isOnline: async () => navigator.onLine && !faults.has('offline'),
    },
    billing: createPreviewBilling(options),
    fileSharing: createPreviewFileSharing(options),
    biometrics: createFakeBiometrics(faults),
    ...createPreviewBackupServices(options),
    ...createFakeScanServices(faults),
    SafeAreaProvider: FakeSafeAreaProvider,
    DatePicker: BrowserDatePicker,
    Gradient: createPreviewGradient(faults),
  };
}
