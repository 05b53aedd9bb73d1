import {updatePreferences} from '../src/services/preferences/preferenceStorage';
import {createTestDevice, type TestDeviceOptions} from './testDevice';

/** Creates a phone on which the lock is turned on. */
export async function createLockedDevice(options?: TestDeviceOptions) {
  const device = await createTestDevice(options);
  const {biometrics, preferenceStorage} = device.services;
  await updatePreferences(preferenceStorage, {
    isAppLockEnabled: true,
  });
  return {...device, showPrompt: jest.spyOn(biometrics, 'showPrompt')};
}
