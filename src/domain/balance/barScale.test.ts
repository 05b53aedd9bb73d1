import {calculateBarScale} from './barScale';

describe('calculateBarScale', () => {
  it.each([
    [0, 0],
    [1, 1],
    [9863, 10_000],
    [10_000, 10_000],
    [10_001, 20_000],
    [20_000, 20_000],
    [24_000, 50_000],
    [50_000, 50_000],
    [50_001, 100_000],
  ])('rounds %d up to %d', (amountMinor, expectedMinor) => {
    expect(calculateBarScale(amountMinor)).toBe(expectedMinor);
  });
});
