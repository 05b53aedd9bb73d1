import type {Page} from '@playwright/test';

const LAUNCH_TIMEOUT_MS = 60_000;

/** Opens the preview with URL parameters such as {scenario: 'demo'}. */
export async function openApp(
  page: Page,
  parameters: Record<string, string> = {},
) {
  await page.goto(`/?${new URLSearchParams(parameters)}`);
  await page.getByRole('heading').first().waitFor({timeout: LAUNCH_TIMEOUT_MS});
}

/** Of several controls with one name, the last is the topmost. */
function pressControl(
  page: Page,
  role: 'button' | 'radio' | 'tab',
  name: string | RegExp,
) {
  return page.getByRole(role, {name, exact: true}).last().click();
}

export const pressButton = (page: Page, name: string | RegExp) =>
  pressControl(page, 'button', name);
export const selectOption = (page: Page, name: string | RegExp) =>
  pressControl(page, 'radio', name);
export const openTab = (page: Page, name: string) =>
  pressControl(page, 'tab', name);

/** Returns a step that presses each button in turn. */
export function pressButtons(...names: (string | RegExp)[]) {
  return async (page: Page) => {
    for (const name of names) {
      await pressButton(page, name);
    }
  };
}

export async function typeAmount(page: Page, keys: string) {
  for (const key of keys) {
    await pressButton(page, key === '.' ? 'Decimal separator' : key);
  }
}

export async function scrollDown(page: Page, distance: number) {
  await page.mouse.move(190, 480);
  await page.mouse.wheel(0, distance);
}
