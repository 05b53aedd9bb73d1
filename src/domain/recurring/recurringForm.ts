import type {LocalDate} from '../dates/localDate';
import type {AmountFormat} from '../money/amountFormat';
import {formatMagnitude} from '../money/formatAmount';
import {parseAmount, type ParsedAmount} from '../money/parseAmount';
import {type Cycle, type CycleTerms, isValidCustomDays} from './cycle';
import {getCurrentTerms, getStartDate} from './periods';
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
  const {amountMinor, cycle, customDays} = getCurrentTerms(item.periods, today);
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
