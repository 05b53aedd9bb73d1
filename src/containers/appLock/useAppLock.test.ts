import {screen} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {waitForDelay} from '../../../dev/fakes/waitForDelay';
import {createLockedDevice} from '../../../test/appLockActions';
import {
  advanceTime,
  launchApp,
  renderApp,
  setAppState,
} from '../../../test/renderApp';
import type {TestDeviceOptions} from '../../../test/testDevice';
import {
  addExpense,
  fillField,
  openTab,
  pressButton,
  returnFromBackground,
} from '../../../test/userActions';

const PROMPT_DURATION_MS = 5000;
const LOCK_SCREEN_TEXTS = [
  'Greenby is locked',
  'You can also use your passcode.',
  'Unlock',
];

const isLockShown = () => screen.queryByText('Greenby is locked') !== null;

/** Returns every text that VoiceOver can reach. */
const listAccessibleTexts = () =>
  screen.getAllByText(/./).map(text => text.props.children);

async function renderLockedApp(options?: TestDeviceOptions) {
  const device = await createLockedDevice(options);
  await launchApp(device);
  return device;
}

/** Launches the app with a prompt that stays open for PROMPT_DURATION_MS. */
async function renderWithOpenPrompt(isSuccessful: boolean) {
  const device = await createLockedDevice();
  device.showPrompt.mockImplementationOnce(async () => {
    await waitForDelay(PROMPT_DURATION_MS);
    return isSuccessful;
  });
  await launchApp(device);
  await setAppState('inactive');
  return device;
}

describe('the lock at launch', () => {
  it('opens after a successful check', async () => {
    const {showPrompt} = await renderLockedApp();

    expect(showPrompt).toHaveBeenCalledTimes(1);
    expect(isLockShown()).toBe(false);
  });

  it('hides the app during the check', async () => {
    await renderWithOpenPrompt(true);

    expect(listAccessibleTexts()).toEqual(['Greenby is locked']);
  });

  it('stays after a failed check', async () => {
    await renderLockedApp({faults: ['biometricsRejected']});

    expect(listAccessibleTexts()).toEqual(LOCK_SCREEN_TEXTS);
  });

  it('starts no check before the app is active', async () => {
    AppState.currentState = 'inactive';

    const {showPrompt} = await renderLockedApp();

    expect(showPrompt).not.toHaveBeenCalled();
  });
});

describe('leaving the app', () => {
  it('covers nothing while the lock is off', async () => {
    await renderApp({faults: ['biometricsRejected']});

    await returnFromBackground();

    expect(isLockShown()).toBe(false);
  });

  it('covers the app in the app switcher', async () => {
    await renderLockedApp();

    await setAppState('inactive');

    expect(listAccessibleTexts()).toEqual(['Greenby is locked']);
  });

  it('needs no check after the app was only inactive', async () => {
    const {faults} = await renderLockedApp();
    faults.add('biometricsRejected');

    await setAppState('inactive');
    await setAppState('active');

    expect(isLockShown()).toBe(false);
  });

  it('hides an open dialog on return', async () => {
    const {faults} = await renderLockedApp();
    await openTab('Settings');
    await pressButton(/^Theme/);
    faults.add('biometricsRejected');

    await returnFromBackground();

    expect(listAccessibleTexts()).toEqual(LOCK_SCREEN_TEXTS);
  });

  it('hides a toast on return', async () => {
    const {faults} = await renderLockedApp();
    await addExpense('Food', '5');
    faults.add('biometricsRejected');

    await returnFromBackground();

    expect(listAccessibleTexts()).toEqual(LOCK_SCREEN_TEXTS);
  });

  it('keeps a draft', async () => {
    await renderLockedApp();
    await pressButton('Food');
    await fillField('Note', 'Lunch');

    await returnFromBackground();

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Lunch');
  });
});

describe('the system prompt', () => {
  it.each([true, false])(
    'starts no second check after the result %s',
    async isSuccessful => {
      const {showPrompt} = await renderWithOpenPrompt(isSuccessful);

      await advanceTime(PROMPT_DURATION_MS);
      await setAppState('active');

      expect(showPrompt).toHaveBeenCalledTimes(1);
    },
  );

  it('does not unlock when it succeeds after the app went to the background', async () => {
    const {faults} = await renderWithOpenPrompt(true);
    faults.add('biometricsRejected');

    await setAppState('background');
    await advanceTime(PROMPT_DURATION_MS);
    await setAppState('active');

    expect(isLockShown()).toBe(true);
  });
});

describe('the owner', () => {
  it('can retry after an error from the system', async () => {
    const device = await createLockedDevice();
    device.showPrompt.mockRejectedValueOnce(new Error('LAErrorSystemCancel'));
    await launchApp(device);

    await pressButton('Unlock');

    expect(isLockShown()).toBe(false);
  });

  it('is asked for the passcode when Face ID is denied or locked out', async () => {
    const {showPrompt} = await renderLockedApp({
      faults: ['biometricsUnavailable'],
    });

    expect(showPrompt).toHaveBeenCalledTimes(1);
    expect(isLockShown()).toBe(false);
  });

  it('unlocks the app after removing the passcode', async () => {
    await renderLockedApp({faults: ['noPasscode']});

    expect(isLockShown()).toBe(false);
  });

  it('gets a new check on return when a prompt never answers', async () => {
    const device = await createLockedDevice();
    device.showPrompt.mockReturnValueOnce(new Promise(() => {}));
    await launchApp(device);

    await returnFromBackground();

    expect(isLockShown()).toBe(false);
  });
});
