import type {Page} from '@playwright/test';
import {captureState} from '../captureState';
import {openApp, openTab, pressButton} from '../preview';

const openMembership = (page: Page) => pressButton(page, 'Membership');

async function buyPlus(page: Page) {
  await openMembership(page);
  await pressButton(page, 'Buy Plus for $4.99');
}

async function restorePurchases(page: Page) {
  await openMembership(page);
  await pressButton(page, 'Restore purchases');
}

captureState('membership-free', {isDense: true, reachState: openMembership});
captureState('membership-plus', {
  parameters: {tier: 'tier1'},
  reachState: openMembership,
});
captureState('membership-pro', {
  parameters: {tier: 'tier2'},
  reachState: openMembership,
});
captureState('membership-loading', {
  parameters: {fault: 'storeTimeout'},
  reachState: openMembership,
});
captureState('membership-timeout', {
  parameters: {fault: 'storeTimeout'},
  async reachState(page) {
    await openMembership(page);
    await page.getByRole('button', {name: 'Retry'}).waitFor();
  },
});
captureState('membership-offline', {
  parameters: {fault: 'offline'},
  reachState: openMembership,
});
captureState('membership-restricted', {
  parameters: {fault: 'paymentsRestricted'},
  reachState: openMembership,
});
captureState('membership-product-missing', {
  parameters: {fault: 'productMissing'},
  reachState: openMembership,
});
captureState('membership-refused', {
  parameters: {fault: 'purchaseRefused'},
  reachState: buyPlus,
});
captureState('membership-purchasing', {
  parameters: {fault: 'storeSlow'},
  reachState: buyPlus,
});
captureState('membership-deferred', {
  parameters: {fault: 'purchaseDeferred'},
  reachState: buyPlus,
});
captureState('membership-purchased', {reachState: buyPlus});
captureState('membership-nothing-to-restore', {reachState: restorePurchases});
captureState('membership-restored', {
  parameters: {tier: 'tier2'},
  reachState: restorePurchases,
});
captureState('membership-reason', {
  async reachState(page) {
    await openTab(page, 'Settings');
    await pressButton(page, /^Export CSV/);
    await pressButton(page, 'Unlock with Pro');
  },
});
captureState('membership-upgrade-alone', {
  async reachState(page) {
    await page.evaluate(() =>
      localStorage.setItem(
        'greenby.ownedProductIds',
        '["app.greenby.tier2.upgrade"]',
      ),
    );
    await openApp(page);
    await pressButton(page, 'Continue with USD');
    await pressButton(page, 'Skip');
    await openMembership(page);
  },
});
