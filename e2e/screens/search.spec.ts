import type {Page} from '@playwright/test';
import {captureState} from '../captureState';
import {openTab, pressButton} from '../preview';

async function searchEntries(page: Page, query: string) {
  await openTab(page, 'Calendar');
  await pressButton(page, 'Search entries');
  await page.getByLabel('Note, category or amount').fill(query);
}

captureState('search-start', {reachState: page => searchEntries(page, '')});
captureState('search-results', {
  isDense: true,
  reachState: page => searchEntries(page, 'lunch'),
});
captureState('search-entry-deleted', {
  async reachState(page) {
    await searchEntries(page, 'lunch');
    await page
      .getByRole('button', {name: /· Lunch/})
      .first()
      .click();
    await pressButton(page, 'Delete entry');
  },
});
captureState('search-no-matches', {
  reachState: page => searchEntries(page, 'zeppelin'),
});
captureState('search-loading', {
  parameters: {fault: 'databaseSlow'},
  reachState: page => searchEntries(page, 'lunch'),
});
captureState('search-error', {
  parameters: {fault: 'databaseRead'},
  reachState: page => searchEntries(page, 'lunch'),
});
