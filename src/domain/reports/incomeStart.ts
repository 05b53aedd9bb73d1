import type {LocalDate} from '../dates/localDate';
import type {IncomeSource} from '../recurring/incomeSource';
import {findTrackingStartDate} from './ledgerAggregate';

/** Returns the first day that any of sources counts, or null unless it is after date. */
export function findLaterIncomeStartDate(
  sources: readonly IncomeSource[],
  date: LocalDate,
): LocalDate | null {
  const startDate = findTrackingStartDate(sources, null);
  return startDate !== null && date < startDate ? startDate : null;
}
