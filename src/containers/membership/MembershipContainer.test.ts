import {screen} from '@testing-library/react-native';
import {
  advanceTime,
  renderApp,
  waitUntilSettled,
} from '../../../test/renderApp';
import type {TestDeviceOptions} from '../../../test/testDevice';
import {pressButton, restartApp} from '../../../test/userActions';
import {PRODUCT_IDS} from '../../domain/membership/products';
import {
  BILLING_TIMEOUT_MS,
  INTERACTIVE_BILLING_TIMEOUT_MS,
} from '../../services/billing/callBilling';

const BUY_PLUS = 'Buy Plus for $4.99';
const BUY_PRO = 'Buy Pro for $12.99';

const queryButton = (name: string | RegExp) =>
  screen.queryByRole('button', {name});

async function openMembership(options?: TestDeviceOptions) {
  const device = await renderApp(options);
  await pressButton('Membership');
  return device;
}

describe('prices', () => {
  it('are shown as loading until the store responds', async () => {
    await openMembership({faults: ['storeSlow']});

    expect(
      screen.getAllByRole('button', {name: 'Loading price', busy: true}),
    ).toHaveLength(2);
  });

  it('time out when the store does not respond', async () => {
    await openMembership({faults: ['storeTimeout']});

    await advanceTime(BILLING_TIMEOUT_MS);

    expect(screen.getByText(/isn’t answering/)).toBeOnTheScreen();
    expect(queryButton('Retry')).toBeEnabled();
  });

  it.each([
    ['offline', /You’re offline/],
    ['storeRefused', /couldn’t complete the request/],
    ['paymentsRestricted', /Purchases are turned off/],
    ['productMissing', /Some memberships aren’t available/],
  ] as const)(
    'are replaced by an explanation on the fault %s',
    async (fault, expectedMessage) => {
      await openMembership({faults: [fault]});

      expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
      expect(queryButton('Buy Pro')).toBeDisabled();
    },
  );

  it('load on Retry once the phone is online', async () => {
    const {faults} = await openMembership({faults: ['offline']});
    faults.clear();

    await pressButton('Retry');

    expect(queryButton(BUY_PRO)).toBeEnabled();
    expect(queryButton('Retry')).toBeNull();
  });

  it('are not needed by an offline Pro member', async () => {
    await openMembership({tier: 'tier2', faults: ['offline']});

    expect(screen.getByText(/Pro is yours/)).toBeOnTheScreen();
    expect(queryButton(/Buy|Upgrade|Retry/)).toBeNull();
  });
});

describe('a purchase', () => {
  it.each([
    [BUY_PLUS, /Welcome to Plus/],
    [BUY_PRO, /Welcome to Pro/],
  ])(
    'through "%s" takes effect at once',
    async (buttonName, expectedMessage) => {
      await openMembership();

      await pressButton(buttonName);

      expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    },
  );

  it('is kept across an offline restart', async () => {
    const device = await openMembership();
    await pressButton(BUY_PRO);
    device.faults.add('offline');

    await restartApp(device);
    await pressButton('Membership');

    expect(screen.getByText(/Pro is yours/)).toBeOnTheScreen();
  });

  it('disables the other requests while it is in progress', async () => {
    const {faults} = await openMembership();
    faults.add('storeSlow');

    await pressButton(BUY_PLUS);

    expect(queryButton(BUY_PRO)).toBeDisabled();
    expect(queryButton('Restore purchases')).toBeDisabled();
  });

  it('shows no message when it is cancelled', async () => {
    await openMembership({faults: ['purchaseCancelled']});

    await pressButton(BUY_PLUS);

    expect(queryButton('Retry')).toBeNull();
    expect(queryButton(BUY_PLUS)).toBeEnabled();
  });

  it('is repeated by Retry after a refusal', async () => {
    const {faults} = await openMembership({faults: ['purchaseRefused']});
    await pressButton(BUY_PLUS);
    faults.clear();

    await pressButton('Retry');

    expect(screen.getByText(/Welcome to Plus/)).toBeOnTheScreen();
  });

  it('grants nothing while it waits for approval', async () => {
    await openMembership({faults: ['purchaseDeferred']});

    await pressButton(BUY_PLUS);

    expect(screen.getByText(/Waiting for approval/)).toBeOnTheScreen();
    expect(screen.queryByText('Owned')).toBeNull();
  });

  it('takes effect when its approval arrives', async () => {
    const {services} = await openMembership({faults: ['purchaseDeferred']});
    await pressButton(BUY_PLUS);

    services.billing.deliverPurchase(PRODUCT_IDS.tier1);
    await waitUntilSettled();

    expect(screen.getByText(/Welcome to Plus/)).toBeOnTheScreen();
  });

  it('takes effect when it completes after the timeout', async () => {
    const {faults} = await openMembership();
    faults.add('storeTimeout');
    await pressButton(BUY_PLUS);
    await advanceTime(INTERACTIVE_BILLING_TIMEOUT_MS);

    faults.clear();
    await waitUntilSettled();

    expect(screen.getByText(/Welcome to Plus/)).toBeOnTheScreen();
  });

  it('is finished once it is saved', async () => {
    const {services} = await openMembership();

    await pressButton(BUY_PLUS);

    expect(services.billing.listUnfinishedProductIds()).toEqual([]);
  });
});

describe('a purchase on a full disk', () => {
  async function buyOnFullDisk() {
    const device = await openMembership();
    device.faults.add('diskFull');
    await pressButton(BUY_PLUS);
    device.faults.clear();
    return device;
  }

  it('shows an error and stays unfinished', async () => {
    const {services} = await buyOnFullDisk();

    expect(screen.getByText(/Couldn’t save your membership/)).toBeOnTheScreen();
    expect(services.billing.listUnfinishedProductIds()).toEqual([
      'app.greenby.tier1',
    ]);
  });

  it('is recovered by Retry', async () => {
    await buyOnFullDisk();

    await pressButton('Retry');

    expect(screen.getByText(/Plus is restored/)).toBeOnTheScreen();
  });

  it('is saved and finished at the next launch', async () => {
    const device = await buyOnFullDisk();

    await restartApp(device);

    expect(
      await device.repositories.entitlement.getEntitlement(),
    ).toMatchObject({tier: 'tier1'});
    expect(device.services.billing.listUnfinishedProductIds()).toEqual([]);
  });
});

describe('Restore purchases', () => {
  it('says when there is nothing to restore', async () => {
    await openMembership();

    await pressButton('Restore purchases');

    expect(screen.getByText(/Nothing to restore/)).toBeOnTheScreen();
  });

  it('drops a product that the account does not own', async () => {
    const {services} = await openMembership({tier: 'tier2'});
    services.billing.setOwnedProducts([]);

    await pressButton('Restore purchases');

    expect(queryButton(BUY_PRO)).toBeEnabled();
  });

  it.each([
    ['offline', /You’re offline/],
    ['storeRefused', /couldn’t complete the request/],
    ['diskFull', /Couldn’t save your membership/],
  ] as const)(
    'keeps the tier on the fault %s',
    async (fault, expectedMessage) => {
      const {faults} = await openMembership({tier: 'tier2'});
      faults.add(fault);

      await pressButton('Restore purchases');

      expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
      expect(screen.getByText(/Pro is yours/)).toBeOnTheScreen();
    },
  );

  it('times out when the store does not respond', async () => {
    const {faults} = await openMembership();
    faults.add('storeTimeout');

    await pressButton('Restore purchases');
    await advanceTime(INTERACTIVE_BILLING_TIMEOUT_MS);

    expect(screen.getByText(/isn’t answering/)).toBeOnTheScreen();
  });
});

describe('the upgrade product without Plus', () => {
  async function openAfterPlusRefund() {
    const device = await openMembership({tier: 'tier1'});
    await pressButton('Upgrade for $8.00');
    device.services.billing.refundProduct(PRODUCT_IDS.tier1);
    await restartApp(device);
    await pressButton('Membership');
  }

  it('is explained in place of the offer of Pro', async () => {
    await openAfterPlusRefund();

    expect(screen.getByText(/Buy Plus to get Pro back/)).toBeOnTheScreen();
    expect(queryButton(BUY_PRO)).toBeNull();
  });

  it('gives Pro once Plus is bought again', async () => {
    await openAfterPlusRefund();

    await pressButton(BUY_PLUS);

    expect(screen.getByText(/Welcome to Pro/)).toBeOnTheScreen();
  });
});

describe('the Privacy link', () => {
  it('opens Privacy', async () => {
    await openMembership();

    await pressButton('Privacy');

    expect(screen.getByRole('heading', {name: 'Privacy'})).toBeOnTheScreen();
  });
});
