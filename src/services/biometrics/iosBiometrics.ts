import ReactNativeBiometrics, {BiometryTypes} from 'react-native-biometrics';
import type {Biometrics} from './biometrics';

/** LAErrorPasscodeNotSet, in the NSError description that the library returns. */
const PASSCODE_NOT_SET_PATTERN = /\bCode=-5\b/;

const sensorPolicy = new ReactNativeBiometrics();
const sensorOrPasscodePolicy = new ReactNativeBiometrics({
  allowDeviceCredentials: true,
});

export const iosBiometrics: Biometrics = {
  async getAuthenticationMethod() {
    // With allowDeviceCredentials the library names a sensor even if it is unusable.
    const sensor = await sensorPolicy.isSensorAvailable();
    if (sensor.available) {
      return sensor.biometryType === BiometryTypes.FaceID
        ? 'faceId'
        : 'touchId';
    }
    const {available, error = ''} =
      await sensorOrPasscodePolicy.isSensorAvailable();
    if (available) {
      return 'passcode';
    }
    // 'none' opens the lock, so no other error may lead to it.
    if (PASSCODE_NOT_SET_PATTERN.test(error)) {
      return 'none';
    }
    throw new Error(`Device owner authentication is unavailable: ${error}`);
  },

  async showPrompt(reason) {
    const {success} = await sensorOrPasscodePolicy.simplePrompt({
      promptMessage: reason,
    });
    return success;
  },
};
