import {classifyLabel} from './classifyLabel';

describe('classifyLabel', () => {
  it.each([
    ['Balance due', 'total'],
    ['Total incl. VAT', 'total'],
    ['Total (3 items)', 'total'],
    ['合計(税込)', 'total'],
    ['Jumlah perlu dibayar', 'total'],
    ['Amount to be paid', 'total'],
    ['Total excl. VAT', 'subtotal'],
    ['Sub-total', 'subtotal'],
    ['Zwischensumme', 'subtotal'],
    ['Total VAT', 'surcharge'],
    ['Total includes GST of', 'surcharge'],
    ['Total savings', 'discount'],
    ['Rounding', 'rounding'],
    ['Total tendered', 'payment'],
    ['Change due', 'change'],
    ['Total items', 'metadata'],
    ['', 'unknown'],
  ])('classifies "%s" as %s', (label, expectedKind) => {
    expect(classifyLabel(label)).toBe(expectedKind);
  });

  it.each([
    'T0TAL',
    'TOTAI',
    'TOTA1',
    'TQTAL',
    'OTAL',
    'T O T A L',
    'AMOUNTDUE',
  ])('reads "%s" as a total', label => {
    expect(classifyLabel(label)).toBe('total');
  });

  it('does not take a misread subtotal for a total', () => {
    expect(classifyLabel('SUDTOTAL')).toBe('subtotal');
  });

  it('ignores accents', () => {
    expect(classifyLabel('RUCKGELD')).toBe('change');
  });

  it.each(['Taxi', 'Cashew nuts'])(
    'does not match a short keyword inside "%s"',
    label => {
      expect(classifyLabel(label)).toBe('unknown');
    },
  );
});
