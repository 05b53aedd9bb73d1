import {normalizeReceiptText} from './normalizeReceiptText';

describe('normalizeReceiptText', () => {
  it.each([
    ['６８．５０', '68.50'],
    ['68. 50 EUR', '68.50 EUR'],
    ['1O.OO', '10.00'],
    ['l2.50', '12.50'],
    ['S12.50', '$12.50'],
  ])('converts "%s" to "%s"', (text, expectedText) => {
    expect(normalizeReceiptText(text)).toBe(expectedText);
  });

  it.each(['4.50S', 'BIO.OIL', 'Units 38, 39 Main Street'])(
    'leaves "%s" unchanged',
    text => {
      expect(normalizeReceiptText(text)).toBe(text);
    },
  );
});
