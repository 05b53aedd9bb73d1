import {calculateDonutSectors} from './donutLayout';

/** Returns the drawn angle of each sector, without its gap, in whole degrees. */
function calculateDrawnDegrees(amountsMinor: number[]) {
  const slices = amountsMinor.map((amountMinor, index) => ({
    id: String(index),
    label: '',
    color: '',
    amountMinor,
  }));
  return calculateDonutSectors(slices).map(({startAngle, endAngle, padAngle}) =>
    Math.round(((endAngle - startAngle - padAngle) * 180) / Math.PI),
  );
}

describe('calculateDonutSectors', () => {
  it('has no sectors without slices', () => {
    expect(calculateDrawnDegrees([])).toEqual([]);
  });

  it('draws one slice as a ring without a gap', () => {
    expect(calculateDrawnDegrees([500])).toEqual([360]);
  });

  it('leaves gaps between twenty slices', () => {
    expect(calculateDrawnDegrees(Array(20).fill(500))).toEqual(
      Array(20).fill(16),
    );
  });

  it('keeps a tiny slice visible beside one huge outlier', () => {
    expect(calculateDrawnDegrees([999_999_999_999, 1])).toEqual([351, 4]);
  });
});
