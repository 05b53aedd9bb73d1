import type {Page} from '@playwright/test';
import {captureState} from '../captureState';
import {pressButton, selectOption, typeAmount} from '../preview';

async function typeExpense(page: Page, keys = '145') {
  await pressButton(page, 'Add entry');
  await pressButton(page, 'Shopping');
  await typeAmount(page, keys);
}

function typeExpenseAndPress(buttonName: string | RegExp) {
  return async (page: Page) => {
    await typeExpense(page);
    await pressButton(page, buttonName);
  };
}

captureState('entry-categories', {
  isDense: true,
  reachState: page => pressButton(page, 'Add entry'),
});
captureState('entry-income-categories', {
  async reachState(page) {
    await pressButton(page, 'Add entry');
    await selectOption(page, 'Extra income');
  },
});
captureState('entry-amount-empty', {reachState: page => typeExpense(page, '')});
captureState('entry-amount', {hasLargeVariant: true, reachState: typeExpense});
captureState('entry-amount-longest', {
  isDense: true,
  reachState: page => typeExpense(page, '999999999999'),
});
captureState('entry-date', {reachState: typeExpenseAndPress(/^Date and time/)});
captureState('entry-saved', {reachState: typeExpenseAndPress('Save')});
captureState('entry-save-failed', {
  parameters: {fault: 'diskFull'},
  reachState: typeExpenseAndPress('Save'),
});
captureState('entry-detail', {
  isDense: true,
  reachState: page =>
    page
      .getByRole('button', {name: /^(Food|Weekend trips.*), −/})
      .first()
      .click(),
});
captureState('entry-discard', {
  async reachState(page) {
    await typeExpenseAndPress('Back')(page);
    // Close takes the place of Back, so a quick click would count as a double tap.
    await page.getByRole('button', {name: 'Close'}).press('Enter');
  },
});
