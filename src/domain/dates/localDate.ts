import moment from 'moment';

/** A calendar day as YYYY-MM-DD. String order is date order. */
export type LocalDate = string;

/** A calendar month as YYYY-MM. */
export type YearMonth = string;

/** Both dates are inclusive. Empty when lastDate is before firstDate. */
export interface DateRange {
  firstDate: LocalDate;
  lastDate: LocalDate;
}

/** The first date that pickers offer. */
export const EARLIEST_DATE: LocalDate = '2000-01-01';

export const MS_PER_DAY = 86_400_000;

/** 0 is Sunday. */
export const ALL_WEEKDAYS: readonly number[] = [0, 1, 2, 3, 4, 5, 6];

// Day arithmetic runs once for every day of a report, so it uses UTC
// milliseconds directly. Date.parse reads a date-only string as UTC.

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  const epochMs = Date.parse(date) + dayCount * MS_PER_DAY;
  return new Date(epochMs).toISOString().slice(0, 10);
}

export function getWeekday(date: LocalDate): number {
  return new Date(date).getUTCDay();
}

export function countDays({firstDate, lastDate}: DateRange): number {
  const spanMs = Date.parse(lastDate) - Date.parse(firstDate);
  return Math.max(0, spanMs / MS_PER_DAY + 1);
}

/** Counts the days in range that fall on one of weekdays. */
export function countWeekdays(
  range: DateRange,
  weekdays: readonly number[],
): number {
  const dayCount = countDays(range);
  const startWeekday = getWeekday(range.firstDate);
  const weekdaysInPartialWeek = weekdays.filter(
    weekday => (weekday - startWeekday + 7) % 7 < dayCount % 7,
  );
  return (
    Math.floor(dayCount / 7) * weekdays.length + weekdaysInPartialWeek.length
  );
}

export function listDates(range: DateRange): LocalDate[] {
  return Array.from({length: countDays(range)}, (_, dayIndex) =>
    addDays(range.firstDate, dayIndex),
  );
}

/** Returns the seven weekdays in the order of a week that starts on firstWeekday. */
export function listWeekdays(firstWeekday: number): number[] {
  return ALL_WEEKDAYS.map(offset => (firstWeekday + offset) % 7);
}

export function getEarlierDate(first: LocalDate, second: LocalDate): LocalDate {
  return first < second ? first : second;
}

export function getLaterDate(first: LocalDate, second: LocalDate): LocalDate {
  return first > second ? first : second;
}

export function getYearMonth(date: LocalDate): YearMonth {
  return date.slice(0, 7);
}

export function getYear(dateOrMonth: LocalDate | YearMonth): number {
  return Number(dateOrMonth.slice(0, 4));
}

export function getDayOfMonth(date: LocalDate): number {
  return Number(date.slice(8));
}

export function addMonths(month: YearMonth, monthCount: number): YearMonth {
  return moment
    .utc(Date.parse(month))
    .add(monthCount, 'months')
    .format('YYYY-MM');
}

export function listMonths(year: number): YearMonth[] {
  return Array.from({length: 12}, (_, monthIndex) =>
    addMonths(`${year}-01`, monthIndex),
  );
}

export function getDayRange(date: LocalDate): DateRange {
  return {firstDate: date, lastDate: date};
}

export function getMonthRange(month: YearMonth): DateRange {
  const dayCount = moment.utc(Date.parse(month)).daysInMonth();
  return {firstDate: `${month}-01`, lastDate: `${month}-${dayCount}`};
}

export function getYearRange(year: number): DateRange {
  return {firstDate: `${year}-01-01`, lastDate: `${year}-12-31`};
}
