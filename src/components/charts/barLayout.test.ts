import {calculateBarLayout} from './barLayout';

describe('calculateBarLayout', () => {
  it('has no rectangles without values', () => {
    expect(calculateBarLayout([], 100)).toEqual({zeroY: 100, rects: []});
  });

  it('gives zero values no height', () => {
    const {rects} = calculateBarLayout([0, 0], 100);

    expect(rects.map(rect => rect.height)).toEqual([0, 0]);
  });

  it.each([500, -500])('fills the height with the single value %d', value => {
    expect(calculateBarLayout([value], 100).rects).toEqual([
      {y: 0, height: 100, isCut: false},
    ]);
  });

  it('draws positive and negative values on one scale', () => {
    expect(calculateBarLayout([300, -100], 100)).toEqual({
      zeroY: 75,
      rects: [
        {y: 0, height: 75, isCut: false},
        {y: 75, height: 25, isCut: false},
      ],
    });
  });

  it('cuts one huge outlier so that the other bars keep their height', () => {
    const {rects} = calculateBarLayout([100, 200, -999_999_999_999], 100);

    expect(rects).toEqual([
      {y: 20, height: 20, isCut: false},
      {y: 0, height: 40, isCut: false},
      {y: 40, height: 60, isCut: true},
    ]);
  });

  it('keeps a tiny value visible', () => {
    const {rects} = calculateBarLayout([1_000_000, -1], 100);

    expect(rects[1]).toEqual({y: 97, height: 3, isCut: false});
  });
});
