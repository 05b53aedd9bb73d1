import {expect, type Page, test} from '@playwright/test';
import {openApp, openTab, pressButton} from '../preview';

const DIRECTORY_URL = '/backups/icloud-0123456789';
const FILE_NAME = 'greenby-manual-0123456789-20270121T100000000Z.json.gz';

async function startBackup(page: Page, scenario: string) {
  await openApp(page, {scenario, tier: 'tier1', now: '2027-01-21T10:00'});
  await openTab(page, 'Settings');
  await pressButton(page, /^iCloud backup/);
  await pressButton(page, 'Back up now');
}

test('a fresh install restores a backup from the same browser', async ({
  page,
}) => {
  await startBackup(page, 'deficit');
  await page.getByText('Safe in your iCloud').waitFor();
  await openApp(page, {
    scenario: 'empty',
    tier: 'tier1',
    now: '2027-01-21T11:00',
  });

  await pressButton(page, 'Restore');
  await pressButton(page, /^Restore backup from Today/);
  await pressButton(page, 'Restore and start');

  await expect(page.getByText('Back to green at 13:00').first()).toBeVisible();
});

test('the app answers taps during a backup of 100,000 entries', async ({
  page,
}) => {
  await startBackup(page, 'large');

  await pressButton(page, 'Back');
  await pressButton(page, /^iCloud backup/);

  await expect(
    page.getByRole('progressbar', {name: 'Backing up'}),
  ).toBeVisible();
});

test('the backup route refuses a request from another origin', async ({
  request,
}) => {
  const response = await request.put(`${DIRECTORY_URL}/${FILE_NAME}`, {
    headers: {'Sec-Fetch-Site': 'same-site'},
  });

  expect(response.status()).toBe(403);
});

for (const fileName of ['notes.txt', `..%2F${FILE_NAME}`]) {
  test(`the backup route refuses the file name ${fileName}`, async ({
    request,
  }) => {
    const response = await request.put(`${DIRECTORY_URL}/${fileName}`, {
      headers: {'Sec-Fetch-Site': 'same-origin'},
    });

    expect(response.status()).toBe(400);
  });
}
