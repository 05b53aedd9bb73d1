import {screen} from '@testing-library/react-native';
import {waitForDelay} from '../../../dev/fakes/waitForDelay';
import {advanceTime, renderApp} from '../../../test/renderApp';
import type {TestDevice} from '../../../test/testDevice';
import {returnFromBackground} from '../../../test/userActions';
import {PRODUCT_IDS} from '../../domain/membership/products';
import {BILLING_TIMEOUT_MS} from '../../services/billing/callBilling';

async function getCachedTier({repositories}: TestDevice) {
  const {tier} = await repositories.entitlement.getEntitlement();
  return tier;
}

describe('at launch', () => {
  it('caches the tier that the store reports, with the time', async () => {
    const {repositories} = await renderApp({
      ledger: null,
      tier: 'tier1',
      now: '2027-01-21T10:00',
    });

    const {tier, verifiedAt} = await repositories.entitlement.getEntitlement();

    expect(tier).toBe('tier1');
    expect(new Date(verifiedAt ?? 0).toISOString()).toMatch(
      /^2027-01-21T10:00/,
    );
  });

  it('shows Home while the store hangs', async () => {
    await renderApp({faults: ['storeTimeout']});

    expect(screen.getByRole('button', {name: 'Add entry'})).toBeOnTheScreen();
  });

  it.each([
    'offline',
    'storeRefused',
    'storeTimeout',
    'storeSignedOut',
  ] as const)('keeps the cached tier on the fault %s', async fault => {
    const device = await renderApp({tier: 'tier2', faults: [fault]});

    await advanceTime(BILLING_TIMEOUT_MS);

    expect(await getCachedTier(device)).toBe('tier2');
  });

  it('drops a refunded tier', async () => {
    const device = await renderApp({
      tier: 'tier2',
      faults: ['purchaseRefunded'],
    });

    expect(await getCachedTier(device)).toBe('free');
  });
});

describe('on foreground', () => {
  it('drops to tier 1 after a refund of the upgrade', async () => {
    const device = await renderApp({tier: 'tier1'});
    device.services.billing.deliverPurchase(PRODUCT_IDS.upgrade);
    device.services.billing.refundProduct(PRODUCT_IDS.upgrade);

    await returnFromBackground();

    expect(await getCachedTier(device)).toBe('tier1');
  });

  it('keeps a product that was bought again after a refund', async () => {
    const device = await renderApp({tier: 'tier2'});
    device.services.billing.refundProduct(PRODUCT_IDS.tier2);
    device.services.billing.deliverPurchase(PRODUCT_IDS.tier2);

    await returnFromBackground();

    expect(await getCachedTier(device)).toBe('tier2');
  });

  it('discards a response that predates a purchase', async () => {
    const device = await renderApp();
    const {billing} = device.services;
    jest
      .spyOn(billing, 'getCurrentEntitlements')
      .mockImplementationOnce(async () => {
        await waitForDelay(2000);
        return {ownedProductIds: [], revokedProductIds: [PRODUCT_IDS.tier2]};
      });
    await returnFromBackground();

    billing.deliverPurchase(PRODUCT_IDS.tier2);
    await advanceTime(2000);

    expect(await getCachedTier(device)).toBe('tier2');
  });
});
