/** Returns the smallest 1, 2 or 5 × 10ⁿ that is at least amountMinor; 0 for 0. */
export function calculateBarScale(amountMinor: number): number {
  'worklet';
  if (amountMinor <= 0) {
    return 0;
  }
  let powerOfTen = 1;
  while (powerOfTen * 5 < amountMinor) {
    powerOfTen *= 10;
  }
  if (amountMinor <= powerOfTen) {
    return powerOfTen;
  }
  return amountMinor <= powerOfTen * 2 ? powerOfTen * 2 : powerOfTen * 5;
}

/** Returns the signed share of the bar that balanceMinor fills, from -1 to 1. */
export function calculateBarFraction(
  balanceMinor: number,
  scaleMinor: number,
): number {
  'worklet';
  if (scaleMinor <= 0) {
    return 0;
  }
  return Math.max(-1, Math.min(1, balanceMinor / scaleMinor));
}
