import {sumBy} from '../../domain/sumBy';

// Upper bounds for Inter with tabular numerals, in ems.
const SEPARATOR_WIDTH = 0.3;
const DIGIT_WIDTH = 0.66;
const LETTER_WIDTH = 0.86;
const WIDE_CHARACTER_WIDTH = 1.05;

function estimateCharacterWidth(character: string): number {
  if (/[\s.,'’]/.test(character)) {
    return SEPARATOR_WIDTH;
  }
  if (/[%MW—]/.test(character)) {
    return WIDE_CHARACTER_WIDTH;
  }
  return /[\d+−$€£¥a-z•]/.test(character) ? DIGIT_WIDTH : LETTER_WIDTH;
}

/** Returns the largest size up to maxFontSize at which text fits in width. */
export function fitFontSize(
  text: string,
  width: number,
  maxFontSize: number,
): number {
  if (width <= 0) {
    return maxFontSize;
  }
  return Math.min(
    maxFontSize,
    width / sumBy([...text], estimateCharacterWidth),
  );
}
