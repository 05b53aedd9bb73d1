import {calculateTier, createEntitlement} from './entitlement';
import {PRODUCT_IDS} from './products';

const {tier1, tier2, upgrade} = PRODUCT_IDS;

describe('calculateTier', () => {
  it.each([
    [[], 'free'],
    [[tier1], 'tier1'],
    [[tier2], 'tier2'],
    [[tier1, upgrade], 'tier2'],
    [[upgrade], 'free'],
    [['app.greenby.unknown'], 'free'],
  ])('maps %j to %s', (productIds, expectedTier) => {
    expect(calculateTier(productIds)).toBe(expectedTier);
  });
});

describe('createEntitlement', () => {
  it('lists a product once when it is delivered twice', () => {
    expect(createEntitlement([tier1, tier1], 1000)).toEqual({
      tier: 'tier1',
      productIds: ['app.greenby.tier1'],
      verifiedAt: 1000,
    });
  });
});
