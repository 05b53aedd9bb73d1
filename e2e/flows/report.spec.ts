import {expect, type Locator, type Page, test} from '@playwright/test';
import {openApp, openTab} from '../preview';

const JANUARY_DAY_COUNT = 31;
const DONUT_LEFT = {x: 10, y: 66};
const DONUT_CENTRE = {x: 66, y: 66};

async function openReport(page: Page, scenario: string) {
  await openApp(page, {scenario, now: '2027-01-21T10:00'});
  await openTab(page, 'Report');
}

async function dragOverDays(chart: Locator, firstDay: number, lastDay: number) {
  const {mouse} = chart.page();
  const {x, y, width, height} = await chart.evaluate(element =>
    element.getBoundingClientRect(),
  );
  const getBarX = (day: number) =>
    x + ((day - 0.5) * width) / JANUARY_DAY_COUNT;
  await mouse.move(getBarX(firstDay), y + height / 2);
  await mouse.down();
  await mouse.move(getBarX(lastDay), y + height / 2, {
    steps: lastDay - firstDay,
  });
  await mouse.up();
}

test('touching a donut slice shows its name, amount and share', async ({
  page,
}) => {
  await openReport(page, 'deficit');
  const donut = page.getByRole('img', {name: 'Chart of $130.00 spent'});

  await donut.click({position: DONUT_LEFT});

  await expect(donut).toHaveText('Shopping$50.0038.5%');
});

test('touching the centre of the donut shows the total again', async ({
  page,
}) => {
  await openReport(page, 'deficit');
  const donut = page.getByRole('img', {name: 'Chart of $130.00 spent'});
  await donut.click({position: DONUT_LEFT});
  await donut.getByText('Shopping').waitFor();

  await donut.click({position: DONUT_CENTRE});

  await expect(donut).toHaveText('$130.00spent');
});

test('dragging over the bars selects the day under the finger', async ({
  page,
}) => {
  await openReport(page, 'demo');

  await dragOverDays(
    page.getByRole('img', {name: /each day of January/}),
    3,
    12,
  );

  await expect(page.getByText('Tuesday, 12 January')).toBeVisible();
});

test('dragging into the future leaves today selected', async ({page}) => {
  await openReport(page, 'demo');

  await dragOverDays(
    page.getByRole('img', {name: /each day of January/}),
    15,
    28,
  );

  await expect(page.getByText('Today, by midnight')).toBeVisible();
});
