import {expect, type Page, test} from '@playwright/test';
import {openApp, openTab, pressButton, scrollDown} from '../preview';
import {swipeHorizontally} from '../swipe';

const getButton = (page: Page, name: RegExp) =>
  page.getByRole('button', {name});

/** Swipe actions are hidden from the accessibility tree, so they have no role. */
const getSwipeAction = (page: Page, label: string, rowIndex: number) =>
  page.getByLabel(label, {exact: true}).nth(rowIndex);

test.beforeEach(async ({page}) => {
  await openApp(page, {scenario: 'demo', now: '2027-01-21T16:00'});
  await openTab(page, 'Calendar');
});

test.describe('month grid', () => {
  test('a swipe to the right shows the previous month', async ({page}) => {
    await swipeHorizontally(getButton(page, /, 13 January/), 140);

    await expect(getButton(page, /, 16 December/)).toBeVisible();
  });

  test('a swipe to the left shows the next month', async ({page}) => {
    await pressButton(page, 'Previous month');

    await swipeHorizontally(getButton(page, /, 16 December/), -140);

    await expect(getButton(page, /, 13 January/)).toBeVisible();
  });

  test('a swipe does not go past the current month', async ({page}) => {
    await swipeHorizontally(getButton(page, /, 13 January/), -140);
    await pressButton(page, 'Previous month');

    await expect(getButton(page, /^December 2026/)).toBeVisible();
  });
});

test.describe('entry row', () => {
  test.beforeEach(({page}) => pressButton(page, /today, in progress/));

  test('a swipe to the left offers Delete', async ({page}) => {
    await swipeHorizontally(getButton(page, /· Lunch/), -120);
    await getSwipeAction(page, 'Delete', 1).click();

    await expect(page.getByRole('heading', {name: '2 entries'})).toBeVisible();
    await expect(getButton(page, /· Lunch/)).toBeHidden();
  });

  test('a swipe to the right offers Edit', async ({page}) => {
    await swipeHorizontally(getButton(page, /· Lunch/), 120);
    await getSwipeAction(page, 'Edit', 1).click();

    await expect(page.getByRole('textbox')).toHaveValue('Lunch');
  });

  test('a swipe closes the row that was open', async ({page}) => {
    const firstRow = getButton(page, /· Logo touch-up/);
    await swipeHorizontally(firstRow, -120);

    await swipeHorizontally(getButton(page, /· Lunch/), -120);

    await expect
      .poll(async () => (await firstRow.boundingBox())?.x)
      .toBeCloseTo(20, 0);
  });
});

test('scrolling search results loads the later pages', async ({page}) => {
  await pressButton(page, 'Search entries');
  await page.getByLabel('Note, category or amount').fill('lunch');
  const oldestHeading = page
    .getByRole('heading', {name: /December 2025/})
    .first();

  await expect(async () => {
    await scrollDown(page, 20_000);
    await expect(oldestHeading).toBeVisible({timeout: 1000});
  }).toPass();
});
