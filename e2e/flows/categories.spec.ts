import {expect, type Page, test} from '@playwright/test';
import {openApp, openTab, pressButton} from '../preview';

const HANDLE_CENTER_OFFSET = 28;
const ROW_PITCH = 64;
const DRAG_START_MS = 400;

async function openCategories(page: Page, parameters = {}) {
  await openApp(page, {scenario: 'noIncome', ...parameters});
  await openTab(page, 'Settings');
  await pressButton(page, 'Categories');
}

/** Holds the handle of a row and moves it down, without releasing it. */
async function dragRow(page: Page, name: string, distance: number) {
  const row = page.getByRole('button', {name: `Edit ${name}`});
  await row.hover();
  const {x, y} = await row.evaluate(element => {
    const {right, top, height} = element.getBoundingClientRect();
    return {x: right, y: top + height / 2};
  });
  await page.mouse.move(x + HANDLE_CENTER_OFFSET, y);
  await page.mouse.down();
  await page.waitForTimeout(DRAG_START_MS);
  await page.mouse.move(x + HANDLE_CENTER_OFFSET, y + distance, {steps: 20});
}

/** Returns the names by their position on screen, which a drag changes before the DOM order. */
function listDisplayedNames(page: Page) {
  return page.getByRole('button', {name: /^Edit /}).evaluateAll(rows =>
    rows
      .sort(
        (first, second) =>
          first.getBoundingClientRect().top -
          second.getBoundingClientRect().top,
      )
      .map(row => row.ariaLabel?.replace('Edit ', ''))
      .join(),
  );
}

test('a dragged order is the order of Quick Entry', async ({page}) => {
  await openCategories(page);

  await dragRow(page, 'Food', 2 * ROW_PITCH);
  await page.mouse.up();
  await pressButton(page, 'Back');
  await pressButton(page, 'Add entry');

  await expect(
    page.getByRole('button', {name: /^(Food|Coffee|Groceries)$/}),
  ).toContainText(['Coffee', 'Groceries', 'Food']);
});

test('a row held at the bottom edge scrolls to the end', async ({page}) => {
  await page.setViewportSize({width: 375, height: 667});
  await openCategories(page);

  await dragRow(page, 'Food', 6 * ROW_PITCH);

  await expect
    .poll(() => listDisplayedNames(page))
    .toMatch(/Travel,Other,Food$/);
});

test('a dragged row returns when the order cannot be saved', async ({page}) => {
  await openCategories(page, {fault: 'diskFull'});

  await dragRow(page, 'Food', 2 * ROW_PITCH);
  await page.mouse.up();

  await expect(page.getByText(/^Couldn’t save/)).toBeVisible();
  await expect
    .poll(() => listDisplayedNames(page))
    .toMatch(/^Food,Coffee,Groceries/);
});
