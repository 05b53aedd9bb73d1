import {formatDate, formatTime} from '../dates/formatDate';
import {getEarlierDate, type LocalDate} from '../dates/localDate';
import {type LocalDateTime, MS_PER_MINUTE} from '../dates/localTime';
import type {AmountFormat} from '../money/amountFormat';
import {formatAmount} from '../money/formatAmount';
import type {IncomeSource} from '../recurring/incomeSource';
import {isPeriodEmpty} from '../recurring/periods';
import {
  calculateHourlyRate,
  listEarningWindows,
  listPeriodsOn,
} from './earningWindows';
import type {LiveDay} from './liveBalance';
import {calculateRecoveryMinute} from './recoveryTime';

export type EarningStatus =
  | {kind: 'earning'; hourlyRateMinor: number}
  | {kind: 'startsLaterToday'; startMs: number}
  | {kind: 'doneForToday'}
  | {kind: 'dayOff'}
  | {kind: 'startsOnDate'; startDate: LocalDate}
  | {kind: 'noIncome'};

function getStatusWithoutWindows(
  sources: readonly IncomeSource[],
  today: LocalDate,
): EarningStatus {
  if (listPeriodsOn(sources, today).length > 0) {
    return {kind: 'dayOff'};
  }
  const startDates = sources
    .flatMap(source => source.periods)
    .filter(period => period.startDate > today && !isPeriodEmpty(period))
    .map(period => period.startDate);
  return startDates.length > 0
    ? {kind: 'startsOnDate', startDate: startDates.reduce(getEarlierDate)}
    : {kind: 'noIncome'};
}

export function getEarningStatus(
  sources: readonly IncomeSource[],
  now: LocalDateTime,
): EarningStatus {
  const windows = listEarningWindows(sources, now.localDate);
  if (windows.length === 0) {
    return getStatusWithoutWindows(sources, now.localDate);
  }
  const hourlyRateMinor = calculateHourlyRate(windows, now.msOfDay);
  if (hourlyRateMinor > 0) {
    return {kind: 'earning', hourlyRateMinor};
  }
  const laterStartsMs = windows
    .map(window => window.startMs)
    .filter(startMs => startMs > now.msOfDay);
  return laterStartsMs.length > 0
    ? {kind: 'startsLaterToday', startMs: Math.min(...laterStartsMs)}
    : {kind: 'doneForToday'};
}

export function describeEarningStatus(
  status: EarningStatus,
  format: AmountFormat,
  uses24HourClock: boolean,
): string {
  switch (status.kind) {
    case 'earning':
      return `Earning ${formatAmount(status.hourlyRateMinor, format)}/h`;
    case 'startsLaterToday':
      return `Earning starts at ${formatTime(status.startMs, uses24HourClock)}`;
    case 'doneForToday':
      return 'Done for today';
    case 'dayOff':
      return 'Day off';
    case 'startsOnDate':
      return `Earning starts ${formatDate(status.startDate, 'shortDayMonth')}`;
    case 'noIncome':
      return 'No income set';
  }
}

/** Says when the negative balance of day returns to zero. */
export function describeRecovery(
  day: LiveDay,
  status: EarningStatus,
  uses24HourClock: boolean,
): string {
  if (status.kind === 'noIncome') {
    return 'No income set';
  }
  const minuteOfDay = calculateRecoveryMinute(
    day.windows,
    day.spentMinor - day.extraIncomeMinor,
  );
  return minuteOfDay === null
    ? 'Not green today'
    : `Back to green at ${formatTime(minuteOfDay * MS_PER_MINUTE, uses24HourClock)}`;
}
