import {captureState} from '../captureState';
import {pressButton} from '../preview';

const parameters = {scenario: 'empty'};

captureState('onboarding-currency', {parameters, hasSmallVariant: true});
captureState('onboarding-currency-search', {
  parameters,
  reachState: page => page.getByLabel('Search currencies').fill('dinar'),
});
captureState('onboarding-currency-not-found', {
  parameters,
  reachState: page => page.getByLabel('Search currencies').fill('qqqqq'),
});
captureState('onboarding-income', {
  parameters,
  hasSmallVariant: true,
  async reachState(page) {
    await pressButton(page, 'Continue with USD');
    await page.getByLabel('Take-home amount').fill('3000');
    await page.getByLabel('Take-home amount').blur();
  },
});
