import {formatDuration} from '../dates/formatDuration';
import type {LocalDate} from '../dates/localDate';
import {formatCount} from '../formatCount';
import type {IncomeSource} from '../recurring/incomeSource';
import {sumBy} from '../sumBy';
import {
  calculateCountedMs,
  createEarningWindow,
  listEarningWindows,
  listPeriodsOn,
} from './earningWindows';

/**
 * Says how long sources take to earn amountMinor: "14 h 30 min" up to one day's
 * earnings, then "2.5 days". A day off uses the rate of a work day. Returns
 * null when no source is in force on date.
 */
export function describeEarningTime(
  amountMinor: number,
  sources: readonly IncomeSource[],
  date: LocalDate,
): string | null {
  const dayWindows = listEarningWindows(sources, date);
  const windows =
    dayWindows.length > 0
      ? dayWindows
      : listPeriodsOn(sources, date).map(createEarningWindow);
  if (windows.length === 0) {
    return null;
  }
  const dayCount = amountMinor / sumBy(windows, window => window.dailyMinor);
  if (dayCount <= 1) {
    return formatDuration(dayCount * calculateCountedMs(windows));
  }
  return formatCount(Number(dayCount.toFixed(dayCount < 100 ? 1 : 0)), 'day');
}
