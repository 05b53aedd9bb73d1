import type {Page} from '@playwright/test';
import {captureState} from '../captureState';
import {openTab, pressButton, pressButtons, selectOption} from '../preview';

async function openCategories(page: Page, ...buttonNames: (string | RegExp)[]) {
  await openTab(page, 'Settings');
  await pressButtons('Categories', ...buttonNames)(page);
}

async function archiveIncomeCategories(page: Page, names: string[]) {
  await openCategories(page);
  await selectOption(page, 'Extra income');
  for (const name of names) {
    await pressButton(page, `Edit ${name}`);
    await pressButton(page, 'Archive category');
    await pressButton(page, 'Archive');
  }
}

captureState('categories', {isDense: true, reachState: openCategories});
captureState('categories-from-entry', {
  reachState: pressButtons('Add entry', 'Edit categories'),
});
captureState('categories-archived', {
  reachState: page => archiveIncomeCategories(page, ['Fees', 'Gifts']),
});
captureState('category-new', {
  reachState: page => openCategories(page, 'Add a category'),
});
captureState('category-edit', {
  isDense: true,
  reachState: page => openCategories(page, /^Edit (Food|Weekend)/),
});
captureState('category-duplicate', {
  async reachState(page) {
    await openCategories(page, 'Add a category');
    await page.getByLabel('Name').fill('coffee');
    await pressButton(page, 'Save');
  },
});
captureState('category-failure', {
  parameters: {fault: 'diskFull'},
  reachState: page => openCategories(page, 'Edit Food', 'Save'),
});
captureState('category-archive', {
  reachState: page => openCategories(page, 'Edit Food', 'Archive category'),
});
captureState('category-in-use', {
  reachState: page => openCategories(page, 'Edit Food', 'Delete category'),
});
captureState('category-delete', {
  parameters: {scenario: 'noIncome'},
  reachState: page => openCategories(page, 'Edit Food', 'Delete category'),
});
captureState('category-last', {
  async reachState(page) {
    await archiveIncomeCategories(page, [
      'Side work',
      'Investment gains',
      'Fees',
      'Bonuses',
      'Reimbursements',
      'Other',
    ]);
    await pressButton(page, 'Edit Gifts');
    await pressButton(page, 'Archive category');
  },
});
