import {countWeekdays, type DateRange} from '../dates/localDate';
import type {ClockTime} from '../dates/localTime';
import {sumBy} from '../sumBy';
import {calculateDailyAmount, type CycleTerms} from './cycle';
import {intersectPeriod, listPeriodsIn, type Period} from './periods';
import type {RecurringItem} from './recurringItem';

export type CountingWindow = 'allDay24h' | 'workHours';

export interface IncomeTerms extends CycleTerms {
  window: CountingWindow;
  /** Both are set only for 'workHours'. An earlier workEnd crosses midnight. */
  workStart: ClockTime | null;
  workEnd: ClockTime | null;
  /** The weekdays that earn, ascending and never empty. 0 is Sunday. */
  workDays: number[];
}

export type IncomePeriod = Period<IncomeTerms>;
export type IncomeSource = RecurringItem<IncomeTerms>;

/** Returns the unrounded earnings of one work day. */
export function calculateWorkDayAmount(terms: IncomeTerms): number {
  if (terms.cycle === 'daily') {
    return terms.amountMinor;
  }
  return calculateDailyAmount(terms) * (7 / terms.workDays.length);
}

/** Returns the unrounded earnings of a calendar day, averaged over a week. */
export function calculateAverageDailyAmount(terms: IncomeTerms): number {
  return calculateWorkDayAmount(terms) * (terms.workDays.length / 7);
}

/** Returns the unrounded full-day earnings of source over range. */
export function calculateSourceEarnings(
  source: IncomeSource,
  range: DateRange,
): number {
  return sumBy(
    listPeriodsIn(source.periods, range),
    period =>
      countWeekdays(intersectPeriod(period, range), period.workDays) *
      calculateWorkDayAmount(period),
  );
}
