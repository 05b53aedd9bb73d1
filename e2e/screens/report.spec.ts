import type {Page} from '@playwright/test';
import {captureState} from '../captureState';
import {openTab, pressButton, scrollDown, selectOption} from '../preview';

const PRO = {tier: 'tier2'};

async function openSegment(page: Page, name: 'Year' | 'Insights') {
  await openTab(page, 'Report');
  await selectOption(page, name);
}

async function openPreviousYear(page: Page) {
  await openSegment(page, 'Year');
  await pressButton(page, 'Previous year');
  await page.getByText('2026 balance').waitFor();
}

async function openInsightsRow(page: Page, name: string | RegExp) {
  await openSegment(page, 'Insights');
  await page.getByRole('button', {name: 'Timeline'}).waitFor();
  await pressButton(page, name);
}

captureState('report-month', {
  hasLargeVariant: true,
  isDense: true,
  reachState: page => openTab(page, 'Report'),
});
captureState('report-month-mix', {
  isDense: true,
  async reachState(page) {
    await openTab(page, 'Report');
    await page.getByText('Savings rate').waitFor();
    await scrollDown(page, 3000);
  },
});
captureState('report-month-selected', {
  async reachState(page) {
    await openTab(page, 'Report');
    await pressButton(page, /^Saturday, 9 January/);
  },
});
captureState('report-month-picker', {
  async reachState(page) {
    await openTab(page, 'Report');
    await pressButton(page, /choose a month/);
  },
});
captureState('report-month-untracked', {
  parameters: {scenario: 'deficit'},
  async reachState(page) {
    await openTab(page, 'Report');
    await pressButton(page, 'Previous month');
  },
});
captureState('report-empty', {
  parameters: {scenario: 'noIncome'},
  reachState: page => openTab(page, 'Report'),
});
captureState('report-loading', {
  parameters: {fault: 'databaseSlow'},
  reachState: page => openTab(page, 'Report'),
});
captureState('report-error', {
  parameters: {fault: 'databaseRead'},
  reachState: page => openTab(page, 'Report'),
});

captureState('report-year', {
  parameters: PRO,
  isDense: true,
  reachState: openPreviousYear,
});
captureState('report-year-categories', {
  parameters: PRO,
  isDense: true,
  async reachState(page) {
    await openPreviousYear(page);
    await scrollDown(page, 640);
  },
});
captureState('report-year-current', {
  parameters: PRO,
  reachState: page => openSegment(page, 'Year'),
});
captureState('report-year-locked', {
  reachState: page => openSegment(page, 'Year'),
});

captureState('report-insights', {
  parameters: PRO,
  isDense: true,
  reachState: page => openSegment(page, 'Insights'),
});
captureState('report-insights-income', {
  parameters: PRO,
  isDense: true,
  async reachState(page) {
    await openSegment(page, 'Insights');
    await page.getByText('Where it came from').waitFor();
    await scrollDown(page, 580);
  },
});
captureState('report-insights-period', {
  parameters: PRO,
  reachState: page => openInsightsRow(page, /choose a period/),
});
captureState('report-insights-no-rate', {
  parameters: {...PRO, scenario: 'deficit'},
  async reachState(page) {
    await pressButton(page, 'Income sources');
    await pressButton(page, 'Pause Salary');
    await pressButton(page, 'Back');
    await openSegment(page, 'Insights');
  },
});
captureState('report-insights-locked', {
  reachState: page => openSegment(page, 'Insights'),
});

captureState('category-detail', {
  parameters: PRO,
  isDense: true,
  reachState: page => openInsightsRow(page, /^Home, /),
});
captureState('category-detail-month', {
  parameters: PRO,
  async reachState(page) {
    await openInsightsRow(page, /^Food, \d/);
    await pressButton(page, /^October 2026/);
  },
});
captureState('category-detail-error', {
  parameters: {...PRO, fault: 'entryListRead'},
  reachState: page => openInsightsRow(page, /^Home, /),
});
captureState('category-detail-locked', {
  parameters: {tier: 'tier1'},
  async reachState(page) {
    await openSegment(page, 'Year');
    await pressButton(page, /^Home, /);
  },
});

captureState('timeline', {
  hasSmallVariant: true,
  parameters: PRO,
  reachState: page => openInsightsRow(page, 'Timeline'),
});
captureState('timeline-error', {
  parameters: {...PRO, fault: 'entryListRead'},
  reachState: page => openInsightsRow(page, 'Timeline'),
});
captureState('timeline-empty', {
  parameters: {...PRO, scenario: 'noIncome'},
  async reachState(page) {
    await pressButton(page, 'Add income');
    await page.getByLabel('Name').fill('Salary');
    await page.getByLabel('Take-home amount').fill('3000');
    await pressButton(page, 'Save');
    await openInsightsRow(page, 'Timeline');
  },
});
