import type {Page} from '@playwright/test';
import {captureState} from '../captureState';
import {openTab, pressButton, pressButtons, typeAmount} from '../preview';

/** This scenario's income starts today. */
const parameters = {scenario: 'deficit'};

async function typeBackdatedExpense(page: Page) {
  await openTab(page, 'Calendar');
  await pressButtons(
    /^Saturday, 16 January/,
    'Add entry to this day',
    'Shopping',
  )(page);
  await typeAmount(page, '145');
}

async function saveBackdatedExpense(page: Page) {
  await typeBackdatedExpense(page);
  await pressButton(page, 'Save');
}

captureState('entry-before-income', {
  parameters,
  hasSmallVariant: true,
  reachState: typeBackdatedExpense,
});
captureState('day-before-income', {
  parameters,
  reachState: saveBackdatedExpense,
});
captureState('report-before-income', {
  parameters,
  async reachState(page) {
    await saveBackdatedExpense(page);
    await page.getByRole('button', {name: 'Change'}).waitFor();
    await pressButton(page, 'Back');
    await openTab(page, 'Report');
  },
});
