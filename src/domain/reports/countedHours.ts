import {
  calculateCountedMs,
  listEarningWindows,
} from '../balance/earningWindows';
import {
  addDays,
  countWeekdays,
  type DateRange,
  getEarlierDate,
  getWeekday,
  listDates,
} from '../dates/localDate';
import type {IncomeSource} from '../recurring/incomeSource';
import {intersectPeriod} from '../recurring/periods';
import {sumBy} from '../sumBy';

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
