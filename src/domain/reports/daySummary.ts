import {
  type DateRange,
  getDayRange,
  listDates,
  type LocalDate,
} from '../dates/localDate';
import {type AmountSign, getAmountSign} from '../money/precision';
import {
  type EntryTotals,
  getTrackedRange,
  type LedgerAggregate,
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

const NO_ENTRIES: EntryTotals = {
  expenseMinor: 0,
  extraIncomeMinor: 0,
  entryCount: 0,
};

function getDayStatus(ledger: LedgerAggregate, date: LocalDate): DayStatus {
  if (date > ledger.today) {
    return 'future';
  }
  if (ledger.trackingStartDate === null || date < ledger.trackingStartDate) {
    return 'untracked';
  }
  return date === ledger.today ? 'inProgress' : 'finished';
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
  ledger: LedgerAggregate,
  date: LocalDate,
): DaySummary {
  const totals = combineTotals(
    calculateAccruals(ledger, getTrackedRange(ledger, getDayRange(date))),
    ledger.totalsByDate[date] ?? NO_ENTRIES,
    ledger.precision,
  );
  const status = getDayStatus(ledger, date);
  const {balanceMinor} = totals;
  const isShaded = isDayTracked({status}) && balanceMinor !== 0;
  return {
    ...totals,
    date,
    status,
    sign: getAmountSign(balanceMinor, ledger.precision),
    shadeLevel: isShaded
      ? getShadeLevel(balanceMinor, totals.earnedMinor)
      : null,
  };
}

export function summarizeDays(
  ledger: LedgerAggregate,
  range: DateRange,
): DaySummary[] {
  return listDates(range).map(date => summarizeDay(ledger, date));
}

/** Counts finished days only. */
export function countDaysBySign(days: readonly DaySummary[]): DayCounts {
  const finishedDays = days.filter(day => day.status === 'finished');
  return {
    greenDayCount: finishedDays.filter(day => day.sign === 'positive').length,
    redDayCount: finishedDays.filter(day => day.sign === 'negative').length,
  };
}
