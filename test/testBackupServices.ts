import type {Faults} from '../dev/fakes/faults';
import type {Services} from '../src/services/services';

export function createTestBackupServices(
  _faults: Faults,
): Pick<Services, 'backupStorage' | 'localBackupStorage'> {
  return {backupStorage: {}, localBackupStorage: {}};
}
