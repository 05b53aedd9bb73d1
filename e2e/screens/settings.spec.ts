import type {Page} from '@playwright/test';
import {captureState} from '../captureState';
import {openTab, pressButton, scrollDown, selectOption} from '../preview';

async function openRow(page: Page, name: string | RegExp) {
  await openTab(page, 'Settings');
  await pressButton(page, name);
}

async function searchCurrencies(page: Page, query: string) {
  await openRow(page, /^Currency/);
  await page.getByLabel('Search currencies').fill(query);
}

captureState('settings', {
  hasLargeVariant: true,
  isDense: true,
  reachState: page => openTab(page, 'Settings'),
});
captureState('settings-plus', {
  parameters: {tier: 'tier1'},
  async reachState(page) {
    await openTab(page, 'Settings');
    await scrollDown(page, 600);
  },
});
captureState('settings-backup-failed', {
  parameters: {tier: 'tier2', fault: 'iCloudSignedOut'},
  async reachState(page) {
    await openTab(page, 'Settings');
    await page.getByText('Automatic backup failed').waitFor();
  },
});
captureState('settings-not-uploaded', {
  parameters: {tier: 'tier2', fault: 'iCloudNotUploaded'},
  async reachState(page) {
    await openTab(page, 'Settings');
    await page.getByText('Not uploaded').scrollIntoViewIfNeeded();
  },
});
captureState('settings-theme', {reachState: page => openRow(page, /^Theme/)});
captureState('privacy', {reachState: page => openRow(page, 'Privacy')});
captureState('currency', {reachState: page => openRow(page, /^Currency/)});
captureState('currency-no-match', {
  reachState: page => searchCurrencies(page, 'qqqq'),
});
captureState('currency-warning', {
  isDense: true,
  async reachState(page) {
    await searchCurrencies(page, 'JPY');
    await selectOption(page, /JPY$/);
  },
});
captureState('currency-failure', {
  parameters: {fault: 'diskFull'},
  async reachState(page) {
    await openRow(page, /^Currency/);
    await selectOption(page, /EUR$/);
    await pressButton(page, 'Change to EUR');
  },
});
