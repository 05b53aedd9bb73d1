import {screen} from '@testing-library/react-native';
import {createLockedDevice} from '../../../test/appLockActions';
import {launchApp, renderApp} from '../../../test/renderApp';
import {
  openTab,
  restartApp,
  returnFromBackground,
  setSwitch,
} from '../../../test/userActions';

const getSwitch = (name: string) => screen.getByRole('switch', {name});

describe('the lock switch', () => {
  it.each([
    ['faceId', 'Face ID lock'],
    ['touchId', 'Touch ID lock'],
    ['passcode', 'Passcode lock'],
  ] as const)('with %s is named "%s"', async (method, expectedName) => {
    const {services} = await renderApp();
    services.biometrics.getAuthenticationMethod = async () => method;

    await openTab('Settings');

    expect(getSwitch(expectedName)).toBeOnTheScreen();
  });

  it('locks the next launch once it is on', async () => {
    const device = await renderApp();
    await openTab('Settings');

    await setSwitch('Face ID lock', true);
    device.faults.add('biometricsRejected');
    await restartApp(device);

    expect(screen.getByText('Greenby is locked')).toBeOnTheScreen();
  });

  it('stops locking once it is off', async () => {
    const {faults} = await launchApp(await createLockedDevice());
    await openTab('Settings');

    await setSwitch('Face ID lock', false);
    faults.add('biometricsRejected');
    await returnFromBackground();

    expect(screen.queryByText('Greenby is locked')).toBeNull();
  });

  it('stays off after a failed check', async () => {
    await renderApp({faults: ['biometricsRejected']});
    await openTab('Settings');

    await setSwitch('Face ID lock', true);

    expect(getSwitch('Face ID lock')).not.toBeChecked();
    expect(screen.getByText(/The lock is still off\.$/)).toBeOnTheScreen();
  });

  it('stays on after a failed check', async () => {
    const {faults} = await launchApp(await createLockedDevice());
    await openTab('Settings');
    faults.add('biometricsRejected');

    await setSwitch('Face ID lock', false);

    expect(getSwitch('Face ID lock')).toBeChecked();
    expect(screen.getByText(/The lock is still on\.$/)).toBeOnTheScreen();
  });

  it('stays off when the choice could not be stored', async () => {
    const {services} = await renderApp();
    services.preferenceStorage.setItem = () =>
      Promise.reject(new Error('disk is full'));
    await openTab('Settings');

    await setSwitch('Face ID lock', true);

    expect(getSwitch('Face ID lock')).not.toBeChecked();
    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
  });
});

describe('the lock switch without a passcode', () => {
  it('cannot be turned on', async () => {
    await renderApp({faults: ['noPasscode']});

    await openTab('Settings');

    expect(getSwitch('Passcode lock')).toHaveProp('disabled', true);
  });

  it('can be turned off', async () => {
    await launchApp(await createLockedDevice({faults: ['noPasscode']}));
    await openTab('Settings');

    await setSwitch('Passcode lock', false);

    expect(getSwitch('Passcode lock')).not.toBeChecked();
  });

  it('is enabled on return from setting a passcode', async () => {
    const {faults} = await renderApp({faults: ['noPasscode']});
    await openTab('Settings');
    faults.clear();

    await returnFromBackground();

    expect(getSwitch('Face ID lock')).toHaveProp('disabled', false);
  });
});
