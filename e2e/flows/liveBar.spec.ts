import {expect, test} from '@playwright/test';
import {openApp} from '../preview';

const now = '2027-01-21T10:00';

test('the deficit scenario recovers at 13:00', async ({page}) => {
  await openApp(page, {scenario: 'deficit', now});

  await expect(page.getByText('Back to green at 13:00')).toBeVisible();
});

test('the balance figure advances without input', async ({page}) => {
  await openApp(page, {scenario: 'deficit', now});
  const balance = page.getByTestId('balance-amount');

  const initialText = await balance.innerText();

  await expect(balance).not.toHaveText(initialText);
});
