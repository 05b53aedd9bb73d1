import type {DateRange, LocalDate} from '../dates/localDate';
import type {Entry, EntryType} from './entry';

export interface AmountCondition {
  /** Both bounds are inclusive. */
  minimumMinor: number;
  maximumMinor: number;
  /** Null accepts both types. */
  type: EntryType | null;
}

/** An entry matches a term by its note, its category or its amount. */
export interface SearchTerm {
  /** A substring of the note, as normalizeSearchText writes it. */
  noteText: string;
  categoryIds: string[];
  amount: AmountCondition | null;
}

/** An entry must meet every condition that is present. */
export interface EntryFilter {
  range?: DateRange;
  dates?: LocalDate[];
  categoryId?: string;
  searchTerms?: SearchTerm[];
}

/** The sort key of the last entry on a page. */
export type EntryCursor = Pick<Entry, 'localDate' | 'occurredAt' | 'id'>;
