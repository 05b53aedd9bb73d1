import type {Biometrics} from '../../src/services/biometrics/biometrics';
import type {Faults} from './faults';

export function createFakeBiometrics(faults: Faults): Biometrics {
  return {
    async getAuthenticationMethod() {
      if (faults.has('noPasscode')) {
        return 'none';
      }
      return faults.has('biometricsUnavailable') ? 'passcode' : 'faceId';
    },

    async showPrompt() {
      if (faults.has('noPasscode')) {
        throw new Error('LAErrorPasscodeNotSet');
      }
      return !faults.has('biometricsRejected');
    },
  };
}
