import type {TextLine} from '../../src/domain/receipts/textLine';

export type ReceiptRow = readonly [label: string, amountText: string];

export const SAMPLE_MERCHANT = 'CORNER MARKET';

export const SAMPLE_RECEIPT_SECTIONS: ReceiptRow[][] = [
  [
    ['SOURDOUGH', '5.25'],
    ['OLIVE OIL', '18.90'],
    ['SALMON FILLET', '24.60'],
    ['COFFEE BEANS', '13.25'],
  ],
  [
    ['SUBTOTAL', '62.00'],
    ['TAX', '6.50'],
    ['TOTAL', '68.50'],
  ],
  [
    ['CASH', '100.00'],
    ['CHANGE', '31.50'],
  ],
];

/** Returns rows as Vision does, with a label and its amount as separate lines. */
export function buildReceiptLines(rows: readonly ReceiptRow[]): TextLine[] {
  const height = 0.6 / rows.length;
  return rows.flatMap(([label, amountText], rowIndex) => {
    const y = rowIndex / rows.length;
    return [
      {text: label, x: 0.1, y, width: 0.4, height},
      {text: amountText, x: 0.7, y, width: 0.2, height},
    ];
  });
}
