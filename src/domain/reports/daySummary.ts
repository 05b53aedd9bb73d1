import {
  type DateRange,
  getDayRange,
  listDates,
  type LocalDate,
} from '../dates/localDate';
import {type AmountSign, getAmountSign} from '../money/precision';
import {
  type DailyAggregate,
  getEntryTotalsOn,
  getTrackedRange,
} from './ledgerAggregate';
import {calculateAccruals, combineTotals, type Totals} from './totals';

export type DayStatus = 'untracked' | 'finished' | 'inProgress' | 'future';
export type ShadeLevel = 1 | 2 | 3 | 4;

export interface DaySummary extends Totals {
  date: LocalDate;
  status: DayStatus;
  sign: AmountSign;
  /** Null for a zero balance and for untracked and future days. */
  shadeLevel: ShadeLevel | null;
}

export interface DayCounts {
  greenDayCount: number;
  redDayCount: number;
}

function getDayStatus(aggregate: DailyAggregate, date: LocalDate): DayStatus {
  if (date > aggregate.today) {
    return 'future';
  }
  if (
    aggregate.trackingStartDate === null ||
    date < aggregate.trackingStartDate
  ) {
    return 'untracked';
  }
  return date === aggregate.today ? 'inProgress' : 'finished';
}

function getShadeLevel(balanceMinor: number, earnedMinor: number): ShadeLevel {
  const magnitudeMinor = Math.abs(balanceMinor);
  if (magnitudeMinor < earnedMinor / 4) {
    return 1;
  }
  if (magnitudeMinor < earnedMinor / 2) {
    return 2;
  }
  return magnitudeMinor < earnedMinor ? 3 : 4;
}

export function isDayTracked({status}: Pick<DaySummary, 'status'>): boolean {
  return status === 'finished' || status === 'inProgress';
}

/** Today counts with its full-day earnings. */
export function summarizeDay(
  aggregate: DailyAggregate,
  date: LocalDate,
): DaySummary {
  const totals = combineTotals(
    calculateAccruals(aggregate, getTrackedRange(aggregate, getDayRange(date))),
    getEntryTotalsOn(aggregate, date),
    aggregate.precision,
  );
  const status = getDayStatus(aggregate, date);
  const {balanceMinor} = totals;
  const isShaded = isDayTracked({status}) && balanceMinor !== 0;
  return {
    date,
    status,
    sign: getAmountSign(balanceMinor, aggregate.precision),
    shadeLevel: isShaded
      ? getShadeLevel(balanceMinor, totals.earnedMinor)
      : null,
    ...totals,
  };
}

export function summarizeDays(
  aggregate: DailyAggregate,
  range: DateRange,
): DaySummary[] {
  return listDates(range).map(date => summarizeDay(aggregate, date));
}

/** Counts finished days only. */
export function countDaysBySign(days: readonly DaySummary[]): DayCounts {
  const finishedDays = days.filter(day => day.status === 'finished');
  return {
    greenDayCount: finishedDays.filter(day => day.sign === 'positive').length,
    redDayCount: finishedDays.filter(day => day.sign === 'negative').length,
  };
}
