import type {LocalDate} from '../dates/localDate';
import type {AmountFormat} from '../money/amountFormat';
import {formatMagnitude} from '../money/formatAmount';
import {parseAmount, type ParsedAmount} from '../money/parseAmount';
import {type Cycle, type CycleTerms, isValidCustomDays} from './cycle';
import {
  applyTerms,
  getLastPeriod,
  getStartDate,
  moveStartDate,
  type Period,
} from './periods';
import type {RecurringItem} from './recurringItem';

/** The fields that the income form and the fixed cost form share. */
export interface RecurringFormValues {
  name: string;
  amountText: string;
  /** The stored amount, kept at its full precision until amountText is edited. */
  storedAmountMinor: number | null;
  cycle: Cycle;
  customDaysText: string;
  startDate: LocalDate;
}

/** A valid form, ready to be applied to an item's periods. */
export interface PeriodEdit<Terms> {
  terms: Terms;
  startDate: LocalDate;
}

export function createRecurringFormValues(
  item: RecurringItem | undefined,
  today: LocalDate,
  format: AmountFormat,
): RecurringFormValues {
  if (!item) {
    return {
      name: '',
      amountText: '',
      storedAmountMinor: null,
      cycle: 'monthly',
      customDaysText: '',
      startDate: today,
    };
  }
  const {amountMinor, cycle, customDays} = getLastPeriod(item.periods);
  return {
    name: item.name,
    amountText: formatMagnitude(amountMinor, format),
    storedAmountMinor: amountMinor,
    cycle,
    customDaysText: String(customDays ?? ''),
    startDate: getStartDate(item.periods),
  };
}

export function parseFormAmount(
  values: RecurringFormValues,
  format: AmountFormat,
): ParsedAmount {
  return values.storedAmountMinor === null
    ? parseAmount(values.amountText, format)
    : {amountMinor: values.storedAmountMinor, error: null};
}

/** Returns null unless text is a whole number of days within the limit. */
export function parseCustomDays(
  text: string,
  format: AmountFormat,
): number | null {
  const wholeNumberFormat = {...format, minorDigits: 0, storedMinorDigits: 0};
  const dayCount = parseAmount(text, wholeNumberFormat).amountMinor;
  return dayCount !== null && isValidCustomDays(dayCount) ? dayCount : null;
}

/** Returns null while the amount or the custom interval is invalid. */
export function parseCycleTerms(
  values: RecurringFormValues,
  format: AmountFormat,
): CycleTerms | null {
  const {cycle} = values;
  const {amountMinor} = parseFormAmount(values, format);
  const customDays =
    cycle === 'custom' ? parseCustomDays(values.customDaysText, format) : null;
  if (amountMinor === null || (cycle === 'custom' && customDays === null)) {
    return null;
  }
  return {amountMinor, cycle, customDays};
}

export function hasChangedTerms<Terms>(
  periods: readonly Period<Terms>[],
  terms: Terms,
): boolean {
  const lastPeriod = getLastPeriod(periods);
  return (
    JSON.stringify({...lastPeriod, ...terms}) !== JSON.stringify(lastPeriod)
  );
}

/** Applies edit to periods, which are empty for a new item. */
export function applyPeriodEdit<Terms>(
  periods: readonly Period<Terms>[],
  {terms, startDate}: PeriodEdit<Terms>,
  effectiveDate: LocalDate,
): Period<Terms>[] {
  if (periods.length === 0) {
    return [{...terms, startDate, endDate: null}];
  }
  const movedPeriods = moveStartDate(periods, startDate);
  return hasChangedTerms(periods, terms)
    ? applyTerms(movedPeriods, terms, effectiveDate)
    : movedPeriods;
}
