import type {LocalDate} from '../dates/localDate';
import {
  applyTerms,
  getCurrentTerms,
  hasDaysBefore,
  moveStartDate,
  type Period,
} from './periods';
import {listChangedGroups, pickGroup} from './termGroups';

/** A valid form, which was opened with the terms in force today. */
interface PeriodEdit<Terms> {
  terms: Terms;
  startDate: LocalDate;
  effectiveDate: LocalDate;
}

/** True if the edit changes terms that past days have used, so the user must choose a date. */
export function needsEffectiveDate<Terms extends object>(
  periods: readonly Period<Terms>[],
  {terms, startDate}: Omit<PeriodEdit<Terms>, 'effectiveDate'>,
  today: LocalDate,
): boolean {
  return (
    startDate < today &&
    hasDaysBefore(periods, today) &&
    listChangedGroups(getCurrentTerms(periods, today), terms).length > 0
  );
}

/**
 * Applies edit to periods, which are empty for a new item. Only changed groups
 * are written, so new work hours leave an earlier or a scheduled amount alone.
 * A change that is already in force ends at a scheduled change of its group. A
 * change for a future date replaces the later ones.
 */
export function applyPeriodEdit<Terms extends object>(
  periods: readonly Period<Terms>[],
  {terms, startDate, effectiveDate}: PeriodEdit<Terms>,
  today: LocalDate,
): Period<Terms>[] {
  if (periods.length === 0) {
    return [{...terms, startDate, endDate: null}];
  }
  const currentTerms = getCurrentTerms(periods, today);
  let editedPeriods = moveStartDate(periods, startDate);
  for (const group of listChangedGroups(currentTerms, terms)) {
    const scheduledPeriod = periods.find(
      period =>
        period.startDate > today &&
        listChangedGroups<Terms>(currentTerms, period).includes(group),
    );
    editedPeriods = applyTerms(
      editedPeriods,
      pickGroup(terms, group),
      effectiveDate,
      effectiveDate <= today ? scheduledPeriod?.startDate : undefined,
    );
  }
  return editedPeriods;
}
