import type {Page} from '@playwright/test';
import {captureState} from '../captureState';
import {openApp, openTab, pressButton, scrollDown} from '../preview';

async function pressLockSwitch(page: Page) {
  await openTab(page, 'Settings');
  await page.getByRole('switch', {name: 'Face ID lock'}).click();
}

captureState('app-lock-on', {reachState: pressLockSwitch});
captureState('app-lock-check-failed', {
  parameters: {fault: 'biometricsRejected'},
  reachState: pressLockSwitch,
});
captureState('app-lock-no-passcode', {
  parameters: {fault: 'noPasscode'},
  async reachState(page) {
    await openTab(page, 'Settings');
    await scrollDown(page, 600);
  },
});
captureState('app-lock-locked', {
  async reachState(page) {
    // Preferences survive a reload only without a scenario.
    await openApp(page);
    await pressButton(page, 'Continue with USD');
    await pressButton(page, 'Skip');
    await pressLockSwitch(page);
    await openApp(page, {fault: 'biometricsRejected'});
    await page.getByRole('button', {name: 'Unlock'}).waitFor();
  },
});
