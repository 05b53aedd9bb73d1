import type {LocalDate} from '../dates/localDate';
import type {CycleTerms} from './cycle';
import {pausePeriods, type Period, resumePeriods} from './periods';

/** What an income source and a fixed cost have in common. */
export interface RecurringItem<Terms extends CycleTerms = CycleTerms> {
  id: string;
  name: string;
  createdAt: number;
  /** A deleted item is in no list, but its past periods still count. */
  deletedAt: number | null;
  /** Never empty. */
  periods: Period<Terms>[];
}

export function isItemActive(item: RecurringItem): boolean {
  return item.periods.some(period => period.endDate === null);
}

export function isItemListed(item: RecurringItem): boolean {
  return item.deletedAt === null;
}

export function pauseItem<Item extends RecurringItem>(
  item: Item,
  today: LocalDate,
): Item {
  return {...item, periods: pausePeriods(item.periods, today)};
}

export function resumeItem<Item extends RecurringItem>(
  item: Item,
  today: LocalDate,
): Item {
  return {...item, periods: resumePeriods(item.periods, today)};
}

/** Removes item from the lists and keeps its past days. */
export function markItemDeleted<Item extends RecurringItem>(
  item: Item,
  today: LocalDate,
  nowMs: number,
): Item {
  return {...pauseItem(item, today), deletedAt: nowMs};
}
