import type {CycleTerms} from './cycle';
import type {Period} from './periods';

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
