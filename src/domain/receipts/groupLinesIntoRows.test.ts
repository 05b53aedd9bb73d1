import {groupLinesIntoRows} from './groupLinesIntoRows';
import type {TextLine} from './textLine';

const ROWS = [
  ['Tea', '4.50'],
  ['Cake', '6.00'],
  ['Tax', '1.00'],
  ['Total', '11.50'],
];

function buildLines(slope: number): TextLine[] {
  return ROWS.flatMap((row, rowIndex) =>
    row.map((text, columnIndex) => {
      const x = 0.1 + columnIndex * 0.6;
      const y = 0.3 + rowIndex * 0.04 + slope * x;
      return {text, x, y, width: 0.2, height: 0.03};
    }),
  );
}

function groupTexts(lines: TextLine[]): string[][] {
  return groupLinesIntoRows(lines).map(row => row.map(({text}) => text));
}

describe('groupLinesIntoRows', () => {
  it.each([0, 0.03, -0.07, 0.15, -0.15])(
    'pairs labels with amounts at slope %d',
    slope => {
      expect(groupTexts(buildLines(slope))).toEqual(ROWS);
    },
  );

  it('returns reading order for lines in reverse order', () => {
    expect(groupTexts(buildLines(0).reverse())).toEqual(ROWS);
  });

  it('separates stacked lines whose boxes overlap', () => {
    const lines = [
      {text: '4.50', x: 0.7, y: 0.3, width: 0.2, height: 0.03},
      {text: '6.00', x: 0.7, y: 0.31, width: 0.2, height: 0.03},
    ];

    expect(groupTexts(lines)).toEqual([['4.50'], ['6.00']]);
  });
});
