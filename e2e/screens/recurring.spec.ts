import {captureState} from '../captureState';
import {openTab, pressButton, pressButtons, selectOption} from '../preview';

const FIXED_COSTS_LINK = /^(Review fixed costs|Spread rent)/;

captureState('income-list', {
  isDense: true,
  reachState: pressButtons('Income sources'),
});
captureState('income-list-empty', {
  parameters: {scenario: 'noIncome'},
  reachState: pressButtons('Income sources'),
});
captureState('income-list-error', {
  parameters: {fault: 'databaseRead'},
  reachState: pressButtons('Income sources'),
});
captureState('income-list-paused', {
  reachState: pressButtons('Income sources', 'Pause Evening class'),
});
captureState('income-list-raise', {
  parameters: {scenario: 'workHours'},
  reachState: pressButtons('Income sources'),
});
captureState('income-delete', {
  reachState: pressButtons('Income sources', 'Delete Salary'),
});
captureState('income-form', {
  isDense: true,
  reachState: pressButtons('Income sources', /^Edit /),
});
captureState('income-form-invalid', {
  async reachState(page) {
    await pressButtons('Income sources', 'Add income')(page);
    await selectOption(page, 'Custom');
    await pressButton(page, 'Save');
  },
});
captureState('income-form-effective-date', {
  hasSmallVariant: true,
  async reachState(page) {
    await pressButtons('Income sources', 'Edit Salary')(page);
    await page.getByLabel('Take-home amount').fill('6500');
    await pressButton(page, 'Save');
    await selectOption(page, 'From a chosen date');
  },
});
captureState('fixed-costs', {
  isDense: true,
  reachState: pressButtons(FIXED_COSTS_LINK),
});
captureState('fixed-costs-empty', {
  parameters: {scenario: 'deficit'},
  reachState: pressButtons(FIXED_COSTS_LINK),
});
captureState('fixed-costs-error', {
  parameters: {fault: 'databaseRead'},
  async reachState(page) {
    await openTab(page, 'Settings');
    await pressButton(page, /^Fixed costs/);
  },
});
captureState('fixed-cost-form', {
  reachState: pressButtons(FIXED_COSTS_LINK, 'Edit Rent'),
});
captureState('fixed-cost-category', {
  reachState: pressButtons(FIXED_COSTS_LINK, 'Edit Rent', /^Category/),
});
