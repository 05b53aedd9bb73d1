import fc from 'fast-check';
import {buildAmountFormat, GERMAN_REGION} from '../../../test/regions';
import {formatAmount} from './formatAmount';
import {parseAmount} from './parseAmount';

const dollars = buildAmountFormat('USD');
const euros = buildAmountFormat('EUR', GERMAN_REGION);

describe('parseAmount', () => {
  it.each([
    ['19.99', 1999],
    ['1.1', 110],
    ['.5', 50],
    ['5.', 500],
    ['007', 700],
    ['12.500', 1250],
    [' $3,000.00 ', 300_000],
    ['3 000', 300_000],
    ['3’000', 300_000],
    ['1,00,000', 10_000_000],
    ['１２．５', 1250],
    ['١٢', 1200],
    ['9999999999.99', 999_999_999_999],
  ])('reads "%s" as %d in en-US', (text, expectedMinor) => {
    expect(parseAmount(text, dollars).amountMinor).toBe(expectedMinor);
  });

  it.each([
    ['14,99', 1499],
    ['3.000', 300_000],
    ['1.234,50 €', 123_450],
  ])('reads "%s" as %d in de-DE', (text, expectedMinor) => {
    expect(parseAmount(text, euros).amountMinor).toBe(expectedMinor);
  });

  it.each([
    ['', 'empty'],
    ['0.00', 'notPositive'],
    ['-5', 'notPositive'],
    ['1e3', 'notANumber'],
    ['12,50', 'misplacedSeparator'],
    ['0,500', 'misplacedSeparator'],
    ['1.2.3', 'misplacedSeparator'],
    ['1.234', 'tooManyDecimals'],
    ['10000000000', 'tooManyDigits'],
  ])('rejects "%s" as %s', (text, expectedError) => {
    expect(parseAmount(text, dollars).error).toBe(expectedError);
  });

  it('scales to storedMinorDigits', () => {
    const format = {...buildAmountFormat('JPY'), storedMinorDigits: 3};

    expect(parseAmount('13', format).amountMinor).toBe(13_000);
  });

  it.each([
    ['USD in en-US', dollars],
    ['EUR in de-DE', euros],
    ['KWD in de-DE', buildAmountFormat('KWD', GERMAN_REGION)],
    ['XCG, whose symbol has a full stop', buildAmountFormat('XCG')],
  ])('reverses formatAmount for %s', (_name, format) => {
    fc.assert(
      fc.property(fc.integer({min: 1, max: 999_999_999_999}), amountMinor => {
        expect(
          parseAmount(formatAmount(amountMinor, format), format).amountMinor,
        ).toBe(amountMinor);
      }),
      {seed: 1},
    );
  });
});
