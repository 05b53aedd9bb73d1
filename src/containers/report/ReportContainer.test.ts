import {act, screen} from '@testing-library/react-native';
import {buildEntry, buildIncomeSource} from '../../../dev/samples/builders';
import {openInsights} from '../../../test/openInsights';
import {
  renderApp,
  setAppState,
  waitUntilSettled,
} from '../../../test/renderApp';
import type {TestDevice} from '../../../test/testDevice';
import {openTab, pressButton, selectOption} from '../../../test/userActions';
import {PRODUCT_IDS} from '../../domain/membership/products';
import type {PaidTier, Tier} from '../../domain/membership/tiers';

const ledger = {incomeSources: [buildIncomeSource()], entries: [buildEntry()]};

async function openReport(tier: Tier) {
  const app = await renderApp({ledger, tier});
  await openTab('Report');
  return app;
}

async function deliverPurchase({services}: TestDevice, tier: PaidTier) {
  act(() => services.billing.deliverPurchase(PRODUCT_IDS[tier]));
  await waitUntilSettled();
}

/** The app learns of a refund when it returns to the foreground. */
async function refundPurchase({services}: TestDevice, tier: PaidTier) {
  await setAppState('background');
  services.billing.refundProduct(PRODUCT_IDS[tier]);
  await setAppState('active');
}

describe.each([
  {
    segment: 'Year',
    tier: 'free',
    paidTier: 'tier1',
    tierName: 'Plus',
    unlockedText: 'Month by month',
  },
  {
    segment: 'Insights',
    tier: 'tier1',
    paidTier: 'tier2',
    tierName: 'Pro',
    unlockedText: 'Effective hourly rate',
  },
] as const)(
  'the $segment segment on $tier',
  ({segment, tier, paidTier, tierName, unlockedText}) => {
    it('runs no query', async () => {
      const {connection} = await openReport(tier);
      const execute = jest.spyOn(connection, 'execute');

      await selectOption(segment);

      expect(execute).not.toHaveBeenCalled();
    });

    it('leads to Membership, which names the tier that it needs', async () => {
      await openReport(tier);
      await selectOption(segment);

      await pressButton(`Unlock with ${tierName}`);

      expect(
        screen.getByText(new RegExp(`comes? with ${tierName}`)),
      ).toBeOnTheScreen();
    });

    it('unlocks when a purchase arrives', async () => {
      const app = await openReport(tier);
      await selectOption(segment);

      await deliverPurchase(app, paidTier);

      expect(screen.getByText(unlockedText)).toBeOnTheScreen();
    });
  },
);

describe('Category Detail on tier1', () => {
  it('runs no query', async () => {
    const {connection} = await openReport('tier1');
    await selectOption('Year');
    const execute = jest.spyOn(connection, 'execute');

    await pressButton(/^Food, /);

    expect(execute).not.toHaveBeenCalled();
  });

  it('unlocks when a purchase arrives', async () => {
    const app = await openReport('tier1');
    await selectOption('Year');
    await pressButton(/^Food, /);

    await deliverPurchase(app, 'tier2');

    expect(screen.getByLabelText('Last 12 months, $10.00')).toBeOnTheScreen();
  });
});

describe('a refund of tier2', () => {
  it.each(['Year', 'Insights'])('locks the open %s segment', async segment => {
    const app = await openReport('tier2');
    await selectOption(segment);

    await refundPurchase(app, 'tier2');

    expect(
      screen.getByRole('button', {name: /^Unlock with/}),
    ).toBeOnTheScreen();
  });

  it.each([
    ['Timeline', /^Timeline/],
    ['Category Detail', /^Food, /],
  ])('locks the open %s screen', async (_name, rowName) => {
    const app = await openInsights(ledger);
    await pressButton(rowName);

    await refundPurchase(app, 'tier2');

    expect(
      screen.getByRole('button', {name: 'Unlock with Pro'}),
    ).toBeOnTheScreen();
  });
});
