import {expect, test} from '@playwright/test';
import {openApp, pressButton, selectOption, typeAmount} from '../preview';

const now = '2027-01-21T10:00';

test('a double tap on a category types no digit', async ({page}) => {
  await openApp(page, {scenario: 'deficit', now});
  await pressButton(page, 'Add entry');

  await page.getByRole('button', {name: 'Bills'}).dblclick();

  await expect(page.getByLabel('Amount, $0')).toBeVisible();
});

test('income and an expense entered on a fresh install survive a reload', async ({
  page,
}) => {
  await openApp(page, {now});
  await pressButton(page, 'Continue with USD');
  await page.getByLabel('Take-home amount').fill('240');
  await selectOption(page, 'Daily');
  await pressButton(page, 'Save and start');
  await pressButton(page, 'Food');
  await typeAmount(page, '130');
  await pressButton(page, 'Save');
  await page.getByText('Food saved').waitFor();

  await page.reload();

  await expect(page.getByText('Back to green at 13:00')).toBeVisible();
});
