import {AccessibilityInfo} from 'react-native';
import {createFakeConnectivity} from '../dev/fakes/fakeConnectivity';
import {createFakeBilling} from '../dev/fakes/fakeBilling';
import {createFakeFileSharing} from '../dev/fakes/fakeFileSharing';
import {createFakeBiometrics} from '../dev/fakes/fakeBiometrics';
import {FakeSafeAreaProvider} from '../dev/fakes/FakeSafeAreaProvider';
import type {Fault} from '../dev/fakes/faults';
import {openFaultyConnection} from '../dev/fakes/faultyConnection';
import {createMemoryPreferenceStorage} from '../dev/fakes/memoryPreferenceStorage';
import {SvgGradient} from '../dev/fakes/SvgGradient';
import {createOffsetReader, parseLocalTime} from '../dev/fakes/zonedClock';
import {buildEntitlement} from '../dev/samples/builders';
import {type SampleLedger, saveSampleLedger} from '../dev/samples/sampleLedger';
import {openDatabase} from '../src/database/database';
import {createRepositories} from '../src/database/repositories';
import type {Tier} from '../src/domain/membership/tiers';
import type {RegionSettings} from '../src/domain/settings';
import type {Services} from '../src/services/services';
import {createInMemoryConnection} from './inMemoryDatabase';
import {US_REGION} from './regions';
import {createFakeScanServices} from '../dev/fakes/fakeScanServices';
import {createTestBackupServices} from './testBackupServices';
import {TestDatePicker} from './TestDatePicker';

export interface TestDeviceOptions {
  /** Null is a fresh install. The default has finished onboarding with no data. */
  ledger?: SampleLedger | null;
  /** Local time, such as the default 2027-01-21T10:00, which is a Thursday. */
  now?: string;
  timeZone?: string;
  region?: RegionSettings;
  tier?: Tier;
  faults?: Fault[];
}

export type TestDevice = Awaited<ReturnType<typeof createTestDevice>>;

/** Creates a phone whose storage outlives the app, so a test can relaunch on it. */
export async function createTestDevice({
  ledger = {},
  now = '2027-01-21T10:00',
  timeZone = 'UTC',
  region = US_REGION,
  tier = 'free',
  faults: initialFaults = [],
}: TestDeviceOptions = {}) {
  const connection = await createInMemoryConnection();
  if (ledger) {
    const database = await openDatabase(connection);
    await database.runTransaction(async repositories => {
      await saveSampleLedger(repositories, ledger);
      await repositories.entitlement.saveEntitlement(buildEntitlement(tier));
    });
  }

  const faults = new Set(initialFaults);
  const clock = {
    getNowMs: () => Date.now(),
    getUtcOffsetMinutes: createOffsetReader(timeZone),
  };
  const services = {
    openSqlConnection: () => openFaultyConnection(connection, faults),
    preferenceStorage: createMemoryPreferenceStorage(faults),
    clock,
    region: {getRegionSettings: () => region},
    haptics: {playHaptic: jest.fn()},
    screenReader: AccessibilityInfo,
    connectivity: createFakeConnectivity(faults),
    billing: createFakeBilling(faults, tier),
    fileSharing: createFakeFileSharing(faults),
    biometrics: createFakeBiometrics(faults),
    ...createTestBackupServices(faults),
    ...createFakeScanServices(faults),
    SafeAreaProvider: FakeSafeAreaProvider,
    DatePicker: TestDatePicker,
    Gradient: SvgGradient,
  } satisfies Services;

  function setLocalTime(localTime: string) {
    jest.setSystemTime(parseLocalTime(localTime, clock));
  }

  function setTimeZone(nextTimeZone: string) {
    clock.getUtcOffsetMinutes = createOffsetReader(nextTimeZone);
  }

  setLocalTime(now);
  return {
    services,
    faults,
    connection,
    repositories: createRepositories(connection),
    setLocalTime,
    setTimeZone,
  };
}
