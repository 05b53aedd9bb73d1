/** A value this many times the next largest is drawn cut short. */
const OUTLIER_RATIO = 4;
/** The drawn length of a cut bar, relative to the next largest. */
const CUT_LENGTH_RATIO = 1.5;
const MIN_BAR_HEIGHT = 3;

interface BarRect {
  y: number;
  height: number;
  isCut: boolean;
}

export interface BarLayout {
  zeroY: number;
  rects: BarRect[];
}

function getMagnitudeLimit(values: readonly number[]): number {
  const [largest = 0, secondLargest = 0, thirdLargest = 0] = values
    .map(Math.abs)
    .sort((first, second) => second - first);
  const hasOutlier =
    thirdLargest > 0 && largest > secondLargest * OUTLIER_RATIO;
  return hasOutlier ? secondLargest * CUT_LENGTH_RATIO : largest;
}

/** Places bars above and below a zero line, on one scale that fills chartHeight. */
export function calculateBarLayout(
  values: readonly number[],
  chartHeight: number,
): BarLayout {
  const limit = getMagnitudeLimit(values);
  const upperExtent = Math.min(limit, Math.max(0, ...values));
  const lowerExtent = Math.min(limit, -Math.min(0, ...values));
  if (limit === 0) {
    return {
      zeroY: chartHeight,
      rects: values.map(() => ({y: chartHeight, height: 0, isCut: false})),
    };
  }

  const pointsPerUnit = chartHeight / (upperExtent + lowerExtent);
  const zeroY = Math.min(
    Math.max(upperExtent * pointsPerUnit, upperExtent > 0 ? MIN_BAR_HEIGHT : 0),
    chartHeight - (lowerExtent > 0 ? MIN_BAR_HEIGHT : 0),
  );
  const rects = values.map(value => {
    const availableHeight = value > 0 ? zeroY : chartHeight - zeroY;
    const fullHeight = Math.max(
      MIN_BAR_HEIGHT,
      Math.abs(value) * pointsPerUnit,
    );
    const height = value === 0 ? 0 : Math.min(fullHeight, availableHeight);
    return {
      y: value > 0 ? zeroY - height : zeroY,
      height,
      isCut: Math.abs(value) > limit,
    };
  });
  return {zeroY, rects};
}
