/** A non-negative rational number. */
export type Fraction = readonly [numerator: bigint, denominator: bigint];

function calculateGcd(first: bigint, second: bigint): bigint {
  return second === 0n ? first : calculateGcd(second, first % second);
}

function addFractions(first: Fraction, second: Fraction): Fraction {
  const numerator = first[0] * second[1] + second[0] * first[1];
  const denominator = first[1] * second[1];
  const divisor = calculateGcd(numerator, denominator);
  return [numerator / divisor, denominator / divisor];
}

export function sumFractions(fractions: Fraction[]): Fraction {
  return fractions.reduce(addFractions, [0n, 1n]);
}

export function scaleFraction(
  [numerator, denominator]: Fraction,
  multiplier: number,
  divisor: number,
): Fraction {
  return [numerator * BigInt(multiplier), denominator * BigInt(divisor)];
}

/** Rounds half up to a multiple of unit. */
export function roundFraction(fraction: Fraction, unit: number): number {
  const [numerator, denominator] = scaleFraction(fraction, 1, unit);
  return Number((2n * numerator + denominator) / (2n * denominator)) * unit;
}
