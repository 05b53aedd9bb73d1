import {captureState} from '../captureState';
import {pressButton, scrollDown} from '../preview';

captureState('home-green', {isDense: true});
captureState('home-red', {
  parameters: {scenario: 'deficit', now: '2027-01-21T10:00'},
});
captureState('home-no-income', {parameters: {scenario: 'noIncome'}});
captureState('home-mix', {
  isDense: true,
  reachState: page => scrollDown(page, 640),
});
captureState('home-forecast', {
  isDense: true,
  reachState: page => scrollDown(page, 3000),
});
captureState('home-trend-selected', {
  async reachState(page) {
    await scrollDown(page, 300);
    await pressButton(page, /^Sunday, 17 January/);
  },
});
captureState('home-amounts-hidden', {
  reachState: page => pressButton(page, 'Hide amounts'),
});
captureState('home-income-paused', {
  parameters: {scenario: 'deficit'},
  async reachState(page) {
    await pressButton(page, 'Income sources');
    await pressButton(page, 'Pause Salary');
    await pressButton(page, 'Back');
  },
});
captureState('home-loading', {parameters: {fault: 'databaseSlow'}});
captureState('home-error', {parameters: {fault: 'databaseRead'}});
captureState('startup-error', {parameters: {fault: 'databaseOpen'}});
