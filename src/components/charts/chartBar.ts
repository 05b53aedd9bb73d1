import {formatDate} from '../../domain/dates/formatDate';
import {type DaySummary, isDayTracked} from '../../domain/reports/daySummary';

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

export function createDayBar(day: DaySummary, axisLabel?: string): ChartBar {
  return {
    key: day.date,
    name: formatDate(day.date, 'weekdayDayMonth'),
    axisLabel,
    amountMinor:
      isDayTracked(day) || day.entryCount > 0 ? day.balanceMinor : null,
    isInProgress: day.status === 'inProgress',
  };
}
