import {createFakeICloudStorage} from '../dev/fakes/fakeICloudStorage';
import type {Faults} from '../dev/fakes/faults';
import {createMemoryBackupStorage} from '../dev/fakes/memoryBackupStorage';
import type {Services} from '../src/services/services';

export function createTestBackupServices(
  faults: Faults,
): Pick<Services, 'backupStorage' | 'localBackupStorage'> {
  return {
    backupStorage: createFakeICloudStorage(createMemoryBackupStorage(), faults),
    localBackupStorage: createMemoryBackupStorage(),
  };
}
