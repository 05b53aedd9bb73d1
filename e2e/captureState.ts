import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import {expect, type Page, test} from '@playwright/test';
import {openApp} from './preview';

const OUTPUT_DIRECTORY = path.join(__dirname, '../build/screenshots');
const TRANSITION_MS = 700;
const SMALL_VIEWPORT = {width: 375, height: 667};
const LARGE_VIEWPORT = {width: 430, height: 932};

const STANDARD_VARIANT = {suffix: '', device: {}, parameters: {}};
const SMALL_VARIANT = {
  suffix: '-small',
  device: {viewport: SMALL_VIEWPORT},
  parameters: {},
};
const LARGE_VARIANT = {
  suffix: '-large',
  device: {viewport: LARGE_VIEWPORT},
  parameters: {},
};
const EXTREME_VARIANTS = [
  {
    suffix: '-vnd',
    device: {viewport: SMALL_VIEWPORT},
    parameters: {scenario: 'extremeVnd'},
  },
  {
    suffix: '-kwd-de',
    device: {viewport: SMALL_VIEWPORT, locale: 'de-DE'},
    parameters: {scenario: 'extremeKwd'},
  },
];

interface ScreenState {
  /** Added to scenario=demo and now=2027-01-21T16:00. */
  parameters?: Record<string, string>;
  /** Also captures a small phone, with ordinary and with extreme content. */
  isDense?: boolean;
  /** Also captures a small phone. isDense implies it. */
  hasSmallVariant?: boolean;
  /** Also captures a large phone. */
  hasLargeVariant?: boolean;
  reachState?(page: Page): Promise<unknown>;
}

async function setColorScheme(page: Page, colorScheme: 'light' | 'dark') {
  await page.emulateMedia({colorScheme});
  await page.waitForTimeout(TRANSITION_MS);
}

async function findSeriousViolations(page: Page) {
  // Legacy mode skips a second page, which only cross-origin frames need.
  const {violations} = await new AxeBuilder({page}).setLegacyMode().analyze();
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) =>
      nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`),
    );
}

/** Saves a light and a dark screenshot of a state, and checks both with axe. */
export function captureState(
  name: string,
  {
    parameters,
    isDense,
    hasSmallVariant = isDense,
    hasLargeVariant,
    reachState,
  }: ScreenState = {},
) {
  for (const variant of [
    STANDARD_VARIANT,
    ...(hasSmallVariant ? [SMALL_VARIANT] : []),
    ...(hasLargeVariant ? [LARGE_VARIANT] : []),
    ...(isDense ? EXTREME_VARIANTS : []),
  ]) {
    test.describe(() => {
      test.use(variant.device);

      test(name + variant.suffix, async ({page}) => {
        await openApp(page, {
          scenario: 'demo',
          now: '2027-01-21T16:00',
          ...parameters,
          ...variant.parameters,
        });
        await reachState?.(page);

        for (const colorScheme of ['light', 'dark'] as const) {
          await setColorScheme(page, colorScheme);
          await page.screenshot({
            path: path.join(
              OUTPUT_DIRECTORY,
              `${name}${variant.suffix}-${colorScheme}.png`,
            ),
          });
        }

        // axe runs last, because a toast or a pending state ends before it finishes.
        expect.soft(await findSeriousViolations(page)).toEqual([]);
        await setColorScheme(page, 'light');
        expect.soft(await findSeriousViolations(page)).toEqual([]);
        expect(await page.pageErrors()).toEqual([]);
      });
    });
  }
}
