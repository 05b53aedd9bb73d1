import type {TextLine} from './textLine';

const SLOPE_STEP = 0.01;
const SLOPE_STEP_COUNT = 20;
/** A steep slope can align each label with the next row's amount by chance. */
const SLOPE_PENALTY = 1;
/** Bounds the comparisons per line, which keeps the running time near linear. */
const NEIGHBOR_COUNT = 12;
/** Vertical distances between box centers, in line heights. */
const ALIGNMENT_TOLERANCE = 0.5;
const ROW_TOLERANCE = 0.6;

interface LinePair {
  deltaX: number;
  deltaY: number;
  lineHeight: number;
}

/** Returns rows from top to bottom, each with its lines from left to right. */
export function groupLinesIntoRows(lines: readonly TextLine[]): TextLine[][] {
  const slope = estimateSlope(lines);
  const rows: TextLine[][] = [];
  for (const line of sortTopToBottom(lines, slope)) {
    const row = rows.at(-1);
    if (row && belongsToRow(line, row, slope)) {
      row.push(line);
    } else {
      rows.push([line]);
    }
  }
  return rows.map(row => row.sort((left, right) => left.x - right.x));
}

/** Returns the slope (deltaY / deltaX) that best aligns side-by-side lines. */
function estimateSlope(lines: readonly TextLine[]): number {
  const sortedLines = sortTopToBottom(lines, 0);
  const pairs = sortedLines.flatMap((line, index) =>
    sortedLines
      .slice(index + 1, index + 1 + NEIGHBOR_COUNT)
      .filter(neighbor => areSideBySide(line, neighbor))
      .map(neighbor => measurePair(line, neighbor)),
  );

  let best = {slope: 0, score: scoreSlope(pairs, 0)};
  for (let step = -SLOPE_STEP_COUNT; step <= SLOPE_STEP_COUNT; step++) {
    const slope = step * SLOPE_STEP;
    const score = scoreSlope(pairs, slope);
    if (score > best.score) {
      best = {slope, score};
    }
  }
  return best.slope;
}

function scoreSlope(pairs: readonly LinePair[], slope: number): number {
  let score = 0;
  for (const pair of pairs) {
    const offset = calculateOffset(pair, slope);
    if (offset < ALIGNMENT_TOLERANCE) {
      score += ALIGNMENT_TOLERANCE - offset;
    }
  }
  return score * (1 - SLOPE_PENALTY * Math.abs(slope));
}

function belongsToRow(
  line: TextLine,
  row: readonly TextLine[],
  slope: number,
): boolean {
  const neighbors = row.slice(-NEIGHBOR_COUNT);
  return (
    neighbors.every(neighbor => areSideBySide(line, neighbor)) &&
    neighbors.some(
      neighbor =>
        calculateOffset(measurePair(line, neighbor), slope) < ROW_TOLERANCE,
    )
  );
}

function sortTopToBottom(
  lines: readonly TextLine[],
  slope: number,
): TextLine[] {
  return lines
    .map(line => ({line, y: getCenterY(line) - slope * getCenterX(line)}))
    .sort((first, second) => first.y - second.y)
    .map(({line}) => line);
}

function areSideBySide(first: TextLine, second: TextLine): boolean {
  const overlapWidth =
    Math.min(first.x + first.width, second.x + second.width) -
    Math.max(first.x, second.x);
  return overlapWidth <= Math.min(first.width, second.width) / 2;
}

function measurePair(first: TextLine, second: TextLine): LinePair {
  return {
    deltaX: getCenterX(second) - getCenterX(first),
    deltaY: getCenterY(second) - getCenterY(first),
    lineHeight: (first.height + second.height) / 2,
  };
}

/** Returns the pair's vertical distance in line heights, corrected for slope. */
function calculateOffset(pair: LinePair, slope: number): number {
  return Math.abs(pair.deltaY - slope * pair.deltaX) / pair.lineHeight;
}

function getCenterX(line: TextLine): number {
  return line.x + line.width / 2;
}

function getCenterY(line: TextLine): number {
  return line.y + line.height / 2;
}
