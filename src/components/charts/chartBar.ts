import {formatDate} from '../../domain/dates/formatDate';
import type {YearMonth} from '../../domain/dates/localDate';
import {type DaySummary, isDayTracked} from '../../domain/reports/daySummary';
import type {RangeSummary} from '../../domain/reports/rangeSummary';

export interface ChartBar {
  key: string;
  /** What VoiceOver reads before the value. */
  name: string;
  /** Shown under the bar. */
  axisLabel?: string;
  /** Null draws an empty track that cannot be selected. */
  amountMinor: number | null;
  isInProgress?: boolean;
}

/** Today's bar counts the whole day's earnings, unlike the live balance. */
export function formatDayName(day: DaySummary): string {
  return day.status === 'inProgress'
    ? 'Today, by midnight'
    : formatDate(day.date, 'weekdayDayMonth');
}

export function createDayBar(day: DaySummary, axisLabel?: string): ChartBar {
  return {
    key: day.date,
    name: formatDayName(day),
    axisLabel,
    amountMinor:
      isDayTracked(day) || day.entryCount > 0 ? day.balanceMinor : null,
    isInProgress: day.status === 'inProgress',
  };
}

export function createMonthBar(
  {month, isEmpty, isInProgress}: RangeSummary & {month: YearMonth},
  amountMinor: number,
): ChartBar {
  return {
    key: month,
    name: formatDate(month, 'monthYear'),
    axisLabel: formatDate(month, 'month').charAt(0),
    amountMinor: isEmpty ? null : amountMinor,
    isInProgress,
  };
}
