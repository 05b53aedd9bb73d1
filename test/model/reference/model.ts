import type {ReferenceClock} from './calendar';
import type {ReferenceItem} from './item';

/**
 * The smallest displayed amount of each currency. A mill is a thousandth of the
 * face value, so a currency change leaves every `…Mills` value as it is.
 */
export const UNIT_MILLS = {USD: 10, JPY: 1000, KWD: 1};

export interface ReferenceEntry {
  id: string;
  isExpense: boolean;
  amountMills: number;
  dayIndex: number;
}

/** Never mutated, so a backup is a reference to an earlier value. */
export interface ReferenceLedger {
  readonly currencyCode: keyof typeof UNIT_MILLS;
  readonly entries: readonly ReferenceEntry[];
  readonly items: readonly ReferenceItem[];
}

export interface Model {
  clock: ReferenceClock;
  ledger: ReferenceLedger;
  backups: {createdAt: number; ledger: ReferenceLedger}[];
  /** Null when Undo is not offered. */
  entriesBeforeChange: ReferenceLedger['entries'] | null;
  /** "Undo restore" returns to the last one. */
  undoCopies: {createdAt: number; ledger: ReferenceLedger}[];
}

export function createModel(clock: ReferenceClock): Model {
  return {
    clock,
    ledger: {currencyCode: 'USD', entries: [], items: []},
    backups: [],
    entriesBeforeChange: null,
    undoCopies: [],
  };
}

export function listVisibleItems({ledger}: Model) {
  return ledger.items.filter(item => !item.isDeleted);
}

export function replaceItem(model: Model, replacement: ReferenceItem) {
  const items = model.ledger.items.map(item =>
    item.id === replacement.id ? replacement : item,
  );
  model.ledger = {...model.ledger, items};
}
