import {expect, test} from '@playwright/test';
import {openApp, pressButton} from '../preview';

test('a purchase in the preview can be restored after a reload', async ({
  page,
}) => {
  await openApp(page);
  await pressButton(page, 'Continue with USD');
  await pressButton(page, 'Skip');
  await pressButton(page, 'Membership');
  await pressButton(page, 'Buy Plus for $4.99');
  await page.getByText('Owned').waitFor();

  await openApp(page);
  await pressButton(page, 'Membership');
  await pressButton(page, 'Restore purchases');

  await expect(page.getByText('Plus is restored.')).toBeVisible();
});
