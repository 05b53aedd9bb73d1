import {expect, type Page, test} from '@playwright/test';
import {openApp, openTab} from '../preview';
import {swipeHorizontally} from '../swipe';

const DONUT_LEFT = {x: 10, y: 66};
const DONUT_CENTER = {x: 66, y: 66};

async function openReport(page: Page, scenario: string) {
  await openApp(page, {scenario, now: '2027-01-21T10:00'});
  await openTab(page, 'Report');
}

async function dragFromBar(page: Page, name: RegExp, barCount: number) {
  const bar = page.getByRole('button', {name});
  const barWidth = await bar.evaluate(
    element => element.getBoundingClientRect().width,
  );
  await swipeHorizontally(bar, barCount * barWidth);
}

test('touching a donut slice shows its name, amount and share', async ({
  page,
}) => {
  await openReport(page, 'deficit');
  const donut = page.getByRole('img', {name: 'Chart of $130.00 spent'});

  await donut.click({position: DONUT_LEFT});

  await expect(donut).toHaveText('Shopping$50.0038.5%');
});

test('touching the center of the donut shows the total again', async ({
  page,
}) => {
  await openReport(page, 'deficit');
  const donut = page.getByRole('img', {name: 'Chart of $130.00 spent'});
  await donut.click({position: DONUT_LEFT});
  await donut.getByText('Shopping').waitFor();

  await donut.click({position: DONUT_CENTER});

  await expect(donut).toHaveText('$130.00spent');
});

test('dragging over the bars selects the day under the finger', async ({
  page,
}) => {
  await openReport(page, 'demo');

  await dragFromBar(page, /^Sunday, 3 January/, 9);

  await expect(page.getByText('Tuesday, 12 January')).toBeVisible();
});

test('dragging into the future leaves today selected', async ({page}) => {
  await openReport(page, 'demo');

  await dragFromBar(page, /^Thursday, 14 January/, 10);

  await expect(page.getByText('Today, by midnight')).toBeVisible();
});
