import fc from 'fast-check';
import {findAmountCandidates} from './findAmountCandidates';
import type {TextLine} from './textLine';

/** Builds lines from rows separated by " / " and columns separated by "|". */
function buildLines(receipt: string): TextLine[] {
  return receipt.split(' / ').flatMap((row, rowIndex) =>
    row.split('|').map((text, columnIndex) => ({
      text,
      x: 0.1 + columnIndex * 0.5,
      y: 0.1 + rowIndex * 0.04,
      width: 0.3,
      height: 0.03,
    })),
  );
}

function findTotalMinor(receipt: string, minorDigits = 2): number | undefined {
  return findAmountCandidates(buildLines(receipt), minorDigits)[0]?.amountMinor;
}

describe('findAmountCandidates', () => {
  it.each([
    [
      'one line',
      'SUBTOTAL 62.00 / TAX 6.50 / TOTAL 68.50 / CASH 100.00 / CHANGE 31.50',
    ],
    [
      'two lines',
      'SUBTOTAL|62.00 / TAX|6.50 / TOTAL|68.50 / CASH|100.00 / CHANGE|31.50',
    ],
  ])('preselects the total when a row is %s', (_layout, receipt) => {
    expect(findTotalMinor(receipt)).toBe(6850);
  });

  // The receipts have no change or subtotal row, so only the label identifies the total.
  it.each([
    ['English', 'Tea|9.00 / Amount due|$7.50 / Cash|20.00', 2, 750],
    [
      'Simplified Chinese',
      '绿茶|45.00 / 应付金额|¥38.00 / 现金|100.00',
      2,
      3800,
    ],
    ['Traditional Chinese', '綠茶|45.00 / 總計|38.00 / 現金|100.00', 2, 3800],
    [
      'Japanese',
      '緑茶|￥１，２００ / 合　計|￥９８０ / お預り|￥５，０００',
      0,
      980,
    ],
    ['Korean', '녹차|9,000 / 합 계|7,500원 / 현금|10,000', 0, 7500],
    ['German', 'Tee|9,00 / Zu zahlen EUR|7,50 / Bar|20,00', 2, 750],
    ['French', 'Thé|9,00 / Net à payer|7,50 € / Espèces|20,00', 2, 750],
    ['Spanish', 'Té|9,00 / Importe|7,50 / Efectivo|20,00', 2, 750],
    ['Portuguese', 'Chá|9,00 / Valor a pagar|R$ 7,50 / Dinheiro|20,00', 2, 750],
    ['Italian', 'Tè|9,00 / Totale complessivo|7,50 / Contanti|20,00', 2, 750],
    ['Dutch', 'Thee|9,00 / Te betalen|7,50 / Contant|20,00', 2, 750],
    ['Malay', 'Teh|9.00 / Jumlah|RM7.50 / Tunai|20.00', 2, 750],
    ['Indonesian', 'Teh|9.000 / Tagihan|Rp.7.500 / Tunai|20.000', 0, 7500],
  ])(
    'reads a receipt in %s',
    (_language, receipt, minorDigits, expectedMinor) => {
      expect(findTotalMinor(receipt, minorDigits)).toBe(expectedMinor);
    },
  );

  it.each([
    'SUBTOTAL|99.00',
    'TOTAL TAX|99.00',
    'CASH|99.00',
    'CHANGE DUE|99.00',
    'TOTAL SAVINGS|99.00',
    'DATE|21.01.2027',
    'VISA|**** 9999',
    'CARD|4111 1111 1111 1111',
    '20% Tip 13.70 Total 82.20',
  ])('ranks the total above "%s"', row => {
    expect(findTotalMinor(`TOTAL|68.50 / ${row}`)).toBe(6850);
  });

  it.each([
    [
      'the largest of several totals',
      'SUBTOTAL|45.00 / TAX|5.00 / TOTAL|50.00 / GRAND TOTAL|60.00',
      6000,
    ],
    [
      'the total with a tip added after payment',
      'TOTAL|50.00 / VISA|50.00 / TIP|10.00 / TOTAL|60.00',
      6000,
    ],
    [
      'the total that equals cash minus change',
      'TOTAL|80.00 / DUE|68.50 / CASH|100.00 / CHANGE|31.50',
      6850,
    ],
    [
      'the total after rounding',
      'TOTAL|68.52 / ROUNDING|-0.02 / TOTAL|68.50',
      6850,
    ],
    [
      'the total after a discount',
      'TOTAL|78.50 / COUPON|-10.00 / TO PAY|68.50',
      6850,
    ],
    [
      'the total after a discount and then tax',
      'TOTAL|70.00 / COUPON|8.00 / TOTAL|62.00 / TAX|6.50 / TO PAY|68.50',
      6850,
    ],
    [
      'the total over a card balance',
      'TOTAL|68.50 / GIFT CARD|68.50 / BALANCE|131.50',
      6850,
    ],
    [
      'the total that a voucher covers',
      'Tea|99.00 / TOTAL|68.50 / VOUCHER|68.50 / BALANCE|0.00',
      6850,
    ],
    [
      'the largest number when no price has decimals',
      'Tea|5.000 / Soup|45.000',
      4_500_000,
    ],
    ['a total without decimals', 'Order|5531 / Tea|4.50 / TOTAL|9', 900],
    ['a total printed below its label', 'Tea|99.00 / TOTAL / 68.50', 6850],
    ['a total printed before its label', '99.00|Tea / 68.50|TOTAL', 6850],
    ['a misread total', 'Tea|99.00 / T0TAL|68. 5O', 6850],
    [
      'cash minus change without a total label',
      'Tea|99.00 / Kokku|68.50 / CASH|100.00 / CHANGE|31.50',
      6850,
    ],
    [
      'subtotal plus tax without a total label',
      'SUBTOTAL|62.00 / TAX|6.50 / ???|68.50 / CASH|100.00',
      6850,
    ],
    [
      'the largest price without a total',
      'Order|5531 / Tea|4.50 / Cake|6.00 / Water|2.00',
      600,
    ],
    [
      'a price over the cash and change without a total',
      'Tea|4.50 / Cake|6.00 / CASH|20.00 / CHANGE|9.50',
      600,
    ],
  ])('preselects %s', (_description, receipt, expectedMinor) => {
    expect(findTotalMinor(receipt)).toBe(expectedMinor);
  });

  it('lists each amount once with the label of its best row', () => {
    const lines = buildLines(
      'Tea|4.50 / Cake|6.00 / Subtotal|10.50 / Total:|$10.50',
    );

    expect(findAmountCandidates(lines, 2)).toEqual([
      {amountMinor: 1050, label: 'Total'},
      {amountMinor: 600, label: 'Cake'},
      {amountMinor: 450, label: 'Tea'},
    ]);
  });

  it('returns an empty label for an amount alone on its row', () => {
    expect(findAmountCandidates(buildLines('4.50'), 2)).toEqual([
      {amountMinor: 450, label: ''},
    ]);
  });

  it.each([
    '',
    'Thank you',
    'TOTAL|0.00',
    '2027-01-21 10:45',
    'Tel 555 0134',
    'CARD|4111 1111 1111 1111',
    'January 21, 2027',
  ])('finds no amount in "%s"', receipt => {
    expect(findAmountCandidates(buildLines(receipt), 2)).toEqual([]);
  });

  it('returns only distinct positive integers of at most 12 digits for arbitrary lines', () => {
    const token = fc.oneof(
      fc.string({unit: 'binary'}),
      fc.stringMatching(/^[\d.,' $%OS-]{1,20}$/),
      fc.stringMatching(/^[1-9](,\d{3}){0,5}\.\d\d$/),
      fc.constantFrom('TOTAL', 'SUBTOTAL', 'TAX', 'CASH', 'CHANGE', '合計'),
    );
    const coordinate = fc.oneof(
      fc.nat(100).map(percent => percent / 100),
      fc.double(),
    );
    const line = fc.record({
      text: fc.array(token, {maxLength: 4}).map(tokens => tokens.join(' ')),
      x: coordinate,
      y: coordinate,
      width: coordinate,
      height: coordinate,
    });

    fc.assert(
      fc.property(fc.array(line), fc.nat(4), (lines, minorDigits) => {
        const amounts = findAmountCandidates(lines, minorDigits).map(
          ({amountMinor}) => amountMinor,
        );

        const validAmounts = [...new Set(amounts)].filter(
          amountMinor =>
            Number.isInteger(amountMinor) &&
            amountMinor > 0 &&
            amountMinor <= 999_999_999_999,
        );
        expect(amounts).toEqual(validAmounts);
      }),
      {seed: 20270109, numRuns: 1000},
    );
  });
});
