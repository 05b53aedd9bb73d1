import {findReceiptNumbers} from './findReceiptNumbers';

describe('findReceiptNumbers', () => {
  it.each([
    ['19.99', 2, 1999],
    ['19,99', 2, 1999],
    ['19.9', 2, 1990],
    ['.99', 2, 99],
    ['-5.00', 2, 500],
    ['1,234.56', 2, 123_456],
    ['1.234,56', 2, 123_456],
    ['1 234,56', 2, 123_456],
    ["1'234.56", 2, 123_456],
    ['1,23,456.00', 2, 12_345_600],
    ['1,200', 2, 120_000],
    ['12.500', 3, 12_500],
    ['12.500', 0, 12_500],
    ['1,234.500', 3, 1_234_500],
    ['60.000,00', 0, 60_000],
    ['Rp.500', 0, 500],
    ['12.50', 0, 13],
    ['999,999,999,999', 0, 999_999_999_999],
    ['9999999999.99', 2, 999_999_999_999],
  ])(
    'parses "%s" with %i minor digits as %i',
    (text, minorDigits, amountMinor) => {
      expect(findReceiptNumbers(text, minorDigits)).toMatchObject([
        {amountMinor},
      ]);
    },
  );

  it.each([
    ['a date with slashes', '21/01/2027'],
    ['a date with dots', '21.01.27'],
    ['a Japanese date', '2027年1月21日'],
    ['a time', '10:45'],
    ['a phone number', '555-0134'],
    ['a percentage', '8.25%'],
    ['a masked card number', '**** 4242'],
    ['a barcode', '4006381333931'],
    ['an amount of 13 digits', '10,000,000,000.00'],
  ])('ignores %s', (_description, text) => {
    expect(findReceiptNumbers(text, 2)).toEqual([]);
  });

  it.each([
    ['4.50', 2, true],
    ['$4', 2, true],
    ['980円', 0, true],
    ['1,200', 0, true],
    ['5531', 2, false],
    ['$3.599', 2, false],
  ])(
    'marks "%s" with %i minor digits as isPrice %s',
    (text, minorDigits, isPrice) => {
      expect(findReceiptNumbers(text, minorDigits)).toMatchObject([{isPrice}]);
    },
  );
});
