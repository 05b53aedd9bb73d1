import type {Biometrics} from '../../src/services/biometrics/biometrics';
import type {Faults} from './faults';

export function createFakeBiometrics(_faults: Faults): Biometrics {
  return {};
}
