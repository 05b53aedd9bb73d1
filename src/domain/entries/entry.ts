import type {LocalDate} from '../dates/localDate';
import {convertToLocalDateTime, type LocalDateTime} from '../dates/localTime';

export const ENTRY_TYPES = ['expense', 'extraIncome'] as const;

export type EntryType = (typeof ENTRY_TYPES)[number];
export type EntrySource = 'manual' | 'scan';

/** Every `…At` field is milliseconds since the Unix epoch. */
export interface Entry {
  id: string;
  type: EntryType;
  categoryId: string;
  amountMinor: number;
  /** Empty when the entry has no note. */
  note: string;
  occurredAt: number;
  /** The day and offset where the entry was made. Travel changes neither. */
  localDate: LocalDate;
  utcOffsetMinutes: number;
  source: EntrySource;
  createdAt: number;
  updatedAt: number;
}

/** One atomic write. Its inverse, which Undo applies, has the same shape. */
export interface EntryChange {
  savedEntries: Entry[];
  deletedIds: string[];
}

export function getEntryDateTime(entry: Entry): LocalDateTime {
  return convertToLocalDateTime({
    epochMs: entry.occurredAt,
    utcOffsetMinutes: entry.utcOffsetMinutes,
  });
}

/** Returns the entry's effect on the balance: negative for an expense. */
export function getSignedAmount(
  entry: Pick<Entry, 'type' | 'amountMinor'>,
): number {
  return entry.type === 'expense' ? -entry.amountMinor : entry.amountMinor;
}
