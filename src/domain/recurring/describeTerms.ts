import {formatDate, formatTime, formatWeekday} from '../dates/formatDate';
import {listWeekdays, type LocalDate} from '../dates/localDate';
import {convertToMsOfDay} from '../dates/localTime';
import {formatCount} from '../formatCount';
import type {AmountFormat} from '../money/amountFormat';
import {formatAmount} from '../money/formatAmount';
import type {RegionSettings} from '../settings';
import type {Cycle, CycleTerms} from './cycle';
import type {IncomeTerms} from './incomeSource';
import {findPeriodOn, isPeriodEmpty} from './periods';
import type {RecurringItem} from './recurringItem';

export const CYCLE_NAMES: Record<Cycle, string> = {
  monthly: 'Monthly',
  biweekly: 'Every 2 weeks',
  weekly: 'Weekly',
  daily: 'Daily',
  yearly: 'Yearly',
  custom: 'Custom',
};

/** Returns "$3,000.00 monthly" or "$90.00 every 45 days". */
export function describeCycleTerms(
  {amountMinor, cycle, customDays}: CycleTerms,
  format: AmountFormat,
): string {
  const cycleText =
    customDays === null
      ? CYCLE_NAMES[cycle].toLowerCase()
      : `every ${formatCount(customDays, 'day')}`;
  return `${formatAmount(amountMinor, format)} ${cycleText}`;
}

function describeWorkDays(
  workDays: readonly number[],
  firstWeekday: number,
): string {
  if (workDays.length === 7) {
    return 'Every day';
  }
  const week = listWeekdays(firstWeekday);
  const orderedDays = week.filter(weekday => workDays.includes(weekday));
  const names = orderedDays.map(weekday => formatWeekday(weekday).slice(0, 3));
  const isConsecutive = week.join('').includes(orderedDays.join(''));
  return isConsecutive && names.length > 2
    ? `${names[0]}–${names.at(-1)}`
    : names.join(', ');
}

/** Returns "Every day · all day" or "Mon–Fri · 09:00–17:00". */
export function describeWorkSchedule(
  {workDays, workStart, workEnd}: IncomeTerms,
  region: RegionSettings,
): string {
  const hoursText =
    workStart === null || workEnd === null
      ? 'all day'
      : [workStart, workEnd]
          .map(time =>
            formatTime(convertToMsOfDay(time), region.uses24HourClock),
          )
          .join('–');
  return `${describeWorkDays(workDays, region.firstWeekday)} · ${hoursText}`;
}

/** Describes the item's next start or change of terms, or returns null. */
export function describeUpcomingPeriod(
  item: RecurringItem,
  today: LocalDate,
  format: AmountFormat,
): string | null {
  const period = item.periods.find(
    candidate => candidate.startDate > today && !isPeriodEmpty(candidate),
  );
  if (!period) {
    return null;
  }
  const dateText = formatDate(period.startDate, 'shortDayMonthYear');
  return findPeriodOn(item.periods, today)
    ? `${describeCycleTerms(period, format)} from ${dateText}`
    : `Starts ${dateText}`;
}
