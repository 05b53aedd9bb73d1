import {expect, test} from '@playwright/test';
import {openApp, pressButton} from '../preview';

test('dragging the list of amounts down returns to the viewfinder', async ({
  page,
}) => {
  await openApp(page, {scenario: 'deficit'});
  await pressButton(page, 'Add entry');
  await pressButton(page, 'Scan a receipt');
  await pressButton(page, 'Take photo');

  await page.getByRole('heading', {name: 'Choose the amount'}).hover();
  await page.mouse.down();
  await page.mouse.move(195, 700, {steps: 12});
  await page.mouse.up();

  await expect(page.getByRole('button', {name: 'Take photo'})).toBeEnabled();
});
