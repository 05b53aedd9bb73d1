import {MINUTES_PER_DAY, MS_PER_MINUTE} from '../dates/localTime';
import {calculateEarnedAmount, type EarningWindow} from './earningWindows';

/** Absorbs floating-point error when earnings equal the expense exactly. */
const RELATIVE_TOLERANCE = 1e-14;

/**
 * Returns the first whole minute of the day at which unrounded earnings cover
 * netExpenseMinor, or null if that is not before midnight.
 */
export function calculateRecoveryMinute(
  windows: readonly EarningWindow[],
  netExpenseMinor: number,
): number | null {
  const targetMinor = netExpenseMinor * (1 - RELATIVE_TOLERANCE);
  // Earnings never decrease during a day, so a binary search applies.
  let lowMinute = 0;
  let highMinute = MINUTES_PER_DAY;
  while (lowMinute < highMinute) {
    const minute = Math.floor((lowMinute + highMinute) / 2);
    if (calculateEarnedAmount(windows, minute * MS_PER_MINUTE) >= targetMinor) {
      highMinute = minute;
    } else {
      lowMinute = minute + 1;
    }
  }
  return lowMinute < MINUTES_PER_DAY ? lowMinute : null;
}
