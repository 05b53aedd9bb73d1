import {expect, type Locator, type Page, test} from '@playwright/test';
import {openApp, openTab, pressButton} from '../preview';

/** The viewport's height less the home indicator's inset. */
const SAFE_AREA_BOTTOM = 844 - 34;

const getTop = (locator: Locator) =>
  locator.evaluate(element => element.getBoundingClientRect().top);

/** The Undo button is as tall as the toast. */
const getToastBottom = (page: Page) =>
  page
    .getByRole('button', {name: 'Undo'})
    .evaluate(element => element.getBoundingClientRect().bottom);

async function measureGapAbove(page: Page, buttonName: string) {
  const button = page.getByRole('button', {name: buttonName, exact: true});
  return (await getTop(button)) - (await getToastBottom(page));
}

async function deleteEntry(page: Page) {
  await pressButton(page, /^Food, /);
  await pressButton(page, 'Delete entry');
}

test.beforeEach(async ({page}) => {
  await openApp(page, {scenario: 'deficit', now: '2027-01-21T10:00'});
  await openTab(page, 'Calendar');
});

test('a toast sits above a footer', async ({page}) => {
  await pressButton(page, /today, in progress/);
  await deleteEntry(page);

  await expect
    .poll(() => measureGapAbove(page, 'Add entry to this day'))
    .toBeCloseTo(21, 0);
});

test.describe('a toast on a screen without a bottom bar', () => {
  test.beforeEach(async ({page}) => {
    await pressButton(page, 'Search entries');
    await page.getByLabel('Note, category or amount').fill('food');
    await deleteEntry(page);
  });

  test('sits above the home indicator', async ({page}) => {
    await expect
      .poll(async () => SAFE_AREA_BOTTOM - (await getToastBottom(page)))
      .toBeCloseTo(8, 0);
  });

  test('moves above the tab bar on Back', async ({page}) => {
    await pressButton(page, 'Back');

    await expect
      .poll(() => measureGapAbove(page, 'Add entry'))
      .toBeCloseTo(8, 0);
  });
});
