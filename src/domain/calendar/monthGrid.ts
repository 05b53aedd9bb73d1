import {getWeekday, type LocalDate} from '../dates/localDate';

const DAYS_PER_WEEK = 7;

/**
 * Splits consecutive days into rows of seven that start on firstWeekday. Null
 * pads the first and the last row.
 */
export function groupIntoWeeks<Day extends {date: LocalDate}>(
  days: readonly Day[],
  firstWeekday: number,
): (Day | null)[][] {
  const [firstDay] = days;
  if (!firstDay) {
    return [];
  }
  const paddingCount =
    (getWeekday(firstDay.date) - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const weekCount = Math.ceil((paddingCount + days.length) / DAYS_PER_WEEK);
  return Array.from({length: weekCount}, (_week, weekIndex) =>
    Array.from(
      {length: DAYS_PER_WEEK},
      (_day, columnIndex) =>
        days[weekIndex * DAYS_PER_WEEK + columnIndex - paddingCount] ?? null,
    ),
  );
}
