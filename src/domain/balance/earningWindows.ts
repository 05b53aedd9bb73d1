import {getWeekday, type LocalDate, MS_PER_DAY} from '../dates/localDate';
import {convertToMsOfDay, MS_PER_HOUR} from '../dates/localTime';
import {
  calculateWorkDayAmount,
  type IncomePeriod,
  type IncomeSource,
  type IncomeTerms,
} from '../recurring/incomeSource';
import {findPeriodOn} from '../recurring/periods';
import {sumBy} from '../sumBy';

/**
 * The part of a calendar day over which one source earns dailyMinor. With
 * endMs before startMs it covers midnight to endMs and startMs to midnight.
 */
export interface EarningWindow {
  dailyMinor: number;
  startMs: number;
  endMs: number;
}

export function createEarningWindow(terms: IncomeTerms): EarningWindow {
  const {workStart, workEnd} = terms;
  return {
    dailyMinor: calculateWorkDayAmount(terms),
    startMs: workStart === null ? 0 : convertToMsOfDay(workStart),
    endMs: workEnd === null ? MS_PER_DAY : convertToMsOfDay(workEnd),
  };
}

/** Returns the periods in force on date, including those with a day off. */
export function listPeriodsOn(
  sources: readonly IncomeSource[],
  date: LocalDate,
): IncomePeriod[] {
  return sources.flatMap(source => findPeriodOn(source.periods, date) ?? []);
}

export function listEarningWindows(
  sources: readonly IncomeSource[],
  date: LocalDate,
): EarningWindow[] {
  const weekday = getWeekday(date);
  return listPeriodsOn(sources, date)
    .filter(period => period.workDays.includes(weekday))
    .map(createEarningWindow);
}

function calculateElapsedMs(
  {startMs, endMs}: EarningWindow,
  msOfDay: number,
): number {
  'worklet';
  return startMs < endMs
    ? Math.max(0, Math.min(msOfDay, endMs) - startMs)
    : Math.min(msOfDay, endMs) + Math.max(0, msOfDay - startMs);
}

function isWindowOpen(
  {startMs, endMs}: EarningWindow,
  msOfDay: number,
): boolean {
  return startMs < endMs
    ? msOfDay >= startMs && msOfDay < endMs
    : msOfDay >= startMs || msOfDay < endMs;
}

/** Returns the unrounded earnings from midnight to msOfDay. */
export function calculateEarnedAmount(
  windows: readonly EarningWindow[],
  msOfDay: number,
): number {
  'worklet';
  return windows.reduce(
    (earnedMinor, window) =>
      earnedMinor +
      window.dailyMinor *
        (calculateElapsedMs(window, msOfDay) /
          calculateElapsedMs(window, MS_PER_DAY)),
    0,
  );
}

/** Returns the combined earnings per hour of the windows open at msOfDay. */
export function calculateHourlyRate(
  windows: readonly EarningWindow[],
  msOfDay: number,
): number {
  return sumBy(
    windows.filter(window => isWindowOpen(window, msOfDay)),
    window =>
      (window.dailyMinor * MS_PER_HOUR) /
      calculateElapsedMs(window, MS_PER_DAY),
  );
}

/** Returns how long at least one window is open in a day. */
export function calculateCountedMs(windows: readonly EarningWindow[]): number {
  const boundariesMs = [
    0,
    ...windows.flatMap(window => [window.startMs, window.endMs]),
  ].sort((first, second) => first - second);
  const openSegments = boundariesMs
    .map((startMs, index) => ({
      startMs,
      endMs: boundariesMs[index + 1] ?? MS_PER_DAY,
    }))
    .filter(({startMs}) =>
      windows.some(window => isWindowOpen(window, startMs)),
    );
  return sumBy(openSegments, ({startMs, endMs}) => endMs - startMs);
}
