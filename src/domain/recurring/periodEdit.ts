import type {LocalDate} from '../dates/localDate';
import {
  applyTerms,
  getCurrentTerms,
  moveStartDate,
  type Period,
} from './periods';

/** A valid form, which was opened with the terms in force today. */
interface PeriodEdit<Terms> {
  terms: Terms;
  startDate: LocalDate;
  effectiveDate: LocalDate;
}

/** The fields of a group have meaning only together, so they change together. */
const TERM_GROUPS = [
  ['amountMinor', 'cycle', 'customDays'],
  ['window', 'workStart', 'workEnd'],
  ['workDays'],
];

function pickFields<Terms extends object>(
  terms: Terms,
  fields: readonly string[],
): Partial<Terms> {
  const entries = Object.entries(terms).filter(([field]) =>
    fields.includes(field),
  );
  return Object.fromEntries(entries) as Partial<Terms>;
}

export function listChangedFields<Terms>(
  periods: readonly Period<Terms>[],
  terms: Terms,
  today: LocalDate,
): string[] {
  const currentTerms = getCurrentTerms(periods, today);
  return TERM_GROUPS.filter(
    fields =>
      JSON.stringify(terms, fields) !== JSON.stringify(currentTerms, fields),
  ).flat();
}

/**
 * Applies edit to periods, which are empty for a new item. Only changed fields
 * are written, so new work hours leave an earlier or a scheduled amount alone.
 */
export function applyPeriodEdit<Terms extends object>(
  periods: readonly Period<Terms>[],
  {terms, startDate, effectiveDate}: PeriodEdit<Terms>,
  today: LocalDate,
): Period<Terms>[] {
  if (periods.length === 0) {
    return [{...terms, startDate, endDate: null}];
  }
  const movedPeriods = moveStartDate(periods, startDate);
  const changedFields = listChangedFields(periods, terms, today);
  return changedFields.length === 0
    ? movedPeriods
    : applyTerms(movedPeriods, pickFields(terms, changedFields), effectiveDate);
}
