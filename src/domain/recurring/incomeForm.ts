import {ALL_WEEKDAYS, type LocalDate} from '../dates/localDate';
import type {ClockTime} from '../dates/localTime';
import type {AmountFormat} from '../money/amountFormat';
import type {CountingWindow, IncomeSource, IncomeTerms} from './incomeSource';
import {getCurrentTerms} from './periods';
import {
  createRecurringFormValues,
  parseCycleTerms,
  type RecurringFormValues,
} from './recurringForm';

export interface IncomeFormValues extends RecurringFormValues {
  window: CountingWindow;
  workStart: ClockTime;
  workEnd: ClockTime;
  workDays: number[];
}

export function createIncomeFormValues(
  source: IncomeSource | undefined,
  today: LocalDate,
  format: AmountFormat,
): IncomeFormValues {
  const terms = source && getCurrentTerms(source.periods, today);
  return {
    ...createRecurringFormValues(source, today, format),
    window: terms?.window ?? 'allDay24h',
    workStart: terms?.workStart ?? '09:00',
    workEnd: terms?.workEnd ?? '17:00',
    workDays: [...(terms?.workDays ?? ALL_WEEKDAYS)],
  };
}

export function hasValidWindow({
  window,
  workStart,
  workEnd,
}: IncomeFormValues): boolean {
  return window === 'allDay24h' || workStart !== workEnd;
}

/** Returns null while any field that affects earnings is invalid. */
export function parseIncomeTerms(
  values: IncomeFormValues,
  format: AmountFormat,
): IncomeTerms | null {
  const cycleTerms = parseCycleTerms(values, format);
  if (!cycleTerms || !hasValidWindow(values) || values.workDays.length === 0) {
    return null;
  }
  const hasWorkHours = values.window === 'workHours';
  return {
    ...cycleTerms,
    window: values.window,
    workStart: hasWorkHours ? values.workStart : null,
    workEnd: hasWorkHours ? values.workEnd : null,
    workDays: ALL_WEEKDAYS.filter(weekday => values.workDays.includes(weekday)),
  };
}
