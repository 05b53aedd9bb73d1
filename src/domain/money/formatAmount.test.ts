import {
  buildAmountFormat,
  GERMAN_REGION,
  US_REGION,
} from '../../../test/regions';
import {
  formatAmount,
  formatPreciseAmount,
  formatSignedAmount,
} from './formatAmount';

const dollars = buildAmountFormat('USD');

describe('formatAmount', () => {
  it.each([
    ['$1,234.50', 123_450, 'USD', US_REGION],
    ['$0.05', 5, 'USD', US_REGION],
    ['14,99\u00a0€', 1499, 'EUR', GERMAN_REGION],
    ['€\u00a014,99', 1499, 'EUR', {...GERMAN_REGION, languageTag: 'nl-NL'}],
    ['₹12,34,567.00', 123_456_700, 'INR', {...US_REGION, languageTag: 'en-IN'}],
    ['KWD\u00a0463.872', 463_872, 'KWD', US_REGION],
    ['₫999,999,999,999', 999_999_999_999, 'VND', US_REGION],
  ])('returns %s', (expectedText, amountMinor, currencyCode, region) => {
    expect(
      formatAmount(amountMinor, buildAmountFormat(currencyCode, region)),
    ).toBe(expectedText);
  });

  it.each([
    [1250, '¥13'],
    [-1250, '−¥13'],
    [1249, '¥12'],
  ])('rounds the stored amount %d to %s', (amountMinor, expectedText) => {
    const format = {...buildAmountFormat('JPY'), storedMinorDigits: 2};

    expect(formatAmount(amountMinor, format)).toBe(expectedText);
  });
});

describe('formatSignedAmount', () => {
  it.each([
    [100, '+$1.00'],
    [-100, '−$1.00'],
    [0.4, '$0.00'],
    [-0.4, '$0.00'],
  ])('signs %d by its displayed value, %s', (amountMinor, expectedText) => {
    expect(formatSignedAmount(amountMinor, dollars)).toBe(expectedText);
  });
});

describe('formatPreciseAmount', () => {
  it.each([
    ['$160.00', '62', dollars],
    ['¥16,000', '.62', buildAmountFormat('JPY')],
    ['160,00', '62\u00a0€', buildAmountFormat('EUR', GERMAN_REGION)],
  ])('splits into "%s" and "%s"', (main, extra, format) => {
    expect(formatPreciseAmount(16_000.62, format)).toEqual({main, extra});
  });
});
