import type {Connectivity} from '../../src/services/connectivity/connectivity';
import type {Faults} from './faults';

export function createFakeConnectivity(faults: Faults): Connectivity {
  return {isOnline: async () => !faults.has('offline')};
}
