import {createId} from '../createId';
import {
  type Clock,
  convertToLocalDateTime,
  convertToZonedInstant,
  getZonedInstant,
  type LocalDateTime,
} from '../dates/localTime';
import type {AmountFormat} from '../money/amountFormat';
import {
  type AmountKey,
  applyAmountKey,
  convertToKeypadText,
} from '../money/amountKeypad';
import {parseAmount} from '../money/parseAmount';
import type {Category} from './category';
import {type Entry, type EntrySource, getEntryDateTime} from './entry';

/** An entry while it is being typed or edited. */
export interface EntryDraft {
  /** Fixed for the life of the draft, so saving twice writes one row. */
  id: string;
  /** The stored entry that the draft edits. */
  original: Entry | null;
  categoryId: string | null;
  amountText: string;
  /** A stored or scanned amount. It is saved as it is unless a key is pressed. */
  prefilledAmountMinor: number | null;
  note: string;
  /** Null keeps the original's time, or means "now" for a new entry. */
  dateTime: LocalDateTime | null;
  source: EntrySource;
}

export function createEmptyDraft(
  categoryId: string | null,
  dateTime: LocalDateTime | null,
): EntryDraft {
  return {
    id: createId(),
    original: null,
    categoryId,
    amountText: '',
    prefilledAmountMinor: null,
    note: '',
    dateTime,
    source: 'manual',
  };
}

export function createDraftFromEntry(
  entry: Entry,
  format: AmountFormat,
): EntryDraft {
  return {
    id: entry.id,
    original: entry,
    categoryId: entry.categoryId,
    amountText: convertToKeypadText(entry.amountMinor, format),
    prefilledAmountMinor: entry.amountMinor,
    note: entry.note,
    dateTime: null,
    source: entry.source,
  };
}

/** A digit replaces a prefilled amount; backspace edits it. */
export function applyKeyToDraft(
  draft: EntryDraft,
  key: AmountKey,
  format: AmountFormat,
): EntryDraft {
  const isReplacing =
    draft.prefilledAmountMinor !== null && key !== 'backspace';
  return {
    ...draft,
    amountText: applyAmountKey(
      isReplacing ? '' : draft.amountText,
      key,
      format,
    ),
    prefilledAmountMinor: null,
  };
}

export function applyScannedAmount(
  draft: EntryDraft,
  amountMinor: number,
  format: AmountFormat,
): EntryDraft {
  return {
    ...draft,
    amountText: convertToKeypadText(amountMinor, format),
    prefilledAmountMinor: amountMinor,
    source: 'scan',
  };
}

/** Returns null while the draft has no valid amount. */
export function getDraftAmount(
  draft: EntryDraft,
  format: AmountFormat,
): number | null {
  return (
    draft.prefilledAmountMinor ??
    parseAmount(draft.amountText, format).amountMinor
  );
}

export function getDraftDateTime(
  draft: EntryDraft,
  now: LocalDateTime,
): LocalDateTime {
  return (
    draft.dateTime ?? (draft.original ? getEntryDateTime(draft.original) : now)
  );
}

export function hasUnsavedInput(
  draft: EntryDraft,
  format: AmountFormat,
): boolean {
  const {original} = draft;
  const amountMinor = getDraftAmount(draft, format);
  if (!original) {
    return amountMinor !== null || draft.note.trim() !== '';
  }
  return (
    amountMinor !== original.amountMinor ||
    draft.categoryId !== original.categoryId ||
    draft.note !== original.note ||
    draft.dateTime !== null
  );
}

type EntryTime = Pick<Entry, 'occurredAt' | 'localDate' | 'utcOffsetMinutes'>;

function resolveEntryTime(draft: EntryDraft, clock: Clock): EntryTime {
  if (draft.original && !draft.dateTime) {
    return draft.original;
  }
  const instant = draft.dateTime
    ? convertToZonedInstant(draft.dateTime, clock)
    : getZonedInstant(clock.getNowMs(), clock);
  return {
    occurredAt: instant.epochMs,
    localDate: convertToLocalDateTime(instant).localDate,
    utcOffsetMinutes: instant.utcOffsetMinutes,
  };
}

export function convertDraftToEntry(
  draft: EntryDraft,
  {category, amountMinor}: {category: Category; amountMinor: number},
  clock: Clock,
): Entry {
  const nowMs = clock.getNowMs();
  const {occurredAt, localDate, utcOffsetMinutes} = resolveEntryTime(
    draft,
    clock,
  );
  return {
    id: draft.id,
    type: category.type,
    categoryId: category.id,
    amountMinor,
    note: draft.note.trim(),
    occurredAt,
    localDate,
    utcOffsetMinutes,
    source: draft.source,
    createdAt: draft.original?.createdAt ?? nowMs,
    updatedAt: nowMs,
  };
}
