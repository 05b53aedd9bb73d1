import {formatDate} from '../dates/formatDate';
import {getYear, getYearMonth, type LocalDate} from '../dates/localDate';
import {formatCount, formatEntryCount} from '../formatCount';
import type {AmountFormat} from '../money/amountFormat';
import {formatSignedAmount} from '../money/formatAmount';
import {
  countDaysBySign,
  type DaySummary,
  isDayTracked,
} from '../reports/daySummary';

/** Returns what VoiceOver reads for a calendar cell. */
export function describeDay(day: DaySummary, format: AmountFormat): string {
  return [
    formatDate(day.date, 'weekdayDayMonth'),
    day.status === 'inProgress' && 'today, in progress',
    day.status === 'untracked' && 'not tracked',
    isDayTracked(day) && formatSignedAmount(day.balanceMinor, format),
    day.entryCount > 0 && formatEntryCount(day.entryCount),
  ]
    .filter(Boolean)
    .join(', ');
}

/** Returns "15 green days, 4 red". */
export function describeDayCounts(days: readonly DaySummary[]): string {
  if (!days.some(isDayTracked)) {
    return 'No tracked days';
  }
  if (!days.some(day => day.status === 'finished')) {
    return 'Today is in progress';
  }
  const {greenDayCount, redDayCount} = countDaysBySign(days);
  return `${formatCount(greenDayCount, 'green day')}, ${redDayCount} red`;
}

/**
 * Returns "3 days in January". Every month is named, since a selection can
 * include months that are no longer on screen.
 */
export function describeSelectedDates(
  dates: readonly LocalDate[],
  today: LocalDate,
): string {
  const months = [...new Set(dates.map(getYearMonth))].sort();
  return months
    .map(month => {
      const dayCount = dates.filter(
        date => getYearMonth(date) === month,
      ).length;
      const isThisYear = getYear(month) === getYear(today);
      const monthName = formatDate(month, isThisYear ? 'month' : 'monthYear');
      return `${formatCount(dayCount, 'day')} in ${monthName}`;
    })
    .join(' and ');
}
