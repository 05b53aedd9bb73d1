import {buildAmountFormat} from '../../../test/regions';
import {applyAmountKey} from './amountKeypad';

describe('applyAmountKey', () => {
  it.each([
    ['starts a leading separator with 0', 'USD', '', 'separator', '0.'],
    ['ignores a second separator', 'USD', '1.5', 'separator', '1.5'],
    ['drops a leading zero', 'USD', '0', '7', '7'],
    ['takes a third decimal in KWD', 'KWD', '463.87', '2', '463.872'],
    ['ignores a fourth decimal in KWD', 'KWD', '463.872', '5', '463.872'],
    [
      'counts the decimals toward the 12 digits',
      'USD',
      '9999999999',
      '9',
      '9999999999',
    ],
    ['takes a 12th digit in VND', 'VND', '99999999999', '9', '999999999999'],
    ['appends three zeros', 'VND', '25', '000', '25000'],
    ['deletes the last character', 'USD', '12.', 'backspace', '12'],
  ] as const)('%s', (_title, currencyCode, text, key, expectedText) => {
    expect(applyAmountKey(text, key, buildAmountFormat(currencyCode))).toBe(
      expectedText,
    );
  });
});
