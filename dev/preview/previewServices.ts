import type {Services} from '../../src/services/services';
import {FakeSafeAreaProvider} from '../fakes/FakeSafeAreaProvider';
import {openFaultyConnection} from '../fakes/faultyConnection';
import {createMemoryPreferenceStorage} from '../fakes/memoryPreferenceStorage';
import {SvgGradient} from '../fakes/SvgGradient';
import {BrowserDatePicker} from './BrowserDatePicker';
import {
  browserPreferenceStorage,
  browserRegion,
  createBrowserClock,
} from './browserDevice';
import {createPreviewConnection} from './previewDatabase';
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
      ? createMemoryPreferenceStorage()
      : browserPreferenceStorage,
    clock,
    region: browserRegion,
    haptics: {playHaptic() {}},
    SafeAreaProvider: FakeSafeAreaProvider,
    DatePicker: BrowserDatePicker,
    Gradient: SvgGradient,
  };
}
