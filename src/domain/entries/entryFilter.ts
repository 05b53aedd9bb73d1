import type {DateRange, LocalDate} from '../dates/localDate';
import type {Entry} from './entry';

/** An entry must meet every condition that is present. */
export interface EntryFilter {
  range?: DateRange;
  dates?: LocalDate[];
  categoryId?: string;
}

/** The sort key of the last entry on a page. */
export type EntryCursor = Pick<Entry, 'localDate' | 'occurredAt' | 'id'>;
