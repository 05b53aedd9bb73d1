import ReactNativeBiometrics, {BiometryTypes} from 'react-native-biometrics';
import type {Biometrics} from './biometrics';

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
    const {available} = await sensorOrPasscodePolicy.isSensorAvailable();
    return available ? 'passcode' : 'none';
  },

  async showPrompt(reason) {
    const {success} = await sensorOrPasscodePolicy.simplePrompt({
      promptMessage: reason,
    });
    return success;
  },
};
