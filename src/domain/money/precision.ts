export interface AmountPrecision {
  /** Decimals that the currency displays. */
  minorDigits: number;
  /** Decimals of every `…Minor` value. */
  storedMinorDigits: number;
}

export type AmountSign = 'positive' | 'negative' | 'zero';

/** A sum of daily amounts can fall this far short of an exact half. */
const RELATIVE_TOLERANCE = 4 * Number.EPSILON;
/** Keeps the tolerance from changing a very large amount. */
const MAX_TOLERANCE_UNITS = 0.001;

/** Returns the stored value of the smallest amount that can be displayed. */
export function getDisplayUnitMinor(precision: AmountPrecision): number {
  'worklet';
  return 10 ** (precision.storedMinorDigits - precision.minorDigits);
}

/** Rounds half away from zero to a displayable amount. Never returns -0. */
export function roundAmount(
  amountMinor: number,
  precision: AmountPrecision,
): number {
  'worklet';
  const unitMinor = getDisplayUnitMinor(precision);
  const unitCount = Math.abs(amountMinor) / unitMinor;
  const toleranceUnits = Math.min(
    unitCount * RELATIVE_TOLERANCE,
    MAX_TOLERANCE_UNITS,
  );
  const magnitude = Math.round(unitCount + toleranceUnits) * unitMinor;
  return amountMinor < 0 && magnitude > 0 ? -magnitude : magnitude;
}

/** Returns the sign of amountMinor as it is displayed. */
export function getAmountSign(
  amountMinor: number,
  precision: AmountPrecision,
): AmountSign {
  'worklet';
  const roundedMinor = roundAmount(amountMinor, precision);
  if (roundedMinor === 0) {
    return 'zero';
  }
  return roundedMinor > 0 ? 'positive' : 'negative';
}
