export interface AmountPrecision {
  /** Decimals that the currency displays. */
  minorDigits: number;
  /** Decimals of every `…Minor` value. */
  storedMinorDigits: number;
}

export type AmountSign = 'positive' | 'negative' | 'zero';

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
  const magnitude = Math.round(Math.abs(amountMinor) / unitMinor) * unitMinor;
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
