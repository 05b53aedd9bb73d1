import {roundAmount} from './precision';

const PRECISION = {minorDigits: 2, storedMinorDigits: 2};

describe('roundAmount', () => {
  it('rounds an amount just below a half down', () => {
    expect(roundAmount(57_350.499_999, PRECISION)).toBe(57_350);
  });

  it('leaves the largest stored amount unchanged', () => {
    expect(roundAmount(9_007_199_254_740_991, PRECISION)).toBe(
      9_007_199_254_740_991,
    );
  });
});
