import {
  calculateCountedMs,
  listEarningWindows,
} from '../balance/earningWindows';
import {formatDuration} from '../dates/formatDate';
import {
  addDays,
  countWeekdays,
  type DateRange,
  getEarlierDate,
  getWeekday,
  listDates,
} from '../dates/localDate';
import {MS_PER_HOUR} from '../dates/localTime';
import type {AmountFormat} from '../money/amountFormat';
import {groupDigits} from '../money/formatAmount';
import type {IncomeSource} from '../recurring/incomeSource';
import {intersectPeriod} from '../recurring/periods';
import {sumBy} from '../sumBy';

/** A duration of this many hours or more is shown without minutes. */
const WHOLE_HOURS_THRESHOLD = 10;

/** Splits range at every date on which a period of sources starts or ends. */
function splitRangeByPeriods(
  sources: readonly IncomeSource[],
  range: DateRange,
): DateRange[] {
  const boundaryDates = sources
    .flatMap(source => source.periods)
    .flatMap(({startDate, endDate}) => [startDate, endDate ?? startDate])
    .filter(date => date > range.firstDate && date <= range.lastDate);
  const startDates = [...new Set([range.firstDate, ...boundaryDates])].sort();
  return startDates.map((startDate, index) =>
    intersectPeriod({startDate, endDate: startDates[index + 1] ?? null}, range),
  );
}

/** Returns how long at least one window of sources is open during range. */
export function sumCountedMs(
  sources: readonly IncomeSource[],
  range: DateRange,
): number {
  // While no terms change the windows repeat weekly, so one week is evaluated.
  return sumBy(splitRangeByPeriods(sources, range), subrange => {
    const firstWeek = {
      firstDate: subrange.firstDate,
      lastDate: getEarlierDate(
        addDays(subrange.firstDate, 6),
        subrange.lastDate,
      ),
    };
    return sumBy(
      listDates(firstWeek),
      date =>
        calculateCountedMs(listEarningWindows(sources, date)) *
        countWeekdays(subrange, [getWeekday(date)]),
    );
  });
}

/** Returns "4 h 30 min" or "1,420 h". */
export function formatHours(durationMs: number, format: AmountFormat): string {
  const hourCount = durationMs / MS_PER_HOUR;
  return hourCount < WHOLE_HOURS_THRESHOLD
    ? formatDuration(durationMs)
    : `${groupDigits(hourCount.toFixed(0), format)} h`;
}
