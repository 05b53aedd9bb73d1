import type {LocalDate} from '../../domain/dates/localDate';
import type {Entry} from '../../domain/entries/entry';

export interface HomeActions {
  onToggleAmounts(): void;
  /** With a categoryId, Quick Entry opens on its keypad. */
  onAddEntry(categoryId?: string): void;
  onEditEntry(entry: Entry): void;
  onOpenDay(date: LocalDate): void;
  onAddIncome(): void;
  onOpenIncome(): void;
  onOpenFixedCosts(): void;
  onOpenMembership(): void;
}
