import {readFile} from 'node:fs/promises';
import {expect, test} from '@playwright/test';
import {openApp, openTab, pressButton} from '../preview';

test('an export in the preview downloads the CSV file', async ({page}) => {
  await openApp(page, {scenario: 'deficit', tier: 'tier2'});
  await openTab(page, 'Settings');
  await pressButton(page, 'Export CSV');
  const downloadEvent = page.waitForEvent('download');

  await pressButton(page, 'Export and share');

  const download = await downloadEvent;
  expect(download.suggestedFilename()).toBe('Greenby-all.csv');
  expect(await readFile(await download.path(), 'utf8')).toMatch(
    /^\uFEFFDate,Time,[^]*,80\.00,USD,/,
  );
});
