import {captureState} from '../captureState';
import {pressButton, scrollDown} from '../preview';

/** Keeps a card's heading clear of the collapsed header. */
const COLLAPSED_HEADER_MARGIN_PX = 130;

captureState('home', {isDense: true, hasLargeVariant: true});
captureState('home-red', {
  parameters: {scenario: 'deficit', now: '2027-01-21T10:00'},
});
captureState('home-day-off', {
  parameters: {scenario: 'workHours', now: '2027-01-23T11:00'},
});
captureState('home-before-work', {
  parameters: {scenario: 'workHours', now: '2027-01-21T08:00'},
});
captureState('home-after-work', {
  parameters: {scenario: 'workHours', now: '2027-01-21T20:00'},
});
captureState('home-no-income', {parameters: {scenario: 'noIncome'}});
captureState('home-mix', {
  isDense: true,
  reachState: page =>
    page
      .getByRole('heading', {name: 'Today’s mix'})
      .evaluate((heading, marginPx) => {
        heading.style.scrollMarginTop = `${marginPx}px`;
        heading.scrollIntoView();
      }, COLLAPSED_HEADER_MARGIN_PX),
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
captureState('home-loading', {
  // Home has its data at launch, and loads again at midnight.
  parameters: {fault: 'databaseSlow', now: '2027-01-21T23:59:50'},
  reachState: page =>
    page.getByRole('progressbar', {name: 'Loading'}).waitFor(),
});
captureState('home-error', {parameters: {fault: 'databaseRead'}});
