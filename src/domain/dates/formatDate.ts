import moment from 'moment';
import {addDays, getYear, type LocalDate, type YearMonth} from './localDate';

const DATE_PATTERNS = {
  /** Thursday, 21 January */
  weekdayDayMonth: 'dddd, D MMMM',
  /** Thu, 21 Jan */
  shortWeekdayDayMonth: 'ddd, D MMM',
  /** 21 January 2027 */
  dayMonthYear: 'D MMMM YYYY',
  /** 21 Jan 2027 */
  shortDayMonthYear: 'D MMM YYYY',
  /** 21 Jan */
  shortDayMonth: 'D MMM',
  /** Thu */
  shortWeekday: 'ddd',
  /** January 2027 */
  monthYear: 'MMMM YYYY',
  /** January */
  month: 'MMMM',
  /** Jan */
  shortMonth: 'MMM',
};

export function formatDate(
  date: LocalDate | YearMonth,
  patternName: keyof typeof DATE_PATTERNS,
): string {
  return moment.utc(Date.parse(date)).format(DATE_PATTERNS[patternName]);
}

/** Returns "Today", "Yesterday", "21 Jan", or "21 Jan 2026" in another year. */
export function formatRelativeDate(date: LocalDate, today: LocalDate): string {
  if (date === today) {
    return 'Today';
  }
  if (date === addDays(today, -1)) {
    return 'Yesterday';
  }
  const isThisYear = getYear(date) === getYear(today);
  return formatDate(date, isThisYear ? 'shortDayMonth' : 'shortDayMonthYear');
}

/** Returns "Today", "Yesterday" or "Monday, 4 January", with the year if it differs. */
export function formatDayHeading(date: LocalDate, today: LocalDate): string {
  if (date === today || date === addDays(today, -1)) {
    return formatRelativeDate(date, today);
  }
  const heading = formatDate(date, 'weekdayDayMonth');
  return getYear(date) === getYear(today)
    ? heading
    : `${heading} ${getYear(date)}`;
}

/** Returns "Sunday" for weekday 0. */
export function formatWeekday(weekday: number): string {
  return moment.weekdays(weekday);
}

/** Returns "13:00" or "1:00 PM". */
export function formatTime(msOfDay: number, uses24HourClock: boolean): string {
  return moment.utc(msOfDay).format(uses24HourClock ? 'HH:mm' : 'h:mm A');
}
