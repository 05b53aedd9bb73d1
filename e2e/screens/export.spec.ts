import type {Page} from '@playwright/test';
import {captureState} from '../captureState';
import {openTab, pressButton, selectOption} from '../preview';

const tier = 'tier2';

async function openExport(page: Page) {
  await openTab(page, 'Settings');
  await pressButton(page, /^Export CSV/);
}

captureState('export-locked', {reachState: openExport});
captureState('export-all', {parameters: {tier}, reachState: openExport});
captureState('export-month', {
  parameters: {tier},
  isDense: true,
  async reachState(page) {
    await openExport(page);
    await selectOption(page, 'Month');
  },
});
captureState('export-empty', {
  parameters: {tier, scenario: 'noIncome'},
  reachState: openExport,
});
captureState('export-loading', {
  parameters: {tier, fault: 'databaseSlow'},
  reachState: openExport,
});
captureState('export-read-error', {
  parameters: {tier, fault: 'databaseRead'},
  reachState: openExport,
});
captureState('export-progress', {
  parameters: {tier, fault: 'exportSlow'},
  async reachState(page) {
    await openExport(page);
    await pressButton(page, 'Export and share');
    await page.getByText(/^500 of/).waitFor();
  },
});
captureState('export-failure', {
  parameters: {tier, fault: 'exportWrite'},
  async reachState(page) {
    await openExport(page);
    await selectOption(page, 'Year');
    await pressButton(page, 'Export and share');
  },
});
