import {expect, type Page} from '@playwright/test';
import {captureState} from '../captureState';
import {openTab, pressButton, scrollDown} from '../preview';
import {swipeHorizontally} from '../swipe';

const openCalendar = (page: Page) => openTab(page, 'Calendar');

async function pressInCalendar(page: Page, name: string | RegExp) {
  await openCalendar(page);
  await page.getByRole('button', {name: 'Previous month'}).waitFor();
  await pressButton(page, name);
}

async function selectDays(page: Page) {
  await pressInCalendar(page, 'Select');
  for (const name of [/, 8 January/, /, 12 January/, /, 13 January/]) {
    await page.getByRole('checkbox', {name}).click();
  }
}

captureState('calendar', {
  isDense: true,
  hasLargeVariant: true,
  reachState: openCalendar,
});
captureState('calendar-past-month', {
  reachState: page => pressInCalendar(page, 'Previous month'),
});
captureState('calendar-month-dialog', {
  reachState: page => pressInCalendar(page, /choose a month/),
});
captureState('calendar-empty', {
  parameters: {scenario: 'noIncome'},
  reachState: openCalendar,
});
captureState('calendar-untracked-month', {
  parameters: {scenario: 'deficit'},
  reachState: page => pressInCalendar(page, 'Previous month'),
});
captureState('calendar-loading', {
  parameters: {fault: 'databaseSlow'},
  reachState: openCalendar,
});
captureState('calendar-error', {
  parameters: {fault: 'databaseRead'},
  reachState: openCalendar,
});
captureState('calendar-select', {reachState: selectDays});
captureState('calendar-clear-dialog', {
  async reachState(page) {
    await selectDays(page);
    await pressButton(page, 'Clear entries');
  },
});
captureState('calendar-clear-error', {
  parameters: {fault: 'diskFull'},
  async reachState(page) {
    await selectDays(page);
    await pressButton(page, 'Clear entries');
    await pressButton(page, /^Clear \d+ entries/);
  },
});

captureState('day-finished', {
  reachState: page => pressInCalendar(page, /^Saturday, 16 January/),
});
captureState('day-today', {
  isDense: true,
  reachState: page => pressInCalendar(page, /today, in progress/),
});
captureState('day-accruals', {
  isDense: true,
  async reachState(page) {
    await pressInCalendar(page, /^Wednesday, 20 January/);
    await page.getByRole('heading', {name: /^\d+ entries/}).hover();
    await scrollDown(page, 1000);
  },
});
captureState('day-swiped', {
  async reachState(page) {
    await pressInCalendar(page, /today, in progress/);
    await swipeHorizontally(page.getByRole('button', {name: /· Lunch/}), -120);
  },
});
captureState('day-untracked', {
  parameters: {scenario: 'deficit'},
  reachState: page => pressInCalendar(page, /^Saturday, 16 January/),
});
captureState('day-error', {
  parameters: {fault: 'entryListRead'},
  reachState: page => pressInCalendar(page, /^Saturday, 16 January/),
});
captureState('day-loading', {
  parameters: {fault: 'databaseSlow'},
  async reachState(page) {
    await page.clock.install({time: '2027-01-21T16:00Z'});
    await openCalendar(page);
    const day = page.getByRole('button', {name: /, 16 January.*entries/});
    // Skips the slow reads of Home and Calendar.
    await expect(async () => {
      await page.clock.fastForward(5000);
      await expect(day).toBeVisible({timeout: 100});
    }).toPass({intervals: [0]});
    await day.click();
  },
});
